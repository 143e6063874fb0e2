import { measureLargestJump, measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { DRUM_VOICE_IDS } from '../../core/soundIds';

const createDrum = voice => ({ trackKind: 'drums', voice });
const LONG_BASS_NOTE = { index: 0, voice: '36', lengthInSteps: 16 };

describe('an open hat', () => {
  const getStopTimeMs = app => app.listVoices(/hatOpen/)[0].stopTimeMs;

  it('is choked by a live closed hat', async () => {
    const app = await openTestEditor({
      beat: createTestBeat([{ index: 0, voice: 'hatOpen' }]),
    });
    app.engine.play();
    app.advanceTo(100);
    app.engine.playNote(createDrum('hatClosed'), 100);
    expect(getStopTimeMs(app)).toBeCloseTo(120, 0);
  });

  it('played live is choked by a sequenced closed hat', async () => {
    const app = await openTestEditor({
      beat: createTestBeat([{ index: 2, voice: 'hatClosed' }]),
    });
    app.engine.play();
    app.advanceTo(100);
    app.engine.playNote(createDrum('hatOpen'), 100);
    app.advanceTo(400);
    expect(getStopTimeMs(app)).toBeCloseTo(270, 0);
  });
});

describe('Stop', () => {
  async function renderStop() {
    const app = await openTestEditor({
      beat: createTestBeat([LONG_BASS_NOTE, { index: 6, voice: 'crash' }]),
    });
    app.engine.play();
    app.advanceTo(500);
    app.engine.stop();
    app.advanceTo(1500);
    return (await app.render()).left;
  }

  it('silences sounding and scheduled notes within 25 ms', async () => {
    expect(measurePeak(await renderStop(), 0.525)).toBe(0);
  });

  it('fades without a click', async () => {
    const left = await renderStop();
    expect(measureLargestJump(left, 0.499, 0.55)).toBeLessThan(
      1.5 * measureLargestJump(left, 0.4, 0.499),
    );
  });
});

it('fades a released key without a click', async () => {
  const app = await openTestEditor();
  const note = app.engine.playNote({ trackKind: 'bass', midiNote: 36 }, 100);
  app.advanceTo(500);
  note.release();
  app.advanceTo(1000);
  const { left } = await app.render();
  expect(measureLargestJump(left, 0.499, 1)).toBeLessThan(
    1.5 * measureLargestJump(left, 0.4, 0.499),
  );
});

it('ends a live Bass note when the next one starts', async () => {
  const app = await openTestEditor();
  app.engine.playNote({ trackKind: 'bass', midiNote: 36 }, 100);
  app.advanceTo(200);
  app.engine.playNote({ trackKind: 'bass', midiNote: 43 }, 100);
  app.advanceTo(400);
  expect(app.listVoices().map(voice => Math.round(voice.stopTimeMs))).toEqual([
    220,
    Infinity,
  ]);
});

it('soft-clips 16 pads at full velocity below full scale', async () => {
  const beat = createTestBeat();
  beat.tracks[0].volume = 100;
  const app = await openTestEditor({ beat });
  DRUM_VOICE_IDS.forEach(voice => app.engine.playNote(createDrum(voice), 127));
  app.advanceTo(500);
  const peak = measurePeak((await app.render()).left);
  expect(peak).toBeGreaterThan(0.9);
  expect(peak).toBeLessThan(0.981);
});

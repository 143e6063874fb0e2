import { measureLargestJump, measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { DRUM_VOICE_IDS } from '../../core/soundIds';

const createDrum = voice => ({ trackKind: 'drums', voice });
const LONG_BASS_NOTE = { index: 0, voice: '36', lengthInSteps: 16 };

describe('an open hat', () => {
  const getStopTimeMs = studio => studio.listVoices(/hatOpen/)[0].stopTimeMs;

  it('is choked by a live closed hat', async () => {
    const studio = await openTestEditor({
      beat: createTestBeat([{ index: 0, voice: 'hatOpen' }]),
    });
    studio.engine.play();
    studio.advanceTo(100);
    studio.engine.playNote(createDrum('hatClosed'), 100);
    expect(getStopTimeMs(studio)).toBeCloseTo(120, 0);
  });

  it('played live is choked by a sequenced closed hat', async () => {
    const studio = await openTestEditor({
      beat: createTestBeat([{ index: 2, voice: 'hatClosed' }]),
    });
    studio.engine.play();
    studio.advanceTo(100);
    studio.engine.playNote(createDrum('hatOpen'), 100);
    studio.advanceTo(400);
    expect(getStopTimeMs(studio)).toBeCloseTo(270, 0);
  });
});

describe('Stop', () => {
  async function renderStop() {
    const studio = await openTestEditor({
      beat: createTestBeat([LONG_BASS_NOTE, { index: 6, voice: 'crash' }]),
    });
    studio.engine.play();
    studio.advanceTo(500);
    studio.engine.stop();
    studio.advanceTo(1500);
    return (await studio.render()).left;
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
  const studio = await openTestEditor();
  const note = studio.engine.playNote({ trackKind: 'bass', midiNote: 36 }, 100);
  studio.advanceTo(500);
  note.release();
  studio.advanceTo(1000);
  const { left } = await studio.render();
  expect(measureLargestJump(left, 0.499, 1)).toBeLessThan(
    1.5 * measureLargestJump(left, 0.4, 0.499),
  );
});

it('ends a live Bass note when the next one starts', async () => {
  const studio = await openTestEditor();
  studio.engine.playNote({ trackKind: 'bass', midiNote: 36 }, 100);
  studio.advanceTo(200);
  studio.engine.playNote({ trackKind: 'bass', midiNote: 43 }, 100);
  studio.advanceTo(400);
  expect(
    studio.listVoices().map(voice => Math.round(voice.stopTimeMs)),
  ).toEqual([220, Infinity]);
});

it('soft-clips 16 pads at full velocity below full scale', async () => {
  const beat = createTestBeat();
  beat.tracks[0].volume = 100;
  const studio = await openTestEditor({ beat });
  DRUM_VOICE_IDS.forEach(voice =>
    studio.engine.playNote(createDrum(voice), 127),
  );
  studio.advanceTo(500);
  const peak = measurePeak((await studio.render()).left);
  expect(peak).toBeGreaterThan(0.9);
  expect(peak).toBeLessThan(0.981);
});

import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setPreset } from '../../core/edits/trackEdits';
import {
  listNotes,
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  selectInstrument,
  startRecording,
} from './recordingSupport';

/** The pitches of the voices that have not been released. */
function listHeldPitches(app) {
  return app
    .listVoices(/note_/)
    .filter(voice => voice.stopTimeMs === Infinity)
    .map(
      voice =>
        Number(/note_(\d+)/.exec(voice.sampleFile)[1]) +
        voice.detuneCents / 100,
    );
}

/** Holds 40 from 0 ms, and 43 from 500 to 1,000 ms. */
function tapOverHeldKey(app) {
  pressKeyAt(app, 0, 40);
  pressKeyAt(app, 500, 43);
  releaseKeyAt(app, 1000, 43);
}

describe('two fingers on one pitch', () => {
  it.each(['bass', 'synth'])(
    'keep a held C sounding on %s after a tap on C sharp in C major',
    async instrumentId => {
      const beat = createTestBeat([], {
        scaleLock: { root: 0, scale: 'major' },
      });
      const app = await openTestEditor({ beat });
      await selectInstrument(app, instrumentId);
      pressKeyAt(app, 0, 48);
      pressKeyAt(app, 200, 49);
      releaseKeyAt(app, 300, 49);
      expect(listHeldPitches(app)).toEqual([48]);
      releaseKeyAt(app, 600, 48);
      expect(listHeldPitches(app)).toEqual([]);
    },
  );

  it('keep the common note of two chords when the first is released', async () => {
    const app = await openTestEditor();
    await selectInstrument(app, 'synth');
    app.recorder.pressChord(0, [60, 63, 67], app.clock.getTimeMs());
    app.advanceTo(500);
    app.recorder.pressChord(1, [60, 65, 68], app.clock.getTimeMs());
    releaseKeyAt(app, 550, 0);
    expect(listHeldPitches(app)).toEqual([60, 65, 68]);
  });
});

describe('releasing a Bass key', () => {
  it('returns to one that is still held', async () => {
    const app = await openTestEditor();
    tapOverHeldKey(app);
    app.advanceTo(1500);
    expect(listHeldPitches(app)).toEqual([40]);
    expect(measurePeak((await app.render()).left, 1.2, 1.4)).toBeGreaterThan(
      0.01,
    );
  });

  it('leaves a later key sounding', async () => {
    const app = await openTestEditor();
    pressKeyAt(app, 0, 40);
    pressKeyAt(app, 500, 43);
    releaseKeyAt(app, 550, 40);
    expect(app.listStartTimesMs()).toEqual([0, 500]);
    expect(listHeldPitches(app)).toEqual([43]);
  });

  it('records the return as a note', async () => {
    const app = await startRecording();
    tapOverHeldKey(app);
    releaseKeyAt(app, 1500, 40);
    expect(listNotes(app)).toEqual([
      [0, '40', 4],
      [4, '43', 4],
      [8, '40', 4],
    ]);
  });

  it('records no return when both fingers lift almost together', async () => {
    const app = await startRecording();
    tapOverHeldKey(app);
    releaseKeyAt(app, 1030, 40);
    expect(listNotes(app)).toEqual([
      [0, '40', 4],
      [4, '43', 4],
    ]);
  });
});

describe('overlapping Bass keys', () => {
  const beat = setPreset(createTestBeat(), 'bass', '808');
  const listGlides = app =>
    listSteps(app, 'bass')
      .sort((a, b) => a.tick - b.tick)
      .map(step => step.glide ?? false);

  it('glide on the 808 without a new attack, live and in the loop', async () => {
    const app = await startRecording({ beat });
    tapOverHeldKey(app);
    releaseKeyAt(app, 1500, 40);
    app.advanceTo(3900);
    expect(listGlides(app)).toEqual([false, true, true]);
    expect(app.listStartTimesMs(/note_/)).toEqual([0, 2000]);
  });

  it('join on the grid however they were timed', async () => {
    const app = await startRecording({ beat });
    pressKeyAt(app, 55, 40);
    pressKeyAt(app, 445, 43);
    expect(listNotes(app)[0]).toEqual([0, '40', 4]);
  });

  it('do not glide on the Finger preset', async () => {
    const app = await startRecording();
    tapOverHeldKey(app);
    releaseKeyAt(app, 1500, 40);
    expect(listGlides(app)).toEqual([false, false, false]);
  });
});

it('does not glide between separate 808 notes', async () => {
  const app = await startRecording({
    beat: setPreset(createTestBeat(), 'bass', '808'),
  });
  pressKeyAt(app, 0, 40);
  releaseKeyAt(app, 490, 40);
  pressKeyAt(app, 500, 43);
  app.advanceTo(2900);
  expect(app.listStartTimesMs(/note_/)).toEqual([0, 500, 2000, 2500]);
});

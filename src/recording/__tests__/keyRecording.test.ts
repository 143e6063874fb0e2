import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setBpm } from '../../core/edits/beatEdits';
import {
  listNotes,
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  selectInstrument,
  startRecording,
} from './recordingSupport';

it('sounds a key only while it is held', async () => {
  const app = await openTestEditor();
  pressKeyAt(app, 0, 36);
  releaseKeyAt(app, 600, 36);
  app.advanceTo(1000);
  const { left } = await app.render();
  expect(measurePeak(left, 0.5, 0.6)).toBeGreaterThan(0.01);
  expect(measurePeak(left, 0.75, 1)).toBe(0);
});

it('creates the track and records the held length', async () => {
  const app = await startRecording();
  pressKeyAt(app, 260, 43);
  releaseKeyAt(app, 620, 43);
  expect(listNotes(app)).toEqual([[2, '43', 3]]);
});

it('records a chord on the chosen instrument', async () => {
  const app = await startRecording();
  app.engine.setKeyboardInstrument('epiano');
  [60, 64].forEach(midiNote => pressKeyAt(app, 0, midiNote));
  [60, 64].forEach(midiNote => releaseKeyAt(app, 500, midiNote));
  expect(listNotes(app, 'epiano')).toEqual([
    [0, '60', 4],
    [0, '64', 4],
  ]);
});

it('records each key that a finger slides to', async () => {
  const app = await startRecording();
  pressKeyAt(app, 0, 36, 1);
  pressKeyAt(app, 250, 38, 1);
  releaseKeyAt(app, 375, 1);
  expect(listNotes(app)).toEqual([
    [0, '36', 2],
    [2, '38', 1],
  ]);
});

it('keeps the later of two Bass keys on one step, whichever is released last', async () => {
  const app = await startRecording();
  pressKeyAt(app, 0, 36);
  pressKeyAt(app, 20, 38);
  releaseKeyAt(app, 270, 38);
  releaseKeyAt(app, 500, 36);
  expect(listNotes(app).filter(([index]) => index === 0)).toEqual([
    [0, '38', 2],
  ]);
});

it('does not play the old Bass pitch of a step that an early key replaces', async () => {
  const app = await startRecording({
    beat: createTestBeat([{ index: 4, voice: '48' }]),
  });
  pressKeyAt(app, 480, 36);
  app.advanceTo(1000);
  expect(app.listStartTimesMs()).toEqual([480]);
});

it('limits a held note to the loop length', async () => {
  const app = await startRecording();
  pressKeyAt(app, 0, 36);
  releaseKeyAt(app, 5000, 36);
  expect(listNotes(app)).toEqual([[0, '36', 16]]);
});

it('writes the length of a key that is still held at Stop', async () => {
  const app = await startRecording();
  pressKeyAt(app, 0, 36);
  app.advanceTo(750);
  app.engine.stop();
  expect(listNotes(app)).toEqual([[0, '36', 6]]);
});

it('records the nearest note of the locked scale', async () => {
  const beat = createTestBeat([], { scaleLock: { root: 0, scale: 'minor' } });
  const app = await startRecording({ beat });
  pressKeyAt(app, 0, 40);
  expect(listSteps(app, 'bass')[0].voice).toBe('39');
});

describe('a recorded length', () => {
  it('follows a tempo change', async () => {
    const app = await startRecording();
    pressKeyAt(app, 0, 36);
    app.advanceTo(500);
    app.editor.apply(beat => setBpm(beat, 60));
    releaseKeyAt(app, 1500, 36);
    expect(listNotes(app)).toEqual([[0, '36', 8]]);
  });

  it.each([3_600_000, -3_600_000])(
    "ignores a jump of the phone's clock by %d ms",
    async offsetMs => {
      const app = await startRecording();
      pressKeyAt(app, 0, 36);
      app.clock.jumpWallClock(offsetMs);
      releaseKeyAt(app, 500, 36);
      expect(listNotes(app)).toEqual([[0, '36', 4]]);
    },
  );

  it('is a whole number of triplets on a triplet row', async () => {
    const app = await startRecording();
    app.editor.setRowGrid({ trackKind: 'bass' }, 'triplet');
    pressKeyAt(app, 170, 36);
    releaseKeyAt(app, 480, 36);
    expect(listSteps(app, 'bass')).toMatchObject([
      { tick: 320, durationTicks: 640 },
    ]);
  });
});

describe('a key pressed in the count-in', () => {
  async function holdChord(pressTimeMs, releaseTimeMs) {
    const app = await startRecording({ countInBars: 1 });
    await selectInstrument(app, 'epiano');
    [60, 64].forEach(midiNote => pressKeyAt(app, pressTimeMs, midiNote));
    [60, 64].forEach(midiNote => releaseKeyAt(app, releaseTimeMs, midiNote));
    return app;
  }

  it('is recorded on step 1 when it is 85 ms early and held for half a bar', async () => {
    expect(listNotes(await holdChord(1915, 2915), 'epiano')).toEqual([
      [0, '60', 8],
      [0, '64', 8],
    ]);
  });

  it('is heard once in that pass', async () => {
    const app = await holdChord(1915, 2915);
    expect(app.listStartTimesMs(/note_/)).toEqual([1915, 1915]);
  });

  it('lasts from step 1 to its release when it is far earlier', async () => {
    expect(listNotes(await holdChord(500, 2500), 'epiano')[0]).toEqual([
      0,
      '60',
      4,
    ]);
  });

  it('is not recorded when it is released at the downbeat', async () => {
    expect(listNotes(await holdChord(1500, 2020), 'epiano')).toEqual([]);
  });
});

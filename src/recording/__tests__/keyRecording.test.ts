import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import {
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  startRecording,
} from './recordingSupport';

const listNotes = (app, trackKind = 'bass') =>
  listSteps(app, trackKind).map(step => [
    step.index,
    step.voice,
    step.lengthInSteps,
  ]);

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
  expect(listNotes(app)).toEqual([[0, '38', 2]]);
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

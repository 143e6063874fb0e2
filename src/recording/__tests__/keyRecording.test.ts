import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import {
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  startRecording,
} from './recordingSupport';

const listNotes = (studio, trackKind = 'bass') =>
  listSteps(studio, trackKind).map(step => [
    step.index,
    step.voice,
    step.lengthInSteps,
  ]);

it('sounds a key only while it is held', async () => {
  const studio = await openTestEditor();
  pressKeyAt(studio, 0, 36);
  releaseKeyAt(studio, 600, 36);
  studio.advanceTo(1000);
  const { left } = await studio.render();
  expect(measurePeak(left, 0.5, 0.6)).toBeGreaterThan(0.01);
  expect(measurePeak(left, 0.75, 1)).toBe(0);
});

it('creates the track and records the held length', async () => {
  const studio = await startRecording();
  pressKeyAt(studio, 260, 43);
  releaseKeyAt(studio, 620, 43);
  expect(listNotes(studio)).toEqual([[2, '43', 3]]);
});

it('records a chord on the chosen instrument', async () => {
  const studio = await startRecording();
  studio.engine.setKeyboardInstrument('epiano');
  [60, 64].forEach(midiNote => pressKeyAt(studio, 0, midiNote));
  [60, 64].forEach(midiNote => releaseKeyAt(studio, 500, midiNote));
  expect(listNotes(studio, 'epiano')).toEqual([
    [0, '60', 4],
    [0, '64', 4],
  ]);
});

it('records each key that a finger slides to', async () => {
  const studio = await startRecording();
  pressKeyAt(studio, 0, 36, 1);
  pressKeyAt(studio, 250, 38, 1);
  releaseKeyAt(studio, 375, 1);
  expect(listNotes(studio)).toEqual([
    [0, '36', 2],
    [2, '38', 1],
  ]);
});

it('keeps the later of two Bass keys on one step, whichever is released last', async () => {
  const studio = await startRecording();
  pressKeyAt(studio, 0, 36);
  pressKeyAt(studio, 20, 38);
  releaseKeyAt(studio, 270, 38);
  releaseKeyAt(studio, 500, 36);
  expect(listNotes(studio)).toEqual([[0, '38', 2]]);
});

it('does not play the old Bass pitch of a step that an early key replaces', async () => {
  const studio = await startRecording({
    beat: createTestBeat([{ index: 4, voice: '48' }]),
  });
  pressKeyAt(studio, 480, 36);
  studio.advanceTo(1000);
  expect(studio.listStartTimesMs()).toEqual([480]);
});

it('limits a held note to the loop length', async () => {
  const studio = await startRecording();
  pressKeyAt(studio, 0, 36);
  releaseKeyAt(studio, 5000, 36);
  expect(listNotes(studio)).toEqual([[0, '36', 16]]);
});

it('writes the length of a key that is still held at Stop', async () => {
  const studio = await startRecording();
  pressKeyAt(studio, 0, 36);
  studio.advanceTo(750);
  studio.engine.stop();
  expect(listNotes(studio)).toEqual([[0, '36', 6]]);
});

it('records the nearest note of the locked scale', async () => {
  const beat = createTestBeat([], { scaleLock: { root: 0, scale: 'minor' } });
  const studio = await startRecording({ beat });
  pressKeyAt(studio, 0, 40);
  expect(listSteps(studio, 'bass')[0].voice).toBe('39');
});

import { openTestEditor } from '../../../dev/testing/testEditor';
import {
  hitPadAt,
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  startRecording,
} from './recordingSupport';

const isOffered = studio => studio.recorder.store.getState().isCaptureOffered;

async function playAlong(hitTimesMs) {
  const studio = await openTestEditor();
  studio.engine.play();
  hitTimesMs.forEach(timeMs => hitPadAt(studio, timeMs, 'kick'));
  return studio;
}

describe('the offer', () => {
  it('appears after a pause of half a bar', async () => {
    const studio = await playAlong([0, 500]);
    studio.advanceTo(1450);
    expect(isOffered(studio)).toBe(false);
    studio.advanceTo(1550);
    expect(isOffered(studio)).toBe(true);
  });

  it('appears at Stop', async () => {
    const studio = await playAlong([0, 500]);
    studio.engine.stop();
    expect(isOffered(studio)).toBe(true);
  });

  it('disappears when playing continues', async () => {
    expect(isOffered(await playAlong([0, 500, 1750]))).toBe(false);
  });

  it('does not appear for a single tap', async () => {
    const studio = await playAlong([500]);
    studio.advanceTo(4000);
    expect(isOffered(studio)).toBe(false);
  });

  it('does not appear for recorded hits', async () => {
    const studio = await startRecording();
    [0, 500].forEach(timeMs => hitPadAt(studio, timeMs, 'kick'));
    studio.engine.stop();
    expect(isOffered(studio)).toBe(false);
  });

  it('does not carry over to the next beat', async () => {
    const studio = await playAlong([0, 500]);
    studio.engine.closeEditor();
    expect(isOffered(studio)).toBe(false);
  });
});

describe('keeping it', () => {
  it('adds only the last loop length that was played', async () => {
    const studio = await playAlong([250, 750, 2000, 2500, 3000]);
    studio.recorder.keepCapture();
    expect(listSteps(studio).map(step => step.index)).toEqual([0, 4, 8]);
  });

  it('adds keys with their held length', async () => {
    const studio = await playAlong([0]);
    pressKeyAt(studio, 500, 43);
    releaseKeyAt(studio, 1000, 43);
    studio.recorder.keepCapture();
    expect(listSteps(studio, 'bass')).toMatchObject([
      { index: 4, lengthInSteps: 4 },
    ]);
  });

  it('plays the kept hits from the next pass', async () => {
    const studio = await playAlong([0, 500]);
    studio.advanceTo(1600);
    studio.recorder.keepCapture();
    studio.advanceTo(2600);
    expect(studio.listStartTimesMs()).toEqual([0, 500, 2000, 2500]);
  });

  it('is one undo entry', async () => {
    const studio = await playAlong([0, 500, 1000]);
    studio.recorder.keepCapture();
    studio.editor.undo();
    expect(listSteps(studio)).toEqual([]);
  });
});

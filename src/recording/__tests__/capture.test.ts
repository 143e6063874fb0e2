import { openTestEditor } from '../../../dev/testing/testEditor';
import {
  hitPadAt,
  listSteps,
  pressKeyAt,
  releaseKeyAt,
  startRecording,
} from './recordingSupport';

const isOffered = app => app.recorder.store.getState().isCaptureOffered;

async function playAlong(hitTimesMs) {
  const app = await openTestEditor();
  app.engine.play();
  hitTimesMs.forEach(timeMs => hitPadAt(app, timeMs, 'kick'));
  return app;
}

describe('the offer', () => {
  it('appears after a pause of half a bar', async () => {
    const app = await playAlong([0, 500]);
    app.advanceTo(1450);
    expect(isOffered(app)).toBe(false);
    app.advanceTo(1550);
    expect(isOffered(app)).toBe(true);
  });

  it('appears at Stop', async () => {
    const app = await playAlong([0, 500]);
    app.engine.stop();
    expect(isOffered(app)).toBe(true);
  });

  it('disappears when playing continues', async () => {
    expect(isOffered(await playAlong([0, 500, 1750]))).toBe(false);
  });

  it('does not appear for a single tap', async () => {
    const app = await playAlong([500]);
    app.advanceTo(4000);
    expect(isOffered(app)).toBe(false);
  });

  it('does not appear for recorded hits', async () => {
    const app = await startRecording();
    [0, 500].forEach(timeMs => hitPadAt(app, timeMs, 'kick'));
    app.engine.stop();
    expect(isOffered(app)).toBe(false);
  });

  it('does not carry over to the next beat', async () => {
    const app = await playAlong([0, 500]);
    app.engine.closeEditor();
    expect(isOffered(app)).toBe(false);
  });
});

describe('keeping it', () => {
  it('adds only the last loop length that was played', async () => {
    const app = await playAlong([250, 750, 2000, 2500, 3000]);
    app.recorder.keepCapture();
    expect(listSteps(app).map(step => step.index)).toEqual([0, 4, 8]);
  });

  it('adds keys with their held length', async () => {
    const app = await playAlong([0]);
    pressKeyAt(app, 500, 43);
    releaseKeyAt(app, 1000, 43);
    app.recorder.keepCapture();
    expect(listSteps(app, 'bass')).toMatchObject([
      { index: 4, lengthInSteps: 4 },
    ]);
  });

  it('plays the kept hits from the next pass', async () => {
    const app = await playAlong([0, 500]);
    app.advanceTo(1600);
    app.recorder.keepCapture();
    app.advanceTo(2600);
    expect(app.listStartTimesMs()).toEqual([0, 500, 2000, 2500]);
  });

  it('is one undo entry', async () => {
    const app = await playAlong([0, 500, 1000]);
    app.recorder.keepCapture();
    app.editor.undo();
    expect(listSteps(app)).toEqual([]);
  });
});

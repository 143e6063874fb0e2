import { listTestSteps } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';

export async function startRecording({
  countInBars = 0,
  isOverdubOn = true,
  ...options
} = {}) {
  const app = await openTestEditor(options);
  app.recorder.setOptions({ countInBars, isOverdubOn });
  app.recorder.toggleRecording();
  return app;
}

export function hitPadAt(app, timeMs, voice, velocity = 100) {
  app.advanceTo(timeMs);
  app.recorder.hitPad(voice, velocity, app.clock.getTimeMs());
}

export function pressKeyAt(app, timeMs, midiNote, pointerId = midiNote) {
  app.advanceTo(timeMs);
  app.recorder.pressKey(pointerId, midiNote, app.clock.getTimeMs());
}

export function releaseKeyAt(app, timeMs, pointerId) {
  app.advanceTo(timeMs);
  app.recorder.releaseKey(pointerId, app.clock.getTimeMs());
}

export function listSteps(app, trackKind = 'drums') {
  return listTestSteps(app.editor.getBeat(), trackKind);
}

export function listIndexes(app) {
  return listSteps(app).map(step => step.index);
}

/** Each note of an instrument as `[index, pitch, length in steps]`, in time order. */
export function listNotes(app, trackKind = 'bass') {
  return listSteps(app, trackKind)
    .sort((a, b) => a.index - b.index)
    .map(step => [step.index, step.voice, step.lengthInSteps]);
}

export function isRecording(app) {
  return app.recorder.store.getState().isRecording;
}

/** Makes the keyboard play `instrumentId`, once it is decoded. */
export async function selectInstrument(app, instrumentId) {
  app.engine.setKeyboardInstrument(instrumentId);
  await app.waitUntilIdle();
}

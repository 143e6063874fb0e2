import { openTestEditor } from '../../../dev/testing/testEditor';
import { findTrack } from '../../core/beat';

export async function startRecording({
  countInBars = 0,
  isOverdubOn = true,
  ...options
} = {}) {
  const studio = await openTestEditor(options);
  studio.recorder.setCountInBars(countInBars);
  studio.recorder.setOverdubOn(isOverdubOn);
  studio.recorder.toggleRecording();
  return studio;
}

export function hitPadAt(studio, timeMs, voice, velocity = 100) {
  studio.advanceTo(timeMs);
  studio.recorder.hitPad(voice, velocity, studio.clock.getTimeMs());
}

export function pressKeyAt(studio, timeMs, midiNote, pointerId = midiNote) {
  studio.advanceTo(timeMs);
  studio.recorder.pressKey(pointerId, midiNote, studio.clock.getTimeMs());
}

export function releaseKeyAt(studio, timeMs, pointerId) {
  studio.advanceTo(timeMs);
  studio.recorder.releaseKey(pointerId, studio.clock.getTimeMs());
}

export function listSteps(studio, trackKind = 'drums') {
  return findTrack(studio.editor.getBeat(), trackKind)?.steps;
}

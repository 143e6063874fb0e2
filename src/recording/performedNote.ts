import { type Beat, getStepCount } from '../core/beat';
import type { Sound } from '../core/chokes';
import { clamp } from '../core/math';
import { putStep } from '../core/stepEdits';
import { getStepSeconds } from '../core/timeline';

/** A pad hit or a key press during playback, quantized to a step. */
export interface PerformedNote extends Sound {
  absoluteStep: number;
  index: number;
  velocity: number;
  /** Set when a key is released. */
  lengthInSteps?: number;
}

/** Adds `note` as a step. A recorded hit is never a ghost. */
export function addPerformedNote(beat: Beat, note: PerformedNote): Beat {
  const { voice, velocity, lengthInSteps } = note;
  return putStep(beat, note.trackKind, {
    // The beat may have been shortened since the note was played.
    index: note.index % getStepCount(beat),
    voice,
    velocity,
    ghost: false,
    ...(lengthInSteps !== undefined && { lengthInSteps }),
  });
}

export function convertHeldTimeToSteps(beat: Beat, heldMs: number): number {
  const stepCount = Math.round(heldMs / 1000 / getStepSeconds(beat.bpm));
  return clamp(stepCount, { min: 1, max: getStepCount(beat) });
}

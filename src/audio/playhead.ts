import { wrap } from '../core/math';

/** Lets the UI thread compute the audible position from `Date.now()` alone. */
export interface PlayheadAnchor {
  wallTimeMs: number;
  /** The fractional absolute step heard at `wallTimeMs`; negative during the count-in. */
  position: number;
  stepMs: number;
  stepCount: number;
  /** An absolute step whose index in the loop is 0. */
  loopStartStep: number;
  /** The first step of playback: 0, or minus the length of the count-in. */
  startStep: number;
}

export function getAbsolutePosition(
  anchor: PlayheadAnchor,
  wallTimeMs: number,
): number {
  'worklet';
  return anchor.position + (wallTimeMs - anchor.wallTimeMs) / anchor.stepMs;
}

/** The fractional index in the loop; 0 until the first step is heard. */
export function getLoopPosition(
  anchor: PlayheadAnchor,
  wallTimeMs: number,
): number {
  'worklet';
  const position = getAbsolutePosition(anchor, wallTimeMs);
  return position < 0
    ? 0
    : wrap(position - anchor.loopStartStep, anchor.stepCount);
}

import { wrap } from '../core/math';

/** Lets the UI thread compute the audible position from `Date.now()` alone. */
export interface PlayheadAnchor {
  wallTimeMs: number;
  /** The fractional absolute tick heard at `wallTimeMs`; negative during the count-in. */
  position: number;
  tickMs: number;
  /** The length of the section being heard. */
  sectionTickCount: number;
  /** The first absolute tick from 0 on which that section would start. */
  sectionStartTick: number;
  /** The absolute tick on which the song would have started; undefined in a loop. */
  songStartTick: number | undefined;
  /** The first tick of playback: 0, or minus the length of the count-in. */
  startTick: number;
}

export function getAbsolutePosition(
  anchor: PlayheadAnchor,
  wallTimeMs: number,
): number {
  'worklet';
  return anchor.position + (wallTimeMs - anchor.wallTimeMs) / anchor.tickMs;
}

/** The fractional tick in the section; 0 until the first tick is heard. */
export function getLoopPosition(
  anchor: PlayheadAnchor,
  wallTimeMs: number,
): number {
  'worklet';
  const position = getAbsolutePosition(anchor, wallTimeMs);
  return position < 0
    ? 0
    : wrap(position - anchor.sectionStartTick, anchor.sectionTickCount);
}

/** The fractional tick in the song. */
export function getSongPosition(
  anchor: PlayheadAnchor,
  wallTimeMs: number,
): number {
  'worklet';
  const position = Math.max(0, getAbsolutePosition(anchor, wallTimeMs));
  return position - (anchor.songStartTick ?? position);
}

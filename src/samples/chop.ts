import { type FrameRange, getFrameCount } from './audioSource';
import { FADE_IN_FRAME_COUNT } from './edgeFades';
import type { Hit } from './hitDetection';

export const SLICE_COUNTS = [2, 4, 8, 16] as const;
export type SliceCount = (typeof SLICE_COUNTS)[number];

/** 10 ms: the shortest trim or slice. */
export const MIN_REGION_FRAME_COUNT = 441;

/** The start frames of `sliceCount` equal slices, or of fewer when they would be too short. */
export function listEvenMarkers(
  range: FrameRange,
  sliceCount: number,
): number[] {
  const frameCount = getFrameCount(range);
  const count = Math.min(
    sliceCount,
    Math.max(1, Math.floor(frameCount / MIN_REGION_FRAME_COUNT)),
  );
  return Array.from(
    { length: count },
    (_, index) => range.startFrame + Math.round((index * frameCount) / count),
  );
}

/**
 * The start frames of slices at the first hit and the strongest others, at
 * most `sliceCount`. Each slice's fade ends before its hit.
 */
export function listHitMarkers(
  range: FrameRange,
  hits: readonly Hit[],
  sliceCount: number,
): number[] {
  const [firstHit = { frame: range.startFrame }, ...otherHits] = hits;
  const strongestHits = otherHits
    .filter(({ frame }) => frame <= range.endFrame - MIN_REGION_FRAME_COUNT)
    .sort((a, b) => b.strength - a.strength)
    .slice(0, sliceCount - 1);
  return [firstHit, ...strongestHits]
    .map(({ frame }) => Math.max(range.startFrame, frame - FADE_IN_FRAME_COUNT))
    .sort((a, b) => a - b);
}

/** Each slice runs from its marker to the next, and the last to the end of `range`. */
export function listSlices(
  range: FrameRange,
  markers: readonly number[],
): FrameRange[] {
  return markers.map((startFrame, index) => ({
    startFrame,
    endFrame: markers[index + 1] ?? range.endFrame,
  }));
}

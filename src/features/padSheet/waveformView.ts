import { clamp } from '../../core/math';
import { type FrameRange, getFrameCount } from '../../samples/audioSource';

/** How far from a marker a touch still takes it. */
const MARKER_HIT_RADIUS = 24;

/** The x position of `frame` when `view` spans `width`. */
export function getFrameX(
  view: FrameRange,
  width: number,
  frame: number,
): number {
  'worklet';
  return (
    ((frame - view.startFrame) / (view.endFrame - view.startFrame)) * width
  );
}

export function getFrameAtX(
  view: FrameRange,
  width: number,
  x: number,
): number {
  return Math.round(view.startFrame + (x / width) * getFrameCount(view));
}

/** The view of `frameCount` frames from `startFrame`, moved to lie within `bounds`. */
function fitView(bounds: FrameRange, startFrame: number, frameCount: number) {
  const start = clamp(startFrame, {
    min: bounds.startFrame,
    max: bounds.endFrame - frameCount,
  });
  return { startFrame: start, endFrame: start + frameCount };
}

export function scrollView(
  view: FrameRange,
  bounds: FrameRange,
  frameOffset: number,
): FrameRange {
  return fitView(bounds, view.startFrame + frameOffset, getFrameCount(view));
}

interface Zoom {
  /** Above 1 zooms in. */
  factor: number;
  anchorFrame: number;
  /** Where `anchorFrame` lies afterwards, from 0 at the left edge to 1. */
  anchorFraction: number;
  minFrameCount: number;
}

export function zoomView(
  view: FrameRange,
  bounds: FrameRange,
  { factor, anchorFrame, anchorFraction, minFrameCount }: Zoom,
): FrameRange {
  const frameCount = clamp(Math.round(getFrameCount(view) / factor), {
    min: minFrameCount,
    max: getFrameCount(bounds),
  });
  return fitView(bounds, anchorFrame - anchorFraction * frameCount, frameCount);
}

/** The index of the visible marker nearest to `x`, if one is within reach. */
export function findMarkerAt(
  markerXs: readonly number[],
  width: number,
  x: number,
): number | undefined {
  let nearestIndex: number | undefined;
  let nearestDistance = MARKER_HIT_RADIUS;
  markerXs.forEach((markerX, index) => {
    const distance = Math.abs(markerX - x);
    if (markerX >= 0 && markerX <= width && distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}

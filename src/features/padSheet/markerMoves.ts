import { clamp } from '../../core/math';
import type { FrameRange } from '../../samples/audioSource';
import { MIN_REGION_FRAME_COUNT } from '../../samples/chop';
import { MAX_SAMPLE_SECONDS } from '../../samples/sampleLimits';

/** Returns the markers after the one at `index` was dragged to `frame`. */
export type MarkerMove = (
  markers: readonly number[],
  index: number,
  frame: number,
) => readonly number[];

/** The range between a start marker and an end marker. */
export function getMarkedRange(markers: readonly number[]): FrameRange {
  return { startFrame: markers[0]!, endFrame: markers[1]! };
}

/** Keeps each marker within `bounds` and apart from its neighbors. */
export function createOrderedMove(bounds: FrameRange): MarkerMove {
  return (markers, index, frame) => {
    const previous = markers[index - 1];
    const next = markers[index + 1];
    const min =
      previous === undefined
        ? bounds.startFrame
        : previous + MIN_REGION_FRAME_COUNT;
    const max =
      next === undefined ? bounds.endFrame : next - MIN_REGION_FRAME_COUNT;
    return min > max
      ? markers
      : markers.map((marker, markerIndex) =>
          markerIndex === index ? clamp(frame, { min, max }) : marker,
        );
  };
}

/** The start marker moves the whole part, and the end marker sets its length. */
export function createPartMove(
  frameCount: number,
  sampleRate: number,
): MarkerMove {
  const minLength = sampleRate;
  return (markers, index, frame) => {
    const { startFrame, endFrame } = getMarkedRange(markers);
    const maxEnd = Math.min(
      frameCount,
      startFrame + MAX_SAMPLE_SECONDS * sampleRate,
    );
    if (index === 1) {
      return [
        startFrame,
        clamp(frame, { min: startFrame + minLength, max: maxEnd }),
      ];
    }
    const start = clamp(frame, { min: 0, max: frameCount - minLength });
    return [start, Math.min(frameCount, start + endFrame - startFrame)];
  };
}

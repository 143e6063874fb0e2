import { convertMsToFrames, type Signal } from './signal';

/** Six periods of the lowest note. */
const MATCH_WINDOW_FRAME_COUNT = 8192;
/** The shortest loop that is tried, as a fraction of the longest. */
const MIN_LENGTH_RATIO = 0.7;

/** From −1 to 1, between the `frameCount` frames at two positions of `signal`. */
function measureCorrelation(
  signal: Signal,
  firstFrame: number,
  secondFrame: number,
  frameCount: number,
): number {
  let product = 0;
  let firstEnergy = 0;
  let secondEnergy = 0;
  for (let index = 0; index < frameCount; index += 1) {
    const first = signal[firstFrame + index]!;
    const second = signal[secondFrame + index]!;
    product += first * second;
    firstEnergy += first * first;
    secondEnergy += second * second;
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

/** The length after which `signal` most resembles itself at `startFrame`. */
function findLoopLength(
  signal: Signal,
  startFrame: number,
  maxLength: number,
): number {
  const windowFrame = startFrame - MATCH_WINDOW_FRAME_COUNT;
  const minLength = Math.round(maxLength * MIN_LENGTH_RATIO);
  let best = { length: maxLength, correlation: -1 };
  for (let length = minLength; length <= maxLength; length += 1) {
    const correlation = measureCorrelation(
      signal,
      windowFrame,
      windowFrame + length,
      MATCH_WINDOW_FRAME_COUNT,
    );
    if (correlation > best.correlation) {
      best = { length, correlation };
    }
  }
  return best.length;
}

/**
 * Ends `signal` with a seamless loop from `startMs`. The whole loop crossfades
 * into the frames before its start, which also holds its level and timbre steady.
 */
export function createLoop(
  signal: Signal,
  startMs: number,
  maxLengthMs: number,
): Signal {
  const startFrame = convertMsToFrames(startMs);
  const maxLength = convertMsToFrames(maxLengthMs);
  if (maxLength > startFrame || startFrame + maxLength > signal.length) {
    throw new RangeError(
      `A loop of maxLengthMs ${maxLengthMs} needs that much signal on both sides of startMs ${startMs}`,
    );
  }
  const length = findLoopLength(signal, startFrame, maxLength);
  const correlation = measureCorrelation(
    signal,
    startFrame - length,
    startFrame,
    length,
  );
  return signal.slice(0, startFrame + length).map((value, index) => {
    if (index < startFrame) {
      return value;
    }
    const fadeIn = (index - startFrame) / length;
    const fadeOut = 1 - fadeIn;
    // Uncorrelated parts would otherwise dip by 3 dB halfway through.
    const power =
      fadeOut ** 2 + fadeIn ** 2 + 2 * correlation * fadeOut * fadeIn;
    return (
      (value * fadeOut + signal[index - length]! * fadeIn) / Math.sqrt(power)
    );
  });
}

import { createHighPass, createHighShelf } from './filters';
import { chainEffects, convertMsToFrames, type Signal } from './signal';

/** About the ear's integration time; the 400 ms of BS.1770 underrates a drum hit. */
const HIT_WINDOW_MS = 100;

/** The K-weighting curve of ITU-R BS.1770. */
export const applyKWeighting = chainEffects(
  createHighShelf(1500, 4),
  createHighPass(38, 0.5),
);

/** The mean square of the `windowMs` that end at each frame. */
export function getPowerEnvelope(signal: Signal, windowMs: number): Signal {
  const windowFrameCount = convertMsToFrames(windowMs);
  let energy = 0;
  return new Float32Array(signal.length + windowFrameCount).map((_, index) => {
    energy +=
      (signal[index] ?? 0) ** 2 - (signal[index - windowFrameCount] ?? 0) ** 2;
    return energy / windowFrameCount;
  });
}

/** The K-weighted level of the loudest 100 ms, in dBFS. */
export function measureHitLoudness(signal: Signal): number {
  const envelope = getPowerEnvelope(applyKWeighting(signal), HIT_WINDOW_MS);
  return 10 * Math.log10(envelope.reduce((a, b) => Math.max(a, b)));
}

export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Range): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** The remainder of `value / divisor` in [0, divisor), for negative values too. */
export function wrap(value: number, divisor: number): number {
  'worklet';
  return ((value % divisor) + divisor) % divisor;
}

/** The largest magnitude from `start` up to `end`. On Hermes, comparisons are faster than `Math.max`. */
export function findPeak(
  samples: Float32Array,
  start: number,
  end: number,
): number {
  let maximum = 0;
  let minimum = 0;
  for (let index = start; index < end; index += 1) {
    const sample = samples[index]!;
    if (sample > maximum) {
      maximum = sample;
    } else if (sample < minimum) {
      minimum = sample;
    }
  }
  return Math.max(maximum, -minimum);
}

/**
 * Adds `source` to the start of `target`, which is zero from `silenceIndex` on.
 * That part is copied, which is far faster on Hermes.
 */
export function addSamples(
  target: Float32Array,
  source: Float32Array,
  silenceIndex: number,
): void {
  const overlapCount = clamp(silenceIndex, { min: 0, max: source.length });
  for (let index = 0; index < overlapCount; index += 1) {
    target[index]! += source[index]!;
  }
  target.set(source.subarray(overlapCount), overlapCount);
}

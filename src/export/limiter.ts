import { getBlockCount } from './signal';

/** The highest 16-bit value at or below −1 dBFS. */
const CEILING = 29203 / 32768;

/** 23 ms spans half a cycle of the lowest bass note, which keeps it undistorted. */
const HOLD_BLOCK_COUNT = 4;

/** The gain falls by at most 3 dB a block, ahead of a peak. */
const ATTACK_RATIO = 10 ** (3 / 20);

/** The gain recovers by 0.25 dB a block, or 43 dB a second. */
const RELEASE_RATIO = 10 ** (0.25 / 20);

/**
 * The gain at the start of each block. It ramps linearly to the next value, and
 * from the last value to the first, so it is continuous across the loop seam.
 */
export type GainCurve = Float32Array;

/** The largest gain, up to 1, that keeps `peak` at or below the ceiling. */
export function getSafeGain(peak: number): number {
  return peak > CEILING ? CEILING / peak : 1;
}

export function createConstantGain(
  gain: number,
  frameCount: number,
): GainCurve {
  return new Float32Array(getBlockCount(frameCount)).fill(gain);
}

/** Lowers gains so that none exceeds `ratio` times its predecessor in `direction`. */
function limitSlope(
  gains: GainCurve,
  lowestIndex: number,
  direction: 1 | -1,
  ratio: number,
): void {
  const { length } = gains;
  let gain = gains[lowestIndex]!;
  for (let distance = 1; distance < length; distance += 1) {
    const index = (lowestIndex + length + distance * direction) % length;
    gain *= ratio;
    if (gains[index]! < gain) {
      gain = gains[index]!;
    } else {
      gains[index] = gain;
    }
  }
}

/**
 * A look-ahead limiter for a looping signal. It only scales samples, so it adds
 * no delay, and its gain is exactly 1 away from peaks above the ceiling.
 */
export function createLimiterGain(blockPeaks: Float32Array): GainCurve {
  const { length } = blockPeaks;
  const gains = new Float32Array(length).fill(1);
  let lowestIndex = 0;
  for (let block = 0; block < length; block += 1) {
    const gain = getSafeGain(blockPeaks[block]!);
    for (let offset = 0; gain < 1 && offset <= HOLD_BLOCK_COUNT; offset += 1) {
      const index = (block + offset) % length;
      if (gain < gains[index]!) {
        gains[index] = gain;
      }
    }
    if (gain < gains[lowestIndex]!) {
      lowestIndex = block;
    }
  }
  // Nothing lowers the lowest gain, so one lap from it settles the whole loop.
  limitSlope(gains, lowestIndex, -1, ATTACK_RATIO);
  limitSlope(gains, lowestIndex, 1, RELEASE_RATIO);
  return gains;
}

import { BLOCKS_PER_CHUNK } from './chunks';

/** The highest 16-bit value at or below −1 dBFS. */
export const SAMPLE_PEAK_CEILING = 29203 / 32768;

/** 23 ms spans half a cycle of the lowest bass note, which keeps it undistorted. */
const HOLD_BLOCK_COUNT = 4;

/** The gain falls by at most 3 dB a block, ahead of a peak. */
const ATTACK_RATIO = 10 ** (3 / 20);

/** The gain recovers by 0.25 dB a block, or 43 dB a second. */
const RELEASE_RATIO = 10 ** (0.25 / 20);

/** The gain recovers from any peak within this many chunks. */
export const RELEASE_CHUNK_COUNT = 4;

export interface LimiterSettings {
  /** Applied wherever it keeps the signal at or below `ceiling`. */
  gain: number;
  ceiling: number;
}

/**
 * Takes the block peaks of each chunk in turn, and returns the gains for the
 * chunk before it: one at the start of each block and one at the end, to be
 * joined by linear ramps.
 */
export type Limiter = (blockPeaks: Float32Array) => Float32Array;

/** A look-ahead limiter. It only scales samples, so it adds no delay. */
export function createLimiter({ gain, ceiling }: LimiterSettings): Limiter {
  // The largest safe gain of each block of the previous, this and the next chunk.
  const safeGains = new Float32Array(3 * BLOCKS_PER_CHUNK).fill(gain);
  let startGain = gain;

  return blockPeaks => {
    safeGains.copyWithin(0, BLOCKS_PER_CHUNK);
    safeGains.set(
      blockPeaks.map(peak => Math.min(gain, ceiling / peak)),
      2 * BLOCKS_PER_CHUNK,
    );

    const gains = new Float32Array(2 * BLOCKS_PER_CHUNK);
    let laterGain = gain;
    for (let block = gains.length - 1; block > 0; block -= 1) {
      laterGain *= ATTACK_RATIO;
      for (let age = 0; age <= HOLD_BLOCK_COUNT; age += 1) {
        laterGain = Math.min(
          laterGain,
          safeGains[BLOCKS_PER_CHUNK + block - age]!,
        );
      }
      gains[block] = laterGain;
    }
    gains[0] = startGain;
    for (let block = 1; block <= BLOCKS_PER_CHUNK; block += 1) {
      gains[block] = Math.min(gains[block]!, gains[block - 1]! * RELEASE_RATIO);
    }
    startGain = gains[BLOCKS_PER_CHUNK]!;
    return gains.subarray(0, BLOCKS_PER_CHUNK + 1);
  };
}

import { convertDecibelsToGain } from '../../core/gain';
import type { Task } from '../../core/task';
import { HEADROOM } from './batchRenderer';
import {
  BLOCKS_PER_CHUNK,
  type Chunk,
  getBlockStart,
  measureBlockPeaks,
} from './chunks';
import { createLimiter, type LimiterSettings } from './limiter';

const TARGET_LUFS = -14;
const MAX_GAIN_DB = 12;
/** The limiter takes back part of each step, so the gain approaches the target from below. */
const SEARCH_STEP_COUNT = 6;
const SEARCH_TOLERANCE_LU = 0.1;

// The constants of ITU-R BS.1770.
const LOUDNESS_OFFSET_DB = -0.691;
const ABSOLUTE_GATE_POWER = 10 ** ((-70 - LOUDNESS_OFFSET_DB) / 10);
const RELATIVE_GATE_RATIO = 0.1;
/** The two stages of the K-weighting at 44.1 kHz. The high-pass's numerator is 1, −2, 1. */
const SHELF = {
  b0: 1.53084123,
  b1: -2.65098,
  b2: 1.16907908,
  a1: -1.66365511,
  a2: 0.71259543,
};
const HIGH_PASS = { a1: -1.98916967, a2: 0.98919904 };

/** The levels of one chunk's blocks. */
export interface ChunkLevels {
  peaks: Float32Array;
  /** The K-weighted mean square, summed over both channels. */
  powers: Float32Array;
}

/** One loop of audio, and how often the file plays it. */
export interface MeasuredLoop {
  chunks: ChunkLevels[];
  playCount: number;
}

/** Returns a function that filters consecutive ranges of one channel, and returns their mean square. */
function createPowerMeter() {
  let state = [0, 0, 0, 0] as [number, number, number, number];
  return (samples: Float32Array, start: number, end: number): number => {
    const { b0, b1, b2, a1, a2 } = SHELF;
    const { a1: c1, a2: c2 } = HIGH_PASS;
    let [shelf1, shelf2, highPass1, highPass2] = state;
    let energy = 0;
    // Two biquads in transposed direct form II.
    for (let index = start; index < end; index += 1) {
      const input = samples[index]!;
      const shelved = b0 * input + shelf1;
      shelf1 = b1 * input - a1 * shelved + shelf2;
      shelf2 = b2 * input - a2 * shelved;
      const output = shelved + highPass1;
      highPass1 = highPass2 - 2 * shelved - c1 * output;
      highPass2 = shelved - c2 * output;
      energy += output * output;
    }
    state = [shelf1, shelf2, highPass1, highPass2];
    return energy / (end - start);
  };
}

/** Returns a function that measures consecutive chunks. */
export function createLevelMeter(task: Task) {
  const powerMeters = [createPowerMeter(), createPowerMeter()];
  return async (chunk: Chunk): Promise<ChunkLevels> => {
    const powers = new Float32Array(BLOCKS_PER_CHUNK);
    for (const [index, channel] of chunk.channels.entries()) {
      for (let block = 0; block < BLOCKS_PER_CHUNK; block += 1) {
        const start = getBlockStart(chunk, block);
        const end = getBlockStart(chunk, block + 1);
        powers[block]! += powerMeters[index]!(channel, start, end);
      }
      await task.advance();
    }
    return { peaks: measureBlockPeaks(chunk), powers };
  };
}

interface GatingWindow {
  power: number;
  weight: number;
}

function getMeanPowerAbove(windows: GatingWindow[], gate: number): number {
  let energy = 0;
  let totalWeight = 0;
  for (const { power, weight } of windows) {
    if (power > gate) {
      energy += power * weight;
      totalWeight += weight;
    }
  }
  return totalWeight === 0 ? 0 : energy / totalWeight;
}

/** The integrated loudness after the limiter. A chunk stands in for a 400 ms gating block. */
async function predictLufs(
  loops: MeasuredLoop[],
  settings: LimiterSettings,
  task: Task,
): Promise<number> {
  const windows: GatingWindow[] = [];
  for (const { chunks, playCount } of loops) {
    const limit = createLimiter(settings);
    limit(chunks[0]!.peaks);
    for (const [index, { powers }] of chunks.entries()) {
      const gains = limit(chunks[(index + 1) % chunks.length]!.peaks);
      const energy = powers.reduce(
        (sum, power, block) => sum + power * gains[block]! * gains[block + 1]!,
        0,
      );
      windows.push({ power: energy / BLOCKS_PER_CHUNK, weight: playCount });
      await task.advance();
    }
  }
  const relativeGate =
    RELATIVE_GATE_RATIO * getMeanPowerAbove(windows, ABSOLUTE_GATE_POWER);
  const power = getMeanPowerAbove(windows, relativeGate);
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(power);
}

/** The gain, at most 12 dB above `HEADROOM`, that brings `loops` to −14 LUFS under a limiter at `ceiling`. */
export async function findLoudGain(
  loops: MeasuredLoop[],
  ceiling: number,
  task: Task,
): Promise<number> {
  let gainDb = 0;
  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const gain = HEADROOM * convertDecibelsToGain(gainDb);
    const errorLu =
      TARGET_LUFS - (await predictLufs(loops, { gain, ceiling }, task));
    gainDb = Math.min(MAX_GAIN_DB, gainDb + errorLu);
    if (Math.abs(errorLu) < SEARCH_TOLERANCE_LU) {
      break;
    }
  }
  return HEADROOM * convertDecibelsToGain(gainDb);
}

import type { Task } from '../../core/task';
import {
  BLOCKS_PER_CHUNK,
  type Chunk,
  getBlockStart,
  MAX_CHUNK_FRAME_COUNT,
  measureBlockPeaks,
} from './chunks';

/** The interpolation filter reads this many samples on each side. */
const FILTER_RADIUS = 8;

/** A true peak is assumed to lie beside a sample that is at most 4.4 dB lower. */
const CANDIDATE_RATIO = 0.6;

/** A sinc under a Hann window, which interpolates at `offset` samples from the center tap. */
function createFilter(offset: number): Float64Array {
  return Float64Array.from({ length: 2 * FILTER_RADIUS + 1 }, (_, tap) => {
    const phase = Math.PI * (tap - FILTER_RADIUS - offset);
    const window = 0.5 + 0.5 * Math.cos(phase / (FILTER_RADIUS + 1));
    return (window * Math.sin(phase)) / phase;
  });
}

/** Four times oversampling, as in ITU-R BS.1770. */
const FILTERS = [-0.5, -0.25, 0.25, 0.5].map(createFilter);

function interpolatePeak(samples: Float32Array, center: number): number {
  const firstIndex = center - FILTER_RADIUS;
  let peak = 0;
  for (let filterIndex = 0; filterIndex < FILTERS.length; filterIndex += 1) {
    const filter = FILTERS[filterIndex]!;
    const tapCount = filter.length;
    let sum = 0;
    for (let tap = 0; tap < tapCount; tap += 1) {
      sum += samples[firstIndex + tap]! * filter[tap]!;
    }
    peak = Math.max(peak, Math.abs(sum));
  }
  return peak;
}

/** Interpolates only around the local extremes beyond `threshold`, which are few. */
function findTruePeak(
  samples: Float32Array,
  start: number,
  end: number,
  threshold: number,
): number {
  const negativeThreshold = -threshold;
  let peak = 0;
  for (let index = start; index < end; index += 1) {
    const sample = samples[index]!;
    if (
      (sample > threshold || sample < negativeThreshold) &&
      sample * (sample - samples[index - 1]!) >= 0 &&
      sample * (sample - samples[index + 1]!) > 0
    ) {
      peak = Math.max(peak, interpolatePeak(samples, index));
    }
  }
  return peak;
}

/**
 * Returns a function that measures the true peak of each block of consecutive
 * chunks. Below `minPeak` it may return the sample peak. A peak within
 * `FILTER_RADIUS` samples of a block's end counts toward the next block.
 */
export function createTruePeakMeter(minPeak: number, task: Task) {
  const historyLength = 2 * FILTER_RADIUS;
  // The end of the previous chunk, then the current chunk.
  const channels = [0, 1].map(
    () => new Float32Array(historyLength + MAX_CHUNK_FRAME_COUNT),
  );
  let previousFrameCount = 0;

  return async (chunk: Chunk): Promise<Float32Array> => {
    const peaks = measureBlockPeaks(chunk);
    channels.forEach((samples, index) => {
      samples.copyWithin(
        0,
        previousFrameCount,
        previousFrameCount + historyLength,
      );
      samples.set(chunk.channels[index]!, historyLength);
    });
    previousFrameCount = chunk.frameCount;
    let previousPeak = Infinity;
    for (let block = 0; block < BLOCKS_PER_CHUNK; block += 1) {
      const samplePeak = peaks[block]!;
      const threshold = CANDIDATE_RATIO * Math.max(minPeak, samplePeak);
      if (Math.max(samplePeak, previousPeak) > threshold) {
        const start = FILTER_RADIUS + getBlockStart(chunk, block);
        const end = FILTER_RADIUS + getBlockStart(chunk, block + 1);
        peaks[block] = Math.max(
          samplePeak,
          findTruePeak(channels[0]!, start, end, threshold),
          findTruePeak(channels[1]!, start, end, threshold),
        );
        await task.advance();
      }
      previousPeak = samplePeak;
    }
    return peaks;
  };
}

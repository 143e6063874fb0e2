import { findPeak } from '../core/math';
import type { Task } from '../core/task';
import {
  type AudioSource,
  type FrameRange,
  getFullRange,
  listBlocks,
} from './audioSource';

/** Under a millisecond, so the deepest zoom shows a single attack. */
export const FRAMES_PER_PEAK = 32;
const OVERVIEW_PEAK_COUNT = 720;
/** An overview reads this many samples for each peak, and skips the rest. */
const OVERVIEW_SAMPLE_COUNT = 4096;

export interface Waveform {
  sampleRate: number;
  frameCount: number;
  framesPerPeak: number;
  peaks: Float32Array;
}

/** The peak of each `FRAMES_PER_PEAK` frames. */
export async function measurePeaks(
  frames: Float32Array,
  task: Task,
): Promise<Float32Array> {
  const peaks = new Float32Array(Math.ceil(frames.length / FRAMES_PER_PEAK));
  function measureBlock({ startFrame, endFrame }: FrameRange): void {
    for (let start = startFrame; start < endFrame; start += FRAMES_PER_PEAK) {
      const end = Math.min(start + FRAMES_PER_PEAK, endFrame);
      peaks[start / FRAMES_PER_PEAK] = findPeak(frames, start, end);
    }
  }
  for (const block of listBlocks(getFullRange(frames.length))) {
    measureBlock(block);
    await task.advance();
  }
  return peaks;
}

/** A coarse waveform of a long file, with a highest peak of 1. Reports its own progress. */
export async function measureOverview(
  source: AudioSource,
  task: Task,
): Promise<Waveform> {
  const { sampleRate, frameCount, channelCount } = source;
  const framesPerPeak = frameCount / OVERVIEW_PEAK_COUNT;
  const readFrameCount = Math.floor(
    Math.min(framesPerPeak, OVERVIEW_SAMPLE_COUNT / channelCount),
  );
  const peaks = new Float32Array(OVERVIEW_PEAK_COUNT);
  task.setTotalWork(OVERVIEW_PEAK_COUNT);
  for (let index = 0; index < OVERVIEW_PEAK_COUNT; index += 1) {
    const startFrame = Math.floor(index * framesPerPeak);
    const endFrame = startFrame + readFrameCount;
    const channels = await source.readFrames({ startFrame, endFrame });
    peaks[index] = Math.max(
      ...channels.map(samples => findPeak(samples, 0, samples.length)),
    );
    await task.advance(1);
  }
  const highestPeak = findPeak(peaks, 0, peaks.length) || 1;
  return {
    sampleRate,
    frameCount,
    framesPerPeak,
    peaks: peaks.map(peak => peak / highestPeak),
  };
}

/** The heights of `barCount` equal parts of `range`. */
export function getBarHeights(
  { peaks, framesPerPeak }: Waveform,
  { startFrame, endFrame }: FrameRange,
  barCount: number,
): number[] {
  const getPeakIndex = (bar: number) =>
    (startFrame + ((endFrame - startFrame) * bar) / barCount) / framesPerPeak;
  return Array.from({ length: barCount }, (_, bar) => {
    const start = Math.floor(getPeakIndex(bar));
    const end = Math.max(start + 1, Math.floor(getPeakIndex(bar + 1)));
    return findPeak(peaks, start, Math.min(end, peaks.length));
  });
}

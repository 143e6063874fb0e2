import { findPeak } from '../core/math';
import type { Task } from '../core/task';

/** The frames processed between two yields: about 2 ms a pass on Hermes. */
export const CHUNK_FRAME_COUNT = 16384;

/** The resolution of a gain curve: 5.8 ms. */
const BLOCK_FRAME_COUNT = 256;

export const BLOCKS_PER_CHUNK = CHUNK_FRAME_COUNT / BLOCK_FRAME_COUNT;

/** One period of looping audio. 1 is full scale, and samples may exceed it. */
export interface Signal {
  /** Left and right, or a single channel that plays on both. */
  channels: Float32Array[];
  frameCount: number;
}

export function createSignal(channelCount: 1 | 2, frameCount: number): Signal {
  const channels = Array.from(
    { length: channelCount },
    () => new Float32Array(frameCount),
  );
  return { channels, frameCount };
}

/** A view of the first `frameCount` frames of `signal`. */
export function sliceSignal(signal: Signal, frameCount: number): Signal {
  const channels = signal.channels.map(channel =>
    channel.subarray(0, frameCount),
  );
  return { channels, frameCount };
}

/** Fills `signal` with copies of its first `frameCount` frames. */
export async function repeatFirstFrames(
  signal: Signal,
  frameCount: number,
  task: Task,
): Promise<void> {
  for (const channel of signal.channels) {
    for (let start = frameCount; start < channel.length; start += frameCount) {
      channel.copyWithin(start, 0, frameCount);
      await task.advance();
    }
  }
}

export function getBlockCount(frameCount: number): number {
  return Math.ceil(frameCount / BLOCK_FRAME_COUNT);
}

/** Blocks share the remainder, because a short last block would make the gain jump. */
export function getBlockStart(frameCount: number, blockIndex: number): number {
  return Math.floor((blockIndex * frameCount) / getBlockCount(frameCount));
}

export function addSamples(
  target: Float32Array,
  source: Float32Array,
  gain: number,
): void {
  const { length } = source;
  for (let index = 0; index < length; index += 1) {
    target[index]! += source[index]! * gain;
  }
}

/** The largest magnitude in each block. Reports `signal.frameCount` work. */
export async function measureBlockPeaks(
  { channels, frameCount }: Signal,
  task: Task,
): Promise<Float32Array> {
  const blockCount = getBlockCount(frameCount);
  const peaks = new Float32Array(blockCount);
  let reportedFrame = 0;
  for (let block = 0; block < blockCount; block += 1) {
    const start = getBlockStart(frameCount, block);
    const end = getBlockStart(frameCount, block + 1);
    for (const channel of channels) {
      peaks[block] = Math.max(peaks[block]!, findPeak(channel, start, end));
    }
    if (end - reportedFrame >= CHUNK_FRAME_COUNT || end === frameCount) {
      await task.advance(end - reportedFrame);
      reportedFrame = end;
    }
  }
  return peaks;
}

/**
 * The largest magnitude in any of `signals` and in their sum. They must be equal
 * in length. Reports one unit of work for each frame of each signal.
 */
export async function measureSummingPeak(
  signals: Signal[],
  task: Task,
): Promise<number> {
  const frameCount = signals[0]?.frameCount ?? 0;
  const sum = new Float32Array(CHUNK_FRAME_COUNT);
  let peak = 0;
  for (let start = 0; start < frameCount; start += CHUNK_FRAME_COUNT) {
    const length = Math.min(CHUNK_FRAME_COUNT, frameCount - start);
    for (const channelIndex of [0, 1]) {
      sum.fill(0);
      for (const { channels } of signals) {
        const channel = channels[channelIndex] ?? channels[0]!;
        addSamples(sum, channel.subarray(start, start + length), 1);
        peak = Math.max(peak, findPeak(channel, start, start + length));
        await task.advance(length / 2);
      }
      peak = Math.max(peak, findPeak(sum, 0, length));
    }
  }
  return peak;
}

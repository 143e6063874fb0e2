import { findPeak } from '../../core/math';

/** The most frames processed between two yields: about 2 ms a pass on Hermes. */
export const MAX_CHUNK_FRAME_COUNT = 16384;

/** Levels are measured, and gains change, once a block: about every 5.8 ms. */
export const BLOCKS_PER_CHUNK = 64;

/** A piece of the mix, before the limiter's gain. */
export interface Chunk {
  startFrame: number;
  frameCount: number;
  channels: [left: Float32Array, right: Float32Array];
}

/** A silent chunk. It takes over the memory of `unusedChunk`, which spares the garbage collector 21 MB a minute. */
export function createChunk(
  startFrame: number,
  endFrame: number,
  unusedChunk?: Chunk,
): Chunk {
  const frameCount = endFrame - startFrame;
  const createChannel = (side: number) => {
    const { buffer } =
      unusedChunk?.channels[side] ?? new Float32Array(MAX_CHUNK_FRAME_COUNT);
    return new Float32Array(buffer, 0, frameCount).fill(0);
  };
  return {
    startFrame,
    frameCount,
    channels: [createChannel(0), createChannel(1)],
  };
}

export interface ChunkRange {
  frameCount: number;
  /** Must divide `frameCount`. Each period is split alike, so equal loops are limited alike. */
  periodFrameCount?: number;
  /** Further chunks before frame 0 and after `frameCount`. */
  leadingChunkCount?: number;
  trailingChunkCount?: number;
}

/** The frames at which chunks of nearly equal length meet, from the first start to the last end. */
export function listChunkBoundaries({
  frameCount,
  periodFrameCount = frameCount,
  leadingChunkCount = 0,
  trailingChunkCount = 0,
}: ChunkRange): number[] {
  const chunksPerPeriod = Math.ceil(periodFrameCount / MAX_CHUNK_FRAME_COUNT);
  const chunkCount = chunksPerPeriod * (frameCount / periodFrameCount);
  return Array.from(
    { length: leadingChunkCount + chunkCount + trailingChunkCount + 1 },
    (_, index) =>
      Math.floor(
        ((index - leadingChunkCount) * periodFrameCount) / chunksPerPeriod,
      ),
  );
}

/** Relative to the chunk. */
export function getBlockStart(
  { frameCount }: Chunk,
  blockIndex: number,
): number {
  return Math.floor((blockIndex * frameCount) / BLOCKS_PER_CHUNK);
}

/** The largest magnitude in each block. */
export function measureBlockPeaks(chunk: Chunk): Float32Array {
  const [left, right] = chunk.channels;
  const peaks = new Float32Array(BLOCKS_PER_CHUNK);
  for (let block = 0; block < BLOCKS_PER_CHUNK; block += 1) {
    const start = getBlockStart(chunk, block);
    const end = getBlockStart(chunk, block + 1);
    peaks[block] = Math.max(
      findPeak(left, start, end),
      findPeak(right, start, end),
    );
  }
  return peaks;
}

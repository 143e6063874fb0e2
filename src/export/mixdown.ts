import type { AudioBuffer } from '../audio/webAudio';
import type { Task } from '../core/task';
import type { PlacedBatch } from './batches';
import {
  type BatchRenderer,
  HEADROOM,
  MAX_CONCURRENT_RENDERS,
} from './batchRenderer';
import { type Chunk, createChunk } from './chunks';
import { listRepeatOffsets, type Score } from './score';

/** The whole mix or one stem of a score, before the limiter. */
export interface Mixdown {
  score: Score;
  batches: PlacedBatch[];
  renderer: BatchRenderer;
}

/** Every occurrence of a batch that sounds in the range, in time order. */
function listBatchesInRange(
  { score, batches }: Mixdown,
  startFrame: number,
  endFrame: number,
): PlacedBatch[] {
  const longestFrameCount = batches.reduce(
    (longest, { batch }) => Math.max(longest, batch.frameCount),
    0,
  );
  return listRepeatOffsets(score, startFrame - longestFrameCount, endFrame)
    .flatMap(offset =>
      batches.map(placed => ({
        ...placed,
        startFrame: placed.startFrame + offset,
      })),
    )
    .filter(
      placed =>
        placed.startFrame < endFrame &&
        placed.startFrame + placed.batch.frameCount > startFrame,
    )
    .sort((a, b) => a.startFrame - b.startFrame);
}

/** Renders the batch at `index`, and meanwhile the next ones that differ from it. */
async function renderBatch(
  renderer: BatchRenderer,
  batches: PlacedBatch[],
  index: number,
): Promise<AudioBuffer> {
  const { batch } = batches[index]!;
  const { result } = await renderer.startRender(batch);
  const startedKeys = new Set([batch.key]);
  for (const next of batches.slice(index + 1)) {
    if (startedKeys.add(next.batch.key).size > MAX_CONCURRENT_RENDERS) {
      break;
    }
    await renderer.startRender(next.batch);
  }
  return result;
}

function addSamples(target: Float32Array, source: Float32Array): void {
  const { length } = source;
  const gain = HEADROOM;
  for (let index = 0; index < length; index += 1) {
    target[index]! += source[index]! * gain;
  }
}

/** Adds the part of `sources`, which start at `startFrame`, that falls in `chunk`. */
function addToChunk(chunk: Chunk, sources: Float32Array[], startFrame: number) {
  const offset = chunk.startFrame - startFrame;
  chunk.channels.forEach((channel, index) =>
    addSamples(
      channel.subarray(Math.max(0, -offset)),
      sources[index]!.subarray(Math.max(0, offset), offset + chunk.frameCount),
    ),
  );
}

/**
 * Passes the audio between each two `boundaries` to `onChunk`, in order. It
 * holds only the chunks that a batch has reached and a later batch may still
 * reach. Reports one unit of work for each frame of the score that it passes on.
 */
export async function streamMixdown(
  mixdown: Mixdown,
  boundaries: number[],
  task: Task,
  onChunk: (chunk: Chunk) => Promise<void> | void,
): Promise<void> {
  const chunkCount = boundaries.length - 1;
  const openChunks = new Map<number, Chunk>();
  let firstOpenIndex = 0;

  function getChunk(index: number): Chunk {
    const chunk =
      openChunks.get(index) ??
      createChunk(boundaries[index]!, boundaries[index + 1]!);
    openChunks.set(index, chunk);
    return chunk;
  }

  async function closeChunksBefore(frame: number): Promise<void> {
    while (
      firstOpenIndex < chunkCount &&
      boundaries[firstOpenIndex + 1]! <= frame
    ) {
      const chunk = getChunk(firstOpenIndex);
      openChunks.delete(firstOpenIndex);
      firstOpenIndex += 1;
      await onChunk(chunk);
      const { startFrame, frameCount } = chunk;
      const remainingFrameCount = mixdown.score.frameCount - startFrame;
      await task.advance(
        startFrame < 0 ? 0 : Math.min(frameCount, remainingFrameCount),
      );
    }
  }

  const batches = listBatchesInRange(
    mixdown,
    boundaries[0]!,
    boundaries[chunkCount]!,
  );
  const lastIndexes = new Map(
    batches.map(({ batch }, index) => [batch.key, index]),
  );
  for (const [batchIndex, { batch, startFrame }] of batches.entries()) {
    await closeChunksBefore(startFrame);
    const buffer = await renderBatch(mixdown.renderer, batches, batchIndex);
    // A batch that starts before the range, as at a song's ending, is needed again later.
    if (
      lastIndexes.get(batch.key) === batchIndex &&
      startFrame >= boundaries[0]!
    ) {
      mixdown.renderer.release(batch);
    }
    const sources = [buffer.getChannelData(0), buffer.getChannelData(1)];
    const endFrame = startFrame + batch.frameCount;
    for (
      let index = firstOpenIndex;
      index < chunkCount && boundaries[index]! < endFrame;
      index += 1
    ) {
      await task.advance();
      addToChunk(getChunk(index), sources, startFrame);
    }
  }
  await closeChunksBefore(Infinity);
}

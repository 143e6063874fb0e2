import { addSamples } from '../../core/math';
import type { Task } from '../../core/task';
import type { StemId } from '../exportFiles';
import {
  listPassesInRange,
  MAX_DISPLACEMENT_FRAME_COUNT,
  type Score,
} from '../score';
import type { ListBatches } from './batches';
import {
  MAX_CONCURRENT_RENDERS,
  type Render,
  type RequestRender,
} from './batchRenderer';
import { type Chunk, createChunk } from './chunks';

/** One more than the threads, so that none idles while a finished render is summed. */
const MAX_QUEUED_RENDERS = MAX_CONCURRENT_RENDERS + 1;

/** The audio of a score before the limiter, divided by `HEADROOM`. */
export interface Mixdown {
  score: Score;
  /** False if the sample of every note is missing. */
  hasVoices: boolean;
  /** The longest time that a pass sounds after its end. */
  tailFrameCount: number;
  /**
   * Passes the audio between each two `boundaries` to `onChunk`, in order: that
   * of `stemId`, or the whole mix. Reports one unit of work for each frame of the score.
   */
  streamChunks(
    boundaries: number[],
    stemId: StemId | undefined,
    onChunk: OnChunk,
  ): Promise<void>;
}

/** A chunk's samples are overwritten once the call for the next chunk has ended. */
type OnChunk = (chunk: Chunk) => Promise<void> | void;

interface PlacedRender {
  render: Render;
  startFrame: number;
}

/** Sums renders, which arrive in about the order of their starts, and holds only the chunks that they reach. */
function createChunkSummer(boundaries: number[], task: Task, onChunk: OnChunk) {
  const chunkCount = boundaries.length - 1;
  const openChunks: Chunk[] = [];
  const closedChunks: Chunk[] = [];
  let closedCount = 0;
  let silenceStartFrame = -Infinity;

  function getChunk(index: number): Chunk {
    return (openChunks[index - closedCount] ??= createChunk(
      boundaries[index]!,
      boundaries[index + 1]!,
      closedChunks.length > 1 ? closedChunks.shift() : undefined,
    ));
  }

  async function closeChunksBefore(frame: number): Promise<void> {
    while (closedCount < chunkCount && boundaries[closedCount + 1]! <= frame) {
      await onChunk(getChunk(closedCount));
      closedChunks.push(openChunks.shift()!);
      closedCount += 1;
    }
  }

  async function addRender({ render, startFrame }: PlacedRender) {
    // The last note of one pass can be late, and the first of the next early.
    await closeChunksBefore(startFrame - 2 * MAX_DISPLACEMENT_FRAME_COUNT);
    const buffer = await render.result;
    const sources = [buffer.getChannelData(0), buffer.getChannelData(1)];
    const endFrame = startFrame + render.frameCount;
    for (
      let index = closedCount;
      index < chunkCount && boundaries[index]! < endFrame;
      index += 1
    ) {
      const chunk = getChunk(index);
      const fromFrame = Math.max(startFrame, chunk.startFrame);
      const toFrame = Math.max(fromFrame, chunk.startFrame + chunk.frameCount);
      await task.advance();
      chunk.channels.forEach((channel, side) =>
        addSamples(
          channel.subarray(fromFrame - chunk.startFrame),
          sources[side]!.subarray(fromFrame - startFrame, toFrame - startFrame),
          silenceStartFrame - fromFrame,
        ),
      );
    }
    silenceStartFrame = Math.max(silenceStartFrame, endFrame);
  }

  return { addRender, closeChunks: () => closeChunksBefore(Infinity) };
}

export async function createMixdown(
  score: Score,
  listBatches: ListBatches,
  requestRender: RequestRender,
  task: Task,
): Promise<Mixdown> {
  let hasVoices = false;
  let tailFrameCount = 0;
  for (const pass of score.passes) {
    for (const { startFrame, frameCount, voices } of await listBatches(pass)) {
      const endFrame = pass.startFrame + startFrame + frameCount;
      hasVoices ||= voices.length > 0;
      tailFrameCount = Math.max(tailFrameCount, endFrame - pass.endFrame);
    }
  }

  const streamChunks: Mixdown['streamChunks'] = async (
    boundaries,
    stemId,
    onChunk,
  ) => {
    const summer = createChunkSummer(boundaries, task, async chunk => {
      await onChunk(chunk);
      const remainingFrameCount = score.frameCount - chunk.startFrame;
      await task.advance(
        chunk.startFrame < 0
          ? 0
          : Math.min(chunk.frameCount, remainingFrameCount),
      );
    });
    const [from, to] = [boundaries[0]!, boundaries.at(-1)!];
    const queue: PlacedRender[] = [];
    const countRenders = () => new Set(queue.map(each => each.render)).size;

    for (const each of listPassesInRange(score, from - tailFrameCount, to)) {
      for (const batch of await listBatches(each.pass, stemId)) {
        const startFrame = each.startFrame + batch.startFrame;
        if (startFrame < to && startFrame + batch.frameCount > from) {
          queue.push({ render: requestRender(batch), startFrame });
        }
        while (countRenders() >= MAX_QUEUED_RENDERS) {
          await summer.addRender(queue.shift()!);
        }
      }
    }
    while (queue.length > 0) {
      await summer.addRender(queue.shift()!);
    }
    await summer.closeChunks();
  };

  return { score, hasVoices, tailFrameCount, streamChunks };
}

import { Mutex, Semaphore } from 'async-mutex';

import type { AudioBackend } from '../../audio/audioPlatform';
import { STEREO } from '../../audio/mixer/graphBuilder';
import {
  createDuckEnvelope,
  createOfflineMixer,
} from '../../audio/mixer/offlineMixer';
import {
  type AudioBuffer,
  type OfflineAudioContext,
  SAMPLE_RATE,
} from '../../audio/webAudio';
import type { Beat } from '../../core/beat';
import type { Task } from '../../core/task';
import type { Batch } from './batches';

/**
 * The phone distorts output above full scale, so audio is divided by this until
 * the limiter's gain restores it. A power of two divides out exactly.
 */
export const HEADROOM = 128;

/** Each context renders on a thread of its own, and holds about 9 MB. */
export const MAX_CONCURRENT_RENDERS = 4;

/** One fewer while the cache holds memory too. */
export const MAX_CONCURRENT_CACHED_RENDERS = 3;

/** 25 MB of rendered batches: about 500 voices with their tails, such as a verse and a hook. */
const CACHE_FRAME_COUNT = 70 * SAMPLE_RATE;

/** The phone's render thread does not retain its context. */
const renderingContexts = new Set<OfflineAudioContext>();

export interface Render {
  frameCount: number;
  /** The batch's audio, divided by `HEADROOM`. */
  result: Promise<AudioBuffer>;
}

/** Queues `batch`, or returns the render of a recently used equal one. */
export type RequestRender = (batch: Batch) => Render;

export function createBatchRenderer(
  audio: AudioBackend,
  beat: Beat,
  task: Task,
): RequestRender {
  const uncachedThreads = new Semaphore(MAX_CONCURRENT_RENDERS);
  const cachedThreads = new Semaphore(MAX_CONCURRENT_CACHED_RENDERS);
  const graphBuilding = new Mutex();
  /** By batch key, the least recently used first. */
  const renders = new Map<string, Render>();

  async function createContext(batch: Batch): Promise<OfflineAudioContext> {
    await task.advance();
    const context = audio.createOfflineContext(batch.frameCount);
    const attenuator = context.createExplicitGain(STEREO, 1 / HEADROOM);
    attenuator.connect(context.destination);
    const { kickTimesSeconds, vinyl } = batch;
    const mixer = createOfflineMixer(
      context,
      attenuator,
      beat,
      await createDuckEnvelope(context, beat.bpm, kickTimesSeconds, task),
    );
    if (vinyl !== undefined) {
      mixer.playVinyl(...vinyl);
    }
    await mixer.playVoices(batch.voices, task);
    return context;
  }

  async function renderBatch(batch: Batch): Promise<AudioBuffer> {
    // One graph at a time, so that the first renders while the second is built.
    const context = await graphBuilding.runExclusive(() =>
      createContext(batch),
    );
    renderingContexts.add(context);
    return context.startRendering().finally(() => {
      renderingContexts.delete(context);
      task.restartTimeSlice();
    });
  }

  function evictOldRenders(): void {
    let frameCount = [...renders.values()].reduce(
      (sum, render) => sum + render.frameCount,
      0,
    );
    for (const [key, render] of renders) {
      if (
        frameCount > CACHE_FRAME_COUNT &&
        renders.size > MAX_CONCURRENT_CACHED_RENDERS
      ) {
        renders.delete(key);
        frameCount -= render.frameCount;
      }
    }
  }

  function queueRender(batch: Batch, threads: Semaphore): Render {
    const result = threads.runExclusive(() => renderBatch(batch));
    // After a cancel or an earlier failure, nothing awaits the result.
    result.catch(() => {});
    return { frameCount: batch.frameCount, result };
  }

  return batch => {
    if (batch.key === undefined) {
      // Such batches come in long runs, which need the cache's memory.
      renders.clear();
      return queueRender(batch, uncachedThreads);
    }
    const render = renders.get(batch.key) ?? queueRender(batch, cachedThreads);
    renders.delete(batch.key);
    renders.set(batch.key, render);
    evictOldRenders();
    return render;
  };
}

import type { AudioBackend } from '../audio/audioPlatform';
import { createOfflineMixer } from '../audio/mixer/offlineMixer';
import { startVoice } from '../audio/voice';
import {
  type AudioBuffer,
  type OfflineAudioContext,
  SAMPLE_RATE,
} from '../audio/webAudio';
import type { Beat } from '../core/beat';
import type { Task } from '../core/task';
import type { Batch } from './batches';

/** The phone distorts output above full scale. A power of two divides out exactly. */
export const HEADROOM = 128;

/** Each context renders on a thread of its own. */
export const MAX_CONCURRENT_RENDERS = 3;

/** 21 MB of rendered batches, which holds the longest section at a usual tempo. */
const CACHE_FRAME_COUNT = 60 * SAMPLE_RATE;

/** The phone's render thread does not retain its context. */
const renderingContexts = new Set<OfflineAudioContext>();

interface Render {
  frameCount: number;
  /** The batch's audio, divided by `HEADROOM`. */
  result: Promise<AudioBuffer>;
}

export interface BatchRenderer {
  /** Resolves once `batch` is rendering. A recently used equal batch is not rendered again. */
  startRender(batch: Batch): Promise<Render>;
  /** Frees the render of a batch that does not occur again. */
  release(batch: Batch): void;
}

export function createBatchRenderer(
  audio: AudioBackend,
  beat: Beat,
  task: Task,
): BatchRenderer {
  /** By batch key, the least recently used first. */
  const renders = new Map<string, Render>();

  async function createContext(batch: Batch): Promise<OfflineAudioContext> {
    await task.advance();
    const context = audio.createOfflineContext(batch.frameCount);
    const attenuator = context.createGain();
    attenuator.gain.value = 1 / HEADROOM;
    attenuator.connect(context.destination);
    const { kickTimesSeconds, vinyl } = batch;
    const mixer = createOfflineMixer(
      context,
      attenuator,
      beat,
      kickTimesSeconds,
    );
    if (vinyl !== undefined) {
      mixer.playVinyl(...vinyl);
    }
    for (const { note, spec } of batch.listVoices()) {
      startVoice(context, mixer.getInput(note), spec);
      await task.advance();
    }
    return context;
  }

  function renderContext(context: OfflineAudioContext): Promise<AudioBuffer> {
    renderingContexts.add(context);
    const result = context.startRendering().finally(() => {
      renderingContexts.delete(context);
      task.restartTimeSlice();
    });
    // After a cancel or an earlier failure, nothing awaits the result.
    result.catch(() => {});
    return result;
  }

  function evictOldRenders(): void {
    let frameCount = [...renders.values()].reduce(
      (sum, render) => sum + render.frameCount,
      0,
    );
    for (const [key, render] of renders) {
      if (
        frameCount > CACHE_FRAME_COUNT &&
        renders.size > MAX_CONCURRENT_RENDERS
      ) {
        renders.delete(key);
        frameCount -= render.frameCount;
      }
    }
  }

  return {
    async startRender(batch) {
      const render = renders.get(batch.key) ?? {
        frameCount: batch.frameCount,
        result: renderContext(await createContext(batch)),
      };
      renders.delete(batch.key);
      renders.set(batch.key, render);
      evictOldRenders();
      return render;
    },
    release(batch) {
      renders.delete(batch.key);
    },
  };
}

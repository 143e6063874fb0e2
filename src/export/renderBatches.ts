import type { AudioBackend } from '../audio/audioPlatform';
import { startVoice } from '../audio/voice';
import type {
  AudioBuffer,
  AudioNode,
  OfflineAudioContext,
} from '../audio/webAudio';
import type { Batch } from './batches';
import type { Task } from '../core/task';
import { addSamples, CHUNK_FRAME_COUNT, type Signal } from './signal';

/** The phone distorts output above full scale. A power of two divides out exactly. */
const HEADROOM = 128;

/** Each context has its own thread, but on the phone also a copy of each voice's sample. */
const MAX_CONCURRENT_RENDERS = 2;

/** Rendering a frame takes about as long as this many passes over it. */
const RENDER_WORK_PER_FRAME = 4;

/** The phone's render thread does not retain its context. */
const renderingContexts = new Set<OfflineAudioContext>();

/** The work that `renderBatches` reports. */
export function getRenderWork(batches: Batch[]): number {
  return batches.reduce(
    (work, batch) => work + batch.frameCount * (RENDER_WORK_PER_FRAME + 1),
    0,
  );
}

async function createBatchContext(
  audio: AudioBackend,
  batch: Batch,
  task: Task,
): Promise<OfflineAudioContext> {
  const context = audio.createOfflineContext(batch.frameCount);
  const attenuator = context.createGain();
  attenuator.gain.value = 1 / HEADROOM;
  attenuator.connect(context.destination);

  const inputsByPan = new Map<number | undefined, AudioNode>([
    [undefined, attenuator],
  ]);
  for (const { spec, pan } of batch.voices) {
    if (pan !== undefined && !inputsByPan.has(pan)) {
      const panner = context.createStereoPanner();
      panner.pan.value = pan;
      panner.connect(attenuator);
      inputsByPan.set(pan, panner);
    }
    // On the phone, starting a voice copies its whole sample.
    startVoice(context, inputsByPan.get(pan)!, spec);
    await task.advance();
  }
  return context;
}

async function renderContext(
  context: OfflineAudioContext,
  task: Task,
): Promise<AudioBuffer> {
  renderingContexts.add(context);
  try {
    return await context.startRendering();
  } finally {
    renderingContexts.delete(context);
    task.restartTimeSlice();
  }
}

/** Adds modulo the signal's length, since a tail can outlast the loop several times. */
async function addBatch(
  signal: Signal,
  batch: Batch,
  buffer: AudioBuffer,
  task: Task,
): Promise<void> {
  const sources = signal.channels.map((_, index) =>
    buffer.getChannelData(index),
  );
  let offset = 0;
  while (offset < batch.frameCount) {
    const frame = (batch.startFrame + offset) % signal.frameCount;
    const frameCount = Math.min(
      CHUNK_FRAME_COUNT,
      batch.frameCount - offset,
      signal.frameCount - frame,
    );
    for (const [index, channel] of signal.channels.entries()) {
      const source = sources[index]!.subarray(offset, offset + frameCount);
      addSamples(channel.subarray(frame), source, HEADROOM);
    }
    offset += frameCount;
    await task.advance(frameCount);
  }
}

/** Adds each batch to `signal`. One context for all voices would hang the phone. */
export async function renderBatches(
  audio: AudioBackend,
  batches: Batch[],
  signal: Signal,
  task: Task,
): Promise<void> {
  // Batches are added in order, so that equal input gives equal sums.
  const renders: { batch: Batch; rendering: Promise<AudioBuffer> }[] = [];
  async function addOldestBatch(): Promise<void> {
    const { batch, rendering } = renders.shift()!;
    const buffer = await rendering;
    await task.advance(batch.frameCount * RENDER_WORK_PER_FRAME);
    await addBatch(signal, batch, buffer, task);
  }

  for (const batch of batches) {
    const context = await createBatchContext(audio, batch, task);
    const rendering = renderContext(context, task);
    // After a cancel or an earlier failure, nothing awaits this promise.
    rendering.catch(() => {});
    renders.push({ batch, rendering });
    if (renders.length === MAX_CONCURRENT_RENDERS) {
      await addOldestBatch();
    }
  }
  while (renders.length > 0) {
    await addOldestBatch();
  }
}

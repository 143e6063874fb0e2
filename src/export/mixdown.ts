import type { AudioBackend } from '../audio/audioPlatform';
import { type BatchSource, createBatches } from './batches';
import { splitRepeatingNotes } from './chance';
import type { ExportNote } from './exportNotes';
import { getLoopFrameCount } from './exportPlan';
import type { Task } from '../core/task';
import { getRenderWork, renderBatches } from './renderBatches';
import { repeatFirstFrames, type Signal, sliceSignal } from './signal';

/** The rendering of some notes into a signal. */
export interface Mixdown {
  signal: Signal;
  /** The work that `render` reports. */
  work: number;
  render(audio: AudioBackend): Promise<void>;
}

/** `signal` must be silent, and a whole number of loops long. */
export async function createMixdown(
  source: BatchSource,
  notes: ExportNote[],
  signal: Signal,
  task: Task,
): Promise<Mixdown> {
  const { repeating, varying } = await splitRepeatingNotes(
    source.beat,
    notes,
    task,
  );
  const repeatingBatches = await createBatches(source, repeating, task);
  const varyingBatches = await createBatches(source, varying, task);
  return {
    signal,
    work: getRenderWork([...repeatingBatches, ...varyingBatches]),
    async render(audio) {
      if (repeatingBatches.length > 0) {
        const firstLoop = sliceSignal(signal, getLoopFrameCount(source.beat));
        await renderBatches(audio, repeatingBatches, firstLoop, task);
        await repeatFirstFrames(signal, firstLoop.frameCount, task);
      }
      await renderBatches(audio, varyingBatches, signal, task);
    },
  };
}

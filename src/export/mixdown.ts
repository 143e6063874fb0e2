import type { AudioBackend } from '../audio/audioPlatform';
import { type BatchSource, createBatches } from './batches';
import type { ExportNote } from './exportNotes';
import type { Task } from '../core/task';
import { getRenderWork, renderBatches } from './renderBatches';
import type { Signal } from './signal';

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
  const batches = await createBatches(source, notes, task);
  return {
    signal,
    work: getRenderWork(batches),
    render: audio => renderBatches(audio, batches, signal, task),
  };
}

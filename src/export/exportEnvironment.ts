import type { AudioBackend } from '../audio/audioPlatform';
import type { Task } from '../core/task';

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/** What the exporter of each format works with. */
export interface ExportEnvironment {
  audio: AudioBackend;
  task: Task;
  /** Opens the file at `fileIndex` of `listFileNames`. */
  openFile(fileIndex: number): AppendBytes;
}

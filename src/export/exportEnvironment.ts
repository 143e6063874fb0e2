import type { AudioBackend } from '../audio/audioPlatform';
import type { ExportTask } from './exportTask';

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

/** What the exporter of each format works with. */
export interface ExportEnvironment {
  audio: AudioBackend;
  task: ExportTask;
  /** Opens the file at `fileIndex` of `listFileNames`. */
  openFile(fileIndex: number): AppendBytes;
}

import type { AudioBackend } from '../audio/audioPlatform';
import type { Clock } from '../core/clock';
import { removeExpiredDirectories } from './exportDirectory';
import type { FileSystem, ShareSheet } from './exportPlatform';

export interface ExportService {
  /** Call at launch. Never rejects. */
  removeExpiredFiles(): Promise<void>;
}

export interface ExportDependencies {
  audio: AudioBackend;
  fileSystem: FileSystem;
  share: ShareSheet;
  clock: Clock;
  createId(): string;
  createSeed(): number;
}

export function createExportService({
  fileSystem,
  clock,
}: ExportDependencies): ExportService {
  return {
    removeExpiredFiles: () =>
      removeExpiredDirectories(fileSystem, clock.getTimeMs()),
  };
}

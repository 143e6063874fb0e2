import type { DocumentSource } from '../core/documentPicker';
import type { IncomingFiles } from '../core/incomingFiles';
import {
  createImportJob,
  type ImportDependencies,
  type ImportJob,
} from './importJob';
import { createSendJob, type SendDependencies, type SendJob } from './sendJob';

export interface BeatFileService {
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<DocumentSource | undefined>;
  subscribeToIncomingFiles: IncomingFiles['subscribe'];
  createImportJob(source: DocumentSource): ImportJob;
  /** For the saved beat `beatId` or, without it, for every beat and the draft. */
  createSendJob(beatId?: string): SendJob;
}

interface BeatFileDependencies extends ImportDependencies, SendDependencies {
  incomingFiles: IncomingFiles;
}

export function createBeatFileService(
  dependencies: BeatFileDependencies,
): BeatFileService {
  const { documentPicker, incomingFiles, reportError } = dependencies;
  return {
    async pickFile() {
      try {
        // Providers report a beat file under many types, so none is filtered out.
        return await documentPicker.pickDocument('any');
      } catch (cause) {
        reportError('pick a beat file', cause);
        throw cause;
      }
    },
    subscribeToIncomingFiles: incomingFiles.subscribe,
    createImportJob: source => createImportJob(source, dependencies),
    createSendJob: beatId => createSendJob(beatId, dependencies),
  };
}

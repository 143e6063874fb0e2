import type { IncomingFiles } from '../core/incomingFiles';
import {
  createImportJob,
  type ImportDependencies,
  type ImportJob,
} from './importJob';
import { createSendJob, type SendDependencies, type SendJob } from './sendJob';

export interface BeatFileService {
  /** Resolves to the URI of the file that the user chose, or to undefined on cancel. */
  pickFile(): Promise<string | undefined>;
  subscribeToIncomingFiles: IncomingFiles['subscribe'];
  createImportJob(uri: string): ImportJob;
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
        return (await documentPicker.pickDocument('any'))?.uri;
      } catch (cause) {
        reportError('pick a beat file', cause);
        throw cause;
      }
    },
    subscribeToIncomingFiles: incomingFiles.subscribe,
    createImportJob: uri => createImportJob(uri, dependencies),
    createSendJob: beatId => createSendJob(beatId, dependencies),
  };
}

import { createStore } from 'zustand/vanilla';

import type { DocumentSource } from '../core/services/documentPicker';
import type { IncomingFiles } from '../core/services/incomingFiles';
import type { ReadonlyStore } from '../core/readonlyStore';
import {
  createImportJob,
  type ImportDependencies,
  type ImportJob,
} from './importJob';
import {
  createSendJob,
  type SendDependencies,
  type SendJob,
  type SendSource,
} from './sendJob';

export interface BeatFileService {
  /** Resolves to undefined when the user cancels. */
  pickFile(): Promise<DocumentSource | undefined>;
  /** The files that other apps have opened in this one and that await an Import sheet. */
  incomingStore: ReadonlyStore<{ uris: readonly string[] }>;
  /** Queues the launch file, and each later one until the returned function is called. */
  queueIncomingFiles(): () => void;
  dequeueIncomingFile(): string | undefined;
  createImportJob(source: DocumentSource): ImportJob;
  createSendJob(source?: SendSource): SendJob;
}

interface BeatFileDependencies extends ImportDependencies, SendDependencies {
  incomingFiles: IncomingFiles;
}

export function createBeatFileService(
  dependencies: BeatFileDependencies,
): BeatFileService {
  const { documentPicker, incomingFiles, reportError } = dependencies;
  const incomingStore = createStore<{ uris: readonly string[] }>(() => ({
    uris: [],
  }));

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
    incomingStore,
    queueIncomingFiles: () =>
      incomingFiles.subscribe(uri =>
        incomingStore.setState(({ uris }) => ({ uris: [...uris, uri] })),
      ),
    dequeueIncomingFile() {
      const [uri, ...uris] = incomingStore.getState().uris;
      incomingStore.setState({ uris });
      return uri;
    },
    createImportJob: source => createImportJob(source, dependencies),
    createSendJob: source => createSendJob(source, dependencies),
  };
}

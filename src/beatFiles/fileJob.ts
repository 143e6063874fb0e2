import { createStore } from 'zustand/vanilla';

import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import type { FileSystem } from '../core/services/fileSystem';
import type { ReadonlyStore } from '../core/readonlyStore';
import { createTask, type Task } from '../core/task';
import { getExportDirectory } from '../export/exportDirectory';
import { type BeatFileFailure, getBeatFileFailure } from './beatFileError';

export interface FileJobState<Result> {
  /** From 0 to 1 in steps of 0.01 while a step runs, and undefined otherwise. */
  progress: number | undefined;
  /** Set when the last step failed. */
  failure: BeatFileFailure | undefined;
  result: Result | undefined;
}

export interface FileJobDependencies {
  clock: Clock;
  fileSystem: FileSystem;
  createId(): string;
  reportError: ReportError;
}

/** The state, cancellation and temporary directory of one import or one file to send. */
export interface FileJob<Result> {
  store: ReadonlyStore<FileJobState<Result>>;
  /** The next launch removes it if it still holds a partial file. */
  directory: string;
  /** Resolves to true after a success. Ignored during another step and after `cancel`. */
  runStep(name: string, step: (task: Task) => Promise<void>): Promise<boolean>;
  setResult(result: Result): void;
  /** Resolves once the running step has ended. */
  cancel(): Promise<void>;
}

export function createFileJob<Result>({
  clock,
  fileSystem,
  createId,
  reportError,
}: FileJobDependencies): FileJob<Result> {
  const store = createStore<FileJobState<Result>>(() => ({
    progress: undefined,
    failure: undefined,
    result: undefined,
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  let currentStep = Promise.resolve(false);

  function setProgress(exactProgress: number): void {
    const progress = Math.min(1, Math.floor(exactProgress * 100) / 100);
    if (progress !== store.getState().progress) {
      store.setState({ progress });
    }
  }

  async function executeStep(
    name: string,
    step: (task: Task) => Promise<void>,
  ): Promise<boolean> {
    store.setState({ progress: 0, failure: undefined });
    try {
      await step(createTask({ clock, signal, onProgress: setProgress }));
      store.setState({ progress: undefined });
      return !signal.aborted;
    } catch (cause) {
      let failure: BeatFileFailure | undefined;
      if (!signal.aborted) {
        reportError(name, cause);
        failure = await getBeatFileFailure(cause, fileSystem);
      }
      store.setState({ progress: undefined, failure });
      return false;
    }
  }

  return {
    store,
    directory: getExportDirectory(fileSystem, clock.getTimeMs(), createId()),
    async runStep(name, step) {
      if (signal.aborted || store.getState().progress !== undefined) {
        return false;
      }
      currentStep = executeStep(name, step);
      return currentStep;
    },
    setResult: result => store.setState({ result }),
    async cancel() {
      abortController.abort();
      await currentStep;
    },
  };
}

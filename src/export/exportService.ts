import { createStore } from 'zustand/vanilla';

import type { KeepAwake } from '../audio/audioPlatform';
import type { Beat } from '../core/beat';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { AppLifecycle } from '../core/services/appLifecycle';
import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import { hasFreeSpace } from '../core/services/fileSystem';
import type { ShareSheet } from '../core/services/shareSheet';
import { createTask } from '../core/task';
import { isDiskFull } from '../storage/storageFailure';
import type { AudioExportServices } from './audio/audioExport';
import {
  getExportDirectory,
  removeExpiredDirectories,
  removeExportDirectory,
} from './exportDirectory';
import { estimateByteCount, FILE_TYPES } from './exportFiles';
import {
  DEFAULT_EXPORT_OPTIONS,
  type ExportOptions,
  type ExportRequest,
  type ExportSource,
  SilentExportError,
} from './exportPlan';
import { writeExportFiles } from './writeExportFiles';

/** `interrupted`: the app went to the background, where the system may freeze or end it. */
export type ExportFailure =
  'storageFull' | 'silent' | 'interrupted' | 'renderFailed' | 'shareFailed';

/** `progress` runs from 0 to 1 in steps of 0.01. */
type ExportJob =
  | { state: 'idle' | 'cancelled' }
  | { state: 'rendering'; progress: number }
  | { state: 'done'; filePaths: string[] }
  | { state: 'failed'; failure: ExportFailure };

interface ExportState {
  /** Kept from one export to the next. */
  options: ExportOptions;
  job: ExportJob;
}

/** No method rejects: every outcome is a state of the job. */
export interface ExportService {
  store: ReadonlyStore<ExportState>;
  /** Also resets the job, whose files no longer match the options. */
  setOptions(changes: Partial<ExportOptions>): void;
  /** Also selects the source's usual level: loud for a song, as mixed for a loop. */
  selectSource(source: ExportSource): void;
  /** Renders `beat` and opens the share sheet. Ignored while a job is rendering. */
  startExport(beat: Beat): Promise<void>;
  cancelExport(): void;
  /** Cancels a render and returns to idle. Files that were shared stay. */
  resetJob(): void;
  /** Opens the share sheet for the files of a finished job. */
  shareFiles(): Promise<void>;
  /** Call at launch. */
  removeExpiredFiles(): Promise<void>;
}

export interface ExportDependencies extends Omit<AudioExportServices, 'task'> {
  clock: Clock;
  keepAwake: KeepAwake;
  lifecycle: AppLifecycle;
  reportError: ReportError;
  share: ShareSheet;
  createId(): string;
  createSeed(): number;
}

export function createExportService(
  dependencies: ExportDependencies,
): ExportService {
  const { clock, fileSystem, keepAwake, reportError, share } = dependencies;
  const store = createStore<ExportState>(() => ({
    options: DEFAULT_EXPORT_OPTIONS,
    job: { state: 'idle' },
  }));
  let abortController = new AbortController();

  function setJob(job: ExportJob): void {
    store.setState({ job });
    keepAwake.setEnabled(job.state === 'rendering');
  }

  function setProgress(exactProgress: number): void {
    const { job } = store.getState();
    const progress = Math.floor(exactProgress * 100) / 100;
    if (job.state === 'rendering' && job.progress !== progress) {
      setJob({ state: 'rendering', progress });
    }
  }

  async function runJob(
    request: ExportRequest,
    directory: string,
    signal: AbortSignal,
  ): Promise<ExportJob> {
    if (!(await hasFreeSpace(fileSystem, estimateByteCount(request)))) {
      return { state: 'failed', failure: 'storageFull' };
    }
    try {
      const task = createTask({ clock, signal, onProgress: setProgress });
      const filePaths = await writeExportFiles(request, directory, {
        ...dependencies,
        task,
      });
      return { state: 'done', filePaths };
    } catch (cause) {
      if (cause instanceof SilentExportError) {
        return { state: 'failed', failure: 'silent' };
      }
      if (!signal.aborted) {
        reportError('write export files', cause);
      }
      const isFull = await isDiskFull(fileSystem, cause);
      return {
        state: 'failed',
        failure: isFull ? 'storageFull' : 'renderFailed',
      };
    }
  }

  async function shareFiles(): Promise<void> {
    const { job, options } = store.getState();
    if (job.state !== 'done') {
      return;
    }
    try {
      const { mimeType } = FILE_TYPES[options.format];
      await share.shareFiles({ filePaths: job.filePaths, mimeType });
    } catch (cause) {
      reportError('share export files', cause);
      if (store.getState().job === job) {
        setJob({ state: 'failed', failure: 'shareFailed' });
      }
    }
  }

  async function startExport(beat: Beat): Promise<void> {
    const { job, options } = store.getState();
    if (job.state === 'rendering') {
      return;
    }
    abortController = new AbortController();
    const { signal } = abortController;
    setJob({ state: 'rendering', progress: 0 });

    const request = { ...options, beat, seed: dependencies.createSeed() };
    const directory = getExportDirectory(
      fileSystem,
      clock.getTimeMs(),
      dependencies.createId(),
    );
    const result = await runJob(request, directory, signal);
    if (result.state !== 'done' || signal.aborted) {
      await removeExportDirectory(fileSystem, directory);
    }
    // After a cancel the store may already hold the next job.
    if (!signal.aborted) {
      // Stops the renders that were queued behind a failure.
      abortController.abort();
      setJob(result);
      await shareFiles();
    }
  }

  function resetJob(): void {
    abortController.abort();
    setJob({ state: 'idle' });
  }

  function setOptions(changes: Partial<ExportOptions>): void {
    resetJob();
    store.setState(({ options }) => ({ options: { ...options, ...changes } }));
  }

  function abortRender(outcome: ExportJob): void {
    if (store.getState().job.state === 'rendering') {
      abortController.abort();
      setJob(outcome);
    }
  }

  dependencies.lifecycle.subscribe(state => {
    if (state === 'background') {
      abortRender({ state: 'failed', failure: 'interrupted' });
    }
  });

  return {
    store,
    startExport,
    resetJob,
    shareFiles,
    setOptions,
    selectSource: source =>
      setOptions({ source, level: source === 'song' ? 'loud' : 'mix' }),
    cancelExport: () => abortRender({ state: 'cancelled' }),
    removeExpiredFiles: () =>
      removeExpiredDirectories(fileSystem, clock.getTimeMs()),
  };
}

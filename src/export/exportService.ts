import { createStore } from 'zustand/vanilla';

import type { AudioBackend } from '../audio/audioPlatform';
import type { Beat } from '../core/beat';
import type { Clock } from '../core/clock';
import type { FileSystem } from '../core/fileSystem';
import type { ReadonlyStore } from '../core/readonlyStore';
import {
  getExportDirectory,
  removeExpiredDirectories,
  removeExportDirectory,
} from './exportDirectory';
import {
  type ExportFormat,
  type ExportOptions,
  type ExportRequest,
  getLoopFrameCount,
  listFileNames,
} from './exportPlan';
import type { ShareSheet } from './exportPlatform';
import { createTask } from '../core/task';
import { getWavByteCount } from './wav';
import { writeExportFiles } from './writeExportFiles';

/** A disk with less than this free counts as full. It also covers any MIDI file. */
const RESERVED_BYTE_COUNT = 1e6;

const MIME_TYPES: Record<ExportFormat, string> = {
  wav: 'audio/wav',
  stems: 'audio/wav',
  midi: 'audio/midi',
};

export type ExportFailure = 'storageFull' | 'renderFailed' | 'shareFailed';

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

export interface ExportDependencies {
  audio: AudioBackend;
  fileSystem: FileSystem;
  share: ShareSheet;
  clock: Clock;
  createId(): string;
  createSeed(): number;
}

function getAudioByteCount({ beat, format, loops }: ExportRequest): number {
  const fileCount = format === 'midi' ? 0 : listFileNames(beat, format).length;
  return fileCount * getWavByteCount(loops * getLoopFrameCount(beat));
}

export function createExportService({
  audio,
  fileSystem,
  share,
  clock,
  createId,
  createSeed,
}: ExportDependencies): ExportService {
  const store = createStore<ExportState>(() => ({
    options: { format: 'wav', loops: 1 },
    job: { state: 'idle' },
  }));
  let abortController = new AbortController();

  function setJob(job: ExportJob): void {
    store.setState({ job });
  }

  function setProgress(exactProgress: number): void {
    const { job } = store.getState();
    const progress = Math.floor(exactProgress * 100) / 100;
    if (job.state === 'rendering' && job.progress !== progress) {
      setJob({ state: 'rendering', progress });
    }
  }

  /** When the free space is unknown, the write itself decides. */
  async function hasSpaceFor(byteCount: number): Promise<boolean> {
    const freeByteCount = await fileSystem
      .getFreeByteCount()
      .catch(() => Infinity);
    return freeByteCount >= byteCount + RESERVED_BYTE_COUNT;
  }

  async function runJob(
    request: ExportRequest,
    directory: string,
    signal: AbortSignal,
  ): Promise<ExportJob> {
    if (!(await hasSpaceFor(getAudioByteCount(request)))) {
      return { state: 'failed', failure: 'storageFull' };
    }
    try {
      const task = createTask({ clock, signal, onProgress: setProgress });
      const filePaths = await writeExportFiles(request, directory, {
        audio,
        fileSystem,
        task,
      });
      return { state: 'done', filePaths };
    } catch {
      // iOS reports a full disk as a generic error, so measure the disk instead.
      const failure = (await hasSpaceFor(0)) ? 'renderFailed' : 'storageFull';
      return { state: 'failed', failure };
    }
  }

  async function shareFiles(): Promise<void> {
    const { job, options } = store.getState();
    if (job.state !== 'done') {
      return;
    }
    try {
      const mimeType = MIME_TYPES[options.format];
      await share.shareFiles({ filePaths: job.filePaths, mimeType });
    } catch {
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

    const request = { ...options, beat, seed: createSeed() };
    const directory = getExportDirectory(
      fileSystem,
      clock.getTimeMs(),
      createId(),
    );
    const result = await runJob(request, directory, signal);
    if (result.state !== 'done' || signal.aborted) {
      await removeExportDirectory(fileSystem, directory);
    }
    // After a cancel the store may already hold the next job.
    if (!signal.aborted) {
      setJob(result);
      await shareFiles();
    }
  }

  function resetJob(): void {
    abortController.abort();
    setJob({ state: 'idle' });
  }

  return {
    store,
    startExport,
    resetJob,
    shareFiles,
    setOptions(changes) {
      resetJob();
      store.setState(({ options }) => ({
        options: { ...options, ...changes },
      }));
    },
    cancelExport() {
      if (store.getState().job.state === 'rendering') {
        abortController.abort();
        setJob({ state: 'cancelled' });
      }
    },
    removeExpiredFiles: () =>
      removeExpiredDirectories(fileSystem, clock.getTimeMs()),
  };
}

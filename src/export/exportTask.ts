import type { Clock } from '../core/clock';

/** With the longest unit of work added, the JS thread blocks for under 16 ms. */
const TIME_SLICE_MS = 8;

/** Progress, cancellation and time slicing of one export. */
export interface ExportTask {
  /** `work` is in any unit. Call once, before reporting completed work. */
  setTotalWork(work: number): void;
  /**
   * Reports `completedWork`, yields to the event loop when the time slice is
   * used up, and rejects once the export is cancelled.
   */
  advance(completedWork?: number): Promise<void>;
  /** Call when native work resolves: the JS thread was free until then. */
  restartTimeSlice(): void;
}

interface ExportTaskOptions {
  clock: Clock;
  signal?: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress?(progress: number): void;
}

export function createExportTask({
  clock,
  signal,
  onProgress,
}: ExportTaskOptions): ExportTask {
  let totalWork = 0;
  let reportedWork = 0;
  let sliceStartMs = clock.getTimeMs();

  function restartTimeSlice(): void {
    sliceStartMs = clock.getTimeMs();
  }

  return {
    restartTimeSlice,
    setTotalWork(work) {
      totalWork = work;
    },
    async advance(completedWork = 0) {
      if (clock.getTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise<void>(resolve => clock.setTimer(resolve, 0));
        restartTimeSlice();
      }
      if (signal?.aborted) {
        throw new Error('The export was cancelled');
      }
      if (completedWork > 0) {
        reportedWork += completedWork;
        onProgress?.(reportedWork / totalWork);
      }
    },
  };
}

import type { Clock } from './services/clock';

/** With the longest unit of work added, the JS thread blocks for under 16 ms. */
const TIME_SLICE_MS = 8;

/** Progress, cancellation and time slicing of one long operation. */
export interface Task {
  /** `work` is in any unit. Call once, before reporting completed work. */
  setTotalWork(work: number): void;
  /**
   * Reports `completedWork`, yields to the event loop when the time slice is
   * used up, and rejects once the task is cancelled.
   */
  advance(completedWork?: number): Promise<void>;
  /** Call when native work resolves: the JS thread was free until then. */
  restartTimeSlice(): void;
}

interface TaskOptions {
  clock: Clock;
  signal?: AbortSignal;
  /** `progress` runs from 0 to 1. */
  onProgress?(progress: number): void;
}

export function createTask({ clock, signal, onProgress }: TaskOptions): Task {
  let totalWork = 0;
  let reportedWork = 0;
  let sliceStartMs = clock.getMonotonicTimeMs();

  function restartTimeSlice(): void {
    sliceStartMs = clock.getMonotonicTimeMs();
  }

  return {
    restartTimeSlice,
    setTotalWork(work) {
      totalWork = work;
    },
    async advance(completedWork = 0) {
      if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
        await new Promise<void>(resolve => clock.setTimer(resolve, 0));
        restartTimeSlice();
      }
      if (signal?.aborted) {
        throw new Error('The task was cancelled');
      }
      if (completedWork > 0) {
        reportedWork += completedWork;
        onProgress?.(reportedWork / totalWork);
      }
    },
  };
}

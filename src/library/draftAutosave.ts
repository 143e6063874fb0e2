import type { CancelTimer, Clock } from '../core/clock';
import {
  getStorageFailure,
  type StorageFailure,
} from '../storage/storageFailure';

/** Counted from the first change, so that continuous editing cannot postpone the write. */
const AUTOSAVE_DELAY_MS = 500;

export interface DraftAutosave {
  /** Marks the stored draft as out of date and schedules a write. */
  schedule(): void;
  /** Writes now if the stored draft is out of date. Never rejects. */
  flush(): Promise<void>;
}

interface DraftAutosaveOptions {
  clock: Clock;
  runExclusive(task: () => Promise<void>): Promise<void>;
  writeDraft(): Promise<void>;
  /** Receives undefined after a successful write. */
  onResult(failure: StorageFailure | undefined): void;
}

export function createDraftAutosave({
  clock,
  runExclusive,
  writeDraft,
  onResult,
}: DraftAutosaveOptions): DraftAutosave {
  let isStale = false;
  let cancelTimer: CancelTimer | undefined;

  async function writeIfStale(): Promise<void> {
    if (!isStale) {
      return;
    }
    isStale = false;
    try {
      await writeDraft();
      onResult(undefined);
    } catch (error) {
      isStale = true;
      onResult(getStorageFailure(error));
    }
  }

  function flush(): Promise<void> {
    cancelTimer?.();
    cancelTimer = undefined;
    return runExclusive(writeIfStale);
  }

  function schedule(): void {
    isStale = true;
    cancelTimer ??= clock.setTimer(flush, AUTOSAVE_DELAY_MS);
  }

  return { schedule, flush };
}

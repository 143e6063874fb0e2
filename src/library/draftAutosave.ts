import type { CancelTimer, Clock } from '../core/services/clock';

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
  onSuccess(): void;
  onFailure(cause: unknown): void;
}

export function createDraftAutosave({
  clock,
  runExclusive,
  writeDraft,
  onSuccess,
  onFailure,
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
      onSuccess();
    } catch (cause) {
      isStale = true;
      onFailure(cause);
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

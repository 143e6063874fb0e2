import type { CancelTimer, Clock } from '../core/services/clock';

const RETRY_DELAY_MS = 5;

/** Spreads hundreds of calls to the audio engine over as many audio callbacks as they need. */
export interface CallQueue {
  /** Runs `call` now if the budget allows, and otherwise as soon as it does. */
  add(call: () => void): void;
  /** Runs the waiting calls now, whatever the budget. */
  flush(): void;
  /** Discards the waiting calls. */
  clear(): void;
}

/** `takeBudget` returns false when the next audio callback cannot take another call. */
export function createCallQueue(
  clock: Clock,
  takeBudget: () => boolean,
): CallQueue {
  const waitingCalls: (() => void)[] = [];
  let cancelRetry: CancelTimer | undefined;

  function takeWaitingCalls(): (() => void)[] {
    cancelRetry?.();
    cancelRetry = undefined;
    return waitingCalls.splice(0);
  }

  function add(call: () => void): void {
    if (takeBudget()) {
      call();
    } else {
      waitingCalls.push(call);
      cancelRetry ??= clock.setTimer(
        () => takeWaitingCalls().forEach(add),
        RETRY_DELAY_MS,
      );
    }
  }

  return {
    add,
    flush: () => takeWaitingCalls().forEach(call => call()),
    clear: takeWaitingCalls,
  };
}

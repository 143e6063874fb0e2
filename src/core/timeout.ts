import type { Clock } from './services/clock';

export class TimeoutError extends Error {}

interface TimeoutOptions {
  clock: Clock;
  timeoutMs: number;
  /** Names the operation in the error. */
  operation: string;
}

/** Settles as `promise` does, or rejects with a `TimeoutError`. The operation is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  { clock, timeoutMs, operation }: TimeoutOptions,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () =>
        reject(
          new TimeoutError(`${operation} timed out after ${timeoutMs} ms`),
        ),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}

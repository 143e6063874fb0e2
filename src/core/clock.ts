export type CancelTimer = () => void;

/** Wall time and timers. Services take a clock so that tests can control time. */
export interface Clock {
  /** Milliseconds since the Unix epoch, on the same scale as `Date.now()`. */
  getTimeMs(): number;
  /** Calls `callback` once, after `delayMs`. */
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

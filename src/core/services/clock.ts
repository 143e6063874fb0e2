export type CancelTimer = () => void;

/** React Native provides this global, but its type definitions omit it. */
declare const performance: { now(): number };

/** Time and timers. Services take a clock so that tests can control time. */
export interface Clock {
  /** Milliseconds since the Unix epoch, as `Date.now()`. Jumps when the phone's clock is set. */
  getTimeMs(): number;
  /** Milliseconds since an arbitrary origin. Never jumps, so use it for durations. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once, after `delayMs`. */
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

import type { Clock } from '../src/core/clock';

const FAKE_START_TIME_MS = Date.UTC(2027, 0, 10, 9, 0);

export interface FakeClock extends Clock {
  /** Moves time forward, running each timer at its due time. */
  advance(durationMs: number): void;
  /** Moves time forward without running timers, as a blocked JS thread does. */
  stall(durationMs: number): void;
  /** Shifts `getTimeMs` only, as setting the phone's clock does. `offsetMs` may be negative. */
  jumpWallClock(offsetMs: number): void;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export function createFakeClock(startTimeMs = FAKE_START_TIME_MS): FakeClock {
  const timers = new Set<Timer>();
  let timeMs = 0;
  let wallClockOffsetMs = startTimeMs;

  function findNextTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTimeMs <= endTimeMs)
      .sort((a, b) => a.dueTimeMs - b.dueTimeMs)[0];
  }

  return {
    getTimeMs: () => timeMs + wallClockOffsetMs,
    getMonotonicTimeMs: () => timeMs,
    setTimer(callback, delayMs) {
      const timer = { dueTimeMs: timeMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const endTimeMs = timeMs + durationMs;
      let timer = findNextTimer(endTimeMs);
      while (timer !== undefined) {
        timers.delete(timer);
        timeMs = Math.max(timeMs, timer.dueTimeMs);
        timer.callback();
        timer = findNextTimer(endTimeMs);
      }
      timeMs = endTimeMs;
    },
    stall(durationMs) {
      timeMs += durationMs;
    },
    jumpWallClock(offsetMs) {
      wallClockOffsetMs += offsetMs;
    },
  };
}

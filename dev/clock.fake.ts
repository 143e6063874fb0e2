import type { Clock } from '../src/core/services/clock';
import { createEventEmitter } from '../src/core/eventEmitter';

const FAKE_START_TIME_MS = Date.UTC(2027, 0, 10, 9, 0);

export interface FakeClock extends Clock {
  /** Moves time forward, running each timer at its due time. */
  advance(durationMs: number): void;
  /** Moves time forward without running timers, as a blocked JS thread does. */
  stall(durationMs: number): void;
  /** Shifts `getTimeMs` only, as setting the phone's clock does. `offsetMs` may be negative. */
  jumpWallClock(offsetMs: number): void;
  /** Calls `listener` whenever time has moved, in a stall too, before any timer runs. */
  subscribeToTime(listener: () => void): () => void;
}

interface Timer {
  dueTimeMs: number;
  callback: () => void;
}

export function createFakeClock(startTimeMs = FAKE_START_TIME_MS): FakeClock {
  const timers = new Set<Timer>();
  const timeChanges = createEventEmitter<void>();
  let timeMs = 0;
  let wallClockOffsetMs = startTimeMs;

  function setTime(nextTimeMs: number): void {
    timeMs = nextTimeMs;
    timeChanges.emit();
  }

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
        setTime(Math.max(timeMs, timer.dueTimeMs));
        timer.callback();
        timer = findNextTimer(endTimeMs);
      }
      setTime(endTimeMs);
    },
    stall(durationMs) {
      setTime(timeMs + durationMs);
    },
    subscribeToTime: timeChanges.subscribe,
    jumpWallClock(offsetMs) {
      wallClockOffsetMs += offsetMs;
    },
  };
}

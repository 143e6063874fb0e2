import { createEventEmitter } from '../../src/core/eventEmitter';
import type { FakeClock } from '../clock.fake';

/** The output stream of a device, on a fake clock. */
export interface FakeStream {
  /** The stream runs `startDelayMs` later, as on Android. */
  requestStart(): void;
  stop(): void;
  /** Stops the stream for good. Later start requests have no effect. */
  fail(): void;
  isRunning(): boolean;
  /** How long the stream has run in total. */
  getTimeSeconds(): number;
  /** Calls `listener` after time has moved or the stream has been started or stopped. */
  subscribe(listener: () => void): () => void;
}

export function createFakeStream(
  clock: FakeClock,
  startDelayMs: number,
): FakeStream {
  const changes = createEventEmitter<void>();
  let earlierRunsMs = 0;
  let startTimeMs = Infinity;
  let hasFailed = false;

  const getElapsedMs = () =>
    earlierRunsMs + Math.max(0, clock.getMonotonicTimeMs() - startTimeMs);

  function stop(): void {
    earlierRunsMs = getElapsedMs();
    startTimeMs = Infinity;
    changes.emit();
  }

  clock.subscribeToTime(changes.emit);
  return {
    requestStart() {
      if (!hasFailed && startTimeMs === Infinity) {
        startTimeMs = clock.getMonotonicTimeMs() + startDelayMs;
        changes.emit();
      }
    },
    stop,
    fail() {
      hasFailed = true;
      stop();
    },
    isRunning: () => clock.getMonotonicTimeMs() >= startTimeMs,
    getTimeSeconds: () => getElapsedMs() / 1000,
    subscribe: changes.subscribe,
  };
}

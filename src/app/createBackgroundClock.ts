import type { AppLifecycle } from '../core/services/appLifecycle';
import type { Clock } from '../core/services/clock';

/**
 * `clock`, with timers that fire at once while the app is in the background.
 * The system pauses timers there and may end the app, so unstored work must not
 * wait for one. Never use it for a timeout.
 */
export function createBackgroundClock(
  clock: Clock,
  lifecycle: AppLifecycle,
): Clock {
  const pendingTimers = new Set<() => void>();
  let isInBackground = false;

  function fireTimersInBackground(): void {
    if (isInBackground) {
      [...pendingTimers].forEach(fireTimer => fireTimer());
    }
  }

  lifecycle.subscribe(state => {
    isInBackground = state === 'background';
    fireTimersInBackground();
  });

  return {
    getTimeMs: () => clock.getTimeMs(),
    getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
    setTimer(callback, delayMs) {
      function cancelTimer(): void {
        pendingTimers.delete(fireTimer);
        cancelClockTimer();
      }
      function fireTimer(): void {
        cancelTimer();
        callback();
      }
      const cancelClockTimer = clock.setTimer(fireTimer, delayMs);
      pendingTimers.add(fireTimer);
      // A timer never fires before `setTimer` has returned.
      void Promise.resolve().then(fireTimersInBackground);
      return cancelTimer;
    },
  };
}

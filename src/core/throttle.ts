import type { Clock } from './services/clock';

/** Runs `action` at once, then at most every `intervalMs`. The last call is never dropped. */
export function throttle(
  action: () => void,
  intervalMs: number,
  clock: Clock,
): () => void {
  let isWaiting = false;
  let isRequested = false;

  function request(): void {
    isRequested = isWaiting;
    if (isWaiting) {
      return;
    }
    isWaiting = true;
    clock.setTimer(() => {
      isWaiting = false;
      if (isRequested) {
        request();
      }
    }, intervalMs);
    action();
  }

  return request;
}

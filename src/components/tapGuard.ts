import { createStore } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '../core/services/clock';

/** Half the side of the guarded square. It leaves the center of an adjacent control free. */
export const GUARD_RADIUS = 32;
/** Longer than a slow double tap, and than a quarter note at 70 BPM. */
const GUARD_DURATION_MS = 900;
/** A faster tap continues a burst. A slower one is a deliberate retry, which must succeed. */
const BURST_INTERVAL_MS = 350;
/** An older touch did not cause the change. It includes the duration of a long press. */
const MAX_TOUCH_AGE_MS = 2000;

/** In window coordinates. */
export interface Point {
  x: number;
  y: number;
}

export interface RecordedTouch extends Point {
  timeMs: number;
}

interface TapGuardState {
  /** The center of the square that ignores touches. */
  guardedPoint: Point | undefined;
  isScreenGuarded: boolean;
}

export type TapGuard = ReturnType<typeof createTapGuard>;

/** A timer that calls `onExpire` at the latest of the times that it was extended to. */
function createDeadline(clock: Clock, onExpire: () => void) {
  let endTimeMs = -Infinity;
  let cancelTimer: CancelTimer | undefined;
  return function extendDeadline(delayMs: number): void {
    const nextEndTimeMs = clock.getMonotonicTimeMs() + delayMs;
    if (nextEndTimeMs > endTimeMs) {
      endTimeMs = nextEndTimeMs;
      cancelTimer?.();
      cancelTimer = clock.setTimer(onExpire, delayMs);
    }
  };
}

/** Decides where touches are ignored after the content under a finger has changed. */
export function createTapGuard(clock: Clock) {
  const store = createStore<TapGuardState>(() => ({
    guardedPoint: undefined,
    isScreenGuarded: false,
  }));
  let lastTouch: RecordedTouch | undefined;
  let lastHitTimeMs = -Infinity;

  const releasePoint = () => store.setState({ guardedPoint: undefined });
  const extendPointGuard = createDeadline(clock, releasePoint);
  const extendScreenGuard = createDeadline(clock, () =>
    store.setState({ isScreenGuarded: false }),
  );
  const getAgeMs = (timeMs: number) => clock.getMonotonicTimeMs() - timeMs;

  function isNearGuardedPoint({ x, y }: Point): boolean {
    const { guardedPoint } = store.getState();
    return (
      guardedPoint !== undefined &&
      Math.abs(x - guardedPoint.x) <= GUARD_RADIUS &&
      Math.abs(y - guardedPoint.y) <= GUARD_RADIUS
    );
  }

  return {
    store,

    isGuarded: (point: Point) =>
      store.getState().isScreenGuarded || isNearGuardedPoint(point),

    /** An ignored touch extends its guard, and a touch elsewhere ends the point's. */
    recordTouch(point: Point): RecordedTouch {
      const { guardedPoint, isScreenGuarded } = store.getState();
      if (isScreenGuarded) {
        extendScreenGuard(GUARD_DURATION_MS);
      } else if (isNearGuardedPoint(point)) {
        extendPointGuard(BURST_INTERVAL_MS);
      } else if (guardedPoint !== undefined) {
        releasePoint();
      }
      lastTouch = { ...point, timeMs: clock.getMonotonicTimeMs() };
      return lastTouch;
    },

    /** Notes that a finger has played a pad or a key. */
    recordHit(): void {
      lastHitTimeMs = clock.getMonotonicTimeMs();
    },

    /** Guards the position of `touch`, unless it is old or another touch has followed it. */
    guardTouch(touch = lastTouch): void {
      if (
        touch !== undefined &&
        touch === lastTouch &&
        getAgeMs(touch.timeMs) < MAX_TOUCH_AGE_MS
      ) {
        store.setState({ guardedPoint: touch });
        extendPointGuard(GUARD_DURATION_MS);
      }
    },

    /** A player's next hit can land anywhere, so this guards the whole screen until a pause. */
    guardPerformance(): void {
      const remainingMs = GUARD_DURATION_MS - getAgeMs(lastHitTimeMs);
      if (remainingMs > 0) {
        store.setState({ isScreenGuarded: true });
        extendScreenGuard(remainingMs);
      }
    },
  };
}

import {
  GestureStateManager,
  type GestureTouchEvent,
  useManualGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackSwipeGuard } from './useBackSwipeGuard';

export interface SurfaceTouch {
  /** Identifies the finger until it lifts. */
  id: number;
  /** Relative to the surface's top left corner. */
  x: number;
  y: number;
  /** `Date.now()` on the UI thread when the touch arrived. */
  timeMs: number;
}

type TouchWorklet = (touch: SurfaceTouch) => void;

interface TouchSurfaceOptions {
  onTouchStart: TouchWorklet;
  onTouchMove?: TouchWorklet;
  onTouchEnd: TouchWorklet;
  /** Defaults to `onTouchEnd`. */
  onTouchCancel?: TouchWorklet;
  /** A scroll view also cancels touches, so there a cancel indicates no back swipe. */
  isInScrollView?: boolean;
}

function dispatchTouches(event: GestureTouchEvent, handler?: TouchWorklet) {
  'worklet';
  const timeMs = Date.now();
  for (const { id, x, y } of event.changedTouches) {
    handler?.({ id, x, y, timeMs });
  }
}

/**
 * One gesture that reports every finger separately, on the UI thread. Android
 * sends all fingers to the first finger's view, so an instrument is a single
 * surface that hit-tests each touch.
 */
export function useTouchSurface({
  onTouchStart,
  onTouchMove,
  onTouchEnd,
  onTouchCancel = onTouchEnd,
  isInScrollView = false,
}: TouchSurfaceOptions) {
  const reportCancel = useBackSwipeGuard();
  // Ending the gesture after the last finger has lifted can report a cancel too.
  const isTouched = useSharedValue(false);
  return useManualGesture({
    onTouchesDown: event => {
      'worklet';
      dispatchTouches(event, onTouchStart);
      isTouched.set(true);
    },
    onTouchesMove: event => {
      'worklet';
      dispatchTouches(event, onTouchMove);
    },
    onTouchesUp: event => {
      'worklet';
      dispatchTouches(event, onTouchEnd);
      if (event.numberOfTouches === 0) {
        isTouched.set(false);
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      dispatchTouches(event, onTouchCancel);
      if (isTouched.get() && !isInScrollView) {
        scheduleOnRN(reportCancel, Date.now());
      }
    },
  });
}

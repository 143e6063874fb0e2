import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import {
  type TapGestureActiveEvent,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { RecordedTouch } from './tapGuard';
import { useStableCallback } from './useStableCallback';
import { useTapGuard } from './useTapGuard';

/** A player may hold a button for several bars and release it on the beat. */
const MAX_PRESS_DURATION_MS = 30_000;

export interface PressOptions {
  onPress?(): void;
  /** Called when the finger lands. A screen reader calls only `onPress`. */
  onPressIn?(): void;
  /** Called after `onPress`, and when the touch is cancelled. */
  onPressOut?(): void;
  disabled?: boolean;
}

/**
 * A tap gesture whose callbacks run on the JS thread. If a press unmounts its
 * control, the tap guard protects whatever replaces it.
 */
export function usePressGesture({
  onPress,
  onPressIn,
  onPressOut,
  disabled = false,
}: PressOptions) {
  const guard = useTapGuard();
  const touchRef = useRef<RecordedTouch>(undefined);
  useLayoutEffect(
    () => () => touchRef.current && guard.guardTouch(touchRef.current),
    [guard],
  );

  const [isPressed, setIsPressed] = useState(false);
  const onBegin = useStableCallback(() => {
    setIsPressed(true);
    onPressIn?.();
  });
  const onActivate = useStableCallback((event: TapGestureActiveEvent) => {
    const point = { x: event.absoluteX, y: event.absoluteY };
    // While the JS thread is busy, a second tap can land before the guard is drawn.
    if (!guard.isGuarded(point)) {
      touchRef.current = guard.recordTouch(point);
      onPress?.();
    }
  });
  const onFinalize = useStableCallback(() => {
    setIsPressed(false);
    onPressOut?.();
  });
  // Each new configuration object is sent to the native handler.
  const config = useMemo(
    () => ({
      enabled: !disabled,
      disableReanimated: true,
      maxDuration: MAX_PRESS_DURATION_MS,
      onBegin,
      onActivate,
      onFinalize,
    }),
    [disabled, onBegin, onActivate, onFinalize],
  );
  return { gesture: useTapGesture(config), isPressed: isPressed && !disabled };
}

import { useMemo, useState } from 'react';
import { useTapGesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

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

/** A tap gesture whose callbacks run on the JS thread. */
export function usePressGesture({
  onPress,
  onPressIn,
  onPressOut,
  disabled = false,
}: PressOptions) {
  const [isPressed, setIsPressed] = useState(false);
  const onBegin = useStableCallback(() => {
    setIsPressed(true);
    onPressIn?.();
  });
  const onActivate = useStableCallback(() => onPress?.());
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

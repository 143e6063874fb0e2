import { useTapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PRESSED_OPACITY } from '../theme';
import { useStableCallback } from './useStableCallback';

/** A player may hold a button for several bars and release it on the beat. */
const MAX_PRESS_DURATION_MS = 30_000;

/** A tap gesture that calls `onPress`, and the style that dims its view meanwhile. */
export function usePressGesture(onPress: () => void) {
  const handlePress = useStableCallback(onPress);
  const opacity = useSharedValue(1);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const gesture = useTapGesture({
    maxDuration: MAX_PRESS_DURATION_MS,
    onBegin: () => {
      'worklet';
      opacity.set(PRESSED_OPACITY);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(handlePress);
    },
    onFinalize: () => {
      'worklet';
      opacity.set(1);
    },
  });
  return { gesture, pressedStyle };
}

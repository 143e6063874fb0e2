import type { ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { getActivationProps } from './activation';
import { usePressGesture } from './usePressGesture';

interface GestureButtonProps extends ViewProps {
  onPress(): void;
}

/**
 * A button that works while another finger is on a pad, a key or a fader.
 * A `Touchable` does not on Android, which sends all fingers to the first one's view.
 */
export function GestureButton({
  onPress,
  style,
  ...props
}: GestureButtonProps) {
  const { gesture, pressedStyle } = usePressGesture(onPress);
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        {...getActivationProps(onPress)}
        {...props}
        style={[style, pressedStyle]}
      />
    </GestureDetector>
  );
}

import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '../theme';

/** A view that fades in when it mounts. */
export function FadeIn({ style, ...props }: ViewProps) {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, MOTION.fast));
  }, [opacity]);
  return <Animated.View {...props} style={[style, fadeStyle]} />;
}

import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, useColors } from '../theme';

/** The line is scaled from this width, because only transforms are animated. */
const BASE_WIDTH = 100;

interface SlidingUnderlineProps {
  centerX: number;
  top: number;
  width: number;
  thickness: number;
}

/** A line, positioned in its parent, that slides when its position changes. */
export function SlidingUnderline({
  centerX,
  top,
  width,
  thickness,
}: SlidingUnderlineProps) {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(centerX - BASE_WIDTH / 2, MOTION.fast) },
      { translateY: withTiming(top, MOTION.fast) },
      { scaleX: withTiming(width / BASE_WIDTH, MOTION.fast) },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.line,
        { height: thickness, backgroundColor: colors.foreground },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: BASE_WIDTH,
    pointerEvents: 'none',
  },
});

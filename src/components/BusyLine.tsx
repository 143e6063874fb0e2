import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { type ColorName, MOTION, useColors } from '../theme';
import { useElementSize } from './useElementSize';

const SWEEP_DURATION_MS = 900;
const SEGMENT_FRACTION = 0.3;

/** A hairline that moves along the bottom edge of its parent while work is pending. */
export function BusyLine({ color = 'foreground' }: { color?: ColorName }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [{ width }, onLayout] = useElementSize();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (!isMotionReduced) {
      const timing = { ...MOTION.slow, duration: SWEEP_DURATION_MS };
      progress.set(withRepeat(withTiming(1, timing), -1, true));
    }
  }, [isMotionReduced, progress]);

  const segmentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * width * (1 - SEGMENT_FRACTION) },
    ],
  }));

  return (
    <View style={styles.track} onLayout={onLayout}>
      <Animated.View
        style={[
          styles.segment,
          { backgroundColor: colors[color] },
          segmentStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 2,
    pointerEvents: 'none',
  },
  segment: { width: `${SEGMENT_FRACTION * 100}%`, height: 1.5 },
});

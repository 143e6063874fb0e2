import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

interface ProgressClipProps extends PropsWithChildren {
  width: number;
  /** How much of `width` is shown, from the left. */
  shownWidth: Readonly<SharedValue<number>>;
}

/** Covers its parent, and shows the left part of `children` by transforms alone. */
export function ProgressClip({
  width,
  shownWidth,
  children,
}: ProgressClipProps) {
  const windowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shownWidth.get() - width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - shownWidth.get() }],
  }));
  return (
    <View style={styles.clip}>
      <Animated.View style={[styles.clip, windowStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

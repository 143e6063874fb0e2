import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, SPACING, useColors } from '../theme';
import { Text } from './Text';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, MOTION.fast) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.row}
    >
      <View style={[styles.track, { backgroundColor: colors.divider }]}>
        <Animated.View
          style={[
            styles.fill,
            { backgroundColor: colors.foreground },
            fillStyle,
          ]}
        />
      </View>
      <Text variant="action" style={styles.value}>{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1, height: 3 },
  fill: { flex: 1, transformOrigin: 'left' },
  value: { minWidth: SPACING.xxl, textAlign: 'right' },
});

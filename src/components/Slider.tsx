import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { HAIRLINE, SPACING, TOUCH_TARGET, useColors } from '../theme';
import type { Adjustable } from './adjustable';
import { Text } from './Text';
import { useElementSize } from './useElementSize';
import { useValueDrag } from './useValueDrag';

const THUMB_WIDTH = 6;
const THUMB_HEIGHT = 22;
const TICK_INDEXES = Array.from({ length: 11 }, (_, index) => index);
const MAJOR_TICK_INTERVAL = 5;

interface SliderProps extends Adjustable {
  /** The distance between the values that a drag can reach; default 1. */
  increment?: number;
  /** The height of the touch target. */
  size?: number;
  /** The minimum width of the value text. */
  valueWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** A horizontal slider and its value. A range that spans zero fills from zero. */
export function Slider({
  size = TOUCH_TARGET,
  valueWidth = 44,
  style,
  ...adjustable
}: SliderProps) {
  const { value, range, formatValue = String } = adjustable;
  const colors = useColors();
  const [{ width }, onLayout] = useElementSize();
  const trackLength = Math.max(0, width - THUMB_WIDTH);
  const { gesture, fraction, accessibilityProps } = useValueDrag({
    ...adjustable,
    orientation: 'horizontal',
    trackLength,
    trackInset: THUMB_WIDTH / 2,
  });
  const origin = Math.max(0, -range.min / (range.max - range.min));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * trackLength }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: ((fraction.get() + origin - 1) / 2) * trackLength },
      { scaleX: Math.abs(fraction.get() - origin) },
    ],
  }));
  const lineColor = { backgroundColor: colors.border };
  const valueColor = { backgroundColor: colors.foreground };

  return (
    <View style={[styles.row, style]}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...accessibilityProps}
          onLayout={onLayout}
          style={[styles.target, { height: size }]}
        >
          <View style={[styles.track, lineColor]}>
            {TICK_INDEXES.map(index => (
              <View
                key={index}
                style={[
                  styles.tick,
                  index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick,
                  lineColor,
                ]}
              />
            ))}
            <Animated.View style={[styles.fill, valueColor, fillStyle]} />
          </View>
          <Animated.View style={[styles.thumb, valueColor, thumbStyle]} />
        </View>
      </GestureDetector>
      <Text
        variant="action"
        aria-hidden
        style={[styles.value, { minWidth: valueWidth }]}
      >
        {formatValue(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  target: { flex: 1, justifyContent: 'center' },
  track: {
    height: HAIRLINE,
    marginHorizontal: THUMB_WIDTH / 2,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  tick: { top: 4, width: HAIRLINE, height: 3 },
  majorTick: { height: 6 },
  fill: { position: 'absolute', top: -0.5, left: 0, right: 0, height: 2 },
  thumb: { position: 'absolute', width: THUMB_WIDTH, height: THUMB_HEIGHT },
  value: { textAlign: 'right' },
});

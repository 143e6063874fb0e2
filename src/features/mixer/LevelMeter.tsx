import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';

import type { MeterChannel } from '../../audio/mixer/liveMixer';
import { useColors } from '../../theme';
import { useMeterLevel } from './useMeterLevel';

const METER_WIDTH = 5;
const SEGMENT_PITCH = 8;
const SEGMENT_GAP = 3;

interface LevelMeterProps {
  channel: MeterChannel;
  maxHeight: number;
  style: StyleProp<ViewStyle>;
}

/** One sliding bar under a dashed line in the background color, which cuts it into segments. */
export function LevelMeter({ channel, maxHeight, style }: LevelMeterProps) {
  const colors = useColors();
  const level = useMeterLevel(channel);
  const segmentCount = Math.floor(maxHeight / SEGMENT_PITCH);
  const height = segmentCount * SEGMENT_PITCH;
  const barStyle = useAnimatedStyle(() => {
    const unlitCount = Math.round((1 - level.get()) * segmentCount);
    return { transform: [{ translateY: unlitCount * SEGMENT_PITCH }] };
  });

  return (
    <View
      style={[styles.meter, { height, backgroundColor: colors.divider }, style]}
    >
      <Animated.View
        testID={`meter-${channel}`}
        style={[{ height, backgroundColor: colors.foreground }, barStyle]}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={METER_WIDTH} height={height}>
          <Line
            y2={height}
            stroke={colors.background}
            strokeWidth={METER_WIDTH * 3}
            strokeDasharray={[SEGMENT_GAP, SEGMENT_PITCH - SEGMENT_GAP]}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: METER_WIDTH, overflow: 'hidden' },
});

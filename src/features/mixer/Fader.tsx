import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MeterChannel } from '../../audio/mixer/liveMixer';
import type { Adjustable } from '../../components/adjustable';
import { useElementSize } from '../../components/useElementSize';
import { useValueDrag } from '../../components/useValueDrag';
import { HAIRLINE, useColors } from '../../theme';
import { LevelMeter } from './LevelMeter';

const THUMB_WIDTH = 44;
const THUMB_HEIGHT = 22;
const TICK_INDEXES = Array.from({ length: 13 }, (_, index) => index);
const MAJOR_TICK_INTERVAL = 3;

interface FaderProps extends Adjustable {
  channel: MeterChannel;
  isDimmed: boolean;
}

/** A vertical fader beside its level meter. A drag anywhere in the column moves it. */
export function Fader({ channel, isDimmed, ...adjustable }: FaderProps) {
  const colors = useColors();
  const [{ height }, onLayout] = useElementSize();
  const trackLength = Math.max(0, height - THUMB_HEIGHT);
  const { gesture, fraction, accessibilityProps } = useValueDrag({
    ...adjustable,
    orientation: 'vertical',
    trackLength,
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - fraction.get()) * trackLength }],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: ((1 - fraction.get()) / 2) * trackLength },
      { scaleY: fraction.get() },
    ],
  }));
  const tint = isDimmed ? colors.disabled : colors.foreground;
  const lineColor = { backgroundColor: colors.border };

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        testID={`fader-${channel}`}
        onLayout={onLayout}
        style={styles.target}
      >
        <View style={styles.scale}>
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
          <View style={[styles.track, lineColor]} />
          <Animated.View
            style={[styles.fill, { backgroundColor: tint }, fillStyle]}
          />
          <LevelMeter
            channel={channel}
            maxHeight={trackLength}
            style={styles.meter}
          />
        </View>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.background, borderColor: tint },
            thumbStyle,
          ]}
        >
          <View style={[styles.thumbLine, { backgroundColor: tint }]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const verticalLine = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'center' },
  scale: {
    flex: 1,
    width: THUMB_WIDTH,
    marginVertical: THUMB_HEIGHT / 2,
    justifyContent: 'space-between',
  },
  tick: { width: 5, height: HAIRLINE },
  majorTick: { width: 8 },
  track: { ...verticalLine, left: THUMB_WIDTH / 2 - 0.5, width: HAIRLINE },
  fill: { ...verticalLine, left: THUMB_WIDTH / 2 - 1, width: 2 },
  meter: { position: 'absolute', right: 5, bottom: 0 },
  thumb: {
    position: 'absolute',
    top: 0,
    width: THUMB_WIDTH,
    height: THUMB_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: HAIRLINE,
  },
  thumbLine: { height: 2 },
});

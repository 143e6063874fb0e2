import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { NO_POSITION, usePlayhead } from '../../context/usePlayhead';
import { TICKS_PER_BAR } from '../../core/ticks';
import { HAIRLINE, useColors } from '../../theme';

/** A clock hand over a playing beat's thumbnail, which turns once in each bar. */
export function ThumbnailHand() {
  const colors = useColors();
  const position = usePlayhead('playingSection');
  const rotation = useAnimatedStyle(() => {
    const tick = position.get() === NO_POSITION ? 0 : position.get();
    return { transform: [{ rotate: `${(360 * tick) / TICKS_PER_BAR}deg` }] };
  });
  return (
    <Animated.View style={[styles.face, rotation]}>
      <View
        style={[
          styles.hand,
          {
            backgroundColor: colors.foreground,
            borderColor: colors.background,
          },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // The outline keeps the hand visible over the filled kicks.
  hand: { width: 1.5 + 2 * HAIRLINE, height: '50%', borderWidth: HAIRLINE },
});

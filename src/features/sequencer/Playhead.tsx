import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { STEPS_PER_BAR } from '../../core/beat';
import { useColors } from '../../theme';

const MARKER_WIDTH = 10;
const MARKER_HEIGHT = 6;

/** `position` is the fractional step in the loop, and negative when stopped. */
export function isPositionInBar(position: number, barIndex: number): boolean {
  'worklet';
  return Math.floor(position / STEPS_PER_BAR) === barIndex;
}

export function PlayheadMarker() {
  return (
    <Svg width={MARKER_WIDTH} height={MARKER_HEIGHT} aria-hidden>
      <Path
        d={`M0 0H${MARKER_WIDTH}L${MARKER_WIDTH / 2} ${MARKER_HEIGHT}Z`}
        fill={useColors().foreground}
      />
    </Svg>
  );
}

interface PlayheadProps {
  position: SharedValue<number>;
  barIndex: number;
  /** The left edge and the width of the cells. */
  left: number;
  width: number;
}

/** Moves on the UI thread, and is visible while the shown bar plays. */
export function Playhead({ position, barIndex, left, width }: PlayheadProps) {
  const colors = useColors();
  const motionStyle = useAnimatedStyle(() => {
    const isVisible = isPositionInBar(position.get(), barIndex);
    const fraction = isVisible ? position.get() / STEPS_PER_BAR - barIndex : 0;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: left + fraction * width }],
    };
  });
  return (
    <Animated.View testID="playhead" style={[styles.playhead, motionStyle]}>
      <PlayheadMarker />
      <View style={[styles.casing, { backgroundColor: colors.background }]}>
        <View style={[styles.line, { backgroundColor: colors.foreground }]} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MARKER_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Keeps the line visible over active steps, which have its color.
  casing: { flex: 1, marginTop: -2, paddingHorizontal: 1 },
  line: { flex: 1, width: 2 },
});

import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { TickSpan } from '../../core/edits/spanNotes';
import { useColors } from '../../theme';
import { getBarSpan } from './cellValues';
import { useSequencerState } from './useSequencerState';

const MARKER_WIDTH = 10;
export const MARKER_HEIGHT = 6;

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
  /** The tick of the selected section that is heard; negative when none is. */
  tick: SharedValue<number>;
  /** The left edge and the width of the cells. */
  left: number;
  width: number;
}

/** Moves on the UI thread, and is visible while `shownSpan` plays. */
export function Playhead({
  tick,
  shownSpan,
  left,
  width,
  hasMarker = false,
}: PlayheadProps & { shownSpan: DerivedValue<TickSpan>; hasMarker?: boolean }) {
  const colors = useColors();
  const motionStyle = useAnimatedStyle(() => {
    const span = shownSpan.get();
    const fraction = (tick.get() - span.tick) / span.tickCount;
    const isVisible = fraction >= 0 && fraction < 1;
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: left + (isVisible ? fraction * width : 0) }],
    };
  });
  return (
    <Animated.View testID="playhead" style={[styles.playhead, motionStyle]}>
      {hasMarker && <PlayheadMarker />}
      <View style={[styles.outline, { backgroundColor: colors.background }]}>
        <View style={[styles.line, { backgroundColor: colors.foreground }]} />
      </View>
    </Animated.View>
  );
}

/** The playhead over the shown bar. */
export function BarPlayhead(props: PlayheadProps) {
  const { tick, tickCount } = getBarSpan(
    useSequencerState(state => state.barIndex),
  );
  const shownSpan = useDerivedValue(() => ({ tick, tickCount }));
  return <Playhead {...props} shownSpan={shownSpan} hasMarker />;
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -MARKER_WIDTH / 2,
    width: MARKER_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Keeps the line visible over active steps, which have its color.
  outline: { flex: 1, paddingHorizontal: 1 },
  line: { flex: 1, width: 2 },
});

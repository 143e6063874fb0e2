import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { MessageBlock } from '../../components/MessageBlock';
import { STEPS_PER_BAR, STEPS_PER_QUARTER_NOTE } from '../../core/ticks';
import { HAIRLINE, useColors, useWindowLayout } from '../../theme';
import { FileActions } from './FileActions';

const LOOP_RADIUS = 104;
const RING_RADII = [46, 75, LOOP_RADIUS];
const MAX_SIZE = 224;
const HEIGHT_FRACTION = 0.27;
/** On a small phone, which also has both buttons below. */
const SHORT_HEIGHT_FRACTION = 0.18;

const STEP_MARKERS = Array.from({ length: STEPS_PER_BAR }, (_, index) => {
  const angle = (2 * Math.PI * index) / STEPS_PER_BAR;
  return {
    x: LOOP_RADIUS * Math.sin(angle),
    y: -LOOP_RADIUS * Math.cos(angle),
    isQuarterNote: index % STEPS_PER_QUARTER_NOTE === 0,
  };
});

/** A loop with no notes, and the playhead on its first step. */
function EmptyLoop() {
  const { background, border, disabled, foreground } = useColors();
  const { height, isLandscape, isShort } = useWindowLayout();
  const fraction =
    isShort && !isLandscape ? SHORT_HEIGHT_FRACTION : HEIGHT_FRACTION;
  const size = Math.min(MAX_SIZE, height * fraction);
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-112 -112 224 224"
      strokeWidth={(HAIRLINE * MAX_SIZE) / size}
      aria-hidden
    >
      {RING_RADII.map(radius => (
        <Circle key={radius} r={radius} fill="none" stroke={border} />
      ))}
      <Line y2={-LOOP_RADIUS} stroke={foreground} />
      <Circle r={2.5} fill={foreground} />
      {STEP_MARKERS.map(({ x, y, isQuarterNote }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={isQuarterNote ? 5 : 2.5}
          fill={background}
          stroke={isQuarterNote ? foreground : disabled}
        />
      ))}
    </Svg>
  );
}

export function EmptyLibrary() {
  return (
    <View style={styles.container}>
      <MessageBlock
        illustration={<EmptyLoop />}
        title="No beats yet"
        message="Tap out a rhythm and it loops straight away."
        style={styles.block}
      />
      <FileActions canBackUp={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  block: { padding: 0 },
});

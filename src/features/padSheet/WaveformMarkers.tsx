import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from '../../components/Text';
import { clamp } from '../../core/math';
import { TOUCH_TARGET, useColors } from '../../theme';

const LINE_WIDTH = 1.5;
const HANDLE_SIZE = { width: 14, height: 40 };
const FLAG_WIDTH = 18;
const DIMMING_OPACITY = 0.75;

export interface MarkerViewProps {
  /** From the panel's left edge; outside it for a marker that is scrolled out of view. */
  xs: readonly number[];
  width: number;
  getAccessibilityProps(index: number): ViewProps;
}

/** Each marker's line, and a target for screen readers that stays in view. */
function MarkerLines({ xs, width, getAccessibilityProps }: MarkerViewProps) {
  const backgroundColor = useColors().foreground;
  return xs.map((x, index) => {
    const isVisible = x >= 0 && x <= width;
    const left = clamp(x - TOUCH_TARGET / 2, {
      min: 0,
      max: width - TOUCH_TARGET,
    });
    const lineLeft = Math.min(x, width - LINE_WIDTH) - left;
    return (
      <View
        key={index}
        {...getAccessibilityProps(index)}
        style={[styles.target, { left }]}
      >
        {isVisible && (
          <View style={[styles.line, { left: lineLeft, backgroundColor }]} />
        )}
      </View>
    );
  });
}

function Dimming({
  from,
  to,
  width,
}: {
  from: number;
  to: number;
  width: number;
}) {
  const panel = { min: 0, max: width };
  const left = clamp(from, panel);
  const frame = { left, width: clamp(to, panel) - left };
  return (
    <View
      style={[styles.dimming, frame, { backgroundColor: useColors().surface }]}
    />
  );
}

/** A start and an end handle, with the rest of the waveform dimmed. */
export function RangeMarkers(props: MarkerViewProps) {
  const colors = useColors();
  const { width } = props;
  const [startX = 0, endX = 0] = props.xs;

  function renderHandle(x: number, outerLeft: number) {
    const left = clamp(outerLeft, { min: 0, max: width - HANDLE_SIZE.width });
    return (
      x >= 0 &&
      x <= width && (
        <View
          style={[styles.handle, { left, backgroundColor: colors.foreground }]}
        >
          <View style={[styles.grip, { backgroundColor: colors.background }]} />
        </View>
      )
    );
  }

  return (
    <>
      <Dimming from={0} to={startX} width={width} />
      <Dimming from={endX} to={width} width={width} />
      <MarkerLines {...props} />
      {renderHandle(startX, startX - HANDLE_SIZE.width)}
      {renderHandle(endX, endX)}
    </>
  );
}

/** A numbered flag at the start of each slice. */
export function SliceMarkers(props: MarkerViewProps) {
  const backgroundColor = useColors().foreground;
  return (
    <>
      <Dimming from={0} to={props.xs[0] ?? 0} width={props.width} />
      <MarkerLines {...props} />
      {props.xs.map((x, index) => (
        <View
          key={index}
          aria-hidden
          style={[styles.flag, { left: x, backgroundColor }]}
        >
          <Text
            variant="smallLabel"
            color="background"
            numberOfLines={1}
            style={styles.number}
          >
            {index + 1}
          </Text>
        </View>
      ))}
    </>
  );
}

const column = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  target: { ...column, width: TOUCH_TARGET },
  line: { ...column, width: LINE_WIDTH },
  dimming: { ...column, opacity: DIMMING_OPACITY },
  handle: {
    ...HANDLE_SIZE,
    position: 'absolute',
    top: '50%',
    marginTop: -HANDLE_SIZE.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 1, height: 16 },
  flag: { position: 'absolute', top: 0, minWidth: FLAG_WIDTH },
  number: { textAlign: 'center', letterSpacing: 0 },
});

import { StyleSheet, View } from 'react-native';

import { CALIBRATION_TAP_COUNT, getMedian } from '../../core/latencyEstimate';
import { clamp } from '../../core/math';
import { HAIRLINE, SPACING, useColors, useWindowLayout } from '../../theme';

const MARK_SIZE = 10;
const PLOT_HEIGHT = 96;
const SHORT_PLOT_HEIGHT = 32;
/** The deviations that reach the plot's top and bottom edges. */
const DEVIATION_MS_RANGE = { min: -150, max: 150 };
const TAP_INDEXES = Array.from(
  { length: CALIBRATION_TAP_COUNT },
  (_, index) => index,
);

/** One mark for each tap: above the line when it was earlier than the median, below when later. */
export function TapPlot({ offsetsMs }: { offsetsMs: readonly number[] }) {
  const colors = useColors();
  const height = useWindowLayout().isShort ? SHORT_PLOT_HEIGHT : PLOT_HEIGHT;

  function getMarkStyle(offsetMs: number | undefined) {
    if (offsetMs === undefined) {
      return {
        backgroundColor: colors.surface,
        borderColor: colors.textSecondary,
      };
    }
    const deviationMs = clamp(
      offsetMs - getMedian(offsetsMs),
      DEVIATION_MS_RANGE,
    );
    const translateY =
      ((deviationMs / DEVIATION_MS_RANGE.max) * (height - MARK_SIZE)) / 2;
    return {
      backgroundColor: colors.foreground,
      borderColor: colors.foreground,
      transform: [{ translateY }],
    };
  }

  return (
    <View style={[styles.plot, { height }]}>
      <View style={[styles.line, { backgroundColor: colors.disabled }]} />
      {TAP_INDEXES.map(index => (
        <View
          key={index}
          style={[styles.mark, getMarkStyle(offsetsMs[index])]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    width: 264,
    marginTop: SPACING.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  line: { position: 'absolute', left: 0, right: 0, height: HAIRLINE },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderWidth: HAIRLINE },
});

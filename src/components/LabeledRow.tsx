import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  HAIRLINE,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET,
  useColors,
  useWindowLayout,
} from '../theme';
import { Text } from './Text';

const MAX_LABEL_COLUMN_WIDTH = 130;
const TICK_WIDTH = 9;

/** The x position of the vertical rule, which moves left on narrow phones. */
export function useLabelColumnWidth(): number {
  const { width } = useWindowLayout();
  return Math.min(MAX_LABEL_COLUMN_WIDTH, Math.round(width / 3));
}

interface LabeledRowProps extends PropsWithChildren {
  label?: string;
  /** The height of the first line, on which the label is centered. */
  height?: number;
  /** False for a row below the `ClosingRule`. */
  hasRule?: boolean;
}

/** A label and a value on either side of a vertical rule. It spans the full width. */
export function LabeledRow({
  label,
  height = TOUCH_TARGET,
  hasRule = true,
  children,
}: LabeledRowProps) {
  const colors = useColors();
  const width = useLabelColumnWidth();
  const borderColor = hasRule ? colors.border : 'transparent';
  return (
    <View style={styles.row}>
      <View style={[styles.labelColumn, { width, height }]}>
        {label !== undefined && (
          <>
            <Text
              variant="smallLabel"
              color="textSecondary"
              style={styles.label}
            >
              {label}
            </Text>
            <View style={[styles.tick, { backgroundColor: borderColor }]} />
          </>
        )}
      </View>
      <View style={[styles.valueColumn, { borderColor }]}>{children}</View>
    </View>
  );
}

/** Consecutive rows, followed by a gap in the rule. */
export function RowGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

/** The double line that ends the rows of a page or a sheet. */
export function ClosingRule() {
  const colors = useColors();
  const marginLeft = useLabelColumnWidth();
  return (
    <>
      <LabeledRow height={SPACING.sm} />
      <View
        style={[
          styles.closingRule,
          { marginLeft, borderColor: colors.foreground },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  labelColumn: { justifyContent: 'center' },
  label: { textAlign: 'right', paddingLeft: SPACING.sm, paddingRight: 10 },
  tick: {
    position: 'absolute',
    right: -(TICK_WIDTH + HAIRLINE) / 2,
    width: TICK_WIDTH,
    height: HAIRLINE,
  },
  valueColumn: {
    flex: 1,
    justifyContent: 'center',
    borderLeftWidth: HAIRLINE,
    paddingLeft: SPACING.lg - HAIRLINE,
    paddingRight: PAGE_MARGIN,
  },
  group: { marginBottom: SPACING.lg },
  closingRule: { height: 5, borderTopWidth: HAIRLINE, borderBottomWidth: 2 },
});

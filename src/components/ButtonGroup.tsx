import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useWindowLayout } from '../theme';

/** A sheet's buttons, stacked, or side by side in landscape. */
export function ButtonGroup({ children }: PropsWithChildren) {
  const { isCompact } = useWindowLayout();
  return (
    <View style={[styles.group, isCompact && styles.row]}>
      {Children.map(
        children,
        button =>
          button && <View style={isCompact && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});

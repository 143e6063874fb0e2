import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { EDITOR_MARGIN, EDITOR_TOUCH_TARGET, SPACING } from '../../theme';

/** A line of controls between the editor's margins. */
export function Toolbar({ children }: PropsWithChildren) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    paddingHorizontal: EDITOR_MARGIN,
  },
});

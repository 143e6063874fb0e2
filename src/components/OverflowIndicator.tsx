import { StyleSheet, View } from 'react-native';

import { HAIRLINE, useColors } from '../theme';
import { Icon } from './Icon';

const ICON_SIZE = 15;
const HEIGHT = HAIRLINE + ICON_SIZE;

/** A rule and a chevron, over the bottom edge of the scroll view before it. It takes no space. */
export function OverflowIndicator() {
  const { background: backgroundColor, border: borderColor } = useColors();
  return (
    <View
      testID="overflow-indicator"
      style={[styles.edge, { backgroundColor, borderColor }]}
    >
      <Icon name="chevronDown" size={ICON_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    height: HEIGHT,
    marginTop: -HEIGHT,
    alignItems: 'center',
    borderTopWidth: HAIRLINE,
    pointerEvents: 'none',
  },
});

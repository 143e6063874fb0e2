import type { Ref } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { OverflowIndicator } from './OverflowIndicator';
import { useScrollOverflow } from './useScrollOverflow';

/** A vertical scroll view that fills its parent and shows when more follows. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const { scrollProps, hasMoreBelow } = useScrollOverflow(props);
  return (
    <View style={styles.area}>
      <ScrollView {...props} {...scrollProps} />
      {hasMoreBelow && <OverflowIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, useColors, useFontScale } from '../theme';

interface PageProps extends PropsWithChildren {
  maxWidth?: number;
}

/** A full screen inside the safe area, centered in wide windows. It adds no margins. */
export function Page({ maxWidth, children }: PageProps) {
  const colors = useColors();
  const defaultWidth = MAX_CONTENT_WIDTH * useFontScale();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={[styles.content, { maxWidth: maxWidth ?? defaultWidth }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisibilityProvider } from '../../context/VisibilityProvider';

/**
 * One editor tab. While hidden it keeps its layout and its canvases, which
 * `display: none` would destroy, and edits do not render it.
 */
export function TabPage({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>) {
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <VisibilityProvider isVisible={isVisible}>{children}</VisibilityProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // A `zIndex` would reorder the native views, and Android destroys a detached canvas's surface.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    transform: [{ translateX: '-200%' }],
  },
});

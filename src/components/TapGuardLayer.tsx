import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect } from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { GUARD_RADIUS } from './tapGuard';
import { useTapGuard } from './useTapGuard';

/** On Android, gestures pass through a transparent view unless it has a gesture of its own. */
function TouchBlocker({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <GestureDetector gesture={useTapGesture()}>
      <View testID="tap-guard" style={style} />
    </GestureDetector>
  );
}

function TouchBlockers() {
  const guard = useTapGuard();
  const { guardedPoint, isScreenGuarded } = useStore(guard.store);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      guard.guardTouch();
      guard.guardPerformance();
    }
  }, [guard, isFocused]);

  if (isScreenGuarded) {
    return <TouchBlocker style={StyleSheet.absoluteFill} />;
  }
  return (
    guardedPoint && (
      <TouchBlocker
        style={[styles.square, { left: guardedPoint.x, top: guardedPoint.y }]}
      />
    )
  );
}

/**
 * Wraps a route: records its touches, guards the latest one when the route
 * gains focus, and covers the guarded area. Every route has a layer, because
 * iOS presents sheets above any view outside the navigator.
 */
export function TapGuardLayer({ children }: PropsWithChildren) {
  const guard = useTapGuard();

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    guard.recordTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={recordTouch} style={styles.layer}>
      {children}
      <TouchBlockers />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  square: {
    position: 'absolute',
    width: 2 * GUARD_RADIUS,
    height: 2 * GUARD_RADIUS,
    marginLeft: -GUARD_RADIUS,
    marginTop: -GUARD_RADIUS,
  },
});

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout. */
const GUARD_DURATION_MS = 300;

/** Covers its parent just after mounting, so that the second tap of a double tap does nothing. */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}

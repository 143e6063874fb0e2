import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { getActivationProps } from '../../components/activation';
import { HIGHLIGHT_FADE_MS } from '../../theme';
import type { KeyArea } from './keyboardLayout';
import { getKeyStyle } from './KeyFace';
import type { TouchedKeys } from './useKeyTouches';

interface KeyViewProps extends ViewProps {
  keyId: number;
  area: KeyArea;
  touchedKeys: SharedValue<TouchedKeys>;
  renderFace(isActive: boolean): ReactNode;
  onActivate(): void;
}

/** Draws a piano key or a chord pad and is its accessible element. The surface around it handles touches. */
export function KeyView({
  keyId,
  area,
  touchedKeys,
  renderFace,
  onActivate,
  ...props
}: KeyViewProps) {
  const isHighlighted = useDerivedValue(() =>
    Object.values(touchedKeys.get()).some(key => key?.highlightedId === keyId),
  );
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: isHighlighted.get()
      ? 1
      : withTiming(0, { duration: HIGHLIGHT_FADE_MS }),
  }));

  return (
    <View
      {...getActivationProps(onActivate)}
      {...props}
      style={getKeyStyle(area)}
    >
      {renderFace(false)}
      <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
        {renderFace(true)}
      </Animated.View>
    </View>
  );
}

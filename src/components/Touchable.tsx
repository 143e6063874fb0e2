import {
  type GestureResponderEvent,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PRESSED_OPACITY } from '../theme';
import { type PressOptions, usePressGesture } from './usePressGesture';

/** On a phone, `onLayout` would report a position relative to the gesture detector. */
export type TouchableProps = PressOptions & Omit<ViewProps, 'onLayout'>;

/**
 * The base of every tappable control: a button that dims while pressed. It uses
 * a gesture, because Android sends a `Pressable` no touch while another finger
 * is on a pad, a key or a fader.
 */
export function Touchable({
  onPress,
  onPressIn,
  onPressOut,
  disabled = false,
  style,
  ...props
}: TouchableProps) {
  const { gesture, isPressed } = usePressGesture({
    onPress,
    onPressIn,
    onPressOut,
    disabled,
  });

  function activateButton() {
    if (!disabled) {
      onPress?.();
    }
  }

  const activationProps = {
    // VoiceOver's double tap.
    onAccessibilityTap: activateButton,
    // TalkBack, Switch Access and keyboards send a click without a position.
    onClick({ nativeEvent }: GestureResponderEvent) {
      if (nativeEvent.pageX === undefined) {
        activateButton();
      }
    },
  };

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        accessible
        role={props.accessibilityRole ? undefined : 'button'}
        focusable={!disabled}
        aria-disabled={disabled}
        onStartShouldSetResponder={() => !disabled}
        {...activationProps}
        {...props}
        style={[style, isPressed && styles.pressed]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});

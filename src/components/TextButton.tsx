import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  HAIRLINE,
  SPACING,
  TOUCH_TARGET,
  useColors,
} from '../theme';
import { BusyLine } from './BusyLine';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  variant?: 'plain' | 'underlined' | 'outlined' | 'filled';
  color?: ColorName;
  /** The minimum side of the touch target. */
  size?: number;
  isBusy?: boolean;
}

/** A button drawn as a small capitalized label, inside a full-size touch target. */
export function TextButton({
  label,
  variant = 'plain',
  color = 'foreground',
  size = TOUCH_TARGET,
  isBusy = false,
  disabled,
  style,
  ...props
}: TextButtonProps) {
  const colors = useColors();
  const tint = disabled ? 'disabled' : color;
  const isFilled = variant === 'filled';
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.target, { minWidth: size, minHeight: size }, style]}
    >
      <View
        style={[
          styles[variant],
          { borderColor: colors[tint] },
          isFilled && { backgroundColor: colors[tint] },
        ]}
      >
        <Text variant="label" color={isFilled ? 'background' : tint}>
          {label}
        </Text>
        {isBusy && <BusyLine color={isFilled ? 'background' : tint} />}
      </View>
    </Touchable>
  );
}

const badge = {
  borderWidth: HAIRLINE,
  paddingHorizontal: SPACING.sm,
  paddingVertical: 2,
};

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  plain: { paddingVertical: SPACING.xs },
  underlined: { paddingVertical: 2, borderBottomWidth: HAIRLINE },
  outlined: badge,
  filled: badge,
});

import { StyleSheet } from 'react-native';

import { type ColorName, HAIRLINE, SPACING, useColors } from '../theme';
import { BusyLine } from './BusyLine';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_HEIGHT = 52;

const APPEARANCES = {
  primary: { fill: 'foreground', border: 'foreground', text: 'background' },
  recording: { fill: 'recording', border: 'recording', text: 'background' },
  outlined: { fill: 'background', border: 'foreground', text: 'foreground' },
  plain: { fill: 'background', border: 'background', text: 'foreground' },
  // The label of a disabled button may say why it is disabled, so it stays legible.
  disabled: { fill: 'background', border: 'border', text: 'textSecondary' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: 'primary' | 'recording' | 'outlined' | 'plain';
  /** Keeps the label, shows a moving hairline and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { fill, border, text } = APPEARANCES[disabled ? 'disabled' : variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      <Text variant="action" color={text} style={styles.label}>
        {label}
      </Text>
      {isBusy && <BusyLine color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: HAIRLINE,
  },
  label: { textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { HAIRLINE, SPACING, TOUCH_TARGET, useColors } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function CheckboxMark({ isChecked }: { isChecked: boolean }) {
  const colors = useColors();
  const borderColor = isChecked ? colors.foreground : colors.textSecondary;
  return (
    <View style={[styles.box, { borderColor }]}>
      {isChecked && (
        <View style={[styles.fill, { backgroundColor: colors.foreground }]} />
      )}
    </View>
  );
}

interface CheckboxProps extends TouchableProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  /** The minimum side of the touch target. */
  size?: number;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  size = TOUCH_TARGET,
  style,
  ...props
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      {...props}
      style={[styles.row, { minWidth: size, minHeight: size }, style]}
    >
      <CheckboxMark isChecked={isChecked} />
      <Text variant="label" color={isChecked ? 'foreground' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  box: { width: 12, height: 12, padding: 2, borderWidth: HAIRLINE },
  fill: { flex: 1 },
});

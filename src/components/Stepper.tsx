import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type Adjustable, getAdjustableProps } from './adjustable';
import { StepButton } from './StepButton';
import { Text } from './Text';

interface StepperProps extends Adjustable {
  /** The side of each button's touch target. */
  size?: number;
  /** The minimum width of the value text. */
  valueWidth?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  size,
  valueWidth = 88,
  testID,
  style,
  ...adjustable
}: StepperProps) {
  const { value, formatValue = String } = adjustable;
  return (
    <View style={[styles.row, style]}>
      <StepButton {...adjustable} direction={-1} size={size} />
      <View
        {...getAdjustableProps(adjustable, 1)}
        testID={testID}
        style={[styles.value, { minWidth: valueWidth }]}
      >
        <Text variant="action">{formatValue(value)}</Text>
      </View>
      <StepButton {...adjustable} direction={1} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { alignItems: 'center' },
});

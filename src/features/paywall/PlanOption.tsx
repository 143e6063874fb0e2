import { StyleSheet, View } from 'react-native';

import type { Plan } from '../../billing/billing';
import { BusyLine } from '../../components/BusyLine';
import { CheckboxMark } from '../../components/Checkbox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { HAIRLINE, SPACING, useColors } from '../../theme';
import { PLAN_TEXT } from './planText';
import { usePaywallMetrics } from './usePaywallMetrics';

const PRICE_PLACEHOLDER_SIZE = { width: 56, height: 20 };

interface PlanOptionProps {
  plan: Plan;
  /** Undefined while the store's price loads. */
  price: string | undefined;
  isSelected: boolean;
  isCurrent: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function PlanOption({
  plan,
  price,
  isSelected,
  isCurrent,
  disabled,
  onSelect,
}: PlanOptionProps) {
  const colors = useColors();
  const { planHeight, priceDirection } = usePaywallMetrics();
  const { name, period } = PLAN_TEXT[plan];
  const color = disabled && !isSelected ? 'disabled' : 'foreground';
  const priceLabel =
    price === undefined ? 'loading price' : `${price} ${period}`;
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${priceLabel}${isCurrent ? ', your plan' : ''}`}
      aria-checked={isSelected}
      aria-busy={price === undefined}
      disabled={disabled}
      onPress={onSelect}
      style={[
        styles.option,
        {
          minHeight: planHeight,
          borderColor: isSelected ? colors.foreground : colors.border,
        },
      ]}
    >
      <CheckboxMark isChecked={isSelected} />
      <View style={styles.name}>
        <Text variant="action" color={color}>
          {name}
        </Text>
        {isCurrent && (
          <Text variant="smallLabel" color="textSecondary">
            Your plan
          </Text>
        )}
      </View>
      <View
        style={priceDirection === 'row' ? styles.priceRow : styles.priceColumn}
      >
        {price === undefined ? (
          <View style={PRICE_PLACEHOLDER_SIZE}>
            <BusyLine color="textSecondary" />
          </View>
        ) : (
          <Text variant="action" color={color}>
            {price}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {period}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderWidth: HAIRLINE,
  },
  name: { flexGrow: 1 },
  priceColumn: { alignItems: 'flex-end' },
  // Wraps for a long price, such as "Rp 1.499.000,00".
  priceRow: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
});

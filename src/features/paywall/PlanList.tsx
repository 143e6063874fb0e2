import { StyleSheet, View } from 'react-native';

import { getPlan, type Plan, PLANS } from '../../billing/billing';
import { MessageBlock } from '../../components/MessageBlock';
import { SPACING } from '../../theme';
import { PlanOption } from './PlanOption';
import { STORE_UNAVAILABLE_MESSAGE } from './planText';
import type { Checkout } from './useCheckout';
import { usePaywallMetrics } from './usePaywallMetrics';
import type { ProductsState } from './useProducts';

/** A panel that replaces the list takes this height, so that the button below does not move. */
export function usePlanListHeight(): number {
  const { planHeight } = usePaywallMetrics();
  return PLANS.length * (planHeight + SPACING.sm) - SPACING.sm;
}

interface PlanListProps {
  products: ProductsState;
  checkout: Checkout;
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
  onRetry(): void;
}

export function PlanList({
  products,
  checkout,
  selectedPlan,
  onSelect,
  onRetry,
}: PlanListProps) {
  const minHeight = usePlanListHeight();
  if (products === 'unavailable') {
    return (
      <MessageBlock
        variant="error"
        title={STORE_UNAVAILABLE_MESSAGE}
        message="Your beats and purchases are safe."
        action={{ label: 'Try again', onPress: onRetry }}
        style={{ minHeight }}
      />
    );
  }

  const options =
    products === 'loading'
      ? PLANS.map(plan => ({ plan, price: undefined }))
      : products.map(({ id, price }) => ({ plan: getPlan(id), price }));
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {options.map(({ plan, price }) => (
        <PlanOption
          key={plan}
          plan={plan}
          price={price}
          isSelected={plan === selectedPlan}
          isCurrent={plan === checkout.currentPlan}
          disabled={
            checkout.activeRequest?.kind === 'purchase' ||
            (checkout.pendingPlan ?? plan) !== plan
          }
          onSelect={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});

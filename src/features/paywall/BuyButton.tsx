import { StyleSheet, View } from 'react-native';

import { getPlan, type Product } from '../../billing/billing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme';
import { formatTerms } from './planText';
import type { Checkout } from './useCheckout';

interface BuyButtonProps {
  /** Undefined until the store has sent its prices. */
  product: Product | undefined;
  checkout: Checkout;
}

/** The Buy button, the last outcome and the terms of the selected plan. */
export function BuyButton({ product, checkout }: BuyButtonProps) {
  const { currentPlan, activeRequest, message } = checkout;
  const isOwned = product !== undefined && getPlan(product.id) === currentPlan;
  return (
    <View style={styles.column}>
      <Button
        label={isOwned ? 'Your current plan' : 'Buy'}
        disabled={
          product === undefined || isOwned || activeRequest?.kind === 'restore'
        }
        isBusy={activeRequest?.kind === 'purchase'}
        onPress={product && (() => checkout.purchase(product.id))}
      />
      {message !== undefined && <Banner variant="subtle" message={message} />}
      <Text variant="caption" color="textSecondary" style={styles.terms}>
        {product === undefined
          ? 'Pro is optional. Playing and recording stay free.'
          : formatTerms(product, checkout)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  terms: { textAlign: 'center' },
});

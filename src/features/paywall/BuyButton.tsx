import { StyleSheet } from 'react-native';

import { getPlan, type Product } from '../../billing/billing';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatTerms } from './planText';
import type { Checkout } from './useCheckout';

interface BuyButtonProps {
  /** Undefined until the store has sent its prices. */
  product: Product | undefined;
  checkout: Checkout;
}

/** The Buy button and the terms of the selected plan. */
export function BuyButton({ product, checkout }: BuyButtonProps) {
  const { currentPlan, activeRequest } = checkout;
  const isOwned = product !== undefined && getPlan(product.id) === currentPlan;
  return (
    <>
      <Button
        label={isOwned ? 'Your current plan' : 'Buy'}
        disabled={
          product === undefined || isOwned || activeRequest === 'restore'
        }
        isBusy={activeRequest === 'purchase'}
        onPress={product && (() => checkout.purchase(product.id))}
      />
      <Text variant="caption" color="textSecondary" style={styles.terms}>
        {product === undefined
          ? 'Pro is optional. Tactus stays free to play, record and save with, and works offline.'
          : formatTerms(product, currentPlan)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
});

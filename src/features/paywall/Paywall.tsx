import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getPlan, type Plan } from '../../billing/billing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BuyButton } from './BuyButton';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { PlanList } from './PlanList';
import { ProOverview } from './ProOverview';
import { ProStatus } from './ProStatus';
import { useCheckout } from './useCheckout';
import { useDeferredAction } from './useDeferredAction';
import { useProducts } from './useProducts';

const DEFAULT_PLAN: Plan = 'yearly';

export function Paywall() {
  const navigation = useNavigation();
  const checkout = useCheckout();
  const [products, reloadProducts] = useProducts();
  const [chosenPlan, setChosenPlan] = useState(
    checkout.initialPlan ?? DEFAULT_PLAN,
  );
  useDeferredAction();

  // The store may not sell every plan in every country.
  const product = Array.isArray(products)
    ? (products.find(({ id }) => getPlan(id) === chosenPlan) ?? products[0])
    : undefined;
  const hasOffer = !checkout.isComplete && checkout.currentPlan !== 'lifetime';

  return (
    <PaywallLayout
      overview={<ProOverview isPro={checkout.currentPlan !== null} />}
      plans={
        hasOffer ? (
          <PlanList
            products={products}
            checkout={checkout}
            selectedPlan={product ? getPlan(product.id) : chosenPlan}
            onSelect={setChosenPlan}
            onRetry={reloadProducts}
          />
        ) : (
          <ProStatus checkout={checkout} />
        )
      }
      actions={
        <>
          {checkout.message !== undefined && (
            <Banner variant="subtle" message={checkout.message} />
          )}
          {hasOffer ? (
            <BuyButton product={product} checkout={checkout} />
          ) : (
            <Button label="Done" onPress={() => navigation.goBack()} />
          )}
        </>
      }
      links={<PaywallLinks checkout={checkout} />}
    />
  );
}

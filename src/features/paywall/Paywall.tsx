import { useState } from 'react';

import { getPlan, type Plan } from '../../billing/billing';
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
  const checkout = useCheckout();
  const [products, reloadProducts] = useProducts();
  const [chosenPlan, setChosenPlan] = useState(
    checkout.purchasingPlan ?? checkout.initialPlan ?? DEFAULT_PLAN,
  );
  useDeferredAction();

  const selectedPlan = checkout.purchasingPlan ?? chosenPlan;
  // The store may not sell every plan in every country.
  const product = Array.isArray(products)
    ? (products.find(({ id }) => getPlan(id) === selectedPlan) ?? products[0])
    : undefined;
  const hasOffer =
    !checkout.isComplete &&
    checkout.currentPlan !== 'lifetime' &&
    checkout.suspendedPlan === null;

  return (
    <PaywallLayout
      hasStatus={!hasOffer}
      message={checkout.message}
      overview={<ProOverview isPro={checkout.currentPlan !== null} />}
      offer={
        hasOffer ? (
          <>
            <PlanList
              products={products}
              checkout={checkout}
              selectedPlan={product ? getPlan(product.id) : selectedPlan}
              onSelect={setChosenPlan}
              onRetry={reloadProducts}
            />
            <BuyButton product={product} checkout={checkout} />
          </>
        ) : (
          <ProStatus checkout={checkout} />
        )
      }
      links={<PaywallLinks checkout={checkout} canRestore={hasOffer} />}
    />
  );
}

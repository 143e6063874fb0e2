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
      offer={
        hasOffer ? (
          <>
            <PlanList
              products={products}
              checkout={checkout}
              selectedPlan={product ? getPlan(product.id) : chosenPlan}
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

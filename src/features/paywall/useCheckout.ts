import { useState } from 'react';
import { useStore } from 'zustand';

import { getPlan, type Plan, type ProductId } from '../../billing/billing';
import type { StoreRequest } from '../../billing/entitlementService';
import type { PurchaseEvent } from '../../billing/purchaseEvent';
import { useApplication } from '../../context/ApplicationContext';
import { PURCHASE_EVENT_TEXT } from './planText';
import { type AccountPlans, useAccountPlans } from './useAccountPlans';
import { usePurchaseEvents } from './usePurchaseEvents';

export interface Checkout extends AccountPlans {
  /** The plan when the Paywall opened. */
  initialPlan: Plan | null;
  /** The plan of a purchase that is running or pending. */
  purchasingPlan: Plan | null;
  /** True after a purchase, a restore or an approval that took effect while the Paywall was open. */
  isComplete: boolean;
  activeRequest: StoreRequest | null;
  /** The latest event, in the user's words. */
  message: string | undefined;
  purchase(productId: ProductId): void;
  restore(): void;
}

export function useCheckout(): Checkout {
  const { entitlement } = useApplication();
  const plans = useAccountPlans();
  const { currentPlan, pendingPlan } = plans;
  const activeRequest = useStore(
    entitlement.checkoutStore,
    state => state.activeRequest,
  );
  const [initialPlan] = useState(currentPlan);
  const [purchaseEvent, setPurchaseEvent] = useState<PurchaseEvent>();
  usePurchaseEvents(newEvent => {
    setPurchaseEvent(newEvent);
    return true;
  });

  const shownEvent =
    purchaseEvent ?? (pendingPlan === null ? undefined : 'pending');
  return {
    ...plans,
    initialPlan,
    purchasingPlan:
      activeRequest?.kind === 'purchase'
        ? getPlan(activeRequest.productId)
        : pendingPlan,
    // The App Store may defer a plan change, so a purchase can leave the plan as it is.
    isComplete:
      currentPlan !== null &&
      (purchaseEvent === 'purchased' || currentPlan !== initialPlan),
    activeRequest,
    message:
      activeRequest === null
        ? shownEvent && PURCHASE_EVENT_TEXT[shownEvent]
        : undefined,
    purchase: id => void entitlement.purchase(id),
    restore: () => void entitlement.restore(),
  };
}

import { useState } from 'react';
import { useStore } from 'zustand';

import { getPlan, type Plan, type ProductId } from '../../billing/billing';
import type { StoreRequest } from '../../billing/entitlementService';
import type { PurchaseNotice } from '../../billing/purchaseNotice';
import { useApplication } from '../../context/ApplicationContext';
import { NOTICE_TEXT } from './planText';
import { type AccountPlans, useAccountPlans } from './useAccountPlans';
import { usePurchaseNotices } from './usePurchaseNotices';

export interface Checkout extends AccountPlans {
  /** The plan when the Paywall opened. */
  initialPlan: Plan | null;
  /** The plan of a purchase that is running or pending. */
  purchasingPlan: Plan | null;
  /** True after a purchase, a restore or an approval that took effect while the Paywall was open. */
  isComplete: boolean;
  activeRequest: StoreRequest | null;
  /** The latest notice, in the user's words. */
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
  const [notice, setNotice] = useState<PurchaseNotice>();
  usePurchaseNotices(newNotice => {
    setNotice(newNotice);
    return true;
  });

  const shownNotice = notice ?? (pendingPlan === null ? undefined : 'pending');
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
      (notice === 'purchased' || currentPlan !== initialPlan),
    activeRequest,
    message:
      activeRequest === null
        ? shownNotice && NOTICE_TEXT[shownNotice]
        : undefined,
    purchase: id => void entitlement.purchase(id),
    restore: () => void entitlement.restore(),
  };
}

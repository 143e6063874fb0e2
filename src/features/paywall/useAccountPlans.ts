import { useStore } from 'zustand';

import { getPlan, type Plan } from '../../billing/billing';
import type { Entitlement } from '../../billing/entitlement';
import { useApplication } from '../../context/ApplicationContext';

/** The products of an `Entitlement`, as plans. */
export interface AccountPlans {
  /** Null without Pro. */
  currentPlan: Plan | null;
  renewingPlan: Plan | null;
  suspendedPlan: Plan | null;
  pendingPlan: Plan | null;
}

export function getAccountPlans({
  productId,
  renewingProductId,
  suspendedProductId,
  pendingProductId,
}: Entitlement): AccountPlans {
  return {
    currentPlan: productId && getPlan(productId),
    renewingPlan: renewingProductId && getPlan(renewingProductId),
    suspendedPlan: suspendedProductId && getPlan(suspendedProductId),
    pendingPlan: pendingProductId && getPlan(pendingProductId),
  };
}

export function useAccountPlans(): AccountPlans {
  return getAccountPlans(useStore(useApplication().entitlement.store));
}

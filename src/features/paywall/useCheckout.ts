import { useState } from 'react';
import { useStore } from 'zustand';

import type { Plan, ProductId } from '../../billing/billing';
import type {
  StoreOutcome,
  StoreRequest,
} from '../../billing/entitlementService';
import { useApplication } from '../../context/ApplicationContext';
import { getOutcomeMessage } from './planText';
import { useCurrentPlan } from './useCurrentPlan';

export interface Checkout {
  currentPlan: Plan | null;
  /** The plan when the Paywall opened. */
  initialPlan: Plan | null;
  /** True after a purchase, a restore or an approval that took effect while the Paywall was open. */
  isComplete: boolean;
  activeRequest: StoreRequest | null;
  /** The outcome of the last request, in the user's words. */
  message: string | undefined;
  purchase(productId: ProductId): void;
  restore(): void;
}

export function useCheckout(): Checkout {
  const { entitlement } = useApplication();
  const currentPlan = useCurrentPlan();
  const activeRequest = useStore(
    entitlement.store,
    state => state.activeRequest,
  );
  const [initialPlan] = useState(currentPlan);
  const [hasPurchased, setHasPurchased] = useState(false);
  const [message, setMessage] = useState<string>();

  async function showOutcome(
    request: StoreRequest,
    pendingOutcome: Promise<StoreOutcome>,
  ) {
    setMessage(undefined);
    const outcome = await pendingOutcome;
    setMessage(getOutcomeMessage(request, outcome));
    if (outcome === 'purchased') {
      setHasPurchased(true);
    }
  }

  return {
    currentPlan,
    initialPlan,
    // The App Store may defer a plan change, so a purchase can leave the plan as it is.
    isComplete:
      currentPlan !== null && (hasPurchased || currentPlan !== initialPlan),
    activeRequest,
    message,
    purchase: id => void showOutcome('purchase', entitlement.purchase(id)),
    restore: () => void showOutcome('restore', entitlement.restore()),
  };
}

import { useStore } from 'zustand';

import { getPlan, type Plan } from '../../billing/billing';
import { useApplication } from '../../context/ApplicationContext';

/** Null without Pro. */
export function useCurrentPlan(): Plan | null {
  const { entitlement } = useApplication();
  return useStore(
    entitlement.store,
    ({ productId }) => productId && getPlan(productId),
  );
}

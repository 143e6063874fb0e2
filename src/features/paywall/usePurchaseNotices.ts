import { useEffect } from 'react';

import type { PurchaseNotice } from '../../billing/purchaseNotice';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';

/**
 * Offers each notice to `showNotice`, also one from before the mount. It returns
 * whether it has shown the notice, and then no other screen does.
 */
export function usePurchaseNotices(
  showNotice: (notice: PurchaseNotice) => boolean,
): void {
  const { checkoutStore, clearNotice } = useApplication().entitlement;
  const offerNotice = useStableCallback(() => {
    const { notice } = checkoutStore.getState();
    if (notice !== null && showNotice(notice)) {
      clearNotice();
    }
  });

  useEffect(() => {
    offerNotice();
    return checkoutStore.subscribe(offerNotice);
  }, [checkoutStore, offerNotice]);
}

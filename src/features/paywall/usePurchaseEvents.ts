import { useEffect } from 'react';

import type { PurchaseEvent } from '../../billing/purchaseEvent';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';

/**
 * Offers each event to `showEvent`, also one from before the mount. It returns
 * whether it has shown the event, and then no other screen does.
 */
export function usePurchaseEvents(
  showEvent: (purchaseEvent: PurchaseEvent) => boolean,
): void {
  const { checkoutStore, clearPurchaseEvent } = useApplication().entitlement;
  const offerEvent = useStableCallback(() => {
    const { purchaseEvent } = checkoutStore.getState();
    if (purchaseEvent !== null && showEvent(purchaseEvent)) {
      clearPurchaseEvent();
    }
  });

  useEffect(() => {
    offerEvent();
    return checkoutStore.subscribe(offerEvent);
  }, [checkoutStore, offerEvent]);
}

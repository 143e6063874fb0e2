import type { BillingErrorCode } from './billing';
import type { Entitlement } from './entitlement';

/** What the user is told: the outcome of a request, or a change at the store. */
export type PurchaseEvent =
  | BillingErrorCode
  | 'purchased'
  | 'restored'
  | 'notFound'
  | 'restoreCancelled'
  | 'notApproved'
  | 'lapsed';

export function getChangeEvent(
  previous: Entitlement,
  next: Entitlement,
): PurchaseEvent | undefined {
  if (previous.isPro && !next.isPro) {
    return next.suspendedProductId === null ? 'lapsed' : 'suspended';
  }
  if (previous.pendingProductId !== null && next.pendingProductId === null) {
    return next.productId === previous.pendingProductId
      ? 'purchased'
      : 'notApproved';
  }
  return undefined;
}

export function getRestoreEvent(entitlement: Entitlement): PurchaseEvent {
  if (entitlement.isPro) {
    return 'restored';
  }
  if (entitlement.suspendedProductId !== null) {
    return 'suspended';
  }
  return entitlement.pendingProductId === null ? 'notFound' : 'pending';
}

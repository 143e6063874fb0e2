import type { CachedEntitlement } from '../storage/entitlementRepository';
import {
  getProductKind,
  isProductId,
  type ProductId,
  type StoreEntitlement,
} from './billing';

const DAY_MS = 24 * 60 * 60 * 1000;
/** How long a listed plan lasts when the phone's clock is already past its expiry. */
const SKEWED_VALIDITY_MS = DAY_MS;
/** Ask to Buy ends an unanswered request after this time, and never reports a refusal. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

/** What the app knows about the store account. Times are ISO 8601. */
export interface Entitlement {
  isPro: boolean;
  productId: ProductId | null;
  /** Null for Lifetime and without Pro. */
  expiresAt: string | null;
  /** The subscription that will be charged again, also beside Lifetime. */
  renewingProductId: ProductId | null;
  /** A subscription that is paused or on hold. */
  suspendedProductId: ProductId | null;
  /** A purchase that awaits approval or payment. */
  pendingProductId: ProductId | null;
  /** Null unless the pending purchase is one that the store does not list. */
  pendingExpiresAt: string | null;
  lastCheckedAt: string | null;
}

const WITHOUT_PRO = { isPro: false, productId: null, expiresAt: null };
const WITHOUT_PENDING = { pendingProductId: null, pendingExpiresAt: null };

export const FREE_ENTITLEMENT: Entitlement = {
  ...WITHOUT_PRO,
  renewingProductId: null,
  suspendedProductId: null,
  ...WITHOUT_PENDING,
  lastCheckedAt: null,
};

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function getExpiryTimeMs(expiresAt: string | null): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Drops the product ids that the app does not sell. */
export function parseCachedEntitlement(cached: CachedEntitlement): Entitlement {
  const parseId = (id: string | null) => (isProductId(id) ? id : null);
  const productId = cached.isPro ? parseId(cached.productId) : null;
  return {
    ...cached,
    ...(productId === null ? WITHOUT_PRO : { productId }),
    renewingProductId: parseId(cached.renewingProductId),
    suspendedProductId: parseId(cached.suspendedProductId),
    pendingProductId: parseId(cached.pendingProductId),
  };
}

/** Grants `active` whatever the phone's clock says, since the store has just listed it. */
function grantPro(active: StoreEntitlement, timeMs: number) {
  return {
    isPro: true,
    productId: active.productId,
    expiresAt:
      getExpiryTimeMs(active.expiresAt) > timeMs
        ? active.expiresAt
        : formatTime(timeMs + SKEWED_VALIDITY_MS),
  };
}

/** The entitlement after the store has listed everything that the account holds. */
export function applyListing(
  previous: Entitlement,
  listing: readonly StoreEntitlement[],
  timeMs: number,
): Entitlement {
  const findProductId = (matches: (item: StoreEntitlement) => boolean) =>
    listing.find(matches)?.productId ?? null;
  // Lifetime has no expiry, so it outranks a subscription.
  const [longest] = listing
    .filter(({ status }) => status === 'active')
    .sort(
      (a, b) => getExpiryTimeMs(b.expiresAt) - getExpiryTimeMs(a.expiresAt),
    );
  const isPendingUnlisted =
    previous.pendingExpiresAt !== null &&
    listing.every(({ productId }) => productId !== previous.pendingProductId);
  return {
    ...(longest === undefined ? WITHOUT_PRO : grantPro(longest, timeMs)),
    renewingProductId: findProductId(
      ({ status, willRenew }) => status === 'active' && willRenew,
    ),
    suspendedProductId: findProductId(({ status }) => status === 'suspended'),
    pendingProductId: isPendingUnlisted
      ? previous.pendingProductId
      : findProductId(({ status }) => status === 'pending'),
    pendingExpiresAt: isPendingUnlisted ? previous.pendingExpiresAt : null,
    lastCheckedAt: formatTime(timeMs),
  };
}

/** A new subscription replaces the previous one, but never Lifetime. Lifetime cancels nothing. */
export function applyPurchase(
  previous: Entitlement,
  purchased: StoreEntitlement,
  timeMs: number,
): Entitlement {
  const ownsLifetime = previous.isPro && previous.expiresAt === null;
  const isSubscription = getProductKind(purchased.productId) === 'subscription';
  const renewingProductId = purchased.willRenew ? purchased.productId : null;
  return {
    ...previous,
    ...(!ownsLifetime && grantPro(purchased, timeMs)),
    ...(isSubscription && { renewingProductId }),
    ...WITHOUT_PENDING,
    lastCheckedAt: formatTime(timeMs),
  };
}

export function addPendingPurchase(
  previous: Entitlement,
  pendingProductId: ProductId,
  timeMs: number,
): Entitlement {
  const pendingExpiresAt = formatTime(timeMs + APPROVAL_TIMEOUT_MS);
  return { ...previous, pendingProductId, pendingExpiresAt };
}

/** Removes the plan and the unlisted pending purchase once their time has passed. */
export function removeExpired(
  entitlement: Entitlement,
  timeMs: number,
): Entitlement {
  return {
    ...entitlement,
    ...(getExpiryTimeMs(entitlement.expiresAt) <= timeMs && {
      ...WITHOUT_PRO,
      renewingProductId: null,
    }),
    ...(getExpiryTimeMs(entitlement.pendingExpiresAt) <= timeMs &&
      WITHOUT_PENDING),
  };
}

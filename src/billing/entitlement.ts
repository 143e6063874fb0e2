import type { CachedEntitlement } from '../storage/entitlementRepository';
import { isProductId, type ProductId, type StoreEntitlement } from './billing';

export interface Entitlement {
  isPro: boolean;
  productId: ProductId | null;
  /** ISO 8601. Null for Lifetime and without Pro. */
  expiresAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
};

export function getExpiryTimeMs({
  expiresAt,
}: Pick<Entitlement, 'expiresAt'>): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Selects the candidate that lasts longest, so Lifetime outranks a subscription. */
export function selectEntitlement(
  candidates: readonly StoreEntitlement[],
  timeMs: number,
): Entitlement {
  const [longest] = candidates
    .filter(candidate => getExpiryTimeMs(candidate) > timeMs)
    .sort((a, b) => getExpiryTimeMs(b) - getExpiryTimeMs(a));
  return longest === undefined ? FREE_ENTITLEMENT : { isPro: true, ...longest };
}

/** The zero or one store entitlements that a current or cached value stands for. */
export function toStoreEntitlements({
  isPro,
  productId,
  expiresAt,
}: Entitlement | CachedEntitlement): StoreEntitlement[] {
  return isPro && isProductId(productId) ? [{ productId, expiresAt }] : [];
}

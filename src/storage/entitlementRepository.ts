import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { ENTITLEMENT_KEY } from './storageKeys';

/** The fields with a default are absent from format 1. */
const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  /** Null for Lifetime and without Pro. */
  expiresAt: z.iso.datetime().nullable(),
  renewingProductId: z.string().nullable().default(null),
  suspendedProductId: z.string().nullable().default(null),
  pendingProductId: z.string().nullable().default(null),
  pendingExpiresAt: z.iso.datetime().nullable().default(null),
  /** The time of the store's last successful reply, if there was one. */
  lastCheckedAt: z.iso.datetime().nullable(),
});

export type CachedEntitlement = z.infer<typeof entitlementSchema>;

/** Returns null when nothing is cached. Rejects when the value is invalid. */
export async function readEntitlement(
  storage: KeyValueStorage,
): Promise<CachedEntitlement | null> {
  const json = await storage.getItem(ENTITLEMENT_KEY);
  return json === null ? null : entitlementSchema.parse(JSON.parse(json));
}

export function writeEntitlement(
  storage: KeyValueStorage,
  entitlement: CachedEntitlement,
): Promise<void> {
  return storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  /** Null for Lifetime and without Pro. */
  expiresAt: z.iso.datetime().nullable(),
  /** The time of the store's last successful reply. */
  lastCheckedAt: z.iso.datetime(),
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

import { getPlan, PRODUCT_IDS } from '../../src/billing/billing';
import {
  FREE_ENTITLEMENT,
  parseCachedEntitlement,
  removeExpired,
} from '../../src/billing/entitlement';
import type { Clock } from '../../src/core/services/clock';
import {
  readEntitlement,
  writeEntitlement,
} from '../../src/storage/entitlementRepository';
import type { KeyValueStorage } from '../../src/storage/keyValueStorage';
import { createFakeBilling, type FakeBilling } from '../billing.fake';
import type { Scenario } from './scenarios';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_UNTIL_EXPIRY = { active: 365, expired: -1 };

/** Holds the scenario's subscription as of the previous page load. */
const SUBSCRIPTION_KEY = 'previewSubscription';

/** Caches the scenario's subscription, or drops the previous scenario's. */
async function seedEntitlement(
  storage: KeyValueStorage,
  clock: Clock,
  subscription: Scenario['subscription'],
): Promise<void> {
  const previousSubscription = await storage.getItem(SUBSCRIPTION_KEY);
  if (previousSubscription === (subscription ?? null)) {
    return;
  }
  const timeMs = clock.getTimeMs();
  const expiryTimeMs =
    timeMs + DAYS_UNTIL_EXPIRY[subscription ?? 'expired'] * DAY_MS;
  const subscribed = {
    ...FREE_ENTITLEMENT,
    isPro: true,
    productId: PRODUCT_IDS.yearly,
    expiresAt: new Date(expiryTimeMs).toISOString(),
    lastCheckedAt: new Date(timeMs - 2 * DAY_MS).toISOString(),
  };
  await writeEntitlement(
    storage,
    subscription === undefined ? FREE_ENTITLEMENT : subscribed,
  );
  await (subscription === undefined
    ? storage.removeItem(SUBSCRIPTION_KEY)
    : storage.setItem(SUBSCRIPTION_KEY, subscription));
}

/** The fake store owns what the app has cached, so a purchase survives a reload. */
export async function createPreviewBilling(
  storage: KeyValueStorage,
  clock: Clock,
  scenario: Scenario,
): Promise<FakeBilling> {
  await seedEntitlement(storage, clock, scenario.subscription);
  const billing = createFakeBilling({ clock });
  const cached = await readEntitlement(storage).catch(() => null);
  const owned = removeExpired(
    cached ? parseCachedEntitlement(cached) : FREE_ENTITLEMENT,
    clock.getTimeMs(),
  );
  if (owned.productId !== null) {
    billing.grantPlan(getPlan(owned.productId));
  }
  billing.setReachable(!scenario.isStoreUnreachable);
  return billing;
}

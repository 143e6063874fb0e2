import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeStorage } from '../../../dev/storage.fake';
import type { AppLifecycleState } from '../../core/services/appLifecycle';
import { createEventEmitter } from '../../core/eventEmitter';
import type { Plan } from '../billing';
import { createEntitlementService } from '../entitlementService';

export const DAY_MS = 86_400_000;

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** An entitlement service on fakes, by default at midnight UTC on 10 January 2027. */
export function createEntitlementFixture(
  cachedValue?: string,
  timeMs = Date.UTC(2027, 0, 10),
) {
  const clock = createFakeClock(timeMs);
  const billing = createFakeBilling({ clock });
  const storage = createFakeStorage(
    cachedValue === undefined ? {} : { entitlement: cachedValue },
  );
  const lifecycle = createEventEmitter<AppLifecycleState>();
  const entitlement = createEntitlementService({
    billing,
    storage,
    clock,
    lifecycle,
    reportError: () => {},
  });

  return {
    clock,
    billing,
    storage,
    lifecycle,
    entitlement,
    isPro: () => entitlement.store.getState().isPro,
    getPurchaseEvent: () => entitlement.checkoutStore.getState().purchaseEvent,
    readCache: (): unknown => JSON.parse(storage.getValues().entitlement!),
    /** Resolves once the launch check has replied, unless it is slow. */
    launch: () => entitlement.start().then(flushPromises),
    advanceTime(durationMs: number) {
      clock.advance(durationMs);
      return flushPromises();
    },
  };
}

type EntitlementFixture = ReturnType<typeof createEntitlementFixture>;

export async function launchWithPlan(plan?: Plan) {
  const fixture = createEntitlementFixture();
  if (plan !== undefined) {
    fixture.billing.grantPlan(plan);
  }
  await fixture.launch();
  return fixture;
}

/** Starts the app again on what `previous` has stored, with the store unreachable. */
export async function relaunchOffline({ storage, clock }: EntitlementFixture) {
  const fixture = createEntitlementFixture(
    storage.getValues().entitlement,
    clock.getTimeMs(),
  );
  fixture.billing.setReachable(false);
  await fixture.launch();
  return fixture;
}

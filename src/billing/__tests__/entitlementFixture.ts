import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeStorage } from '../../../dev/storage.fake';
import type { AppLifecycleState } from '../../core/appLifecycle';
import { createEventEmitter } from '../../core/eventEmitter';
import { createEntitlementService } from '../entitlementService';

export const DAY_MS = 86_400_000;

export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** An entitlement service on fakes, at midnight UTC on 10 January 2027. */
export function createEntitlementFixture(cachedValue?: string) {
  const clock = createFakeClock(Date.UTC(2027, 0, 10));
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
  });

  return {
    clock,
    billing,
    storage,
    lifecycle,
    entitlement,
    isPro: () => entitlement.store.getState().isPro,
    readCache: (): unknown => JSON.parse(storage.getValues().entitlement!),
    /** Resolves once the launch check has replied, unless it is slow. */
    launch: () => entitlement.start().then(flushPromises),
    advanceTime(durationMs: number) {
      clock.advance(durationMs);
      return flushPromises();
    },
  };
}

import { PRODUCT_IDS } from '../billing';
import {
  createEntitlementFixture,
  DAY_MS,
  flushPromises,
  launchWithPlan,
  relaunchOffline,
} from './entitlementFixture';

/** As format 1 stored it. */
const CACHED_WEEKLY = {
  isPro: true,
  productId: 'com.tactus.app.pro.weekly',
  expiresAt: '2027-01-12T00:00:00.000Z',
  lastCheckedAt: '2027-01-05T00:00:00.000Z',
};

async function launchOffline(cached: object) {
  const fixture = createEntitlementFixture(JSON.stringify(cached));
  fixture.billing.setReachable(false);
  await fixture.launch();
  return fixture;
}

describe('launch', () => {
  it('starts free on a fresh install and records the check', async () => {
    const { launch, readCache } = createEntitlementFixture();

    await launch();

    expect(readCache()).toEqual({
      isPro: false,
      productId: null,
      expiresAt: null,
      renewingProductId: null,
      suspendedProductId: null,
      pendingProductId: null,
      pendingExpiresAt: null,
      lastCheckedAt: '2027-01-10T00:00:00.000Z',
    });
  });

  it('starts from the cache without waiting for the store', async () => {
    const { billing, entitlement, isPro } = createEntitlementFixture(
      JSON.stringify(CACHED_WEEKLY),
    );
    billing.setNextResult('getEntitlements', 'slow');

    await entitlement.start();

    expect(isPro()).toBe(true);
  });

  it('finds a purchase when the read of the cache never answers', async () => {
    const { advanceTime, billing, entitlement, isPro, storage } =
      createEntitlementFixture();
    billing.grantPlan('lifetime');
    storage.injectFaults((_, index) => (index === 0 ? 'delay' : undefined));

    void entitlement.start();
    await advanceTime(10_000);

    expect(isPro()).toBe(true);
  });

  it.each([0, 10_000])(
    'keeps a purchase cached when the write before it takes %i ms',
    async delayMs => {
      const fixture = createEntitlementFixture();
      const { entitlement, storage } = fixture;
      storage.injectFaults((_, index) => (index === 1 ? 'delay' : undefined));
      await fixture.launch();

      await entitlement.purchase(PRODUCT_IDS.lifetime);
      await fixture.advanceTime(delayMs);
      storage.finishDelayedCalls();
      await flushPromises();

      expect((await relaunchOffline(fixture)).isPro()).toBe(true);
    },
  );

  it('finds a purchase without calling restore', async () => {
    const { billing, isPro } = await launchWithPlan('yearly');

    expect(isPro()).toBe(true);
    expect(billing.getCallCount('restore')).toBe(0);
  });

  it('removes cached Pro when the store finds no purchase', async () => {
    const { launch, isPro } = createEntitlementFixture(
      JSON.stringify(CACHED_WEEKLY),
    );

    await launch();

    expect(isPro()).toBe(false);
  });

  it.each(['{"isPro":tr', '{"isPro":true,"expiresAt":"soon"}', 'null'])(
    'replaces the damaged cache %s with the store’s reply',
    async cachedValue => {
      const { billing, launch, readCache } =
        createEntitlementFixture(cachedValue);
      billing.grantPlan('lifetime');

      await launch();

      expect(readCache()).toMatchObject({ isPro: true, expiresAt: null });
    },
  );

  it('grants Pro when storage can be neither read nor written', async () => {
    const { billing, storage, launch, isPro } = createEntitlementFixture();
    billing.grantPlan('lifetime');
    storage.injectFaults(() => 'fail');

    await launch();

    expect(isPro()).toBe(true);
  });
});

describe('offline', () => {
  it('keeps Pro and lastCheckedAt after a failed check', async () => {
    const { isPro, readCache } = await launchOffline(CACHED_WEEKLY);

    expect(isPro()).toBe(true);
    expect(readCache()).toEqual(CACHED_WEEKLY);
  });

  it('ends Pro at expiresAt and no earlier', async () => {
    const { isPro, advanceTime } = await launchOffline(CACHED_WEEKLY);

    await advanceTime(2 * DAY_MS - 1);
    expect(isPro()).toBe(true);

    await advanceTime(1);
    expect(isPro()).toBe(false);
  });

  it('starts free when the cached subscription has expired', async () => {
    const { isPro } = await launchOffline({
      ...CACHED_WEEKLY,
      expiresAt: '2027-01-09T00:00:00.000Z',
    });

    expect(isPro()).toBe(false);
  });

  it('ends Pro on foreground when the expiry timer was frozen', async () => {
    const { clock, lifecycle, isPro } = await launchOffline(CACHED_WEEKLY);
    clock.stall(3 * DAY_MS);

    lifecycle.emit('foreground');
    await flushPromises();

    expect(isPro()).toBe(false);
  });

  it('keeps Lifetime for ten years', async () => {
    const { lifecycle, isPro, advanceTime } = await launchOffline({
      ...CACHED_WEEKLY,
      productId: 'com.tactus.app.pro.lifetime',
      expiresAt: null,
    });

    await advanceTime(3650 * DAY_MS);
    lifecycle.emit('foreground');

    expect(isPro()).toBe(true);
  });

  it('times a yearly expiry without a delay above 2^31 − 1 ms', async () => {
    const { billing, clock, launch, isPro, advanceTime } =
      createEntitlementFixture();
    const setTimer = jest.spyOn(clock, 'setTimer');
    billing.grantPlan('yearly');
    await launch();
    billing.setReachable(false);

    await advanceTime(365 * DAY_MS - 1);
    expect(isPro()).toBe(true);
    await advanceTime(1);
    expect(isPro()).toBe(false);

    const delaysMs = setTimer.mock.calls.map(([, delayMs]) => delayMs);
    expect(Math.max(...delaysMs)).toBe(2_147_483_647);
  });
});

describe('changes at the store', () => {
  it('ends Pro after a refund', async () => {
    const { billing, isPro, readCache } = await launchWithPlan('lifetime');

    billing.refundPurchases();
    await flushPromises();

    expect(isPro()).toBe(false);
    expect(readCache()).toMatchObject({ isPro: false, productId: null });
  });

  it('extends expiresAt and updates lastCheckedAt on a renewal', async () => {
    const { billing, readCache, advanceTime } = await launchWithPlan('weekly');
    await advanceTime(6 * DAY_MS);

    billing.renewSubscription();
    await flushPromises();

    expect(readCache()).toMatchObject({
      expiresAt: '2027-01-24T00:00:00.000Z',
      lastCheckedAt: '2027-01-16T00:00:00.000Z',
    });
  });

  it('finds an unreported renewal at the expiry', async () => {
    const { billing, isPro, advanceTime } = await launchWithPlan('weekly');
    billing.setReachable(false);
    billing.renewSubscription();
    billing.setReachable(true);

    await advanceTime(7 * DAY_MS);

    expect(isPro()).toBe(true);
  });

  it('finds an unreported refund on foreground', async () => {
    const { billing, lifecycle, isPro } = await launchWithPlan('yearly');
    billing.setReachable(false);
    billing.refundPurchases();
    billing.setReachable(true);

    lifecycle.emit('foreground');
    await flushPromises();

    expect(isPro()).toBe(false);
  });

  it('ranks Lifetime above a subscription', async () => {
    const { billing, readCache } = await launchWithPlan('yearly');

    billing.grantPlan('lifetime');
    await flushPromises();

    expect(readCache()).toMatchObject({ productId: PRODUCT_IDS.lifetime });
  });

  it('ignores a slow check that a later check has superseded', async () => {
    const { billing, lifecycle, isPro, advanceTime } =
      await launchWithPlan('lifetime');
    billing.setNextResult('getEntitlements', 'slow');
    lifecycle.emit('foreground');
    billing.refundPurchases();
    await flushPromises();

    await advanceTime(10_000);

    expect(isPro()).toBe(false);
  });
});

describe('a renewal', () => {
  it('never interrupts Pro while its check is slow', async () => {
    const { billing, entitlement, advanceTime, getPurchaseEvent } =
      await launchWithPlan('weekly');
    billing.setReachable(false);
    billing.renewSubscription();
    billing.setReachable(true);
    billing.setNextResult('getEntitlements', 'slow');
    const proStates: boolean[] = [];
    entitlement.store.subscribe(({ isPro }) => proStates.push(isPro));

    await advanceTime(7 * DAY_MS);
    await advanceTime(10_000);

    expect(proStates).toEqual([true]);
    expect(getPurchaseEvent()).toBeNull();
  });

  it('ends Pro 30 s after the expiry when its check never replies', async () => {
    const { billing, isPro, advanceTime } = await launchWithPlan('weekly');
    billing.setNextResult('getEntitlements', 'silent');

    await advanceTime(7 * DAY_MS + 29_999);
    expect(isPro()).toBe(true);

    await advanceTime(1);
    expect(isPro()).toBe(false);
  });
});

describe('a wrong clock', () => {
  it.each([8, -8])(
    'keeps a listed plan when it is off by %d days',
    async dayCount => {
      const { clock, lifecycle, isPro } = await launchWithPlan('weekly');
      clock.jumpWallClock(dayCount * DAY_MS);

      lifecycle.emit('foreground');
      await flushPromises();

      expect(isPro()).toBe(true);
    },
  );

  it('ends a plan that the store no longer lists when it is behind', async () => {
    const { clock, isPro, advanceTime } = await launchWithPlan('weekly');
    clock.jumpWallClock(-30 * DAY_MS);

    await advanceTime(7 * DAY_MS);

    expect(isPro()).toBe(false);
  });

  it('does not revive an expired plan offline when it is set back', async () => {
    const fixture = await launchOffline(CACHED_WEEKLY);
    await fixture.advanceTime(3 * DAY_MS);

    fixture.clock.jumpWallClock(-3 * DAY_MS);

    expect((await relaunchOffline(fixture)).isPro()).toBe(false);
  });

  it('keeps the cached plan when the purchases fail verification', async () => {
    const { billing, launch, isPro } = createEntitlementFixture(
      JSON.stringify(CACHED_WEEKLY),
    );
    billing.setNextResult('getEntitlements', 'unverified');

    await launch();

    expect(isPro()).toBe(true);
  });
});

describe('the end of Pro', () => {
  it('is announced at one launch only', async () => {
    const fixture = await launchOffline({
      ...CACHED_WEEKLY,
      expiresAt: '2027-01-09T00:00:00.000Z',
    });

    expect(fixture.getPurchaseEvent()).toBe('lapsed');
    expect((await relaunchOffline(fixture)).getPurchaseEvent()).toBeNull();
  });

  it('is announced as a suspension when the subscription is on hold', async () => {
    const { billing, isPro, getPurchaseEvent } = await launchWithPlan('weekly');

    billing.suspendSubscription();
    await flushPromises();

    expect([isPro(), getPurchaseEvent()]).toEqual([false, 'suspended']);
  });
});

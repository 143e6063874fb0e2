import { PRODUCT_IDS } from '../billing';
import {
  createEntitlementFixture,
  DAY_MS,
  flushPromises,
  launchWithPlan,
  relaunchOffline,
} from './entitlementFixture';

const { weekly, yearly, lifetime } = PRODUCT_IDS;

describe('purchase', () => {
  it('grants Pro and caches it', async () => {
    const { entitlement, readCache } = await launchWithPlan();

    expect(await entitlement.purchase(yearly)).toBe('purchased');

    expect(readCache()).toEqual({
      isPro: true,
      productId: 'com.tactus.app.pro.yearly',
      expiresAt: '2028-01-10T00:00:00.000Z',
      renewingProductId: 'com.tactus.app.pro.yearly',
      suspendedProductId: null,
      pendingProductId: null,
      pendingExpiresAt: null,
      lastCheckedAt: '2027-01-10T00:00:00.000Z',
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['unverified', 'unverified'],
    ['unreachable', 'unavailable'],
  ] as const)(
    'changes nothing after the result %s',
    async (result, outcome) => {
      const { billing, entitlement, storage } = await launchWithPlan();
      await entitlement.purchase(weekly);
      const stateBefore = entitlement.store.getState();
      const valuesBefore = storage.getValues();
      billing.setNextResult('purchase', result);

      expect(await entitlement.purchase(lifetime)).toBe(outcome);

      expect(entitlement.store.getState()).toEqual(stateBefore);
      expect(storage.getValues()).toEqual(valuesBefore);
    },
  );

  it('grants Pro when a pending purchase is approved', async () => {
    const { billing, entitlement, isPro } = await launchWithPlan();
    billing.setNextResult('purchase', 'pending');
    await entitlement.purchase(yearly);

    billing.approvePendingPurchase();
    await flushPromises();

    expect(isPro()).toBe(true);
  });

  it('calls the store once for a double tap', async () => {
    const { billing, entitlement } = await launchWithPlan();

    const outcomes = await Promise.all([
      entitlement.purchase(yearly),
      entitlement.purchase(yearly),
    ]);

    expect(outcomes).toEqual(['purchased', 'busy']);
    expect(billing.getCallCount('purchase')).toBe(1);
  });

  it('waits longer than 8 s for the store’s purchase sheet', async () => {
    const { billing, entitlement, advanceTime } = await launchWithPlan();
    billing.setNextResult('purchase', 'slow');

    const outcome = entitlement.purchase(weekly);
    await advanceTime(10_000);

    expect(await outcome).toBe('purchased');
  });

  it('keeps Pro when a check from before the purchase replies late', async () => {
    const { billing, entitlement, launch, isPro, advanceTime } =
      createEntitlementFixture();
    billing.setNextResult('getEntitlements', 'slow');
    await launch();
    await entitlement.purchase(yearly);

    await advanceTime(10_000);

    expect(isPro()).toBe(true);
  });

  it.each([
    [yearly, weekly, weekly],
    [weekly, lifetime, lifetime],
    [lifetime, weekly, lifetime],
  ])('after %s and then %s holds %s', async (first, second, expected) => {
    const { entitlement } = await launchWithPlan();
    await entitlement.purchase(first);

    await entitlement.purchase(second);

    expect(entitlement.store.getState().productId).toBe(expected);
  });

  it('succeeds with the clock 8 days ahead', async () => {
    const { clock, entitlement, isPro } = await launchWithPlan();
    clock.jumpWallClock(8 * DAY_MS);

    expect(await entitlement.purchase(weekly)).toBe('purchased');
    expect(isPro()).toBe(true);
  });

  it('remembers the subscription that renews beside Lifetime', async () => {
    const fixture = await launchWithPlan('weekly');

    await fixture.entitlement.purchase(lifetime);

    const { entitlement } = await relaunchOffline(fixture);
    expect(entitlement.store.getState()).toMatchObject({
      productId: lifetime,
      renewingProductId: weekly,
    });
  });
});

describe('a pending purchase', () => {
  async function launchPending() {
    const fixture = await launchWithPlan();
    fixture.billing.setNextResult('purchase', 'pending');
    await fixture.entitlement.purchase(yearly);
    await flushPromises();
    return fixture;
  }

  it('blocks a second plan, also after a restart', async () => {
    const { billing, entitlement } = await relaunchOffline(
      await launchPending(),
    );

    expect(await entitlement.purchase(lifetime)).toBe('pending');
    expect(billing.getCallCount('purchase')).toBe(0);
  });

  it('can be requested again', async () => {
    const { entitlement } = await launchPending();

    expect(await entitlement.purchase(yearly)).toBe('purchased');
  });

  it('is announced when it is approved', async () => {
    const { billing, getPurchaseEvent } = await launchPending();

    billing.approvePendingPurchase();
    await flushPromises();

    expect(getPurchaseEvent()).toBe('purchased');
  });

  it('ends after 24 hours when the store does not list it', async () => {
    const { entitlement, advanceTime, getPurchaseEvent } =
      await launchPending();

    await advanceTime(DAY_MS - 1);
    expect(getPurchaseEvent()).toBe('pending');

    await advanceTime(1);
    expect(getPurchaseEvent()).toBe('notApproved');
    expect(await entitlement.purchase(lifetime)).toBe('purchased');
  });

  it('lasts for as long as the store lists it', async () => {
    const { billing, entitlement, lifecycle, advanceTime, getPurchaseEvent } =
      await launchPending();
    const getEntitlements = jest
      .spyOn(billing, 'getEntitlements')
      .mockResolvedValue([
        {
          productId: yearly,
          status: 'pending',
          expiresAt: null,
          willRenew: false,
        },
      ]);

    await advanceTime(3 * DAY_MS);
    expect(entitlement.store.getState()).toMatchObject({
      isPro: false,
      pendingProductId: yearly,
    });

    getEntitlements.mockRestore();
    lifecycle.emit('foreground');
    await flushPromises();
    expect(getPurchaseEvent()).toBe('notApproved');
  });
});

describe('restore', () => {
  it('grants Pro on a fresh install whose launch check failed', async () => {
    const { billing, entitlement, launch, readCache } =
      createEntitlementFixture();
    billing.grantPlan('lifetime');
    billing.setNextResult('getEntitlements', 'unreachable');
    await launch();

    expect(await entitlement.restore()).toBe('restored');

    expect(readCache()).toMatchObject({ isPro: true, productId: lifetime });
  });

  it('reports an account without purchases', async () => {
    const { entitlement } = await launchWithPlan();

    expect(await entitlement.restore()).toBe('notFound');
  });

  it('reports a subscription that is on hold', async () => {
    const { billing, entitlement } = await launchWithPlan('weekly');
    billing.suspendSubscription();

    expect(await entitlement.restore()).toBe('suspended');
  });

  it('grants Pro when the reply comes after the timeout', async () => {
    const { billing, entitlement, isPro, advanceTime } = await launchWithPlan();
    let sendReply = () => {};
    billing.restore = () =>
      new Promise(resolve => {
        sendReply = () => resolve([]);
      });
    billing.setNextResult('getEntitlements', 'unreachable');
    billing.grantPlan('lifetime');
    const outcome = entitlement.restore();
    await advanceTime(30_000);
    expect([await outcome, isPro()]).toEqual(['unavailable', false]);

    sendReply();
    await flushPromises();

    expect(isPro()).toBe(true);
  });

  it('keeps Pro when the store is unreachable', async () => {
    const { billing, entitlement, isPro } = await launchWithPlan();
    await entitlement.purchase(weekly);
    billing.setReachable(false);

    expect(await entitlement.restore()).toBe('unavailable');
    expect(isPro()).toBe(true);
  });
});

describe('products', () => {
  it('times out after 8 s and ignores the late reply', async () => {
    const { billing, entitlement, advanceTime } = await launchWithPlan();
    const onResolve = jest.fn();
    const onReject = jest.fn();
    billing.setNextResult('getProducts', 'slow');
    entitlement.getProducts().then(onResolve, onReject);

    await advanceTime(7999);
    expect(onReject).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(onReject.mock.calls).toMatchObject([
      [{ message: 'getProducts timed out after 8000 ms' }],
    ]);

    await advanceTime(2000);
    expect(onResolve).not.toHaveBeenCalled();
  });
});

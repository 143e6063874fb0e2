import { PRODUCT_IDS } from '../billing';
import { createEntitlementFixture, flushPromises } from './entitlementFixture';

const { weekly, yearly, lifetime } = PRODUCT_IDS;

async function launchFree() {
  const fixture = createEntitlementFixture();
  await fixture.launch();
  return fixture;
}

describe('purchase', () => {
  it('grants Pro and caches it', async () => {
    const { entitlement, readCache } = await launchFree();

    expect(await entitlement.purchase(yearly)).toBe('purchased');

    expect(readCache()).toEqual({
      isPro: true,
      productId: 'com.tactus.app.pro.yearly',
      expiresAt: '2028-01-10T00:00:00.000Z',
      lastCheckedAt: '2027-01-10T00:00:00.000Z',
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['pending', 'pending'],
    ['unreachable', 'unavailable'],
  ] as const)(
    'changes nothing after the result %s',
    async (result, outcome) => {
      const { billing, entitlement, storage } = await launchFree();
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
    const { billing, entitlement, isPro } = await launchFree();
    billing.setNextResult('purchase', 'pending');
    await entitlement.purchase(yearly);

    billing.approvePendingPurchase();
    await flushPromises();

    expect(isPro()).toBe(true);
  });

  it('calls the store once for a double tap', async () => {
    const { billing, entitlement } = await launchFree();

    const outcomes = await Promise.all([
      entitlement.purchase(yearly),
      entitlement.purchase(yearly),
    ]);

    expect(outcomes).toEqual(['purchased', 'busy']);
    expect(billing.getCallCount('purchase')).toBe(1);
  });

  it('waits longer than 8 s for the store’s purchase sheet', async () => {
    const { billing, entitlement, advanceTime } = await launchFree();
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
    const { entitlement } = await launchFree();
    await entitlement.purchase(first);

    await entitlement.purchase(second);

    expect(entitlement.store.getState().productId).toBe(expected);
  });

  it('reports a transaction that has already expired as refused', async () => {
    const { billing, entitlement } = await launchFree();
    billing.purchase = async productId => ({
      productId,
      expiresAt: '2027-01-01T00:00:00.000Z',
    });

    expect(await entitlement.purchase(weekly)).toBe('refused');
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
    const { entitlement } = await launchFree();

    expect(await entitlement.restore()).toBe('notFound');
  });

  it('keeps Pro when the store is unreachable', async () => {
    const { billing, entitlement, isPro } = await launchFree();
    await entitlement.purchase(weekly);
    billing.setReachable(false);

    expect(await entitlement.restore()).toBe('unavailable');
    expect(isPro()).toBe(true);
  });
});

describe('products', () => {
  it('times out after 8 s and ignores the late reply', async () => {
    const { billing, entitlement, advanceTime } = await launchFree();
    const onResolve = jest.fn();
    const onReject = jest.fn();
    billing.setNextResult('getProducts', 'slow');
    entitlement.getProducts().then(onResolve, onReject);

    await advanceTime(7999);
    expect(onReject).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(onReject.mock.calls).toMatchObject([[{ code: 'unavailable' }]]);

    await advanceTime(2000);
    expect(onResolve).not.toHaveBeenCalled();
  });
});

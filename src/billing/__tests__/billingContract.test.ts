import {
  createFakeBilling,
  type FakeStoreControls,
} from '../../../dev/billing.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import {
  createFakeNativeBilling,
  type StoreName,
} from '../../../dev/nativeBilling.fake';
import type { Clock } from '../../core/clock';
import { createBillingAdapter } from '../../platform/billingAdapter';
import { type Billing, BillingError, PRODUCT_IDS } from '../billing';

const DAY_MS = 86_400_000;
const { weekly, yearly, lifetime } = PRODUCT_IDS;

type Factory = (clock: Clock) => { billing: Billing; store: FakeStoreControls };

const createFake: Factory = clock => {
  const billing = createFakeBilling({ clock });
  return { billing, store: billing };
};

function createAdapterFactory(storeName: StoreName): Factory {
  return clock => {
    const store = createFakeNativeBilling(storeName, clock);
    return { billing: createBillingAdapter(store, clock), store };
  };
}

describe.each([
  ['the fake', createFake],
  ['the adapter on the App Store', createAdapterFactory('App Store')],
  ['the adapter on Google Play', createAdapterFactory('Google Play')],
])('Billing contract: %s', (_name, createBilling) => {
  function setUp() {
    const clock = createFakeClock();
    const { billing, store } = createBilling(clock);
    const listener = jest.fn();
    const unsubscribe = billing.onEntitlementChange(listener);
    const getOwnedIds = async () =>
      (await billing.getEntitlements()).map(owned => owned.productId);
    return { clock, billing, store, listener, unsubscribe, getOwnedIds };
  }

  it('lists Weekly, Yearly and Lifetime with the store’s prices', async () => {
    expect(await setUp().billing.getProducts()).toEqual([
      { id: 'com.tactus.app.pro.weekly', kind: 'subscription', price: '$2.99' },
      {
        id: 'com.tactus.app.pro.yearly',
        kind: 'subscription',
        price: '$24.99',
      },
      { id: 'com.tactus.app.pro.lifetime', kind: 'lifetime', price: '$49.99' },
    ]);
  });

  it('grants Lifetime without an expiry', async () => {
    const { billing } = setUp();
    const expected = { productId: lifetime, expiresAt: null };

    expect(await billing.purchase(lifetime)).toEqual(expected);
    expect(await billing.getEntitlements()).toEqual([expected]);
  });

  it.each([
    [weekly, 7],
    [yearly, 365],
  ])('grants %s for %d days and at most three more', async (id, dayCount) => {
    const { billing, clock } = setUp();

    const { expiresAt } = await billing.purchase(id);

    const validDays = (Date.parse(expiresAt!) - clock.getTimeMs()) / DAY_MS;
    expect(validDays).toBeGreaterThanOrEqual(dayCount);
    expect(validDays).toBeLessThanOrEqual(dayCount + 3);
  });

  it.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['pending', 'pending'],
    ['unreachable', 'unavailable'],
  ] as const)('grants nothing after the result %s', async (result, code) => {
    const { billing, store, getOwnedIds } = setUp();
    store.setNextResult('purchase', result);

    const purchase = billing.purchase(yearly);

    await expect(purchase).rejects.toBeInstanceOf(BillingError);
    await expect(purchase).rejects.toMatchObject({ code });
    expect(await getOwnedIds()).toEqual([]);
  });

  it('reports the approval of a pending purchase', async () => {
    const { billing, store, listener, getOwnedIds } = setUp();
    store.setNextResult('purchase', 'pending');
    await billing.purchase(lifetime).catch(() => {});

    store.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await getOwnedIds()).toEqual([lifetime]);
  });

  it('resolves the purchase of an owned product without a second copy', async () => {
    const { billing, store, getOwnedIds } = setUp();
    store.grantPlan('lifetime');

    expect((await billing.purchase(lifetime)).productId).toBe(lifetime);
    expect(await getOwnedIds()).toEqual([lifetime]);
  });

  it('replaces the subscription on a plan change', async () => {
    const { billing, getOwnedIds } = setUp();
    await billing.purchase(weekly);

    await billing.purchase(yearly);

    expect(await getOwnedIds()).toEqual([yearly]);
  });

  it('keeps the subscription when Lifetime is bought', async () => {
    const { billing, getOwnedIds } = setUp();
    await billing.purchase(weekly);

    await billing.purchase(lifetime);

    expect(await getOwnedIds()).toEqual([weekly, lifetime]);
  });

  it('restores a purchase from another phone', async () => {
    const { billing, store } = setUp();
    store.grantPlan('yearly');

    expect(await billing.restore()).toMatchObject([{ productId: yearly }]);
  });

  it('restores an empty list for an account without purchases', async () => {
    expect(await setUp().billing.restore()).toEqual([]);
  });

  it('rejects a restore whose password prompt is cancelled', async () => {
    const { billing, store } = setUp();
    store.setNextResult('restore', 'cancel');

    await expect(billing.restore()).rejects.toMatchObject({
      code: 'cancelled',
    });
  });

  it('omits a subscription that was not renewed', async () => {
    const { billing, clock, getOwnedIds } = setUp();
    await billing.purchase(weekly);

    clock.advance(7 * DAY_MS);

    expect(await getOwnedIds()).toEqual([]);
  });

  it('reports a renewal and lists the subscription in its next period', async () => {
    const { billing, clock, store, listener, getOwnedIds } = setUp();
    await billing.purchase(weekly);

    store.renewSubscription();
    clock.advance(13 * DAY_MS);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await getOwnedIds()).toEqual([weekly]);
  });

  it.each(['expireSubscription', 'refundPurchases'] as const)(
    'reports %s and omits the purchase',
    async event => {
      const { billing, store, listener, getOwnedIds } = setUp();
      await billing.purchase(yearly);

      store[event]();

      expect(listener).toHaveBeenCalledTimes(1);
      expect(await getOwnedIds()).toEqual([]);
    },
  );

  it('does not call a removed listener', () => {
    const { store, listener, unsubscribe } = setUp();

    unsubscribe();
    store.grantPlan('weekly');

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    'getProducts',
    'getEntitlements',
    'restore',
    'manageSubscription',
  ] as const)('rejects %s until the store is reachable again', async call => {
    const { billing, store } = setUp();

    store.setReachable(false);
    await expect(billing[call]()).rejects.toMatchObject({
      code: 'unavailable',
    });

    store.setReachable(true);
    await expect(billing[call]()).resolves.not.toBeInstanceOf(Error);
  });
});

import {
  createFakeBilling,
  type FakeStoreControls,
} from '../../../dev/billing.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import {
  createFakeNativeBilling,
  type StoreName,
} from '../../../dev/nativeBilling.fake';
import type { Clock } from '../../core/services/clock';
import { createBillingAdapter } from '../../platform/billingAdapter';
import { type Billing, BillingError, PRODUCT_IDS } from '../billing';
import { flushPromises } from './entitlementFixture';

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
      (await billing.getEntitlements())
        .filter(owned => owned.status === 'active')
        .map(owned => owned.productId);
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
    const expected = {
      productId: lifetime,
      status: 'active',
      expiresAt: null,
      willRenew: false,
    };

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

  it('lists nothing after a pending purchase is declined', async () => {
    const { billing, store } = setUp();
    store.setNextResult('purchase', 'pending');
    await billing.purchase(lifetime).catch(() => {});

    store.declinePendingPurchase();

    expect(await billing.getEntitlements()).toEqual([]);
  });

  it('does not report a failed verification as a refusal', async () => {
    const { billing, store } = setUp();
    store.setNextResult('purchase', 'unverified');

    await expect(billing.purchase(yearly)).rejects.toMatchObject({
      code: 'unverified',
    });
  });

  it('resolves a purchase that takes 10 s', async () => {
    const { billing, clock, store } = setUp();
    const onResolve = jest.fn();
    store.setNextResult('purchase', 'slow');
    void billing.purchase(yearly).then(onResolve);
    await flushPromises();
    expect(onResolve).not.toHaveBeenCalled();

    clock.advance(10_000);
    await flushPromises();

    expect(onResolve.mock.calls).toMatchObject([[{ productId: yearly }]]);
  });

  it('sells while a restore has not replied', async () => {
    const { billing, store } = setUp();
    store.setNextResult('restore', 'silent');
    void billing.restore();

    expect((await billing.purchase(yearly)).status).toBe('active');
  });

  it.each([8, -8])(
    'lists a subscription by the store’s time with the clock off by %d days',
    async dayCount => {
      const { billing, clock, getOwnedIds } = setUp();
      clock.jumpWallClock(dayCount * DAY_MS);
      await billing.purchase(weekly);
      expect(await getOwnedIds()).toEqual([weekly]);

      clock.advance(7 * DAY_MS);

      expect(await getOwnedIds()).toEqual([]);
    },
  );

  it('says whether a subscription will renew', async () => {
    const { billing, store } = setUp();
    expect((await billing.purchase(weekly)).willRenew).toBe(true);

    store.cancelSubscription();

    expect(await billing.getEntitlements()).toMatchObject([
      { status: 'active', willRenew: false },
    ]);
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

  it.each([
    'expireSubscription',
    'suspendSubscription',
    'refundPurchases',
  ] as const)('reports %s and no longer grants the purchase', async event => {
    const { billing, store, listener, getOwnedIds } = setUp();
    await billing.purchase(yearly);

    store[event]();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await getOwnedIds()).toEqual([]);
  });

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

describe.each([
  ['the fake', createFake],
  ['the adapter on Google Play', createAdapterFactory('Google Play')],
])(
  'Billing contract for a suspended subscription: %s',
  (_name, createBilling) => {
    function setUp() {
      const { billing, store } = createBilling(createFakeClock());
      store.grantPlan('weekly');
      store.suspendSubscription();
      return billing;
    }

    it('lists it', async () => {
      expect(await setUp().getEntitlements()).toMatchObject([
        { productId: weekly, status: 'suspended' },
      ]);
    });

    it.each([weekly, yearly, lifetime])('does not sell %s', async productId => {
      const billing = setUp();

      await expect(billing.purchase(productId)).rejects.toMatchObject({
        code: 'suspended',
      });
      expect(await billing.getEntitlements()).toHaveLength(1);
    });
  },
);

import { createFakeClock } from '../../../dev/clock.fake';
import {
  createFakeNativeBilling,
  type StoreName,
} from '../../../dev/nativeBilling.fake';
import { PRODUCT_IDS } from '../../billing/billing';
import { createBillingAdapter } from '../billingAdapter';
import type { NativePurchase } from '../specs/NativeBilling';

const DAY_MS = 86_400_000;
const { weekly, yearly, lifetime } = PRODUCT_IDS;

function setUp(storeName: StoreName) {
  const clock = createFakeClock(Date.UTC(2027, 0, 10));
  const native = createFakeNativeBilling(storeName, clock);
  const billing = createBillingAdapter(native, clock);
  const editRecord = (changes: Partial<NativePurchase>) =>
    Object.assign(native.getRecords()[0]!, changes);
  return { clock, native, billing, editRecord };
}

describe('products', () => {
  it('lists the products on sale when the store omits one', async () => {
    const { native, billing } = setUp('App Store');
    native.getProducts = async () => [{ id: lifetime, price: '49,99 €' }];

    expect(await billing.getProducts()).toEqual([
      { id: lifetime, kind: 'lifetime', price: '49,99 €' },
    ]);
  });

  it('treats an empty list as an unavailable store', async () => {
    const { native, billing } = setUp('App Store');
    native.getProducts = async () => [];

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('treats an unknown rejection code as an unavailable store', async () => {
    const { native, billing } = setUp('Google Play');
    native.getProducts = () =>
      Promise.reject(Object.assign(new Error(), { code: 'EUNSPECIFIED' }));

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('verification', () => {
  it.each([
    [{ state: 'suspended' }, ['suspended']],
    [{ state: 'pending' }, ['pending']],
    [{ productId: 'com.example.other' }, []],
  ])(
    'neither grants nor acknowledges a purchase with %j',
    async (changes, expectedStatuses) => {
      const { native, billing, editRecord } = setUp('Google Play');
      native.grantPlan('yearly');
      editRecord(changes);

      const listing = await billing.getEntitlements();

      expect(listing.map(({ status }) => status)).toEqual(expectedStatuses);
      expect(native.getRecords()).toMatchObject([{ isAcknowledged: false }]);
    },
  );

  it('fails the check, and acknowledges nothing, when no signature is valid', async () => {
    const { native, billing, editRecord } = setUp('Google Play');
    native.grantPlan('yearly');
    editRecord({ isVerified: false });

    await expect(billing.getEntitlements()).rejects.toMatchObject({
      code: 'unverified',
    });
    expect(native.getRecords()).toMatchObject([{ isAcknowledged: false }]);
  });

  it('omits an unverified purchase beside a verified one', async () => {
    const { native, billing, editRecord } = setUp('Google Play');
    native.grantPlan('lifetime');
    native.grantPlan('weekly');
    editRecord({ isVerified: false });

    expect(await billing.getEntitlements()).toMatchObject([
      { productId: weekly },
    ]);
  });

  it('refuses a purchase result with an invalid signature', async () => {
    const { native, billing, editRecord } = setUp('App Store');
    native.grantPlan('lifetime');
    editRecord({ isVerified: false });

    await expect(billing.purchase(lifetime)).rejects.toMatchObject({
      code: 'unverified',
    });
  });

  it('reports pending when the owned purchase still awaits payment', async () => {
    const { native, billing, editRecord } = setUp('Google Play');
    native.grantPlan('lifetime');
    editRecord({ state: 'pending' });

    await expect(billing.purchase(lifetime)).rejects.toMatchObject({
      code: 'pending',
    });
  });
});

describe('acknowledgement', () => {
  it('acknowledges a Play purchase once', async () => {
    const { native, billing } = setUp('Google Play');
    const acknowledge = jest.spyOn(native, 'acknowledgePurchase');

    await billing.purchase(lifetime);
    await billing.getEntitlements();

    expect(acknowledge.mock.calls).toEqual([['token-1']]);
  });

  it('grants despite a failed acknowledgement and retries on the next check', async () => {
    const { native, billing } = setUp('Google Play');
    jest
      .spyOn(native, 'acknowledgePurchase')
      .mockRejectedValueOnce(new Error('NETWORK_ERROR'));

    expect((await billing.purchase(lifetime)).productId).toBe(lifetime);
    expect(native.getRecords()).toMatchObject([{ isAcknowledged: false }]);

    await billing.getEntitlements();
    expect(native.getRecords()).toMatchObject([{ isAcknowledged: true }]);
  });
});

describe('expiry', () => {
  it('uses the App Store’s expiration date', async () => {
    const { billing } = setUp('App Store');

    const { expiresAt } = await billing.purchase(weekly);

    expect(expiresAt).toBe('2027-01-17T00:00:00.000Z');
  });

  it('extends the expiry to the end of a billing grace period', async () => {
    const { clock, native, billing, editRecord } = setUp('App Store');
    native.grantPlan('weekly');
    editRecord({ gracePeriodEndTimeMs: Date.UTC(2027, 0, 23) });
    clock.advance(8 * DAY_MS);

    expect(await billing.getEntitlements()).toMatchObject([
      { productId: weekly, expiresAt: '2027-01-23T00:00:00.000Z' },
    ]);
  });

  it('estimates a Play expiry as one period and three days from each check', async () => {
    const { clock, native, billing } = setUp('Google Play');
    native.grantPlan('weekly');
    clock.advance(2 * DAY_MS);

    expect(await billing.getEntitlements()).toMatchObject([
      { productId: weekly, expiresAt: '2027-01-22T00:00:00.000Z' },
    ]);
  });
});

describe('plan changes', () => {
  it('names the replaced subscription', async () => {
    const { native, billing } = setUp('Google Play');
    native.grantPlan('weekly');
    const purchase = jest.spyOn(native, 'purchase');

    await billing.purchase(yearly);

    expect(purchase.mock.calls).toEqual([[yearly, weekly, 'token-1']]);
  });

  it('starts no subscription while the current one cannot be queried', async () => {
    const { native, billing } = setUp('Google Play');
    native.grantPlan('weekly');
    native.setNextResult('getEntitlements', 'unreachable');

    await expect(billing.purchase(yearly)).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(native.getRecords()).toMatchObject([{ productId: weekly }]);
  });
});

it('never prompts for a password in a silent check', async () => {
  const { native, billing } = setUp('App Store');
  const sync = jest.spyOn(native, 'syncPurchases');

  await billing.getEntitlements();

  expect(sync).not.toHaveBeenCalled();
});

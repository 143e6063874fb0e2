import {
  type Billing,
  BillingError,
  getPlan,
  getProductKind,
  type Plan,
  PLANS,
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '../src/billing/billing';
import { getExpiryTimeMs } from '../src/billing/entitlement';
import type { Clock } from '../src/core/clock';
import { createEventEmitter } from '../src/core/eventEmitter';

const DAY_MS = 24 * 60 * 60 * 1000;
export const PERIODS_MS = { weekly: 7 * DAY_MS, yearly: 365 * DAY_MS };
/** Longer than the Paywall's timeout. */
const SLOW_REPLY_DELAY_MS = 10000;

export const FAKE_PRICES: Record<Plan, string> = {
  weekly: '$2.99',
  yearly: '$24.99',
  lifetime: '$49.99',
};

type BillingCall = Exclude<keyof Billing, 'onEntitlementChange'>;
export const ERROR_CODES = {
  cancel: 'cancelled',
  refuse: 'refused',
  pending: 'pending',
  unreachable: 'unavailable',
} as const;

type FakeFailure = keyof typeof ERROR_CODES;
type FakeResult = FakeFailure | 'success' | 'slow';

/** What happens at the store, outside the app. */
export interface FakeStoreControls {
  /** Applies to one call. */
  setNextResult(call: BillingCall, result: FakeFailure): void;
  /** Applies to every call, and suppresses change events. */
  setReachable(isReachable: boolean): void;
  /** Gives the store account `plan`, as a purchase on another phone does. */
  grantPlan(plan: Plan): void;
  approvePendingPurchase(): void;
  renewSubscription(): void;
  expireSubscription(): void;
  refundPurchases(): void;
}

export interface FakeBilling extends Billing, FakeStoreControls {
  setNextResult(call: BillingCall, result: FakeResult): void;
  getCallCount(call: BillingCall): number;
}

export function createFakeBilling({ clock }: { clock: Clock }): FakeBilling {
  const changes = createEventEmitter<void>();
  const nextResults = new Map<BillingCall, FakeResult>();
  const calls: BillingCall[] = [];
  let owned: StoreEntitlement[] = [];
  let pendingProductId: ProductId | undefined;
  let isReachable = true;

  /** Replaces the owned product of the same kind, as a plan change does. */
  function addEntitlement(
    productId: ProductId,
    startTimeMs = clock.getTimeMs(),
  ): StoreEntitlement {
    const plan = getPlan(productId);
    const expiresAt =
      plan === 'lifetime'
        ? null
        : new Date(startTimeMs + PERIODS_MS[plan]).toISOString();
    const entitlement = { productId, expiresAt };
    const kind = getProductKind(productId);
    owned = owned.filter(other => getProductKind(other.productId) !== kind);
    owned.push(entitlement);
    return entitlement;
  }

  function listEntitlements(): StoreEntitlement[] {
    return owned.filter(item => getExpiryTimeMs(item) > clock.getTimeMs());
  }

  function emitChange(): void {
    if (isReachable) {
      changes.emit();
    }
  }

  /** A slow call computes its reply at once, so the reply can be stale on arrival. */
  async function reply<Value>(
    call: BillingCall,
    computeValue: () => Value,
  ): Promise<Value> {
    const result = isReachable
      ? (nextResults.get(call) ?? 'success')
      : 'unreachable';
    nextResults.delete(call);
    calls.push(call);
    if (result !== 'success' && result !== 'slow') {
      throw new BillingError(ERROR_CODES[result], `${call}: ${result}`);
    }
    const value = computeValue();
    if (result === 'slow') {
      await new Promise<void>(resolve =>
        clock.setTimer(resolve, SLOW_REPLY_DELAY_MS),
      );
    }
    return value;
  }

  return {
    getProducts: () =>
      reply('getProducts', () =>
        PLANS.map(plan => ({
          id: PRODUCT_IDS[plan],
          kind: getProductKind(PRODUCT_IDS[plan]),
          price: FAKE_PRICES[plan],
        })),
      ),
    purchase(productId) {
      if (nextResults.get('purchase') === 'pending') {
        pendingProductId = productId;
      }
      return reply('purchase', () => addEntitlement(productId));
    },
    getEntitlements: () => reply('getEntitlements', listEntitlements),
    restore: () => reply('restore', listEntitlements),
    manageSubscription: () => reply('manageSubscription', () => {}),
    onEntitlementChange: changes.subscribe,

    getCallCount: call => calls.filter(other => other === call).length,
    setNextResult(call, result) {
      nextResults.set(call, result);
    },
    setReachable(value) {
      isReachable = value;
    },
    grantPlan(plan) {
      addEntitlement(PRODUCT_IDS[plan]);
      emitChange();
    },
    approvePendingPurchase() {
      if (pendingProductId === undefined) {
        throw new Error('approvePendingPurchase: no purchase is pending');
      }
      addEntitlement(pendingProductId);
      pendingProductId = undefined;
      emitChange();
    },
    renewSubscription() {
      const subscription = owned.find(item => item.expiresAt !== null);
      if (subscription === undefined) {
        throw new Error('renewSubscription: no subscription is owned');
      }
      addEntitlement(subscription.productId, getExpiryTimeMs(subscription));
      emitChange();
    },
    expireSubscription() {
      owned = owned.filter(item => item.expiresAt === null);
      emitChange();
    },
    refundPurchases() {
      owned = [];
      emitChange();
    },
  };
}

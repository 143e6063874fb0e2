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
import type { Clock } from '../src/core/services/clock';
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
const ERROR_CODES = {
  cancel: 'cancelled',
  refuse: 'refused',
  pending: 'pending',
  unreachable: 'unavailable',
  unverified: 'unverified',
} as const;

/** A `silent` call never replies. */
export type FakeResult =
  keyof typeof ERROR_CODES | 'success' | 'slow' | 'silent';

/** What happens at the store, outside the app. */
export interface FakeStoreControls {
  /** Applies to one call. */
  setNextResult(call: BillingCall, result: FakeResult): void;
  /** Applies to every call, and suppresses change events. */
  setReachable(isReachable: boolean): void;
  /** Gives the store account `plan`, as a purchase on another phone does. */
  grantPlan(plan: Plan): void;
  approvePendingPurchase(): void;
  /** Neither store reports it. */
  declinePendingPurchase(): void;
  renewSubscription(): void;
  /** Turns off the renewal. The plan stays until its expiry. */
  cancelSubscription(): void;
  /** Pauses the subscription, or puts it on hold. */
  suspendSubscription(): void;
  expireSubscription(): void;
  refundPurchases(): void;
}

export interface FakeBilling extends Billing, FakeStoreControls {
  getCallCount(call: BillingCall): number;
}

/** The store's own time: it starts at the phone's, and ignores later changes of that clock. */
export function createStoreTime(clock: Clock): () => number {
  const offsetMs = clock.getTimeMs() - clock.getMonotonicTimeMs();
  return () => clock.getMonotonicTimeMs() + offsetMs;
}

/** Resolves when a call with `result` replies. */
export async function waitForReply(
  result: FakeResult,
  clock: Clock,
): Promise<void> {
  if (result === 'slow') {
    await new Promise<void>(resolve =>
      clock.setTimer(resolve, SLOW_REPLY_DELAY_MS),
    );
  } else if (result === 'silent') {
    await new Promise(() => {});
  }
}

export function getErrorCode(result: FakeResult) {
  return result === 'success' || result === 'slow' || result === 'silent'
    ? undefined
    : ERROR_CODES[result];
}

/** Like the App Store it does not list a pending purchase, and like Play it lists a suspended one. */
export function createFakeBilling({ clock }: { clock: Clock }): FakeBilling {
  const getStoreTimeMs = createStoreTime(clock);
  const changes = createEventEmitter<void>();
  const nextResults = new Map<BillingCall, FakeResult>();
  const calls: BillingCall[] = [];
  let owned: StoreEntitlement[] = [];
  let pendingProductId: ProductId | undefined;
  let isReachable = true;

  /** Replaces the owned product of the same kind, as a plan change does. */
  function addEntitlement(
    productId: ProductId,
    startTimeMs = getStoreTimeMs(),
  ): StoreEntitlement {
    const plan = getPlan(productId);
    const expiresAt =
      plan === 'lifetime'
        ? null
        : new Date(startTimeMs + PERIODS_MS[plan]).toISOString();
    const entitlement: StoreEntitlement = {
      productId,
      status: 'active',
      expiresAt,
      willRenew: plan !== 'lifetime',
    };
    const kind = getProductKind(productId);
    owned = owned.filter(other => getProductKind(other.productId) !== kind);
    owned.push(entitlement);
    return entitlement;
  }

  function listEntitlements(): StoreEntitlement[] {
    return owned.filter(
      item => getExpiryTimeMs(item.expiresAt) > getStoreTimeMs(),
    );
  }

  function updateSubscription(fields: Partial<StoreEntitlement>): void {
    owned = owned.map(item =>
      item.expiresAt === null ? item : { ...item, ...fields },
    );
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
    const code = getErrorCode(result);
    if (code !== undefined) {
      throw new BillingError(code, `${call}: ${result}`);
    }
    const value = computeValue();
    await waitForReply(result, clock);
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
      return reply('purchase', () => {
        if (owned.some(({ status }) => status === 'suspended')) {
          throw new BillingError('suspended', 'A subscription is suspended');
        }
        return addEntitlement(productId);
      });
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
      addEntitlement(
        subscription.productId,
        getExpiryTimeMs(subscription.expiresAt),
      );
      emitChange();
    },
    declinePendingPurchase() {
      pendingProductId = undefined;
    },
    cancelSubscription: () => updateSubscription({ willRenew: false }),
    suspendSubscription() {
      updateSubscription({ status: 'suspended' });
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

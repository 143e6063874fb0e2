import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../core/appLifecycle';
import type { CancelTimer, Clock } from '../core/clock';
import type { ReadonlyStore } from '../core/readonlyStore';
import {
  readEntitlement,
  writeEntitlement,
} from '../storage/entitlementRepository';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  getBillingErrorCode,
  type Product,
  type ProductId,
  type StoreEntitlement,
} from './billing';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  getExpiryTimeMs,
  selectEntitlement,
  toStoreEntitlements,
} from './entitlement';

const PRODUCTS_TIMEOUT_MS = 8000;
/** `setTimeout` fires at once for a longer delay. About 24.8 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

export type StoreRequest = 'purchase' | 'restore';

export type StoreOutcome =
  | 'purchased'
  | 'restored'
  | 'notFound'
  /** Another request was in progress, so the store was not called. */
  | 'busy'
  | BillingErrorCode;

interface EntitlementState extends Entitlement {
  activeRequest: StoreRequest | null;
}

export interface EntitlementService {
  store: ReadonlyStore<EntitlementState>;
  /** Resolves once the cache is read. The store check continues in the background. */
  start(): Promise<void>;
  /** Rejects when the store fails or does not reply within 8 s. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  manageSubscription(): Promise<void>;
}

interface Dependencies {
  billing: Billing;
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
}

export function createEntitlementService({
  billing,
  storage,
  clock,
  lifecycle,
}: Dependencies): EntitlementService {
  const store = createStore<EntitlementState>(() => ({
    ...FREE_ENTITLEMENT,
    activeRequest: null,
  }));
  let cancelExpiryTimer: CancelTimer | undefined;
  // A slow check must not overwrite a purchase or a check that started later.
  let latestSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function setEntitlement(candidates: StoreEntitlement[]): Entitlement {
    const timeMs = clock.getTimeMs();
    const entitlement = selectEntitlement(candidates, timeMs);
    cancelExpiryTimer?.();
    if (entitlement.expiresAt !== null) {
      const remainingMs = getExpiryTimeMs(entitlement) - timeMs;
      const delayMs = Math.min(remainingMs, MAX_TIMER_DELAY_MS);
      cancelExpiryTimer = clock.setTimer(refreshEntitlement, delayMs);
    }
    store.setState(entitlement);
    return entitlement;
  }

  function applyStoreReply(
    candidates: StoreEntitlement[],
    sequenceNumber = ++latestSequenceNumber,
  ): void {
    if (sequenceNumber < appliedSequenceNumber) {
      return;
    }
    appliedSequenceNumber = sequenceNumber;
    const entitlement = setEntitlement(candidates);
    const lastCheckedAt = new Date(clock.getTimeMs()).toISOString();
    // After a failed write the state in memory holds, and the next check rewrites it.
    writeEntitlement(storage, { ...entitlement, lastCheckedAt }).catch(
      () => {},
    );
  }

  /** Applies the expiry, which needs no network, and then checks the store. */
  function refreshEntitlement(): void {
    setEntitlement(toStoreEntitlements(store.getState()));
    const sequenceNumber = ++latestSequenceNumber;
    billing.getEntitlements().then(
      candidates => applyStoreReply(candidates, sequenceNumber),
      // A failed check leaves the cached entitlement in force.
      () => {},
    );
  }

  async function start(): Promise<void> {
    // The store check replaces a cache that is unreadable.
    const cached = await readEntitlement(storage).catch(() => null);
    setEntitlement(toStoreEntitlements(cached ?? FREE_ENTITLEMENT));
    billing.onEntitlementChange(refreshEntitlement);
    lifecycle.subscribe(state => {
      if (state === 'foreground') {
        refreshEntitlement();
      }
    });
    refreshEntitlement();
  }

  function getProducts(): Promise<Product[]> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.setTimer(() => {
        const message = `getProducts timed out after ${PRODUCTS_TIMEOUT_MS} ms`;
        reject(new BillingError('unavailable', message));
      }, PRODUCTS_TIMEOUT_MS);
      billing.getProducts().then(resolve, reject).finally(cancelTimeout);
    });
  }

  /** Has no timeout: the user may stay on the store's sheet for any time. */
  async function runRequest(
    request: StoreRequest,
    callStore: () => Promise<StoreOutcome>,
  ): Promise<StoreOutcome> {
    if (store.getState().activeRequest !== null) {
      return 'busy';
    }
    store.setState({ activeRequest: request });
    const outcome = await callStore().catch(getBillingErrorCode);
    store.setState({ activeRequest: null });
    return outcome;
  }

  function purchase(productId: ProductId): Promise<StoreOutcome> {
    return runRequest('purchase', async () => {
      const purchased = await billing.purchase(productId);
      // A new subscription replaces the previous one, but never Lifetime.
      const lifetime = toStoreEntitlements(store.getState()).filter(
        ({ expiresAt }) => expiresAt === null,
      );
      applyStoreReply([...lifetime, purchased]);
      return store.getState().isPro ? 'purchased' : 'refused';
    });
  }

  function restore(): Promise<StoreOutcome> {
    return runRequest('restore', async () => {
      applyStoreReply(await billing.restore());
      return store.getState().isPro ? 'restored' : 'notFound';
    });
  }

  return {
    store,
    start,
    getProducts,
    purchase,
    restore,
    manageSubscription: () => billing.manageSubscription(),
  };
}

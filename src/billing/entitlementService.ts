import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';
import { rejectAfterTimeout } from '../core/timeout';
import { getBillingErrorCode, type Product, type ProductId } from './billing';
import {
  addPendingPurchase,
  applyListing,
  applyPurchase,
  type Entitlement,
} from './entitlement';
import {
  createEntitlementTracker,
  type EntitlementDependencies,
} from './entitlementTracker';
import { getRestoreEvent, type PurchaseEvent } from './purchaseEvent';

/** A purchase has no timeout: the user may stay on the store's sheet for any time. */
const TIMEOUTS_MS = { getProducts: 8000, restore: 30000 };

export type StoreRequest =
  { kind: 'purchase'; productId: ProductId } | { kind: 'restore' };

/** After `busy` the store was not called, because another request was in progress. */
type RequestOutcome = PurchaseEvent | 'busy';

interface CheckoutState {
  activeRequest: StoreRequest | null;
  /** Set until `clearPurchaseEvent`, so that it waits for a screen to show it. */
  purchaseEvent: PurchaseEvent | null;
}

export interface EntitlementService {
  store: ReadonlyStore<Entitlement>;
  checkoutStore: ReadonlyStore<CheckoutState>;
  /** Resolves once the cache is read. The store check continues in the background. */
  start(): Promise<void>;
  /** Rejects when the store fails or does not reply within 8 s. */
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<RequestOutcome>;
  restore(): Promise<RequestOutcome>;
  manageSubscription(): Promise<void>;
  clearPurchaseEvent(): void;
}

export function createEntitlementService(
  dependencies: EntitlementDependencies,
): EntitlementService {
  const { billing, clock, reportError } = dependencies;
  const checkoutStore = createStore<CheckoutState>(() => ({
    activeRequest: null,
    purchaseEvent: null,
  }));
  const { store, start, checkStore, updateEntitlement, applyStoreReply } =
    createEntitlementTracker(dependencies, purchaseEvent =>
      checkoutStore.setState({ purchaseEvent }),
    );

  function addTimeout<Reply>(
    operation: keyof typeof TIMEOUTS_MS,
    reply: Promise<Reply>,
  ): Promise<Reply> {
    const timeoutMs = TIMEOUTS_MS[operation];
    return rejectAfterTimeout(reply, { clock, timeoutMs, operation });
  }

  async function runRequest(
    request: StoreRequest,
    callStore: () => Promise<PurchaseEvent>,
  ): Promise<RequestOutcome> {
    if (checkoutStore.getState().activeRequest !== null) {
      return 'busy';
    }
    checkoutStore.setState({ activeRequest: request });
    const purchaseEvent = await callStore();
    checkoutStore.setState({ activeRequest: null, purchaseEvent });
    return purchaseEvent;
  }

  async function requestPurchase(id: ProductId): Promise<PurchaseEvent> {
    // Both plans would be charged if the pending one were approved later.
    if ((store.getState().pendingProductId ?? id) !== id) {
      return 'pending';
    }
    try {
      const purchased = await billing.purchase(id);
      applyStoreReply((previous, timeMs) =>
        applyPurchase(previous, purchased, timeMs),
      );
      return 'purchased';
    } catch (cause) {
      reportError(`purchase ${id}`, cause);
      const code = getBillingErrorCode(cause);
      if (code === 'pending') {
        updateEntitlement((previous, timeMs) =>
          addPendingPurchase(previous, id, timeMs),
        );
      }
      if (code === 'pending' || code === 'suspended') {
        void checkStore();
      }
      return code;
    }
  }

  async function requestRestore(): Promise<PurchaseEvent> {
    const reply = billing.restore();
    try {
      const listing = await addTimeout('restore', reply);
      applyStoreReply((previous, timeMs) =>
        applyListing(previous, listing, timeMs),
      );
      return getRestoreEvent(store.getState());
    } catch (cause) {
      reportError('restore the purchases', cause);
      // A reply after the timeout may be stale, so it only starts a check.
      reply.then(checkStore, () => {});
      const code = getBillingErrorCode(cause);
      return code === 'cancelled' ? 'restoreCancelled' : code;
    }
  }

  return {
    store,
    checkoutStore,
    start,
    getProducts: () => addTimeout('getProducts', billing.getProducts()),
    purchase: productId =>
      runRequest({ kind: 'purchase', productId }, () =>
        requestPurchase(productId),
      ),
    restore: () => runRequest({ kind: 'restore' }, requestRestore),
    // iOS shows the page inside the app, and reports no cancellation made on it.
    manageSubscription: () => billing.manageSubscription().then(checkStore),
    clearPurchaseEvent: () => checkoutStore.setState({ purchaseEvent: null }),
  };
}

import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '../core/services/appLifecycle';
import type { CancelTimer, Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import { rejectAfterTimeout } from '../core/timeout';
import {
  readEntitlement,
  writeEntitlement,
} from '../storage/entitlementRepository';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { addStorageTimeout } from '../storage/storageTimeout';
import type { Billing } from './billing';
import {
  applyListing,
  type Entitlement,
  FREE_ENTITLEMENT,
  getExpiryTimeMs,
  parseCachedEntitlement,
  removeExpired,
} from './entitlement';
import { getChangeEvent, type PurchaseEvent } from './purchaseEvent';

const CHECK_TIMEOUT_MS = 30000;
/** `setTimeout` fires at once for a longer delay. About 24.8 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

type EntitlementUpdate = (previous: Entitlement, timeMs: number) => Entitlement;

export interface EntitlementDependencies {
  billing: Billing;
  storage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  reportError: ReportError;
}

/** Keeps the entitlement and its cache in step with the store and the clock. */
export function createEntitlementTracker(
  dependencies: EntitlementDependencies,
  onPurchaseEvent: (purchaseEvent: PurchaseEvent) => void,
) {
  const { billing, clock, lifecycle, reportError } = dependencies;
  const storage = addStorageTimeout(dependencies.storage, clock, lateWrite =>
    runCacheWrite(lateWrite.restoreNewerValues),
  );
  /** AsyncStorage does not order concurrent calls. */
  const cacheMutex = new Mutex();
  const store = createStore(() => FREE_ENTITLEMENT);
  let cancelExpiryTimer: CancelTimer | undefined;
  // A slow check must not overwrite a purchase or a check that started later.
  let latestSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  /** After a failed write the state in memory holds, and the next check rewrites it. */
  function runCacheWrite(write: () => Promise<void>): void {
    cacheMutex
      .runExclusive(write)
      .catch(cause => reportError('write the entitlement', cause));
  }

  function scheduleExpiryCheck(): void {
    const { expiresAt, pendingExpiresAt } = store.getState();
    const expiryTimeMs = Math.min(
      getExpiryTimeMs(expiresAt),
      getExpiryTimeMs(pendingExpiresAt),
    );
    cancelExpiryTimer?.();
    if (expiryTimeMs !== Infinity) {
      const remainingMs = Math.max(0, expiryTimeMs - clock.getTimeMs());
      const delayMs = Math.min(remainingMs, MAX_TIMER_DELAY_MS);
      cancelExpiryTimer = clock.setTimer(checkStore, delayMs);
    }
  }

  /** Caches every change, an expiry included, so that setting the clock back revives nothing. */
  function updateEntitlement(update: EntitlementUpdate): void {
    const previous = store.getState();
    const next = update(previous, clock.getTimeMs());
    if (!isEqual(previous, next)) {
      store.setState(next);
      runCacheWrite(() => writeEntitlement(storage, next));
    }
    const purchaseEvent = getChangeEvent(previous, next);
    if (purchaseEvent !== undefined) {
      onPurchaseEvent(purchaseEvent);
    }
    scheduleExpiryCheck();
  }

  function applyStoreReply(
    update: EntitlementUpdate,
    sequenceNumber = ++latestSequenceNumber,
  ): void {
    if (sequenceNumber >= appliedSequenceNumber) {
      appliedSequenceNumber = sequenceNumber;
      updateEntitlement(update);
    }
  }

  /** An expiry applies only after the check has ended, so that a renewal never interrupts Pro. */
  async function checkStore(): Promise<void> {
    const sequenceNumber = ++latestSequenceNumber;
    const check = billing
      .getEntitlements()
      .then(listing =>
        applyStoreReply(
          (previous, timeMs) => applyListing(previous, listing, timeMs),
          sequenceNumber,
        ),
      );
    await rejectAfterTimeout(check, {
      clock,
      timeoutMs: CHECK_TIMEOUT_MS,
      operation: 'getEntitlements',
    }).catch(cause => reportError('check the purchases', cause));
    updateEntitlement(removeExpired);
  }

  async function start(): Promise<void> {
    // The store check replaces a cache that is unreadable.
    const cached = await readEntitlement(storage).catch(cause => {
      reportError('read the entitlement', cause);
      return null;
    });
    if (cached !== null) {
      store.setState(parseCachedEntitlement(cached));
    }
    billing.onEntitlementChange(checkStore);
    lifecycle.subscribe(state => {
      if (state === 'foreground') {
        void checkStore();
      }
    });
    void checkStore();
  }

  return { store, start, checkStore, updateEntitlement, applyStoreReply };
}

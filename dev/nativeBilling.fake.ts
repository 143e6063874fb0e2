import type { EventSubscription } from 'react-native';

import {
  getPlan,
  isProductId,
  PLANS,
  PRODUCT_IDS,
} from '../src/billing/billing';
import type { Clock } from '../src/core/services/clock';
import { createEventEmitter } from '../src/core/eventEmitter';
import type { NativePurchase, Spec } from '../src/platform/specs/NativeBilling';
import {
  createStoreTime,
  FAKE_PRICES,
  type FakeResult,
  type FakeStoreControls,
  getErrorCode,
  PERIODS_MS,
  waitForReply,
} from './billing.fake';

export type StoreName = 'App Store' | 'Google Play';

interface FakeNativeBilling extends Spec, FakeStoreControls {
  /** The store's records, which a test may read and edit. */
  getRecords(): NativePurchase[];
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(`Native rejection: ${code}`), { code });
}

/** Models the Turbo Module as the Swift or the Kotlin implementation behaves. */
export function createFakeNativeBilling(
  storeName: StoreName,
  clock: Clock,
): FakeNativeBilling {
  const isPlay = storeName === 'Google Play';
  const changes = createEventEmitter<void>();
  const getStoreTimeMs = createStoreTime(clock);
  const nextResults = new Map<string, FakeResult>();
  let records: NativePurchase[] = [];
  let tokenCount = 0;
  let isReachable = true;
  let isObserving = false;

  function getExpirationTimeMs(productId: string, startTimeMs: number) {
    const plan = isProductId(productId) ? getPlan(productId) : 'lifetime';
    return plan === 'lifetime' ? undefined : startTimeMs + PERIODS_MS[plan];
  }

  function addRecord(productId: string, state = 'purchased'): NativePurchase {
    const record = {
      productId,
      token: `token-${++tokenCount}`,
      state,
      isVerified: true,
      isAcknowledged: !isPlay,
      willRenew: productId !== PRODUCT_IDS.lifetime,
      expirationTimeMs: getExpirationTimeMs(productId, getStoreTimeMs()),
    };
    records.push(record);
    return record;
  }

  function isSubscription(record: NativePurchase): boolean {
    return record.expirationTimeMs !== undefined;
  }

  function listCurrentRecords(): NativePurchase[] {
    return records.filter(
      record =>
        (record.gracePeriodEndTimeMs ?? record.expirationTimeMs ?? Infinity) >
          getStoreTimeMs() &&
        (isPlay || record.state === 'purchased'),
    );
  }

  function serializeRecord(record: NativePurchase): NativePurchase {
    return isPlay ? { ...record, expirationTimeMs: undefined } : { ...record };
  }

  async function receiveCall(call: string): Promise<void> {
    const result = isReachable
      ? (nextResults.get(call) ?? 'success')
      : 'unreachable';
    nextResults.delete(call);
    const code = getErrorCode(result);
    if (code !== undefined) {
      throw createNativeError(code);
    }
    await waitForReply(result, clock);
  }

  function setRecords(changed: NativePurchase[]): void {
    records = changed;
    if (isObserving && isReachable) {
      changes.emit();
    }
  }

  return {
    startObserving() {
      isObserving = true;
    },
    onPurchasesChange: listener =>
      ({ remove: changes.subscribe(listener) }) as EventSubscription,
    async getProducts(productIds) {
      await receiveCall('getProducts');
      // Neither store promises to keep the requested order.
      return PLANS.map(plan => ({
        id: PRODUCT_IDS[plan],
        price: FAKE_PRICES[plan],
      }))
        .filter(product => productIds.includes(product.id))
        .reverse();
    },
    async purchase(productId, _replacedProductId, replacedToken) {
      const result = nextResults.get('purchase');
      if (result === 'pending' || result === 'unverified') {
        nextResults.delete('purchase');
        const record = addRecord(
          productId,
          result === 'pending' ? 'pending' : 'purchased',
        );
        record.isVerified = result !== 'unverified';
        if (result === 'pending' && !isPlay) {
          throw createNativeError('pending');
        }
        return serializeRecord(record);
      }
      await receiveCall('purchase');
      const owned = listCurrentRecords().find(
        record => record.productId === productId,
      );
      if (owned !== undefined && isPlay) {
        throw createNativeError('alreadyOwned');
      }
      const purchased = owned ?? addRecord(productId);
      const isReplaced = (record: NativePurchase) =>
        isPlay
          ? record.token === replacedToken
          : record !== purchased && [record, purchased].every(isSubscription);
      records = records.filter(record => !isReplaced(record));
      return serializeRecord(purchased);
    },
    async getPurchases() {
      await receiveCall('getEntitlements');
      return listCurrentRecords().map(serializeRecord);
    },
    async acknowledgePurchase(token) {
      if (!isReachable) {
        throw createNativeError('unavailable');
      }
      records = records.map(record =>
        record.token === token ? { ...record, isAcknowledged: true } : record,
      );
    },
    syncPurchases: () => receiveCall('restore'),
    showManageSubscriptions: () => receiveCall('manageSubscription'),

    getRecords: () => records,
    setNextResult(call, result) {
      nextResults.set(call, result);
    },
    setReachable(value) {
      isReachable = value;
    },
    grantPlan(plan) {
      addRecord(PRODUCT_IDS[plan]);
      setRecords(records);
    },
    approvePendingPurchase: () =>
      setRecords(records.map(record => ({ ...record, state: 'purchased' }))),
    renewSubscription: () =>
      setRecords(
        records.map(record => ({
          ...record,
          expirationTimeMs:
            record.expirationTimeMs &&
            getExpirationTimeMs(record.productId, record.expirationTimeMs),
        })),
      ),
    declinePendingPurchase() {
      records = records.filter(record => record.state !== 'pending');
    },
    cancelSubscription() {
      records = records.map(record => ({ ...record, willRenew: false }));
    },
    suspendSubscription: () =>
      setRecords(
        records.map(record =>
          isSubscription(record) ? { ...record, state: 'suspended' } : record,
        ),
      ),
    expireSubscription: () =>
      setRecords(records.filter(record => !isSubscription(record))),
    refundPurchases: () => setRecords([]),
  };
}

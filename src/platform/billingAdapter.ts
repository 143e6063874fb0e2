import {
  type Billing,
  BILLING_ERROR_CODES,
  BillingError,
  getPlan,
  getProductKind,
  isProductId,
  PLANS,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type StoreEntitlement,
} from '../billing/billing';
import type { Clock } from '../core/services/clock';
import type { NativePurchase, Spec } from './specs/NativeBilling';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Play reports no expiry time, so a listed subscription is valid for one period plus three days. */
const ESTIMATED_VALIDITY_MS = { weekly: 10 * DAY_MS, yearly: 368 * DAY_MS };

type KnownPurchase = NativePurchase & { productId: ProductId };

function isKnown(purchase: NativePurchase): purchase is KnownPurchase {
  return isProductId(purchase.productId);
}

function isGranted({ state, isVerified }: KnownPurchase): boolean {
  return state === 'purchased' && isVerified;
}

function isUnverified({ state, isVerified }: KnownPurchase): boolean {
  return state === 'purchased' && !isVerified;
}

function getStatus({ state }: KnownPurchase): StoreEntitlement['status'] {
  if (state === 'purchased') {
    return 'active';
  }
  return state === 'suspended' ? 'suspended' : 'pending';
}

/** Play bills both subscriptions unless the new one names the old one. */
function findReplacedSubscription(
  purchases: KnownPurchase[],
  productId: ProductId,
): KnownPurchase | undefined {
  return purchases.find(
    owned =>
      owned.state === 'purchased' &&
      owned.productId !== productId &&
      getProductKind(owned.productId) === 'subscription' &&
      getProductKind(productId) === 'subscription',
  );
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function throwBillingError(error: unknown): never {
  const code = BILLING_ERROR_CODES.find(known => hasErrorCode(error, known));
  throw new BillingError(code ?? 'unavailable', String(error));
}

/** Decides what the native module's replies mean, the same way for both stores. */
export function createBillingAdapter(native: Spec, clock: Clock): Billing {
  function getExpiresAt(purchase: KnownPurchase): string | null {
    const plan = getPlan(purchase.productId);
    if (plan === 'lifetime') {
      return null;
    }
    const {
      expirationTimeMs = clock.getTimeMs() + ESTIMATED_VALIDITY_MS[plan],
      gracePeriodEndTimeMs = 0,
    } = purchase;
    const timeMs = Math.max(expirationTimeMs, gracePeriodEndTimeMs);
    return new Date(timeMs).toISOString();
  }

  function acceptPurchase(purchase: KnownPurchase): StoreEntitlement {
    if (isGranted(purchase) && !purchase.isAcknowledged) {
      // Play refunds a purchase that is unacknowledged after three days. Every
      // check passes through here, so the next one retries a failure.
      native.acknowledgePurchase(purchase.token).catch(() => {});
    }
    return {
      productId: purchase.productId,
      status: getStatus(purchase),
      expiresAt: getExpiresAt(purchase),
      willRenew: purchase.willRenew,
    };
  }

  async function getProducts(): Promise<Product[]> {
    const ids = PLANS.map(plan => PRODUCT_IDS[plan]);
    const listed = await native.getProducts(ids);
    const products = ids.flatMap(id =>
      listed
        .filter(product => product.id === id)
        .map(({ price }) => ({ id, kind: getProductKind(id), price })),
    );
    if (products.length === 0) {
      throw new BillingError('unavailable', `The store lists none of ${ids}`);
    }
    return products;
  }

  async function listPurchases(): Promise<KnownPurchase[]> {
    return (await native.getPurchases()).filter(isKnown);
  }

  async function getEntitlements(): Promise<StoreEntitlement[]> {
    const purchases = await listPurchases();
    // An empty list would read as a refund, and end the cached plan.
    if (purchases.some(isUnverified) && !purchases.some(isGranted)) {
      throw new BillingError(
        'unverified',
        'No owned product has a valid signature',
      );
    }
    return purchases.filter(owned => !isUnverified(owned)).map(acceptPurchase);
  }

  /** Returns a suspended subscription instead of buying, since it would bill again beside the new plan. */
  async function requestPurchase(
    productId: ProductId,
  ): Promise<NativePurchase | undefined> {
    const purchases = await listPurchases();
    const suspended = purchases.find(({ state }) => state === 'suspended');
    if (suspended !== undefined) {
      return suspended;
    }
    const replaced = findReplacedSubscription(purchases, productId);
    try {
      return await native.purchase(
        productId,
        replaced?.productId ?? null,
        replaced?.token ?? null,
      );
    } catch (error) {
      if (!hasErrorCode(error, 'alreadyOwned')) {
        throw error;
      }
      return (await listPurchases()).find(
        owned => owned.productId === productId,
      );
    }
  }

  async function purchaseProduct(
    productId: ProductId,
  ): Promise<StoreEntitlement> {
    const result = await requestPurchase(productId);
    if (result === undefined || !isKnown(result)) {
      throw new BillingError(
        'refused',
        `The store did not return ${productId}`,
      );
    }
    const status = getStatus(result);
    if (!isGranted(result)) {
      throw new BillingError(
        status === 'active' ? 'unverified' : status,
        `${productId} was not granted: state=${result.state}, isVerified=${result.isVerified}`,
      );
    }
    return acceptPurchase(result);
  }

  return {
    getProducts: () => getProducts().catch(throwBillingError),
    purchase: productId => purchaseProduct(productId).catch(throwBillingError),
    getEntitlements: () => getEntitlements().catch(throwBillingError),
    restore: () =>
      native.syncPurchases().then(getEntitlements).catch(throwBillingError),
    manageSubscription: () =>
      native.showManageSubscriptions().catch(throwBillingError),
    onEntitlementChange(listener) {
      const subscription = native.onPurchasesChange(listener);
      native.startObserving();
      return () => subscription.remove();
    },
  };
}

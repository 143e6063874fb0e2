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
import type { Clock } from '../core/clock';
import type { NativePurchase, Spec } from './specs/NativeBilling';

const DAY_MS = 24 * 60 * 60 * 1000;
/** Play reports no expiry time, so a listed subscription is valid for one period plus three days. */
const ESTIMATED_VALIDITY_MS = { weekly: 10 * DAY_MS, yearly: 368 * DAY_MS };

type GrantedPurchase = NativePurchase & { productId: ProductId };

function isGranted(purchase: NativePurchase): purchase is GrantedPurchase {
  return (
    isProductId(purchase.productId) &&
    purchase.state === 'purchased' &&
    purchase.isVerified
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
  function getExpiresAt(purchase: GrantedPurchase): string | null {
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

  function acceptPurchase(purchase: GrantedPurchase): StoreEntitlement {
    if (!purchase.isAcknowledged) {
      // Play refunds a purchase that is unacknowledged after three days. Every
      // check passes through here, so the next one retries a failure.
      native.acknowledgePurchase(purchase.token).catch(() => {});
    }
    return { productId: purchase.productId, expiresAt: getExpiresAt(purchase) };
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

  async function getEntitlements(): Promise<StoreEntitlement[]> {
    return (await native.getPurchases()).filter(isGranted).map(acceptPurchase);
  }

  /** Play bills both subscriptions unless the new one names the old one. */
  async function findReplacedSubscription(
    productId: ProductId,
  ): Promise<GrantedPurchase | undefined> {
    if (getProductKind(productId) !== 'subscription') {
      return undefined;
    }
    return (await native.getPurchases())
      .filter(isGranted)
      .find(
        owned =>
          owned.productId !== productId &&
          getProductKind(owned.productId) === 'subscription',
      );
  }

  async function requestPurchase(
    productId: ProductId,
  ): Promise<NativePurchase | undefined> {
    const replaced = await findReplacedSubscription(productId);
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
      const purchases = await native.getPurchases();
      return purchases.find(owned => owned.productId === productId);
    }
  }

  async function purchaseProduct(
    productId: ProductId,
  ): Promise<StoreEntitlement> {
    const result = await requestPurchase(productId);
    if (result !== undefined && isGranted(result)) {
      return acceptPurchase(result);
    }
    throw new BillingError(
      result?.state === 'pending' ? 'pending' : 'refused',
      `${productId} was not granted: state=${result?.state}, isVerified=${result?.isVerified}`,
    );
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

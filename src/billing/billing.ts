export const PLANS = ['weekly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

/** The same ids are configured in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  weekly: 'com.tactus.app.pro.weekly',
  yearly: 'com.tactus.app.pro.yearly',
  lifetime: 'com.tactus.app.pro.lifetime',
} as const satisfies Record<Plan, string>;
export type ProductId = (typeof PRODUCT_IDS)[Plan];

type ProductKind = 'subscription' | 'lifetime';

export interface Product {
  id: ProductId;
  kind: ProductKind;
  /** Localized by the store, with its currency. */
  price: string;
}

/** A product that the store account currently holds. */
export interface StoreEntitlement {
  productId: ProductId;
  /**
   * Only `active` grants Pro. Play also lists a purchase that awaits payment, and
   * as `suspended` a subscription that is paused or on hold.
   */
  status: 'active' | 'pending' | 'suspended';
  /** ISO 8601, or null for Lifetime. An estimate on Android: never display it. */
  expiresAt: string | null;
  /** False for Lifetime and for a cancelled subscription. */
  willRenew: boolean;
}

export const BILLING_ERROR_CODES = [
  'cancelled',
  'unavailable',
  'refused',
  'pending',
  'suspended',
  'unverified',
] as const;
export type BillingErrorCode = (typeof BILLING_ERROR_CODES)[number];

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The app store. Every promise rejects with a `BillingError`. */
export interface Billing {
  /** The products on sale, in `PLANS` order. Never empty. */
  getProducts(): Promise<Product[]>;
  /**
   * After a `pending` rejection, approval arrives through `onEntitlementChange`.
   * Rejects with `suspended`, and charges nothing, while a subscription is suspended.
   */
  purchase(productId: ProductId): Promise<StoreEntitlement>;
  /** Shows no UI. Rejects with `unverified` when no owned product passes verification. */
  getEntitlements(): Promise<StoreEntitlement[]>;
  /** May prompt for the store password, so only a user action calls it. */
  restore(): Promise<StoreEntitlement[]>;
  /** Opens the store's own subscription page. */
  manageSubscription(): Promise<void>;
  /**
   * Calls `listener` on approvals, renewals, expiries and refunds that the
   * store reports. Returns a function that removes the listener.
   */
  onEntitlementChange(listener: () => void): () => void;
}

export function getPlan(productId: ProductId): Plan {
  switch (productId) {
    case PRODUCT_IDS.weekly:
      return 'weekly';
    case PRODUCT_IDS.yearly:
      return 'yearly';
    case PRODUCT_IDS.lifetime:
      return 'lifetime';
  }
}

export function getProductKind(productId: ProductId): ProductKind {
  return productId === PRODUCT_IDS.lifetime ? 'lifetime' : 'subscription';
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'unavailable';
}

export function isProductId(id: string | null): id is ProductId {
  return PLANS.some(plan => PRODUCT_IDS[plan] === id);
}

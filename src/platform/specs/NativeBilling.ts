import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface NativeProduct {
  id: string;
  /** Localized by the store. */
  price: string;
}

/** A StoreKit transaction or a Play purchase. */
export interface NativePurchase {
  productId: string;
  /** The transaction id on iOS, the purchase token on Android. */
  token: string;
  /** `purchased`, `pending` or `suspended`. */
  state: string;
  /** Whether the store's signature is valid. */
  isVerified: boolean;
  /** Always true on iOS, where the module finishes each verified transaction. */
  isAcknowledged: boolean;
  /** False for a one-time product and for a cancelled subscription. */
  willRenew: boolean;
  /** iOS subscriptions only. Milliseconds since the Unix epoch. */
  expirationTimeMs?: number;
  /** iOS subscriptions in a billing grace period only. */
  gracePeriodEndTimeMs?: number;
}

/**
 * StoreKit 2 on iOS and Play Billing on Android. A rejection's `code` is
 * `cancelled`, `unavailable`, `refused`, `pending` or `alreadyOwned`.
 */
export interface Spec extends TurboModule {
  /** Starts `onPurchasesChange`. An event sent before JavaScript has bound the module would crash. */
  startObserving(): void;
  /** Omits the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  /** Android replaces the given subscription. On iOS the subscription group does that. */
  purchase(
    productId: string,
    replacedProductId: string | null,
    replacedToken: string | null,
  ): Promise<NativePurchase>;
  /** The account's purchases, without expired and refunded ones. Only Play lists pending and suspended ones. Shows no UI. */
  getPurchases(): Promise<NativePurchase[]>;
  /** Does nothing on iOS. */
  acknowledgePurchase(token: string): Promise<void>;
  /** Refreshes the purchases and may prompt for a password. Does nothing on Android. */
  syncPurchases(): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');

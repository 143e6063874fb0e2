import type { Billing } from '../billing/billing';
import type { Clock } from '../core/services/clock';
import { createBillingAdapter } from './billingAdapter';
import NativeBilling from './specs/NativeBilling';

export function createPlatformBilling(clock: Clock): Billing {
  return createBillingAdapter(NativeBilling, clock);
}

import { getPlan, type Plan, type Product } from '../../billing/billing';
import type {
  StoreOutcome,
  StoreRequest,
} from '../../billing/entitlementService';

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

export const PLAN_TEXT: Record<Plan, { name: string; period: string }> = {
  weekly: { name: 'Weekly', period: 'per week' },
  yearly: { name: 'Yearly', period: 'per year' },
  lifetime: { name: 'Lifetime', period: 'pay once' },
};

/** Both stores require the price, the period and the renewal next to the Buy button. */
export function formatTerms(
  { id, price }: Product,
  currentPlan: Plan | null,
): string {
  const plan = getPlan(id);
  if (plan === 'lifetime') {
    return currentPlan === null
      ? `${price} once. Pro stays yours, with no subscription and nothing to cancel.`
      : `${price} once. Your subscription keeps renewing until you cancel it in your store account.`;
  }
  const renewal = `${price} a ${plan === 'weekly' ? 'week' : 'year'}. Renews until you cancel in your store account.`;
  return currentPlan === null || currentPlan === plan
    ? `${renewal} Pro is optional; your beats stay yours.`
    : `${renewal} Replaces your ${currentPlan} plan.`;
}

/** Undefined for an outcome that the screen shows in another way, or not at all. */
export function getOutcomeMessage(
  request: StoreRequest,
  outcome: StoreOutcome,
): string | undefined {
  switch (outcome) {
    case 'cancelled':
      // The App Store also reports a restore without a connection as 'cancelled'.
      return request === 'purchase'
        ? 'Purchase cancelled. You weren’t charged.'
        : 'Restore cancelled. It needs a connection and your store account.';
    case 'refused':
      return 'The store declined. Check your payment method and try again.';
    case 'pending':
      return 'Waiting for approval. Pro unlocks as soon as the payment goes through.';
    case 'unavailable':
      return STORE_UNAVAILABLE_MESSAGE;
    case 'notFound':
      return 'No purchases found';
    case 'restored':
      return 'Purchases restored';
    case 'purchased':
    case 'busy':
      return undefined;
  }
}

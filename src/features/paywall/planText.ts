import { getPlan, type Plan, type Product } from '../../billing/billing';
import type { PurchaseEvent } from '../../billing/purchaseEvent';
import type { AccountPlans } from './useAccountPlans';

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try later';

export const PLAN_TEXT: Record<Plan, { name: string; period: string }> = {
  weekly: { name: 'Weekly', period: 'per week' },
  yearly: { name: 'Yearly', period: 'per year' },
  lifetime: { name: 'Lifetime', period: 'pay once' },
};

/** Both stores require the price, the period and the renewal next to the Buy button. */
export function formatTerms(
  { id, price }: Product,
  { currentPlan, renewingPlan }: AccountPlans,
): string {
  const plan = getPlan(id);
  if (plan === 'lifetime') {
    return renewingPlan === null
      ? `${price} once. Pro stays yours, with no subscription and nothing to cancel.`
      : `${price} once. Your subscription keeps renewing until you cancel it in your store account.`;
  }
  const renewal = `${price} a ${plan === 'weekly' ? 'week' : 'year'}. Renews until you cancel in your store account.`;
  return currentPlan === null || currentPlan === plan
    ? `${renewal} Pro is optional; your beats stay yours.`
    : `${renewal} Replaces your ${currentPlan} plan.`;
}

export const PURCHASE_EVENT_TEXT: Record<PurchaseEvent, string> = {
  purchased: 'Pro is unlocked. Thank you.',
  cancelled: 'Purchase cancelled. You weren’t charged.',
  refused: 'The store declined. Check your payment method and try again.',
  unverified:
    'Your purchase couldn’t be verified. Check your phone’s date, then use Restore. Don’t buy again.',
  unavailable: STORE_UNAVAILABLE_MESSAGE,
  pending:
    'Waiting for approval. Pro unlocks as soon as the payment goes through.',
  notApproved: 'Your pending purchase didn’t go through.',
  restored: 'Purchases restored',
  notFound: 'No purchases found',
  // The App Store also reports a restore without a connection as cancelled.
  restoreCancelled:
    'Restore cancelled. It needs a connection and your store account.',
  suspended: 'Your subscription is paused or on hold. Your beats stay.',
  lapsed: 'Pro has ended. Your beats stay, and still play.',
};

/** Undefined unless a subscription can still charge an owner of Lifetime. */
export function getCancelReminder({
  currentPlan,
  renewingPlan,
  suspendedPlan,
}: AccountPlans): string | undefined {
  const plan = renewingPlan ?? suspendedPlan;
  return currentPlan === 'lifetime' && plan !== null
    ? `Cancel your ${plan} subscription, or it keeps renewing.`
    : undefined;
}

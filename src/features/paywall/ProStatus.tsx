import { useNavigation } from '@react-navigation/native';

import type { Plan } from '../../billing/billing';
import { Button } from '../../components/Button';
import { MessageBlock } from '../../components/MessageBlock';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useColors } from '../../theme';
import { usePlanListHeight } from './PlanList';
import type { Checkout } from './useCheckout';
import { useManageSubscription } from './useManageSubscription';

function getStatusText({ initialPlan, currentPlan }: Checkout) {
  if (initialPlan === null) {
    return {
      title: 'Welcome to Pro',
      message: 'Every sound, unlimited beats and export are unlocked.',
    };
  }
  if (initialPlan === 'lifetime') {
    return { title: 'Pro, lifetime', message: 'There is nothing more to pay.' };
  }
  return currentPlan === 'lifetime'
    ? {
        title: 'Pro is yours for good',
        message: `Cancel your ${initialPlan} subscription, or it keeps renewing.`,
      }
    : {
        title: 'Plan changed',
        message: 'Your store account shows when the new plan starts.',
      };
}

function isSubscription(plan: Plan | null): boolean {
  return plan !== null && plan !== 'lifetime';
}

/** Replaces the plans after a purchase, and for an owner of Lifetime. */
export function ProStatus({ checkout }: { checkout: Checkout }) {
  const navigation = useNavigation();
  const colors = useColors();
  const minHeight = usePlanListHeight();
  const manageSubscription = useManageSubscription();
  const text = getStatusText(checkout);
  useAnnouncement(checkout.isComplete ? text.title : undefined);
  return (
    <>
      <MessageBlock
        {...text}
        action={
          isSubscription(checkout.initialPlan)
            ? { label: 'Manage subscription', onPress: manageSubscription }
            : undefined
        }
        style={{ minHeight, backgroundColor: colors.surface }}
      />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
}

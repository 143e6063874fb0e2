import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { MessageBlock } from '../../components/MessageBlock';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useColors } from '../../theme';
import { usePlanListHeight } from './PlanList';
import { getCancelReminder } from './planText';
import type { Checkout } from './useCheckout';
import { useManageSubscription } from './useManageSubscription';

function getStatusText(checkout: Checkout) {
  const { initialPlan, currentPlan, suspendedPlan } = checkout;
  const reminder = getCancelReminder(checkout);
  if (reminder !== undefined) {
    return {
      title: 'Pro is yours for good',
      message: reminder,
      canManage: true,
    };
  }
  if (suspendedPlan !== null) {
    return {
      title: 'Paused or on hold',
      message: `Resume your ${suspendedPlan} subscription or fix its payment. Cancel it before you buy another plan.`,
      canManage: true,
    };
  }
  if (initialPlan === null) {
    return {
      title: 'Welcome to Pro',
      message: 'Every sound, unlimited beats and export are unlocked.',
    };
  }
  return currentPlan === 'lifetime'
    ? { title: 'Pro, lifetime', message: 'There is nothing more to pay.' }
    : {
        title: 'Plan changed',
        message: 'Your store account shows when the new plan starts.',
        canManage: true,
      };
}

/** Replaces the plans after a purchase, for an owner of Lifetime, and while a subscription is suspended. */
export function ProStatus({ checkout }: { checkout: Checkout }) {
  const navigation = useNavigation();
  const colors = useColors();
  const minHeight = usePlanListHeight();
  const manageSubscription = useManageSubscription();
  const { canManage, ...text } = getStatusText(checkout);
  useAnnouncement(checkout.isComplete ? text.title : undefined);
  return (
    <>
      <MessageBlock
        {...text}
        action={
          canManage
            ? { label: 'Manage subscription', onPress: manageSubscription }
            : undefined
        }
        style={{ minHeight, backgroundColor: colors.surface }}
      />
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
}

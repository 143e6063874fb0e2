import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { FREE_BEAT_LIMIT } from '../../billing/gating';
import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/LabeledRow';
import { useApplication } from '../../context/ApplicationContext';
import { getCancelReminder } from './planText';
import { type AccountPlans, useAccountPlans } from './useAccountPlans';
import { useManageSubscription } from './useManageSubscription';

const FREE_PLAN_DETAIL = `Core kit, Bass and ${FREE_BEAT_LIMIT} beats`;

function getPlanDetail({
  currentPlan,
  suspendedPlan,
  pendingPlan,
}: AccountPlans): string {
  if (suspendedPlan !== null) {
    return `Your ${suspendedPlan} plan is paused or on hold`;
  }
  if (pendingPlan !== null) {
    return `Your ${pendingPlan} plan is waiting for approval`;
  }
  return currentPlan === null ? FREE_PLAN_DETAIL : 'All sounds and export';
}

/** The purchase rows of Settings. */
export function PlanRows() {
  const { entitlement } = useApplication();
  const navigation = useNavigation();
  const plans = useAccountPlans();
  const manageSubscription = useManageSubscription();
  const isBusy = useStore(
    entitlement.checkoutStore,
    state => state.activeRequest !== null,
  );

  return (
    <RowGroup>
      <ActionRow
        label="Plan"
        title={
          plans.currentPlan === null ? 'Free' : `Pro, ${plans.currentPlan}`
        }
        detail={getCancelReminder(plans) ?? getPlanDetail(plans)}
        icon="chevronRight"
        onPress={() => navigation.navigate('Paywall')}
      />
      <ActionRow
        label="Purchases"
        title="Restore purchases"
        isBusy={isBusy}
        onPress={() => void entitlement.restore()}
      />
      {/* Shown on every plan: a subscription can be on hold, or outlast a Lifetime purchase. */}
      <ActionRow title="Manage subscription" onPress={manageSubscription} />
    </RowGroup>
  );
}

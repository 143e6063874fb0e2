import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { FREE_BEAT_LIMIT } from '../../billing/gating';
import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/LabeledRow';
import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { getOutcomeMessage } from './planText';
import { useCurrentPlan } from './useCurrentPlan';
import { useManageSubscription } from './useManageSubscription';

const FREE_PLAN_DETAIL = `Core kit, Bass and ${FREE_BEAT_LIMIT} beats`;

/** The purchase rows of Settings. */
export function PlanRows() {
  const { entitlement } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const plan = useCurrentPlan();
  const manageSubscription = useManageSubscription();
  const isBusy = useStore(
    entitlement.store,
    state => state.activeRequest !== null,
  );

  async function restorePurchases() {
    const message = getOutcomeMessage('restore', await entitlement.restore());
    if (message !== undefined) {
      toast.show(message);
    }
  }

  return (
    <RowGroup>
      <ActionRow
        label="Plan"
        title={plan === null ? 'Free' : `Pro, ${plan}`}
        detail={plan === null ? FREE_PLAN_DETAIL : 'All sounds and export'}
        icon="chevronRight"
        onPress={() => navigation.navigate('Paywall')}
      />
      <ActionRow
        label="Purchases"
        title="Restore purchases"
        isBusy={isBusy}
        onPress={restorePurchases}
      />
      {/* Shown on every plan: a subscription can be on hold, or outlast a Lifetime purchase. */}
      <ActionRow title="Manage subscription" onPress={manageSubscription} />
    </RowGroup>
  );
}

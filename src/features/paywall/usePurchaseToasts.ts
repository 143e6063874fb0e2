import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { getCancelReminder, PURCHASE_EVENT_TEXT } from './planText';
import { getAccountPlans } from './useAccountPlans';
import { usePurchaseEvents } from './usePurchaseEvents';

/** Shows purchase events on every screen but the Paywall. Mount it once, inside the `NavigationContainer`. */
export function usePurchaseToasts(): void {
  const { entitlement } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();

  usePurchaseEvents(purchaseEvent => {
    if (navigation.getState()?.routes.at(-1)?.name === 'Paywall') {
      return false;
    }
    const reminder =
      purchaseEvent === 'purchased' &&
      getCancelReminder(getAccountPlans(entitlement.store.getState()));
    const message = PURCHASE_EVENT_TEXT[purchaseEvent];
    toast.show(reminder ? `${message} ${reminder}` : message);
    return true;
  });
}

import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { getCancelReminder, NOTICE_TEXT } from './planText';
import { getAccountPlans } from './useAccountPlans';
import { usePurchaseNotices } from './usePurchaseNotices';

/** Shows purchase notices on every screen but the Paywall. Mount it once, inside the `NavigationContainer`. */
export function usePurchaseToasts(): void {
  const { entitlement } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();

  usePurchaseNotices(notice => {
    if (navigation.getState()?.routes.at(-1)?.name === 'Paywall') {
      return false;
    }
    const reminder =
      notice === 'purchased' &&
      getCancelReminder(getAccountPlans(entitlement.store.getState()));
    const message = NOTICE_TEXT[notice];
    toast.show(reminder ? `${message} ${reminder}` : message);
    return true;
  });
}

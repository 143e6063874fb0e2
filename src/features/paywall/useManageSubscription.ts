import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { STORE_UNAVAILABLE_MESSAGE } from './planText';

/** Returns a function that opens the store's subscription page. */
export function useManageSubscription(): () => void {
  const { entitlement } = useApplication();
  const toast = useToast();
  return () => {
    entitlement
      .manageSubscription()
      .catch(() => toast.show(STORE_UNAVAILABLE_MESSAGE));
  };
}

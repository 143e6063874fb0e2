import type { BannerAction } from '../components/Banner';
import { useToast } from '../components/Toast';
import { useApplication } from './ApplicationContext';

/** Returns a function that reports the latest edit in a toast, which ends when that edit is undone. */
export function useEditToast() {
  const { history } = useApplication().editor;
  const toast = useToast();
  return (message: string, action?: BannerAction): void => {
    const editNumber = history.getState().past.at(-1)?.editNumber;
    toast.show(message, {
      action,
      subscribeToExpiry: listener =>
        history.subscribe(({ past }) => {
          if (!past.some(entry => entry.editNumber === editNumber)) {
            listener();
          }
        }),
    });
  };
}

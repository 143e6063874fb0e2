import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';

/**
 * Returns the user to the action that opened the Paywall: closes the Paywall
 * once Pro is unlocked, and runs or drops the action when it has closed.
 */
export function useDeferredAction(): void {
  const { engine, proAccess } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  // While Terms or Privacy is on top, `goBack` would close that instead.
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const hasAction = useStore(
    proAccess.store,
    state => state.paywallRequest?.action !== undefined,
  );

  useEffect(() => {
    if (isPro && hasAction && isFocused) {
      toast.show('Pro is unlocked. Thank you.');
      navigation.goBack();
    }
  }, [isPro, hasAction, isFocused, navigation, toast]);

  useEffect(
    () => () => {
      // The action may start the editor's playback, so the kit preview ends first.
      engine.stopPreview();
      proAccess.settlePaywallRequest();
    },
    [engine, proAccess],
  );
}

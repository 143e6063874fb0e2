import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import { PURCHASE_EVENT_TEXT } from './planText';

/**
 * Returns the user to the action that opened the Paywall: closes the Paywall
 * once Pro is unlocked, and runs or drops the action when it has closed.
 */
export function useDeferredAction(): void {
  const { engine, entitlement, proAccess } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  // While Terms or Privacy is on top, `goBack` would close that instead.
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const hasAction = useStore(
    proAccess.store,
    state => state.paywallRequest?.action !== undefined,
  );
  // A request that ended after the Paywall had closed would announce itself again.
  const isIdle = useStore(
    entitlement.checkoutStore,
    state => state.activeRequest === null,
  );

  useEffect(() => {
    if (isPro && hasAction && isFocused && isIdle) {
      toast.show(PURCHASE_EVENT_TEXT.purchased);
      navigation.goBack();
    }
  }, [isPro, hasAction, isFocused, isIdle, navigation, toast]);

  useEffect(
    () => () => {
      // The action may start the editor's playback, so the kit preview ends first.
      engine.stopPreview();
      proAccess.settlePaywallRequest();
    },
    [engine, proAccess],
  );
}

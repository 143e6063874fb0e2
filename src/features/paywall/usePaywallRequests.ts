import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';

/** Opens the Paywall when an action needs Pro. Mount it once, inside the `NavigationContainer`. */
export function usePaywallRequests(): void {
  const { proAccess } = useApplication();
  const navigation = useNavigation();
  const request = useStore(proAccess.store, state => state.paywallRequest);

  useEffect(() => {
    if (request !== null) {
      // iOS reopens a keyboard that was visible when a modal was presented.
      Keyboard.dismiss();
      navigation.navigate('Paywall');
    }
  }, [navigation, request]);
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';

/**
 * Opens the Import sheet, above whatever is open, for each file that another app
 * hands over. The Library calls it because it stays mounted below every route.
 */
export function useIncomingFiles(): void {
  const { beatFiles, library } = useApplication();
  const navigation = useNavigation();
  const isLoaded = useStore(
    library.store,
    state => state.loadStatus === 'ready',
  );
  const { uris } = useStore(beatFiles.incomingStore);

  // At a cold start a file waits for the beats that it is compared with.
  useEffect(() => {
    const uri =
      isLoaded && uris.length > 0 ? beatFiles.dequeueIncomingFile() : undefined;
    if (uri === undefined) {
      return;
    }
    // The sheet may ask for the Paywall, which can be open only once.
    const routes = navigation.getState()?.routes ?? [];
    const paywallIndex = routes.findIndex(({ name }) => name === 'Paywall');
    if (paywallIndex !== -1) {
      navigation.dispatch(StackActions.pop(routes.length - paywallIndex));
    }
    navigation.dispatch(StackActions.push('Import', { uri }));
  }, [beatFiles, isLoaded, navigation, uris]);
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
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
  const [pendingUris, setPendingUris] = useState<string[]>([]);

  useEffect(
    () =>
      beatFiles.subscribeToIncomingFiles(uri =>
        setPendingUris(uris => [...uris, uri]),
      ),
    [beatFiles],
  );

  // At a cold start a file waits for the beats that it is compared with.
  useEffect(() => {
    const [uri] = pendingUris;
    if (isLoaded && uri !== undefined) {
      setPendingUris(uris => uris.slice(1));
      navigation.dispatch(StackActions.push('Import', { uri }));
    }
  }, [isLoaded, pendingUris, navigation]);
}

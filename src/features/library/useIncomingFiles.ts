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
  const [pendingUri, setPendingUri] = useState<string>();

  useEffect(
    () => beatFiles.subscribeToIncomingFiles(setPendingUri),
    [beatFiles],
  );

  // At a cold start the file waits for the beats that it is compared with.
  useEffect(() => {
    if (isLoaded && pendingUri !== undefined) {
      setPendingUri(undefined);
      navigation.dispatch(StackActions.push('Import', { uri: pendingUri }));
    }
  }, [isLoaded, pendingUri, navigation]);
}

import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/Toast';
import { getLibraryFailure } from '../../library/libraryError';

/** Tells the user why a beat in the list could not be read. */
export function useReadFailureReport() {
  const navigation = useNavigation();
  const toast = useToast();

  return function reportReadFailure(beatId: string, error: unknown): void {
    if (getLibraryFailure(error) === 'unreadableBeat') {
      navigation.navigate('BeatActions', { beatId, isUnreadable: true });
    } else {
      toast.show('Couldn’t read this beat. Try again.');
    }
  };
}

import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useToast } from '../../components/Toast';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { getLibraryFailure } from '../../library/libraryError';

/** Opens a saved beat or a new one, asking first when that would replace the draft. */
export function useOpenEditor() {
  const { editor, library } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();

  const hasDraft = () => library.store.getState().saveStatus === 'edited';

  function openNewBeat(): void {
    Keyboard.dismiss();
    if (hasDraft()) {
      navigation.navigate('UnsavedChanges', {});
    } else {
      library.startNewBeat();
      navigation.navigate('Editor');
    }
  }

  async function openSavedBeat(beatId: string): Promise<void> {
    Keyboard.dismiss();
    try {
      if (hasDraft() && editor.getBeat().id !== beatId) {
        // An unreadable beat is reported before the draft is put in question.
        await library.readBeat(beatId);
        navigation.navigate('UnsavedChanges', { nextBeatId: beatId });
      } else {
        await library.openBeat(beatId);
        navigation.navigate('Editor');
      }
    } catch (error) {
      if (getLibraryFailure(error) === 'unreadableBeat') {
        navigation.navigate('BeatActions', { beatId, isUnreadable: true });
      } else {
        toast.show('Couldn’t read this beat. Try again.');
      }
    }
  }

  return { openNewBeat, openSavedBeat: useStableCallback(openSavedBeat) };
}

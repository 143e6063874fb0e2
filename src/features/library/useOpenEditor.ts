import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { useReadFailureReport } from './useReadFailureReport';

/** Opens a saved beat or a new one, asking first when that would replace the draft. */
export function useOpenEditor() {
  const { library } = useApplication();
  const navigation = useNavigation();
  const reportReadFailure = useReadFailureReport();

  function openNewBeat(): void {
    Keyboard.dismiss();
    if (library.getDraft() !== undefined) {
      navigation.navigate('UnsavedChanges', {});
    } else {
      library.startNewBeat();
      navigation.navigate('Editor');
    }
  }

  async function openSavedBeat(beatId: string): Promise<void> {
    Keyboard.dismiss();
    const draft = library.getDraft();
    // The user may have left the Library by the time that a slow read ends.
    try {
      if (draft !== undefined && draft.id !== beatId) {
        // An unreadable beat is reported before the draft is put in question.
        await library.readBeat(beatId);
        if (navigation.isFocused()) {
          navigation.navigate('UnsavedChanges', { nextBeatId: beatId });
        }
      } else if ((await library.openBeat(beatId)) && navigation.isFocused()) {
        navigation.navigate('Editor');
      }
    } catch (error) {
      if (navigation.isFocused()) {
        reportReadFailure(beatId, error);
      }
    }
  }

  return { openNewBeat, openSavedBeat: useStableCallback(openSavedBeat) };
}

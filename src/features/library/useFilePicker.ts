import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';

/** Returns a function that lets the user choose a file, and opens the Import sheet for it. */
export function useFilePicker(): () => Promise<void> {
  const { beatFiles } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const isPickingRef = useRef(false);

  return async function pickFile() {
    if (isPickingRef.current) {
      return;
    }
    isPickingRef.current = true;
    try {
      const source = await beatFiles.pickFile();
      if (source !== undefined) {
        navigation.navigate('Import', source);
      }
    } catch {
      toast.show('Couldn’t open your files. Try again.');
    } finally {
      isPickingRef.current = false;
    }
  };
}

import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useTapGuardOnChange } from './useTapGuard';

/** Keeps a sheet open while `hasTypedText`, so that it can ask whether to keep the text. */
export function useDiscardPrompt(hasTypedText: boolean) {
  const navigation = useNavigation();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const isCloseAllowedRef = useRef(false);
  useTapGuardOnChange(isPromptVisible);

  return {
    isPromptVisible,
    hidePrompt: () => setIsPromptVisible(false),
    /** For `BottomSheet`'s `onBack`. */
    handleBack(): boolean {
      const isKeptOpen = hasTypedText && !isCloseAllowedRef.current;
      if (isKeptOpen) {
        setIsPromptVisible(true);
      }
      return isKeptOpen;
    },
    /** Closes without the prompt, after the text was submitted or discarded. */
    closeSheet(): void {
      isCloseAllowedRef.current = true;
      navigation.goBack();
    },
  };
}

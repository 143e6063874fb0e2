import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { getLibraryFailure } from '../../library/libraryError';
import { FAILURE_TEXT } from './libraryText';

export type OperationFailure = keyof typeof FAILURE_TEXT;

interface LibraryOperation {
  isBusy: boolean;
  /** The failure of the last run. */
  failure: OperationFailure | undefined;
  /** `onSuccess` must close the sheet: after a success, further runs are ignored. */
  runOperation(
    operation: () => Promise<void>,
    onSuccess: () => void,
  ): Promise<void>;
}

/**
 * Runs a sheet's library operation, ignoring repeated taps. At the free limit
 * it opens the Paywall and repeats the operation after a purchase.
 */
export function useLibraryOperation(): LibraryOperation {
  const { proAccess } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<OperationFailure>();
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);
  // A closing sheet keeps the focus until its animation ends.
  const isClosingRef = useRef(false);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isClosingRef.current = true;
      }),
    [navigation],
  );

  async function runOperation(
    operation: () => Promise<void>,
    onSuccess: () => void,
  ) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    // An earlier attempt to close may have left the sheet open.
    isClosingRef.current = false;
    setIsBusy(true);
    try {
      await operation();
    } catch (error) {
      isRunningRef.current = false;
      setIsBusy(false);
      const newFailure = getLibraryFailure(error);
      if (newFailure === 'beatLimit') {
        proAccess.requirePro(
          { kind: 'beatLimit' },
          () => void runOperation(operation, onSuccess),
        );
      } else if (isClosingRef.current) {
        toast.show(FAILURE_TEXT[newFailure].title);
      } else {
        setFailure(newFailure);
      }
      return;
    }
    // The user may have closed the sheet in the meantime.
    if (navigation.isFocused()) {
      onSuccess();
    }
  }

  return { isBusy, failure, runOperation };
}

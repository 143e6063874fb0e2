import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import type { StorageFailure } from '../../storage/storageFailure';

const DRAFT_FAILURE_TEXT: Record<StorageFailure, string> = {
  storageFull: 'Not enough space. Closing Tactus will lose your latest edits.',
  storageFailed:
    'Couldn’t store your latest edits. Save before you close Tactus.',
};

/**
 * Writes the draft on return from the editor, and warns when draft writes start
 * to fail. The Library calls it because it stays mounted below every route.
 */
export function useDraftProtection(): void {
  const { library } = useApplication();
  const toast = useToast();

  useFocusEffect(useCallback(() => void library.flushDraft(), [library]));

  useEffect(
    () =>
      library.store.subscribe(({ draftFailure }, previous) => {
        if (draftFailure && draftFailure !== previous.draftFailure) {
          toast.show(DRAFT_FAILURE_TEXT[draftFailure]);
        }
      }),
    [library, toast],
  );
}

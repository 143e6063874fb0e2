import { useEffect } from 'react';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { LIMIT_MESSAGES } from '../../core/limits';

/** Says which limit refused an edit. */
export function useLimitMessages(): void {
  const { editor } = useApplication();
  const toast = useToast();
  useEffect(
    () => editor.subscribeToLimits(limit => toast.show(LIMIT_MESSAGES[limit])),
    [editor, toast],
  );
}

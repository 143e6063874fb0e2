import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import type { HintId } from '../../settings/settings';

/** A hint is visible until it is dismissed once. */
export function useHint(id: HintId) {
  const { settings } = useApplication();
  const dismissedHints = useStore(
    settings.store,
    state => state.dismissedHints,
  );
  const isVisible = !dismissedHints.includes(id);

  function dismissHint() {
    if (isVisible) {
      settings.update({ dismissedHints: [...dismissedHints, id] });
    }
  }

  return { isVisible, dismissHint };
}

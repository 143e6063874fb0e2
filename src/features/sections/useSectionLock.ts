import { useStore } from 'zustand';

import { isTrackLocked } from '../../billing/gating';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import { TRACK_KINDS } from '../../core/soundIds';
import { getSelectedSection } from '../../editor/beatEditor';

/** A section with notes on a locked track cannot be resized, copied or deleted. */
export function useSectionLock() {
  const { editor, proAccess } = useApplication();
  const isPro = useIsPro();
  const isLocked = useStore(editor.store, state =>
    TRACK_KINDS.some(
      kind =>
        getSelectedSection(state).notes[kind] !== undefined &&
        isTrackLocked(state.beat, kind, isPro),
    ),
  );
  return {
    isLocked,
    /** Runs `action` now or, for a locked section, after a purchase. */
    runUnlocked: (action: () => void) =>
      isLocked
        ? proAccess.requirePro({ kind: 'lockedTrack' }, action)
        : action(),
  };
}

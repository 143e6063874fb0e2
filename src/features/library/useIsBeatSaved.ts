import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';

/** True when the beat in the editor has a saved version, changed since or not. */
export function useIsBeatSaved(): boolean {
  const { library } = useApplication();
  const beatId = useBeat(beat => beat.id);
  const entries = useStore(library.store, state => state.entries);
  return useMemo(
    () => entries.some(({ id }) => id === beatId),
    [entries, beatId],
  );
}

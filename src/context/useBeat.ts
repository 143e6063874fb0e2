import { useStore } from 'zustand';

import type { Beat } from '../core/beat';
import { useApplication } from './ApplicationContext';

/** Renders again when `selector`'s result changes, so it must return a stable value. */
export function useBeat<Selection>(
  selector: (beat: Beat) => Selection,
): Selection {
  return useStore(useApplication().editor.store, state => selector(state.beat));
}

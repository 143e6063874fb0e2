import { useStore } from 'zustand';

import type { Section } from '../core/beat';
import { getSelectedSection } from '../editor/beatEditor';
import { useApplication } from './ApplicationContext';

/** Like `useBeat`, for the selected section. */
export function useSection<Selection>(
  selector: (section: Section) => Selection,
): Selection {
  return useStore(useApplication().editor.store, state =>
    selector(getSelectedSection(state)),
  );
}

import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import type { SaveStatus } from '../../library/library';

export function useSaveStatus(): SaveStatus {
  const { library } = useApplication();
  return useStore(library.store, state => state.saveStatus);
}

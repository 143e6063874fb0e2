import { useStore } from 'zustand';

import type { SaveStatus } from '../library/library';
import { useApplication } from './ApplicationContext';

export function useSaveStatus(): SaveStatus {
  const { library } = useApplication();
  return useStore(library.store, state => state.saveStatus);
}

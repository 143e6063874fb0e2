import { useStore } from 'zustand';

import { useApplication } from './ApplicationContext';

export function useIsPro(): boolean {
  const { entitlement } = useApplication();
  return useStore(entitlement.store, state => state.isPro);
}

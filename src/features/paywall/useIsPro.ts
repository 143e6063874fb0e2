import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';

export function useIsPro(): boolean {
  const { entitlement } = useApplication();
  return useStore(entitlement.store, state => state.isPro);
}

import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';

export function useIsLoadingSounds(): boolean {
  const { soundStore } = useApplication().engine;
  return useStore(soundStore, state => state.status === 'loading');
}

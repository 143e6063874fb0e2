import { useStore } from 'zustand';

import { useApplication } from './ApplicationContext';

/** The part of the engine that has failed, if any. */
export function useAudioFailure(): 'output' | 'sounds' | undefined {
  const { outputStore, soundStore } = useApplication().engine;
  const hasOutputFailed = useStore(
    outputStore,
    state => state.status === 'failed',
  );
  const haveSoundsFailed = useStore(
    soundStore,
    state => state.status === 'failed',
  );
  if (hasOutputFailed) {
    return 'output';
  }
  return haveSoundsFailed ? 'sounds' : undefined;
}

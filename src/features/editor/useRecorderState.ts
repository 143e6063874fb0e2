import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import type { RecorderState } from '../../recording/recorderState';

export function useRecorderState<Name extends keyof RecorderState>(
  name: Name,
): RecorderState[Name] {
  return useStore(useApplication().recorder.store, state => state[name]);
}

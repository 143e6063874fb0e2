import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import type { InstrumentId } from '../../core/soundIds';

export function useKeyboardInstrument(): InstrumentId {
  const { engine } = useApplication();
  return useStore(engine.store, state => state.keyboardInstrumentId);
}

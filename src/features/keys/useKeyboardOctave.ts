import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import { SEMITONES_PER_OCTAVE } from '../../core/harmony/scales';
import { getKeyboardOctave } from '../../settings/settings';
import { useKeyboardInstrument } from './useKeyboardInstrument';

const UNSHIFTED_LOWEST_NOTE = 48;

/** The octave shift of the keyboard's instrument, and the MIDI note of its lowest key. */
export function useKeyboardOctave() {
  const { settings } = useApplication();
  const instrumentId = useKeyboardInstrument();
  const octave = useStore(settings.store, state =>
    getKeyboardOctave(state, instrumentId),
  );

  function setOctave(nextOctave: number) {
    const { keyboardOctaves } = settings.store.getState();
    settings.update({
      keyboardOctaves: { ...keyboardOctaves, [instrumentId]: nextOctave },
    });
  }

  const lowestNote = UNSHIFTED_LOWEST_NOTE + octave * SEMITONES_PER_OCTAVE;
  return { octave, lowestNote, setOctave };
}

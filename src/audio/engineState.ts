import type { Beat } from '../core/beat';
import type { InstrumentId, TrackKind } from '../core/soundIds';
import { selectSounds, type SoundSelection } from './soundSelection';

/** What decides the sound besides the beat and the settings. None of it is saved. */
export interface EngineState {
  isEditorOpen: boolean;
  isMetronomeOn: boolean;
  /** Clicks although the metronome is off, for a take that has nothing to play along to. */
  isGuideClickOn: boolean;
  isSongLooping: boolean;
  soloedTracks: readonly TrackKind[];
  /** The keyboard's instrument, which stays decoded even without a track. */
  keyboardInstrumentId: InstrumentId;
  /** Plays instead of the editor's beat. */
  previewBeat: Beat | undefined;
}

/** The metronome keeps its state from one beat to the next. */
export const CLOSED_EDITOR_STATE = {
  isEditorOpen: false,
  isGuideClickOn: false,
  isSongLooping: false,
  soloedTracks: [],
  keyboardInstrumentId: 'bass',
} as const satisfies Partial<EngineState>;

export function isEngineInUse(state: EngineState): boolean {
  return state.isEditorOpen || state.previewBeat !== undefined;
}

/** The sounds to keep decoded while `beat` is the one that plays. */
export function getSoundSelection(
  state: EngineState,
  beat: Beat,
): SoundSelection | undefined {
  if (!isEngineInUse(state)) {
    return undefined;
  }
  return selectSounds(
    beat,
    state.isEditorOpen ? state.keyboardInstrumentId : undefined,
  );
}

import { type Beat, findTrack } from '../core/beat';
import {
  INSTRUMENT_IDS,
  type InstrumentId,
  type TrackKind,
} from '../core/soundIds';
import type { SoundSelection } from './soundBank';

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
  const instrumentIds = INSTRUMENT_IDS.filter(
    id =>
      findTrack(beat, id) !== undefined ||
      (state.isEditorOpen && id === state.keyboardInstrumentId),
  );
  return { kitId: beat.kitId, instrumentIds };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { findTrack } from '../core/beat';
import type { NotePosition } from '../core/edits/pianoRollEdits';
import type { Clip } from '../core/edits/rowEdits';
import type { RowId } from '../core/rows';
import { type DrumVoiceId, isDrumVoiceId } from '../core/soundIds';
import {
  type BeatEditor,
  type EditorState,
  getSelectedSection,
} from './beatEditor';

/** One bar of the selected row, all of that row, or one bar of every row. */
export type ClipScope = 'bar' | 'row' | 'barOfAllRows';

/** What the Sequencer shows and has copied. None of it is saved or undone. */
export interface SequencerState {
  rowId: RowId;
  barIndex: number;
  /** True only while `rowId` is an instrument. */
  isPianoRollOpen: boolean;
  /** The selected row may no longer have this note, for example after an undo. */
  notePosition: NotePosition | undefined;
  /** The drum rows that were shown at the first touch. They stay, so that no row moves. */
  pinnedVoices: readonly DrumVoiceId[] | undefined;
  areDrumsUnfolded: boolean;
  clipboard: Partial<Record<ClipScope, readonly Clip[]>>;
}

export type SequencerStore = StoreApi<SequencerState>;

export const FOLDED_DRUMS = {
  pinnedVoices: undefined,
  areDrumsUnfolded: false,
};

const FIRST_ROW = { rowId: 'kick', isPianoRollOpen: false } as const;
const OPENED_SECTION = {
  barIndex: 0,
  notePosition: undefined,
  ...FOLDED_DRUMS,
};

/** A removed row or bar falls back to the first. */
function followEditor(
  state: SequencerState,
  current: EditorState,
  previous: EditorState,
): SequencerState {
  const { rowId, barIndex } = state;
  if (current.beat.id !== previous.beat.id) {
    return { ...state, ...FIRST_ROW, ...OPENED_SECTION };
  }
  const hasRow = isDrumVoiceId(rowId) || findTrack(current.beat, rowId);
  const hasBar = barIndex < getSelectedSection(current).bars;
  const isSameSection = current.sectionId === previous.sectionId;
  return hasRow && hasBar && isSameSection
    ? state
    : {
        ...state,
        ...(hasRow ? {} : FIRST_ROW),
        ...(hasBar ? {} : { barIndex: 0 }),
        ...(isSameSection ? {} : OPENED_SECTION),
      };
}

export function createSequencerStore(editor: BeatEditor): SequencerStore {
  const store = createStore<SequencerState>(() => ({
    ...FIRST_ROW,
    ...OPENED_SECTION,
    clipboard: {},
  }));
  editor.store.subscribe((current, previous) =>
    store.setState(state => followEditor(state, current, previous)),
  );
  return store;
}

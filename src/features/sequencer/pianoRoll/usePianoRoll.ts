import { useMemo, useState } from 'react';

import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import { useSection } from '../../../context/useSection';
import { getNotes, getTickCount } from '../../../core/beat';
import { removeNote } from '../../../core/edits/noteEdits';
import type { PitchedNote } from '../../../core/notes';
import {
  createRollNote,
  isSamePosition,
  listRowPitches,
  type NotePosition,
  type PianoRoll,
  replaceNote,
} from '../../../core/edits/pianoRollEdits';
import type { InstrumentId } from '../../../core/soundIds';
import type { UndoGroup } from '../../../editor/beatEditor';
import { getBarIndex } from '../cellValues';
import { useNoteAudition } from '../useNoteAudition';
import { useGridTicks, useSequencerState } from '../useSequencerState';

const NO_PITCHES: ReadonlySet<number> = new Set();

/** A pitch outside the scale keeps its row until `rollKey` changes, so that no row moves. */
function useRowPitches(
  rollKey: string,
  notes: readonly PitchedNote[],
): number[] {
  const scaleLock = useBeat(beat => beat.scaleLock);
  const [used, setUsed] = useState({ rollKey, pitches: NO_PITCHES });
  const usedPitches = used.rollKey === rollKey ? used.pitches : NO_PITCHES;
  const addedPitches = scaleLock
    ? notes.map(note => note.midiNote).filter(pitch => !usedPitches.has(pitch))
    : [];
  if (addedPitches.length > 0) {
    setUsed({ rollKey, pitches: new Set([...usedPitches, ...addedPitches]) });
  }
  return useMemo(
    () => listRowPitches(scaleLock, usedPitches),
    [scaleLock, usedPitches],
  );
}

/** The instrument's notes in the selected section, the selected one, and their edits. */
export function usePianoRoll(instrumentId: InstrumentId) {
  const { editor, sequencerStore } = useApplication();
  const audition = useNoteAudition();
  const sectionId = useSection(section => section.id);
  const notes = useSection(section => getNotes(section, instrumentId));
  const tickCount = useSection(getTickCount);
  const gridTicks = useGridTicks(instrumentId);
  const rollKey = `${sectionId} ${instrumentId}`;
  const pitches = useRowPitches(rollKey, notes);
  const roll = useMemo<PianoRoll>(
    () => ({ instrumentId, notes, tickCount, gridTicks, pitches }),
    [instrumentId, notes, tickCount, gridTicks, pitches],
  );
  const notePosition = useSequencerState(state => state.notePosition);
  const selectedNote =
    notePosition && notes.find(note => isSamePosition(note, notePosition));

  function playNote(note: PitchedNote): void {
    audition.playNotes(instrumentId, [note]);
  }

  /** Selects `editedNote`. Returns false when the edit was refused. */
  function changeNote(
    position: NotePosition,
    editedNote: PitchedNote,
    group?: UndoGroup,
  ): boolean {
    const isApplied = editor.apply(
      beat => replaceNote(beat, sectionId, instrumentId, position, editedNote),
      group,
    );
    if (isApplied) {
      sequencerStore.setState({ notePosition: editedNote });
    }
    return isApplied;
  }

  function deleteNote({ midiNote, tick }: PitchedNote): void {
    const sound = { trackKind: instrumentId, midiNote };
    editor.apply(beat => removeNote(beat, sectionId, sound, tick));
  }

  return {
    roll,
    rollKey,
    selectedNote,
    playNote,
    changeNote,
    deleteNote,
    playPitch(midiNote: number): void {
      audition.playSound({ trackKind: instrumentId, midiNote });
    },
    addNote(position: NotePosition): void {
      const note = createRollNote(roll, position);
      if (changeNote(position, note)) {
        playNote(note);
      }
    },
    /** A first tap selects. Further taps continue a step's cycle: ghost, then off. */
    tapNote(note: PitchedNote): void {
      if (note !== selectedNote) {
        sequencerStore.setState({ notePosition: note });
        playNote(note);
      } else if (note.ghost) {
        deleteNote(note);
      } else if (changeNote(note, { ...note, ghost: true })) {
        playNote({ ...note, ghost: true });
      }
    },
    /** Selects `note` and shows the bar in which it starts. */
    showNote(note: PitchedNote): void {
      const barIndex = getBarIndex(note.tick);
      sequencerStore.setState({ notePosition: note, barIndex });
    },
  };
}

export type PianoRollEditor = ReturnType<typeof usePianoRoll>;

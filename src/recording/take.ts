import { getCellSteps } from '../core/stepEdits';
import { isInstrumentId, type TrackKind } from '../core/soundIds';
import { clearTrack } from '../core/trackEdits';
import { type BeatEditor, createUndoGroup } from '../editor/beatEditor';
import { addPerformedNote, type PerformedNote } from './performedNote';

/** The notes recorded between two presses of Record. They undo as one. */
export interface Take {
  /**
   * Returns false when the track is locked. Without overdub, the take's first
   * note on a track clears that track.
   */
  addNote(note: PerformedNote, isOverdubOn: boolean): boolean;
  /** Writes the length of a released key, unless its step has since been replaced or undone. */
  updateNoteLength(note: PerformedNote): void;
}

export function createTake(editor: BeatEditor): Take {
  const undoGroup = createUndoGroup();
  const recordedTracks = new Set<TrackKind>();

  return {
    addNote(note, isOverdubOn) {
      const { trackKind } = note;
      const shouldClear = !isOverdubOn && !recordedTracks.has(trackKind);
      recordedTracks.add(trackKind);
      return editor.apply(
        beat =>
          addPerformedNote(
            shouldClear ? clearTrack(beat, trackKind) : beat,
            note,
          ),
        undoGroup,
      );
    },
    updateNoteLength(note) {
      const { trackKind, index, voice } = note;
      const isStillRecorded =
        isInstrumentId(trackKind) &&
        getCellSteps(editor.getBeat(), { row: { trackKind }, index }).some(
          step => step.voice === voice,
        );
      if (isStillRecorded) {
        editor.apply(beat => addPerformedNote(beat, note), undoGroup);
      }
    },
  };
}

import {
  countNotes,
  findSection,
  getNotes,
  getTickCount,
  type SectionId,
} from '../core/beat';
import { clearTrack, findNote } from '../core/edits/noteEdits';
import { type BeatEditor, createUndoGroup } from '../editor/beatEditor';
import { addPerformedNote, type PerformedNote } from './performedNote';

/**
 * The notes recorded into the selected section between two presses of Record.
 * While it runs, each pass is an undo entry; once it has ended, it is one entry.
 */
export interface Take {
  sectionId: SectionId;
  startedEmpty: boolean;
  /**
   * Returns false when the editor refuses the note. Without overdub, the take's
   * first note on a track clears that track.
   */
  addNote(note: PerformedNote, isOverdubOn: boolean): boolean;
  /** Writes a changed duration, unless the note has since been replaced or undone. */
  updateNote(note: PerformedNote): void;
  /** Whether `position` is at least one loop length after the first note. */
  hasLooped(position: number): boolean;
  /** Makes the next note count as the first. */
  restartLoop(): void;
  end(): void;
}

export function createTake(editor: BeatEditor): Take {
  const initialSection = editor.getSection();
  const sectionId = initialSection.id;
  const entry = editor.beginSectionEntry();
  let pass = { startTick: -Infinity, undoGroup: createUndoGroup() };
  let firstNoteTick: number | undefined;

  /** An undo restores the same objects, so the take then starts afresh. */
  function getFirstNoteTick(): number | undefined {
    return editor.getSection() === initialSection ? undefined : firstNoteTick;
  }

  return {
    sectionId,
    startedEmpty: countNotes(initialSection) === 0,
    addNote(note, isOverdubOn) {
      const { trackKind } = note.sound;
      const startTick = note.absoluteTick - note.tick;
      if (isOverdubOn && startTick > pass.startTick) {
        pass = { startTick, undoGroup: createUndoGroup() };
      }
      firstNoteTick = getFirstNoteTick() ?? note.absoluteTick;
      const shouldClear =
        !isOverdubOn &&
        getNotes(editor.getSection(), trackKind) ===
          getNotes(initialSection, trackKind);
      return entry.apply(
        beat =>
          addPerformedNote(
            shouldClear ? clearTrack(beat, sectionId, trackKind) : beat,
            note,
          ),
        pass.undoGroup,
      );
    },
    updateNote(note) {
      const section = findSection(editor.getBeat(), sectionId);
      if (section && findNote(section, note.sound, note.tick)) {
        entry.apply(beat => addPerformedNote(beat, note), pass.undoGroup);
      }
    },
    hasLooped: position =>
      position >=
      (getFirstNoteTick() ?? Infinity) + getTickCount(editor.getSection()),
    restartLoop() {
      firstNoteTick = undefined;
    },
    end: entry.end,
  };
}

import { getRowKey } from '../core/rows';
import { TICKS_PER_BAR } from '../core/ticks';
import type { PerformedNote } from './performedNote';

/** A single tap is more likely a check of the sound than a performance. */
const MIN_NOTE_COUNT = 2;
/** A silence this long ends a performance. */
const PAUSE_TICKS = TICKS_PER_BAR / 2;
/** After a pause, new notes replace the captured ones only when they span this much. */
const MIN_PASS_TICKS = TICKS_PER_BAR / 2;

/** The last loop length of what was played along to the loop without recording. */
export interface Capture {
  /** `tickCount` is the length of the note's section. */
  addNote(note: PerformedNote, tickCount: number): void;
  /** Empty while there is too little to keep. */
  getNotes(): readonly PerformedNote[];
  hasPaused(position: number): boolean;
  /** Call when playback stops, since absolute ticks then start again. The captured notes stay. */
  endPlayback(): void;
  /** Replaces the captured notes, as if the playing had paused after them. */
  setNotes(notes: readonly PerformedNote[]): void;
}

function getEndTick(notes: readonly PerformedNote[]): number {
  return Math.max(
    ...notes.map(note => note.absoluteTick + (note.durationTicks ?? 0)),
  );
}

/** A note exactly one loop earlier stays, such as the kick under a closing crash, unless it is on the same row. */
function isWithinLoop(
  earlier: PerformedNote,
  note: PerformedNote,
  tickCount: number,
): boolean {
  const ageTicks = note.absoluteTick - earlier.absoluteTick;
  return ageTicks === tickCount
    ? getRowKey(earlier.sound) !== getRowKey(note.sound)
    : ageTicks < tickCount;
}

export function createCapture(): Capture {
  let recentNotes: PerformedNote[] = [];
  let capturedNotes: readonly PerformedNote[] = [];
  /** Whether the playing has gone on without a pause since the last captured note. */
  let isContinued = false;

  function hasPaused(position: number): boolean {
    return position - getEndTick(recentNotes) >= PAUSE_TICKS;
  }

  return {
    addNote(note, tickCount) {
      isContinued &&= !hasPaused(note.absoluteTick);
      recentNotes = [
        ...recentNotes.filter(earlier =>
          isWithinLoop(earlier, note, tickCount),
        ),
        note,
      ];
      const captured = new Set(capturedNotes);
      const newNotes = recentNotes.filter(recent => !captured.has(recent));
      const isNothingLost =
        recentNotes.length - newNotes.length === captured.size;
      const isNewPass =
        note.absoluteTick - newNotes[0]!.absoluteTick >= MIN_PASS_TICKS;
      if (
        recentNotes.length >= MIN_NOTE_COUNT &&
        (isContinued || isNothingLost || isNewPass)
      ) {
        capturedNotes = recentNotes;
        isContinued = true;
      }
    },
    getNotes: () => capturedNotes,
    hasPaused,
    endPlayback() {
      recentNotes = [];
    },
    setNotes(notes) {
      recentNotes = [];
      capturedNotes = notes;
    },
  };
}

import { type Beat, type SectionId } from '../beat';
import { clamp } from '../math';
import { mergeNotes, updateNotes } from './noteEdits';
import {
  DEFAULT_VELOCITY,
  getDurationTicks,
  MIDI_NOTE_RANGE,
  type PitchedNote,
} from '../notes';
import { isNoteInScale, type ScaleLock } from '../harmony/scales';
import { TRACK_PROPERTIES } from '../sound';
import type { InstrumentId } from '../soundIds';

/** Identifies a note of one instrument in one section. */
export type NotePosition = Pick<PitchedNote, 'tick' | 'midiNote'>;

/** The notes of one instrument in one section, and the positions open to them. */
export interface PianoRoll {
  instrumentId: InstrumentId;
  notes: readonly PitchedNote[];
  /** The section's length. */
  tickCount: number;
  gridTicks: number;
  /** The MIDI note of each row, from the top down. */
  pitches: readonly number[];
}

export function isSamePosition(a: NotePosition, b: NotePosition): boolean {
  return a.tick === b.tick && a.midiNote === b.midiNote;
}

/** The notes of the scale and `usedPitches`, descending. */
export function listRowPitches(
  scaleLock: ScaleLock | undefined,
  usedPitches: ReadonlySet<number>,
): number[] {
  const { min, max } = MIDI_NOTE_RANGE;
  return Array.from(
    { length: max - min + 1 },
    (_, index) => max - index,
  ).filter(pitch => usedPitches.has(pitch) || isNoteInScale(pitch, scaleLock));
}

function findNoteInLane(roll: PianoRoll, position: NotePosition) {
  const { isMonophonic } = TRACK_PROPERTIES[roll.instrumentId];
  return roll.notes.find(note =>
    isMonophonic ? note.tick === position.tick : isSamePosition(note, position),
  );
}

/**
 * The note that a tap at `position` adds: as long as the last one, up to the
 * section's end. On a monophonic instrument it repitches the note on that tick.
 */
export function createRollNote(
  roll: PianoRoll,
  position: NotePosition,
): PitchedNote {
  const lastNote = roll.notes.at(-1);
  const durationTicks = Math.min(
    lastNote ? getDurationTicks(lastNote) : roll.gridTicks,
    roll.tickCount - position.tick,
  );
  const fields = findNoteInLane(roll, position) ?? {
    velocity: DEFAULT_VELOCITY,
    durationTicks,
  };
  return { ...fields, ...position };
}

/** The grid line `stepCount` lines after `tick`, which may lie between two lines. */
function addSteps(tick: number, stepCount: number, gridTicks: number): number {
  const round = stepCount > 0 ? Math.floor : Math.ceil;
  return (round(tick / gridTicks) + stepCount) * gridTicks;
}

/**
 * `note` moved by `stepCount` steps and `rowCount` rows down, within the roll.
 * Undefined when it would replace another note.
 */
export function moveNote(
  roll: PianoRoll,
  note: PitchedNote,
  { stepCount = 0, rowCount = 0 },
): PitchedNote | undefined {
  const { pitches, gridTicks } = roll;
  const rowIndex = clamp(pitches.indexOf(note.midiNote) + rowCount, {
    min: 0,
    max: pitches.length - 1,
  });
  const tick =
    stepCount === 0
      ? note.tick
      : clamp(addSteps(note.tick, stepCount, gridTicks), {
          min: 0,
          max: Math.max(note.tick, roll.tickCount - gridTicks),
        });
  const position = { tick, midiNote: pitches[rowIndex]! };
  const otherNote = findNoteInLane(roll, position);
  if (otherNote !== undefined && !isSamePosition(otherNote, note)) {
    return undefined;
  }
  // The played offset belongs to the tick on which the note was played.
  const offsetTicks = tick === note.tick ? note.offsetTicks : undefined;
  return { ...note, ...position, offsetTicks };
}

/** `note` at the nearest free position in one direction; undefined when there is none. */
export function nudgeNote(
  roll: PianoRoll,
  note: PitchedNote,
  axis: 'stepCount' | 'rowCount',
  direction: 1 | -1,
): PitchedNote | undefined {
  for (let distance = 1; distance <= roll.notes.length; distance += 1) {
    const movedNote = moveNote(roll, note, { [axis]: distance * direction });
    if (movedNote !== undefined) {
      return isSamePosition(movedNote, note) ? undefined : movedNote;
    }
  }
  return undefined;
}

/** `note` with its end moved by `stepCount` steps. It stays within one pass of the section. */
export function resizeNote(
  { gridTicks, tickCount }: PianoRoll,
  note: PitchedNote,
  stepCount: number,
): PitchedNote {
  const { tick } = note;
  const durationTicks = getDurationTicks(note);
  if (stepCount === 0) {
    return note;
  }
  const endTick = addSteps(tick + durationTicks, stepCount, gridTicks);
  const min = Math.min(durationTicks, addSteps(tick, 1, gridTicks) - tick);
  return {
    ...note,
    durationTicks: clamp(endTick - tick, { min, max: tickCount }),
  };
}

/** Replaces the note at `position`, if any. `note` becomes the last added one. */
export function replaceNote(
  beat: Beat,
  sectionId: SectionId,
  instrumentId: InstrumentId,
  position: NotePosition,
  note: PitchedNote,
): Beat {
  return updateNotes(beat, sectionId, instrumentId, notes => {
    const otherNotes = notes.filter(other => !isSamePosition(other, position));
    return mergeNotes(instrumentId, otherNotes, [note]);
  });
}

/** A note bends only from one that still sounds, so turning `glide` on lengthens the previous note to reach it. */
export function setNoteGlide(
  beat: Beat,
  sectionId: SectionId,
  instrumentId: InstrumentId,
  position: NotePosition,
  glide: boolean,
): Beat {
  return updateNotes(beat, sectionId, instrumentId, notes => {
    const previousTick = Math.max(
      ...notes.map(note => note.tick).filter(tick => tick < position.tick),
    );
    return notes.map(note => {
      if (glide && note.tick === previousTick) {
        const gapTicks = position.tick - note.tick;
        const durationTicks = Math.max(getDurationTicks(note), gapTicks);
        return { ...note, durationTicks };
      }
      return isSamePosition(note, position) ? { ...note, glide } : note;
    });
  });
}

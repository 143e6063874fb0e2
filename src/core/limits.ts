import { type Beat, countNotes, findSection, getNotes } from './beat';
import type { Note } from './notes';
import { countSongBars, getParts } from './song';
import { INSTRUMENT_IDS } from './soundIds';

export const MAX_NOTE_COUNT = 16_000;
export const MAX_PART_COUNT = 64;
export const MAX_SONG_BAR_COUNT = 400;
export const MAX_CHORD_NOTE_COUNT = 12;

export const LIMIT_MESSAGES = {
  notes: 'A beat can hold up to 16,000 notes',
  parts: `A song can have up to ${MAX_PART_COUNT} parts`,
  bars: `A song can be up to ${MAX_SONG_BAR_COUNT} bars long`,
  chord: `A chord can have up to ${MAX_CHORD_NOTE_COUNT} notes`,
};

export type Limit = keyof typeof LIMIT_MESSAGES;

export function findExceededLimit(beat: Beat): Limit | undefined {
  const noteCount = beat.sections.reduce(
    (count, section) => count + countNotes(section),
    0,
  );
  if (noteCount > MAX_NOTE_COUNT) {
    return 'notes';
  }
  if (getParts(beat).length > MAX_PART_COUNT) {
    return 'parts';
  }
  return countSongBars(beat) > MAX_SONG_BAR_COUNT ? 'bars' : undefined;
}

function getLargestChordSize(notes: readonly Note[]): number {
  const sizesByTick = new Map<number, number>();
  for (const { tick } of notes) {
    sizesByTick.set(tick, (sizesByTick.get(tick) ?? 0) + 1);
  }
  return Math.max(0, ...sizesByTick.values());
}

/** Format 1 allowed any chord, so a larger one stays valid and only cannot grow. */
function hasGrownChord(before: Beat, after: Beat): boolean {
  return after.sections.some(section =>
    INSTRUMENT_IDS.some(kind => {
      const notes = getNotes(section, kind);
      if (notes === findSection(before, section.id)?.notes[kind]) {
        return false;
      }
      const size = getLargestChordSize(notes);
      return (
        size > MAX_CHORD_NOTE_COUNT &&
        before.sections.every(
          previous => getLargestChordSize(getNotes(previous, kind)) < size,
        )
      );
    }),
  );
}

/** The limit that forbids changing `before` into `after`, if any. */
export function findLimitOfEdit(before: Beat, after: Beat): Limit | undefined {
  return hasGrownChord(before, after) ? 'chord' : findExceededLimit(after);
}

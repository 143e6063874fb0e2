import type { Note } from '../notes';
import { TICKS_PER_BAR } from '../ticks';

/** The ticks from `tick` up to, and without, `tick + tickCount`. */
export interface TickSpan {
  tick: number;
  tickCount: number;
}

export function startsInSpan(note: Note, span: TickSpan): boolean {
  return note.tick >= span.tick && note.tick < span.tick + span.tickCount;
}

/** One step tap reads a cell or a bar of its track about ten times. */
const barsByNotes = new WeakMap<readonly Note[], Note[][]>();

function groupNotesByBar(notes: readonly Note[]): Note[][] {
  const bars: Note[][] = [];
  notes.forEach(note =>
    (bars[Math.floor(note.tick / TICKS_PER_BAR)] ??= []).push(note),
  );
  return bars;
}

function getBarNotes(notes: readonly Note[], barIndex: number): Note[] {
  const bars = barsByNotes.get(notes) ?? groupNotesByBar(notes);
  barsByNotes.set(notes, bars);
  return bars[barIndex] ?? [];
}

/** Those of a track's `notes` that start in `span`, in their stored order. */
export function getSpanNotes<AnyNote extends Note>(
  notes: readonly AnyNote[],
  span: TickSpan,
): AnyNote[] {
  const barIndex = Math.floor(span.tick / TICKS_PER_BAR);
  const isWithinBar =
    span.tick + span.tickCount <= (barIndex + 1) * TICKS_PER_BAR;
  const candidates = isWithinBar ? getBarNotes(notes, barIndex) : notes;
  return candidates.filter(note => startsInSpan(note, span)) as AnyNote[];
}

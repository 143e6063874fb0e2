import type { Note } from '../notes';

/** The ticks from `tick` up to, and without, `tick + tickCount`. */
export interface TickSpan {
  tick: number;
  tickCount: number;
}

export function startsInSpan(note: Note, span: TickSpan): boolean {
  return note.tick >= span.tick && note.tick < span.tick + span.tickCount;
}

/** Those of a track's `notes` that start in `span`, in their stored order. */
export function getSpanNotes<AnyNote extends Note>(
  notes: readonly AnyNote[],
  span: TickSpan,
): AnyNote[] {
  // A step tap reads its track about ten times, so the loop inlines `startsInSpan`.
  const { tick: startTick } = span;
  const endTick = startTick + span.tickCount;
  const spanNotes: AnyNote[] = [];
  for (const note of notes) {
    if (note.tick >= startTick && note.tick < endTick) {
      spanNotes.push(note);
    }
  }
  return spanNotes;
}

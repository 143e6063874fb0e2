import { getNotes, getTickCount, type Section } from '../beat';
import { wrap } from '../math';
import { getDurationTicks, type PitchedNote } from '../notes';
import type { TickSpan } from './spanNotes';
import { getLaneKey } from '../sound';
import type { InstrumentId } from '../soundIds';

/** Where a note sounds in one pass of its section. */
export interface NoteSegment {
  note: PitchedNote;
  /** Negative for the tail of a note that is held across the section's end. */
  startTick: number;
  endTick: number;
}

/** The segments of `notes` that overlap `span`, which do not end at its edges. */
export function listNoteSegments(
  notes: readonly PitchedNote[],
  span: TickSpan,
  sectionTickCount: number,
): NoteSegment[] {
  const segments: NoteSegment[] = [];
  const spanEndTick = span.tick + span.tickCount;
  for (const note of notes) {
    const { tick } = note;
    const endTick = tick + getDurationTicks(note);
    if (endTick - sectionTickCount > span.tick) {
      segments.push({
        note,
        startTick: tick - sectionTickCount,
        endTick: endTick - sectionTickCount,
      });
    }
    if (endTick > span.tick && tick < spanEndTick) {
      segments.push({ note, startTick: tick, endTick });
    }
  }
  return segments;
}

/** The note or chord that started most recently, up to `tick`, and still sounds there. */
export function findHeldNotes(
  section: Section,
  trackKind: InstrumentId,
  tick: number,
): PitchedNote[] {
  const tickCount = getTickCount(section);
  const getElapsedTicks = (note: PitchedNote) =>
    wrap(tick - note.tick, tickCount);
  const notes = getNotes(section, trackKind);
  // In most empty cells no note sounds, which a cheaper pass shows.
  if (listNoteSegments(notes, { tick, tickCount: 1 }, tickCount).length === 0) {
    return [];
  }
  // A note ends the previous one of its lane, also if it is the shorter of the two.
  const latestNotes = new Map<string, PitchedNote>();
  notes.forEach(note => {
    const laneKey = getLaneKey({ trackKind, midiNote: note.midiNote });
    const latestNote = latestNotes.get(laneKey) ?? note;
    if (getElapsedTicks(note) <= getElapsedTicks(latestNote)) {
      latestNotes.set(laneKey, note);
    }
  });
  const heldNotes = [...latestNotes.values()].filter(
    note => getElapsedTicks(note) < getDurationTicks(note),
  );
  const elapsedTicks = Math.min(...heldNotes.map(getElapsedTicks));
  return heldNotes.filter(note => getElapsedTicks(note) === elapsedTicks);
}

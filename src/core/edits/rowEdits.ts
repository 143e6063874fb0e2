import {
  type Beat,
  findSection,
  getNotes,
  getTickCount,
  type Section,
  type SectionId,
} from '../beat';
import { type Range, wrap } from '../math';
import {
  mergeNotes,
  updateNotes,
  updateSection,
  replaceNotes,
} from './noteEdits';
import {
  DEFAULT_VELOCITY,
  type DrumNote,
  getDurationTicks,
  isDrumNote,
  MIDI_NOTE_RANGE,
  type Note,
  type PitchedNote,
} from '../notes';
import type { Row } from '../rows';
import { type DrumSound, TRACK_PROPERTIES } from '../sound';
import type { InstrumentId } from '../soundIds';
import { getSpanNotes, startsInSpan, type TickSpan } from './spanNotes';

/** Copied notes of one row, with ticks counted from the start of the copy. */
export interface Clip {
  row: Row;
  tickCount: number;
  notes: readonly Note[];
}

export function getSectionSpan(section: Section): TickSpan {
  return { tick: 0, tickCount: getTickCount(section) };
}

export function isInRow(note: Note, row: Row): boolean {
  return row.trackKind !== 'drums' || (note as DrumNote).voice === row.voice;
}

/** The notes of `row` that start in `span`, in the order in which they were added. */
export function getRowNotes(
  section: Section,
  row: Row,
  span = getSectionSpan(section),
): Note[] {
  return getSpanNotes(getNotes(section, row.trackKind), span).filter(note =>
    isInRow(note, row),
  );
}

/** Replaces the notes of `row` that start in `span`, by default the whole section. */
function replaceRowNotes(
  beat: Beat,
  sectionId: SectionId,
  row: Row,
  createNotes: (section: Section) => readonly Note[],
  span?: TickSpan,
): Beat {
  const kind = row.trackKind;
  return updateSection(beat, sectionId, section => {
    const replacedSpan = span ?? getSectionSpan(section);
    const keptNotes = getNotes(section, kind).filter(
      note => !(startsInSpan(note, replacedSpan) && isInRow(note, row)),
    );
    const notes = mergeNotes(kind, keptNotes, createNotes(section));
    return replaceNotes(section, kind, notes);
  });
}

export function clearRow(
  beat: Beat,
  sectionId: SectionId,
  row: Row,
  span?: TickSpan,
): Beat {
  return replaceRowNotes(beat, sectionId, row, () => [], span);
}

/** Replaces the row with a hit on every `stepInterval`th step of the section. */
export function fillRow(
  beat: Beat,
  sectionId: SectionId,
  row: DrumSound,
  { stepInterval, gridTicks }: { stepInterval: number; gridTicks: number },
): Beat {
  const intervalTicks = stepInterval * gridTicks;
  return replaceRowNotes(beat, sectionId, row, section =>
    Array.from(
      { length: getTickCount(section) / intervalTicks },
      (_, index) => ({
        voice: row.voice,
        tick: index * intervalTicks,
        velocity: DEFAULT_VELOCITY,
        durationTicks: gridTicks,
      }),
    ),
  );
}

/** Notes that pass either end of the section enter at the other. */
export function shiftRow(
  beat: Beat,
  sectionId: SectionId,
  row: Row,
  offsetTicks: number,
): Beat {
  return updateSection(beat, sectionId, section => {
    const tickCount = getTickCount(section);
    const notes = getNotes(section, row.trackKind).map(note =>
      isInRow(note, row)
        ? { ...note, tick: wrap(note.tick + offsetTicks, tickCount) }
        : note,
    );
    return replaceNotes(section, row.trackKind, notes);
  });
}

/** The lowest and the highest MIDI note; undefined without notes. */
export function getPitchRange(
  notes: readonly PitchedNote[],
): Range | undefined {
  let min = Infinity;
  let max = -Infinity;
  for (const { midiNote } of notes) {
    min = midiNote < min ? midiNote : min;
    max = midiNote > max ? midiNote : max;
  }
  return notes.length > 0 ? { min, max } : undefined;
}

/** The transpositions, in semitones, that keep `notes` within `MIDI_NOTE_RANGE`. */
export function getTranspositionRange(notes: readonly PitchedNote[]): Range {
  const { min, max } = getPitchRange(notes) ?? MIDI_NOTE_RANGE;
  return { min: MIDI_NOTE_RANGE.min - min, max: MIDI_NOTE_RANGE.max - max };
}

/** Changes no note if any would leave `MIDI_NOTE_RANGE`. */
export function transposeRow(
  beat: Beat,
  sectionId: SectionId,
  instrumentId: InstrumentId,
  semitones: number,
): Beat {
  return updateNotes(beat, sectionId, instrumentId, notes => {
    const { min, max } = getTranspositionRange(notes);
    return semitones < min || semitones > max
      ? notes
      : notes.map(note => ({ ...note, midiNote: note.midiNote + semitones }));
  });
}

export function copyNotes(section: Section, row: Row, span: TickSpan): Clip {
  const notes = getRowNotes(section, row, span).map(note => ({
    ...note,
    tick: note.tick - span.tick,
  }));
  return { row, tickCount: span.tickCount, notes };
}

/** Any drum takes the hits of another, and any instrument the notes of another. */
export function canPasteClip(clip: Clip, row: Row): boolean {
  return (clip.row.trackKind === 'drums') === (row.trackKind === 'drums');
}

function convertNotes(notes: readonly Note[], row: Row): Note[] {
  if (row.trackKind === 'drums') {
    return notes.map(note => ({ ...note, voice: row.voice }));
  }
  const { canGlide, isMonophonic } = TRACK_PROPERTIES[row.trackKind];
  const pitchedNotes = (notes as readonly PitchedNote[]).map(note =>
    canGlide ? note : { ...note, glide: false },
  );
  // On one tick the last note replaces the others, so the lowest of a chord stays.
  return isMonophonic
    ? pitchedNotes.sort((a, b) => a.tick - b.tick || b.midiNote - a.midiNote)
    : pitchedNotes;
}

/** Replaces `span` of `row` with `clip`, repeated or cut to fit. */
export function pasteClip(
  beat: Beat,
  sectionId: SectionId,
  row: Row,
  span: TickSpan,
  clip: Clip,
): Beat {
  const section = findSection(beat, sectionId);
  if (section === undefined || !canPasteClip(clip, row)) {
    return beat;
  }
  const clipNotes = convertNotes(clip.notes, row);
  const repeatCount = Math.ceil(span.tickCount / clip.tickCount);
  const notes = Array.from({ length: repeatCount }, (_, index) =>
    clipNotes.map(note => ({
      ...note,
      tick: span.tick + index * clip.tickCount + note.tick,
      durationTicks: isDrumNote(note)
        ? note.durationTicks
        : Math.min(getDurationTicks(note), getTickCount(section)),
    })),
  )
    .flat()
    .filter(note => startsInSpan(note, span));
  return replaceRowNotes(beat, sectionId, row, () => notes, span);
}

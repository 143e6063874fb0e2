import { type Beat, findSection, getNotes, type SectionId } from '../beat';
import { putNote, removeNote, updateNotes } from './noteEdits';
import {
  DEFAULT_VELOCITY,
  type DrumNote,
  type Note,
  type NoteBase,
  type PitchedNote,
} from '../notes';
import { snapToScale } from '../harmony/pitch';
import { clearRow, getRowNotes, isInRow } from './rowEdits';
import { startsInSpan, type TickSpan } from './spanNotes';
import type { Row } from '../rows';
import { type Sound, TRACK_PROPERTIES } from '../sound';
import type { InstrumentId } from '../soundIds';
import { TICKS_PER_STEP } from '../ticks';

const DEFAULT_MIDI_NOTES: Record<InstrumentId, number> = {
  bass: 36,
  synth: 60,
  epiano: 60,
};

/** One step of a row. An edit acts on every note that starts in it. */
export interface Cell<AnyRow extends Row = Row> extends TickSpan {
  sectionId: SectionId;
  row: AnyRow;
}

export type CellState = 'off' | 'on' | 'ghost';

export type CellChanges = Partial<Omit<DrumNote, 'tick' | 'voice'>>;

/** `index` counts steps of `gridTicks` from the start of the section. */
export function getCell<AnyRow extends Row>(
  sectionId: SectionId,
  row: AnyRow,
  index: number,
  gridTicks = TICKS_PER_STEP,
): Cell<AnyRow> {
  return { sectionId, row, tick: index * gridTicks, tickCount: gridTicks };
}

export function getCellNotes(beat: Beat, cell: Cell): Note[] {
  const section = findSection(beat, cell.sectionId);
  return section ? getRowNotes(section, cell.row, cell) : [];
}

export function getCellState(cellNotes: readonly Note[]): CellState {
  if (cellNotes.length === 0) {
    return 'off';
  }
  return cellNotes.every(note => note.ghost) ? 'ghost' : 'on';
}

/** The instrument's last added pitch in the section, moved into the scale. */
export function getDefaultPitch(
  beat: Beat,
  sectionId: SectionId,
  instrumentId: InstrumentId,
): number {
  const section = findSection(beat, sectionId);
  const lastNote = section && getNotes(section, instrumentId).at(-1);
  const midiNote = lastNote?.midiNote ?? DEFAULT_MIDI_NOTES[instrumentId];
  return snapToScale(midiNote, beat.scaleLock);
}

/** What a tap on an empty cell of `row` adds. */
export function getDefaultSound(
  beat: Beat,
  sectionId: SectionId,
  row: Row,
): Sound {
  return row.trackKind === 'drums'
    ? row
    : { ...row, midiNote: getDefaultPitch(beat, sectionId, row.trackKind) };
}

function createCellNote({ tick, tickCount }: Cell): NoteBase {
  return { tick, velocity: DEFAULT_VELOCITY, durationTicks: tickCount };
}

/** Adds a note to an empty cell, and leaves any other as it is. */
export function fillCell(beat: Beat, cell: Cell): Beat {
  const { sectionId, row } = cell;
  if (getCellNotes(beat, cell).length > 0) {
    return beat;
  }
  const sound = getDefaultSound(beat, sectionId, row);
  return putNote(beat, sectionId, sound, createCellNote(cell));
}

export function clearCell(beat: Beat, cell: Cell): Beat {
  return clearRow(beat, cell.sectionId, cell.row, cell);
}

/** Applies `changes` to every note of `cell`. An empty cell is turned on first. */
export function editCell(beat: Beat, cell: Cell, changes: CellChanges): Beat {
  const { sectionId, row } = cell;
  return updateNotes(fillCell(beat, cell), sectionId, row.trackKind, notes =>
    notes.map(note =>
      startsInSpan(note, cell) && isInRow(note, row)
        ? { ...note, ...changes }
        : note,
    ),
  );
}

/** Cycles off → on → ghost → off. A chord changes as one. */
export function cycleCell(beat: Beat, cell: Cell): Beat {
  switch (getCellState(getCellNotes(beat, cell))) {
    case 'off':
      return fillCell(beat, cell);
    case 'on':
      return editCell(beat, cell, { ghost: true });
    case 'ghost':
      return clearCell(beat, cell);
  }
}

/**
 * Sets the pitch of a monophonic cell, or adds `midiNote` to or removes it from
 * a chord. A new note takes its other fields from the cell's first note, or in
 * an empty cell from `emptyCellNote`.
 */
export function choosePitch(
  beat: Beat,
  cell: Cell<{ trackKind: InstrumentId }>,
  midiNote: number,
  emptyCellNote: NoteBase = createCellNote(cell),
): Beat {
  const { sectionId, row } = cell;
  const sound = { ...row, midiNote };
  const notes = getCellNotes(beat, cell) as PitchedNote[];
  const chordNote = notes.find(note => note.midiNote === midiNote);
  return chordNote && !TRACK_PROPERTIES[row.trackKind].isMonophonic
    ? removeNote(beat, sectionId, sound, chordNote.tick)
    : putNote(beat, sectionId, sound, notes[0] ?? emptyCellNote);
}

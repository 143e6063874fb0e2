import type { Section } from '../../core/beat';
import { type CellState, getCellState } from '../../core/edits/cellEdits';
import { formatChordName } from '../../core/harmony/chords';
import { formatCount } from '../../core/text/formatCount';
import { findHeldNotes } from '../../core/edits/heldNotes';
import {
  DEFAULT_VELOCITY,
  getDurationTicks,
  isDrumNote,
  type Note,
  NOTE_DEFAULTS,
  type PitchedNote,
  PROBABILITY_RANGE,
} from '../../core/notes';
import { formatNoteName, formatPitchClassName } from '../../core/harmony/pitch';
import { getRowNotes } from '../../core/edits/rowEdits';
import { startsInSpan, type TickSpan } from '../../core/edits/spanNotes';
import type { Row } from '../../core/rows';
import type { ScaleLock } from '../../core/harmony/scales';
import { TICKS_PER_BAR } from '../../core/ticks';
import { spellAccidentals } from '../keys/keyNames';

/** A cell as the Sequencer shows it. An empty cell has the values of a new note. */
export interface CellValues {
  /** `held` when no note starts in the cell, and an earlier one sounds there. */
  state: CellState | 'held';
  /** Ascending; empty on a drum row. */
  midiNotes: number[];
  velocity: number;
  lengthInSteps: number;
  /** The hits of a drum's rolls and repeats. */
  hitCount: number;
  probability: number;
}

export function getBarSpan(barIndex: number): TickSpan {
  return { tick: barIndex * TICKS_PER_BAR, tickCount: TICKS_PER_BAR };
}

export function getBarIndex(tick: number): number {
  return Math.floor(tick / TICKS_PER_BAR);
}

/** The notes of a recorded chord can differ; the loudest and the longest count. */
export function getCellValues(
  notes: readonly Note[],
  gridTicks: number,
): CellValues {
  const hits = notes.filter(isDrumNote);
  const durationTicks = Math.max(gridTicks, ...notes.map(getDurationTicks));
  return {
    state: getCellState(notes),
    midiNotes: notes
      .flatMap(note => (isDrumNote(note) ? [] : [note.midiNote]))
      .sort((a, b) => a - b),
    velocity:
      notes.length > 0
        ? Math.round(Math.max(...notes.map(note => note.velocity)))
        : DEFAULT_VELOCITY,
    lengthInSteps: Math.round(durationTicks / gridTicks),
    hitCount: hits.reduce((count, hit) => count + (hit.ratchetCount ?? 1), 0),
    probability: hits[0]?.probability ?? NOTE_DEFAULTS.probability,
  };
}

/** The cells of one bar of `row`. */
export function listCellValues(
  section: Section,
  row: Row,
  barIndex: number,
  gridTicks: number,
): CellValues[] {
  const bar = getBarSpan(barIndex);
  const barNotes = getRowNotes(section, row, bar);
  return Array.from({ length: TICKS_PER_BAR / gridTicks }, (_, column) => {
    const cell = { tick: bar.tick + column * gridTicks, tickCount: gridTicks };
    const notes = barNotes.filter(note => startsInSpan(note, cell));
    const heldNotes =
      notes.length === 0 && row.trackKind !== 'drums'
        ? findHeldNotes(section, row.trackKind, cell.tick)
        : [];
    return heldNotes.length > 0
      ? { ...getCellValues(heldNotes, gridTicks), state: 'held' }
      : getCellValues(notes, gridTicks);
  });
}

export function formatPercent(value: number): string {
  return `${Math.round(value)}%`;
}

/**
 * The most telling name of a note or a chord that has at most `maxLength`
 * characters, or the lowest pitch class if none has.
 */
export function formatNoteNames(
  midiNotes: readonly number[],
  scaleLock: ScaleLock | undefined,
  maxLength = Infinity,
): string {
  const pitchClasses = midiNotes.map(midiNote =>
    formatPitchClassName(midiNote, scaleLock),
  );
  const [lowestPitchClass = ''] = pitchClasses;
  const candidates = [
    midiNotes.length > 2 ? formatChordName(midiNotes, scaleLock) : undefined,
    midiNotes.map(midiNote => formatNoteName(midiNote, scaleLock)).join(' '),
    pitchClasses.join(' '),
    `${lowestPitchClass}…`,
  ];
  return (
    candidates.find(name => name !== undefined && name.length <= maxLength) ??
    lowestPitchClass
  );
}

/** What a screen reader says about a cell that sounds, after its name. */
export function describeCellValues(
  values: CellValues,
  scaleLock: ScaleLock | undefined,
): string {
  const { midiNotes, lengthInSteps, hitCount, probability } = values;
  return [
    ...midiNotes.map(note => spellAccidentals(formatNoteName(note, scaleLock))),
    midiNotes.length > 0 && formatCount(lengthInSteps, 'step'),
    `velocity ${values.velocity}`,
    hitCount > 1 && `roll of ${hitCount}`,
    probability < PROBABILITY_RANGE.max &&
      `${formatPercent(probability)} chance`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What a screen reader says about the piano roll's selected note. */
export function describeNote(
  note: PitchedNote,
  gridTicks: number,
  scaleLock: ScaleLock | undefined,
): string {
  const values = describeCellValues(
    getCellValues([note], gridTicks),
    scaleLock,
  );
  return `Step ${Math.floor(note.tick / gridTicks) + 1}, ${values}`;
}

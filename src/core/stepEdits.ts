import { type Beat, findTrack, type Step } from './beat';
import { snapToScale } from './pitch';
import type { DrumVoiceId, InstrumentId, TrackKind } from './soundIds';
import { updateSteps } from './trackEdits';

export const DEFAULT_STEP_VELOCITY = 100;

const DEFAULT_MIDI_NOTES: Record<InstrumentId, number> = {
  bass: 36,
  synth: 60,
  epiano: 60,
};

/** A sequencer row: one drum voice, or a whole melodic track. */
export type Row =
  { trackKind: 'drums'; voice: DrumVoiceId } | { trackKind: InstrumentId };

/** A position in the grid. A melodic cell holds one step for each note of its chord. */
export interface Cell {
  row: Row;
  index: number;
}

export type CellState = 'off' | 'on' | 'ghost';

function isInRow(step: Step, row: Row): boolean {
  return row.trackKind !== 'drums' || step.voice === row.voice;
}

function isInCell(step: Step, { row, index }: Cell): boolean {
  return step.index === index && isInRow(step, row);
}

/** The steps of `row`, in the order in which they were added. */
export function getRowSteps(beat: Pick<Beat, 'tracks'>, row: Row): Step[] {
  const steps = findTrack(beat, row.trackKind)?.steps ?? [];
  return steps.filter(step => isInRow(step, row));
}

export function getCellSteps(beat: Beat, cell: Cell): Step[] {
  return getRowSteps(beat, cell.row).filter(step => step.index === cell.index);
}

export function getCellState(cellSteps: readonly Step[]): CellState {
  if (cellSteps.length === 0) {
    return 'off';
  }
  return cellSteps.every(step => step.ghost) ? 'ghost' : 'on';
}

/** The voice of a step added by tapping: on a melodic row, its last added pitch. */
export function getDefaultVoice(beat: Beat, row: Row): string {
  if (row.trackKind === 'drums') {
    return row.voice;
  }
  const lastStep = getRowSteps(beat, row).at(-1);
  const midiNote = Number(lastStep?.voice ?? DEFAULT_MIDI_NOTES[row.trackKind]);
  return String(snapToScale(midiNote, beat.scaleLock));
}

/**
 * Adds `step`, replacing the one with the same index and voice. Bass is
 * monophonic, so there it replaces any step with the same index.
 */
export function putStep(beat: Beat, trackKind: TrackKind, step: Step): Beat {
  const isReplaced = (existing: Step) =>
    existing.index === step.index &&
    (trackKind === 'bass' || existing.voice === step.voice);
  return updateSteps(beat, trackKind, steps => [
    ...steps.filter(existing => !isReplaced(existing)),
    step,
  ]);
}

export function removeStep(
  beat: Beat,
  trackKind: TrackKind,
  { index, voice }: Pick<Step, 'index' | 'voice'>,
): Beat {
  return updateSteps(beat, trackKind, steps =>
    steps.filter(step => step.index !== index || step.voice !== voice),
  );
}

/** Applies `changes` to every step of `cell`. */
export function updateCell(
  beat: Beat,
  cell: Cell,
  changes: Partial<Omit<Step, 'index' | 'voice'>>,
): Beat {
  return updateSteps(beat, cell.row.trackKind, steps =>
    steps.map(step => (isInCell(step, cell) ? { ...step, ...changes } : step)),
  );
}

export function clearCell(beat: Beat, cell: Cell): Beat {
  return updateSteps(beat, cell.row.trackKind, steps =>
    steps.filter(step => !isInCell(step, cell)),
  );
}

export function clearRow(beat: Beat, row: Row): Beat {
  return updateSteps(beat, row.trackKind, steps =>
    steps.filter(step => !isInRow(step, row)),
  );
}

/** Cycles off → on → ghost → off. A chord changes as one. */
export function cycleCell(beat: Beat, cell: Cell): Beat {
  switch (getCellState(getCellSteps(beat, cell))) {
    case 'off':
      return putStep(beat, cell.row.trackKind, {
        index: cell.index,
        voice: getDefaultVoice(beat, cell.row),
        velocity: DEFAULT_STEP_VELOCITY,
        ghost: false,
      });
    case 'on':
      return updateCell(beat, cell, { ghost: true });
    case 'ghost':
      return clearCell(beat, cell);
  }
}

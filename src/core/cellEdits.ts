import type { Beat, Step } from './beat';
import {
  type Cell,
  cycleCell,
  DEFAULT_STEP_VELOCITY,
  getCellSteps,
  putStep,
  removeStep,
  updateCell,
} from './stepEdits';

export type CellChanges = Partial<Omit<Step, 'index' | 'voice'>>;

/** Applies `changes` to every step of `cell`. An empty cell is turned on first. */
export function editCell(beat: Beat, cell: Cell, changes: CellChanges): Beat {
  const isEmpty = getCellSteps(beat, cell).length === 0;
  return updateCell(isEmpty ? cycleCell(beat, cell) : beat, cell, changes);
}

/**
 * Sets the pitch of a Bass cell, or adds `midiNote` to or removes it from the
 * chord of any other. A new note takes the cell's length, velocity and ghost state.
 */
export function choosePitch(beat: Beat, cell: Cell, midiNote: number): Beat {
  const { trackKind } = cell.row;
  const steps = getCellSteps(beat, cell);
  const note = { index: cell.index, voice: String(midiNote) };
  if (trackKind !== 'bass' && steps.some(({ voice }) => voice === note.voice)) {
    return removeStep(beat, trackKind, note);
  }
  return putStep(beat, trackKind, {
    velocity: DEFAULT_STEP_VELOCITY,
    ghost: false,
    ...steps[0],
    ...note,
  });
}

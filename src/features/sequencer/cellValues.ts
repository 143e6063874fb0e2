import { PROBABILITY_RANGE, type Step } from '../../core/beat';
import { formatNoteName } from '../../core/pitch';
import { isDrumVoiceId } from '../../core/soundIds';
import {
  type CellState,
  DEFAULT_STEP_VELOCITY,
  getCellState,
} from '../../core/stepEdits';
import { spellAccidentals } from '../keys/keyNames';

/** A cell as the sequencer shows it. An empty cell has the values of a new step. */
export interface CellValues {
  state: CellState;
  /** Ascending; empty on a drum row. */
  midiNotes: number[];
  velocity: number;
  lengthInSteps: number;
  ratchetCount: number;
  probability: number;
}

/** The notes of a recorded chord can differ; the loudest and the longest count. */
export function getCellValues(steps: readonly Step[]): CellValues {
  const [firstStep] = steps;
  return {
    state: getCellState(steps),
    midiNotes: steps
      .filter(({ voice }) => !isDrumVoiceId(voice))
      .map(({ voice }) => Number(voice))
      .sort((a, b) => a - b),
    velocity: firstStep
      ? Math.round(Math.max(...steps.map(step => step.velocity)))
      : DEFAULT_STEP_VELOCITY,
    lengthInSteps: Math.max(1, ...steps.map(step => step.lengthInSteps ?? 1)),
    ratchetCount: firstStep?.ratchetCount ?? 1,
    probability: firstStep?.probability ?? PROBABILITY_RANGE.max,
  };
}

export function formatStepCount(stepCount: number): string {
  return stepCount === 1 ? '1 step' : `${stepCount} steps`;
}

/** A no-break space keeps the number with its word when the label wraps. */
export function formatCellLabel(rowName: string, index: number): string {
  return `${rowName} · step\u00A0${index + 1}`;
}

export function formatPercent(value: number): string {
  return `${Math.round(value)}%`;
}

/**
 * The most complete name of a note or a chord that has at most `maxLength`
 * characters, or the shortest if none has.
 */
export function formatNoteNames(
  midiNotes: readonly number[],
  maxLength = Infinity,
): string {
  const names = midiNotes.map(midiNote => formatNoteName(midiNote));
  const pitchClasses = names.map(name => name.replace(/\d/, ''));
  const [lowestPitchClass = ''] = pitchClasses;
  const candidates = [
    names.join(' '),
    pitchClasses.join(' '),
    `${lowestPitchClass}+${names.length - 1}`,
    `${lowestPitchClass}+`,
  ];
  return (
    candidates.find(({ length }) => length <= maxLength) ?? lowestPitchClass
  );
}

/** What a screen reader says about an active cell after its name. */
export function describeCellValues(values: CellValues): string {
  const { midiNotes, lengthInSteps, ratchetCount, probability } = values;
  return [
    ...midiNotes.map(note => spellAccidentals(formatNoteName(note))),
    midiNotes.length > 0 && formatStepCount(lengthInSteps),
    `velocity ${values.velocity}`,
    ratchetCount > 1 && `roll of ${ratchetCount}`,
    probability < PROBABILITY_RANGE.max &&
      `${formatPercent(probability)} chance`,
  ]
    .filter(Boolean)
    .join(', ');
}

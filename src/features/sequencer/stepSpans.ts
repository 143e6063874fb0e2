import { type BeatNotes, STEPS_PER_BAR } from '../../core/beat';
import { getOnsetIndexes } from '../../core/heldNotes';
import { getRowSteps, type Row } from '../../core/stepEdits';
import { type CellValues, getCellValues } from './cellValues';

/** A drum hit, or the consecutive columns of one bar over which a note is held. */
export interface StepSpan extends CellValues {
  startColumn: number;
  columnCount: number;
  /** The note started before `startColumn`, for example in the other bar. */
  isContinuation: boolean;
  /** The note is still held after the bar's last column. */
  crossesBarLine: boolean;
}

export function getStepSpans(
  beat: BeatNotes,
  row: Row,
  barIndex: number,
): StepSpan[] {
  const steps = getRowSteps(beat, row);
  const onsetIndexes = getOnsetIndexes(beat, row);
  const firstIndex = barIndex * STEPS_PER_BAR;
  const spans: StepSpan[] = [];

  function continuesPreviousStep(index: number): boolean {
    const loopIndex = index % onsetIndexes.length;
    const onsetIndex = onsetIndexes[loopIndex];
    return (
      onsetIndex !== undefined &&
      onsetIndex !== loopIndex &&
      onsetIndex === onsetIndexes.at(loopIndex - 1)
    );
  }

  for (let column = 0; column < STEPS_PER_BAR; column += 1) {
    const index = firstIndex + column;
    const onsetIndex = onsetIndexes[index];
    const lastSpan = spans.at(-1);
    if (lastSpan !== undefined && continuesPreviousStep(index)) {
      lastSpan.columnCount += 1;
    } else if (onsetIndex !== undefined) {
      spans.push({
        ...getCellValues(steps.filter(step => step.index === onsetIndex)),
        startColumn: column,
        columnCount: 1,
        isContinuation: onsetIndex !== index,
        crossesBarLine: false,
      });
    }
  }

  const lastSpan = spans.at(-1);
  if (lastSpan !== undefined) {
    lastSpan.crossesBarLine = continuesPreviousStep(firstIndex + STEPS_PER_BAR);
  }
  return spans;
}

export function findSpanAt(
  spans: readonly StepSpan[],
  column: number,
): StepSpan | undefined {
  return spans.find(
    ({ startColumn, columnCount }) =>
      column >= startColumn && column < startColumn + columnCount,
  );
}

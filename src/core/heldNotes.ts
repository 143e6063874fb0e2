import { type Beat, type BeatNotes, getStepCount, type Step } from './beat';
import { isChokedBy } from './chokes';
import { wrap } from './math';
import { type Cell, getRowSteps, type Row } from './stepEdits';

/**
 * For each index of the loop, the index at which the note held there starts,
 * or undefined for a rest. Where notes overlap, the most recent one counts.
 * A drum hit occupies only its own index.
 */
export function getOnsetIndexes(
  beat: BeatNotes,
  row: Row,
): (number | undefined)[] {
  const stepCount = getStepCount(beat);
  const steps = getRowSteps(beat, row);
  const { trackKind } = row;
  const onsetIndexes = new Array<number | undefined>(stepCount).fill(undefined);
  const offsets = new Array<number>(stepCount).fill(Infinity);

  function isChokedAt(step: Step, index: number): boolean {
    return steps.some(
      later =>
        later.index === index &&
        isChokedBy(
          { trackKind, voice: step.voice },
          { trackKind, voice: later.voice },
          beat.kitId,
        ),
    );
  }

  for (const step of steps) {
    const length = trackKind === 'drums' ? 1 : (step.lengthInSteps ?? 1);
    for (let offset = 0; offset < length; offset += 1) {
      const index = wrap(step.index + offset, stepCount);
      if (offset > 0 && isChokedAt(step, index)) {
        break;
      }
      if (offset < (offsets[index] ?? Infinity)) {
        offsets[index] = offset;
        onsetIndexes[index] = step.index;
      }
    }
  }
  return onsetIndexes;
}

/** The cell at which the note held over `cell` starts; `cell` itself for a rest. */
export function getOnsetCell(beat: Beat, { row, index }: Cell): Cell {
  return { row, index: getOnsetIndexes(beat, row)[index] ?? index };
}

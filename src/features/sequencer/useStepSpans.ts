import { useMemo } from 'react';

import type { BeatNotes } from '../../core/beat';
import { getRow, type RowId } from './rows';
import { getStepSpans, type StepSpan } from './stepSpans';
import { useDeepBeat } from './useDeepBeat';

/**
 * The spans of each row in one bar. A selector runs several times an edit, and
 * the spans of a full grid take milliseconds, so it selects only their input.
 */
export function useStepSpans(
  rowIds: readonly RowId[],
  barIndex: number,
): StepSpan[][] {
  const notes = useDeepBeat(({ bars, kitId, tracks }): BeatNotes => ({
    bars,
    kitId,
    tracks: tracks.filter(({ kind }) =>
      rowIds.some(rowId => getRow(rowId).trackKind === kind),
    ),
  }));
  return useMemo(
    () => rowIds.map(rowId => getStepSpans(notes, getRow(rowId), barIndex)),
    [notes, rowIds, barIndex],
  );
}

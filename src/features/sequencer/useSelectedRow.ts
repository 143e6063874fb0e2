import { useEffect, useState } from 'react';

import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { findTrack } from '../../core/beat';
import { isDrumVoiceId } from '../../core/soundIds';
import { getMelodicRowIds, type RowId } from './rows';

const DEFAULT_ROW_ID = 'kick';

/** A new empty row becomes the selected one. Removing the selected row selects the first. */
export function useSelectedRow(): [RowId, (rowId: RowId) => void] {
  const { editor } = useApplication();
  const [rowId, setRowId] = useState<RowId>(DEFAULT_ROW_ID);
  const isPresent = useBeat(
    beat => isDrumVoiceId(rowId) || findTrack(beat, rowId) !== undefined,
  );

  useEffect(
    () =>
      editor.store.subscribe(({ beat }, previous) => {
        const addedRowId = getMelodicRowIds(beat).find(
          id =>
            !findTrack(previous.beat, id) && !findTrack(beat, id)?.steps.length,
        );
        if (addedRowId !== undefined) {
          setRowId(addedRowId);
        }
      }),
    [editor],
  );

  return [isPresent ? rowId : DEFAULT_ROW_ID, setRowId];
}

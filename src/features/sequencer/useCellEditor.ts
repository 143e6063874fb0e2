import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useApplication } from '../../context/ApplicationContext';
import { type CellChanges, editCell } from '../../core/cellEdits';
import { clearCell, getCellSteps, type Row } from '../../core/stepEdits';
import type { UndoGroup } from '../../editor/beatEditor';
import { getCellValues } from './cellValues';
import { useAudition } from './useAudition';
import { useDeepBeat } from './useDeepBeat';

/** The state of a sheet that edits one cell of `row` at a time. */
export function useCellEditor(row: Row, initialIndex: number) {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const audition = useAudition();
  const [index, setIndex] = useState(initialIndex);
  const cell = { row, index };
  const values = useDeepBeat(beat => getCellValues(getCellSteps(beat, cell)));

  return {
    cell,
    values,
    setIndex,
    playCell: () => audition.playCell(cell),
    /** Turns an empty cell on. */
    changeCell(changes: CellChanges, group?: UndoGroup) {
      editor.apply(beat => editCell(beat, cell, changes), group);
    },
    /** Also closes the sheet. */
    removeCell() {
      navigation.goBack();
      editor.apply(beat => clearCell(beat, cell));
    },
  };
}

export type CellEditor = ReturnType<typeof useCellEditor>;

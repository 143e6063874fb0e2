import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import { useSection } from '../../../context/useSection';
import { getTickCount } from '../../../core/beat';
import {
  type Cell,
  type CellChanges,
  clearCell,
  editCell,
  getCell,
  getCellNotes,
} from '../../../core/edits/cellEdits';
import { findHeldNotes } from '../../../core/edits/heldNotes';
import { getRowNotes } from '../../../core/edits/rowEdits';
import { getRowKey, type Row } from '../../../core/rows';
import type { UndoGroup } from '../../../editor/beatEditor';
import { getCellValues } from '../cellValues';
import { useNoteAudition } from '../useNoteAudition';
import { useGridTicks, useRowName } from '../useSequencerState';

/** The state of a sheet that edits one cell of `row` at a time. */
export function useCellEditor<AnyRow extends Row>(
  row: AnyRow,
  initialIndex: number,
) {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const audition = useNoteAudition();
  const rowName = useRowName(getRowKey(row));
  const gridTicks = useGridTicks(getRowKey(row));
  const sectionId = useSection(section => section.id);
  const stepCount = useSection(getTickCount) / gridTicks;
  const [index, setIndex] = useState(initialIndex);
  const getCellAt = (cellIndex: number) =>
    getCell(sectionId, row, cellIndex, gridTicks);

  // Within a held note, the sheet shows and changes that note.
  const onsetIndex = useSection(section => {
    const cell = getCellAt(index);
    const [heldNote] =
      row.trackKind !== 'drums' && getRowNotes(section, row, cell).length === 0
        ? findHeldNotes(section, row.trackKind, cell.tick)
        : [];
    return heldNote ? Math.floor(heldNote.tick / gridTicks) : index;
  });
  const onsetCell = getCellAt(onsetIndex);
  const notes = useBeat(useShallow(beat => getCellNotes(beat, onsetCell)));

  return {
    /** A no-break space keeps the number with its word when the label wraps. */
    label: `${rowName} · step\u00A0${index + 1}`,
    index,
    setIndex,
    stepCount,
    cell: getCellAt(index),
    onsetIndex,
    notes,
    values: getCellValues(notes, gridTicks),
    playCell: (cell: Cell = onsetCell) => audition.playCell(cell),
    /** Turns an empty cell on. */
    changeCell(changes: CellChanges, group?: UndoGroup) {
      editor.apply(beat => editCell(beat, onsetCell, changes), group);
    },
    /** Also closes the sheet. */
    removeCell() {
      navigation.goBack();
      editor.apply(beat => clearCell(beat, onsetCell));
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isTrackLocked } from '../../billing/gating';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { getOnsetCell } from '../../core/heldNotes';
import { isDrumVoiceId } from '../../core/soundIds';
import { cycleCell, getCellState, getCellSteps } from '../../core/stepEdits';
import { useHint } from '../editor/useHint';
import { getRow, type RowId } from './rows';
import { getSelectionStore } from './selectionStore';
import { useAudition } from './useAudition';

export const LONG_PRESS_DELAY_MS = 350;

/** A step action on the tail of a held note acts on that note. Each action selects its row. */
export interface CellActions {
  cycleStep(rowId: RowId, index: number): void;
  openEditor(rowId: RowId, index: number): void;
  playRow(rowId: RowId): void;
}

/** The result never changes, so memoized rows and buttons can take it. */
export function useCellActions(): CellActions {
  const { editor, engine, proAccess } = useApplication();
  const navigation = useNavigation();
  const audition = useAudition();
  const hint = useHint('stepLongPress');

  function selectRow(rowId: RowId): void {
    getSelectionStore(editor).setState({ rowId });
  }

  const cycleStep = useStableCallback((rowId: RowId, index: number) => {
    const cell = getOnsetCell(editor.getBeat(), { row: getRow(rowId), index });
    const isApplied = editor.apply(beat => cycleCell(beat, cell));
    const isOn = getCellState(getCellSteps(editor.getBeat(), cell)) === 'on';
    const isStopped = engine.transport.store.getState().status === 'stopped';
    if (isApplied && isOn && isStopped) {
      audition.playCell(cell);
    }
    selectRow(rowId);
  });

  const openEditor = useStableCallback((rowId: RowId, pressedIndex: number) => {
    const beat = editor.getBeat();
    const row = getRow(rowId);
    const { index } = getOnsetCell(beat, { row, index: pressedIndex });
    const navigate = () =>
      isDrumVoiceId(rowId)
        ? navigation.navigate('StepEditor', { voice: rowId, index })
        : navigation.navigate('NoteEditor', { instrumentId: rowId, index });
    selectRow(rowId);
    hint.dismiss();
    if (isTrackLocked(beat, row.trackKind, proAccess.isPro())) {
      proAccess.requirePro(navigate);
    } else {
      navigate();
    }
  });

  const playRow = useStableCallback((rowId: RowId) => {
    audition.playRow(getRow(rowId));
    selectRow(rowId);
  });

  return useMemo(
    () => ({ cycleStep, openEditor, playRow }),
    [cycleStep, openEditor, playRow],
  );
}

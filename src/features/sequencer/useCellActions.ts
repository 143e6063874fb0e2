import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isTrackLocked } from '../../billing/gating';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import {
  type Cell,
  clearCell,
  cycleCell,
  fillCell,
  getCell,
  getCellNotes,
  getCellState,
  getDefaultSound,
} from '../../core/edits/cellEdits';
import { isDrumNote } from '../../core/notes';
import { getRow, type RowId } from '../../core/rows';
import { isDrumVoiceId } from '../../core/soundIds';
import { TICKS_PER_BAR } from '../../core/ticks';
import {
  createUndoGroup,
  getRowGridTicks,
  type UndoGroup,
} from '../../editor/beatEditor';
import { useHint } from '../editor/useHint';
import { listShownVoices } from './rows';
import { useNoteAudition } from './useNoteAudition';

/** A cell of the shown bar. */
export interface StepPosition {
  rowId: RowId;
  column: number;
}

/** The cells of one drag are all turned on or all turned off, and undo as one. */
export interface PaintStroke {
  isErasing: boolean;
  group: UndoGroup;
}

/** Each action selects its row. */
export interface CellActions {
  cycleStep(position: StepPosition): void;
  paintStep(position: StepPosition, stroke: PaintStroke): void;
  /** A drag that starts at `position` erases if that cell is on. */
  createStroke(position: StepPosition): PaintStroke;
  openEditor(position: StepPosition): void;
  /** Also opens the piano roll of an instrument, and closes it for a drum. */
  playRow(rowId: RowId): void;
}

/** The result never changes, so memoized rows and buttons can take it. */
export function useCellActions(): CellActions {
  const { editor, engine, proAccess, sequencerStore } = useApplication();
  const navigation = useNavigation();
  const audition = useNoteAudition();
  const hint = useHint('stepLongPress');

  function findCell({ rowId, column }: StepPosition): Cell {
    const state = editor.store.getState();
    const row = getRow(rowId);
    const gridTicks = getRowGridTicks(state, row);
    const { barIndex } = sequencerStore.getState();
    const index = (barIndex * TICKS_PER_BAR) / gridTicks + column;
    return getCell(state.sectionId, row, index, gridTicks);
  }

  function getState(cell: Cell) {
    return getCellState(getCellNotes(editor.getBeat(), cell));
  }

  /** Called before an edit, which could otherwise fold or unfold rows. */
  function selectRow(rowId: RowId): void {
    sequencerStore.setState(state => ({
      rowId,
      notePosition: rowId === state.rowId ? state.notePosition : undefined,
      pinnedVoices: listShownVoices(editor.getSection(), state),
    }));
  }

  function changeCell(position: StepPosition, stroke?: PaintStroke): void {
    const cell = findCell(position);
    const wasOff = getState(cell) === 'off';
    const paintCell = stroke?.isErasing ? clearCell : fillCell;
    const changeNotes = stroke ? paintCell : cycleCell;
    selectRow(position.rowId);
    editor.apply(beat => changeNotes(beat, cell), stroke?.group);

    const [note] = getCellNotes(editor.getBeat(), cell);
    const isStopped = engine.transport.store.getState().status === 'stopped';
    if (wasOff && isStopped) {
      audition.playCell(cell);
    }
    if (note !== undefined && !isDrumNote(note)) {
      sequencerStore.setState({ notePosition: note });
    }
  }

  const cycleStep = useStableCallback((position: StepPosition) =>
    changeCell(position),
  );
  const paintStep = useStableCallback(changeCell);
  const createStroke = useStableCallback((position: StepPosition) => ({
    isErasing: getState(findCell(position)) !== 'off',
    group: createUndoGroup(),
  }));

  const openEditor = useStableCallback((position: StepPosition) => {
    const { rowId } = position;
    const { row, tick, tickCount } = findCell(position);
    const index = tick / tickCount;
    const navigate = () =>
      isDrumVoiceId(rowId)
        ? navigation.navigate('StepEditor', { voice: rowId, index })
        : navigation.navigate('NoteEditor', { instrumentId: rowId, index });
    selectRow(rowId);
    hint.dismissHint();
    if (isTrackLocked(editor.getBeat(), row.trackKind, proAccess.isPro())) {
      proAccess.requirePro({ kind: 'lockedTrack' }, navigate);
    } else {
      navigate();
    }
  });

  const playRow = useStableCallback((rowId: RowId) => {
    const { beat, sectionId } = editor.store.getState();
    audition.playSound(getDefaultSound(beat, sectionId, getRow(rowId)));
    selectRow(rowId);
    sequencerStore.setState({ isPianoRollOpen: !isDrumVoiceId(rowId) });
  });

  return useMemo(
    () => ({ cycleStep, paintStep, createStroke, openEditor, playRow }),
    [cycleStep, paintStep, createStroke, openEditor, playRow],
  );
}

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApplication } from '../../../context/ApplicationContext';
import { getRow, type RowId } from '../../../core/rows';
import { type InstrumentId, isDrumVoiceId } from '../../../core/soundIds';
import { getRowGridTicks } from '../../../editor/beatEditor';
import type { CellActions, StepPosition } from '../useCellActions';
import { useSequencerState } from '../useSequencerState';
import { CellTouchSurface } from './CellTouchSurface';
import {
  findColumn,
  getSpanRect,
  type GridGeometry,
  type Point,
} from './gridGeometry';
import { ContourCanvas, DrumCanvas } from './RowCanvases';
import { RowLabel, SilentRowCover } from './RowLabel';
import { StepTargets } from './StepButtons';

interface GridRowsProps {
  /** Either drums or instruments. */
  rowIds: readonly RowId[];
  geometry: GridGeometry;
  actions: CellActions;
  /** True without the large buttons, which otherwise give access to the selected row. */
  hasStepTargets: boolean;
  /** Given inside a scroll view. A touch that stops its momentum edits nothing. */
  isScrolling?(): boolean;
  testID: string;
}

/** A block of labeled rows. An edit renders only its canvas. */
export const GridRows = memo(function GridRowsView({
  rowIds,
  geometry,
  actions,
  hasStepTargets,
  isScrolling,
  testID,
}: GridRowsProps) {
  const { editor } = useApplication();
  const { rowHeight } = geometry;
  const gridTicksByRow = useStore(
    editor.store,
    useShallow(state =>
      rowIds.map(rowId => getRowGridTicks(state, getRow(rowId))),
    ),
  );
  const targetRowId = useSequencerState(({ rowId }) =>
    hasStepTargets && rowIds.includes(rowId) ? rowId : undefined,
  );

  function findPosition(point: Point, rowStart = point) {
    const rowIndex = Math.floor(rowStart.y / rowHeight);
    const rowId = rowIds[rowIndex];
    if (rowId === undefined || isScrolling?.()) {
      return undefined;
    }
    const column = findColumn(geometry, gridTicksByRow[rowIndex]!, point.x);
    return column === undefined ? undefined : { rowId, column };
  }

  function getCellRect({ rowId, column }: StepPosition) {
    const rowIndex = rowIds.indexOf(rowId);
    const gridTicks = gridTicksByRow[rowIndex] ?? 0;
    const tick = column * gridTicks;
    const rect = getSpanRect(geometry, tick, tick + gridTicks);
    return { ...rect, y: rect.y + rowIndex * rowHeight };
  }

  const canvasProps = { geometry, gridTicksByRow };
  return (
    <View style={styles.rows}>
      <View>
        {rowIds.map(rowId => (
          <RowLabel
            key={rowId}
            rowId={rowId}
            geometry={geometry}
            onPress={actions.playRow}
          />
        ))}
      </View>
      <CellTouchSurface
        actions={actions}
        findPosition={findPosition}
        getCellRect={getCellRect}
        isInScrollView={isScrolling !== undefined}
        testID={testID}
      >
        {rowIds.every(isDrumVoiceId) ? (
          <DrumCanvas {...canvasProps} voices={rowIds} />
        ) : (
          <ContourCanvas
            {...canvasProps}
            instrumentIds={rowIds as InstrumentId[]}
          />
        )}
        {rowIds.map((rowId, rowIndex) => (
          <SilentRowCover
            key={rowId}
            rowId={rowId}
            top={rowIndex * rowHeight}
            height={rowHeight}
          />
        ))}
        {targetRowId && (
          <StepTargets
            rowId={targetRowId}
            actions={actions}
            top={rowIds.indexOf(targetRowId) * rowHeight}
            height={rowHeight}
          />
        )}
      </CellTouchSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { flexDirection: 'row' },
});

import { Canvas } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApplication } from '../../../context/ApplicationContext';
import { useSection } from '../../../context/useSection';
import { getNotes, getTickCount } from '../../../core/beat';
import { getRow, type RowId } from '../../../core/rows';
import { isDrumVoiceId } from '../../../core/soundIds';
import { getRowGridTicks } from '../../../editor/beatEditor';
import { groupHitsByVoice } from '../rows';
import type { CellActions, StepPosition } from '../useCellActions';
import { usePaints } from '../usePaints';
import { useSequencerState } from '../useSequencerState';
import { CellTouchSurface } from './CellTouchSurface';
import {
  findColumn,
  getSpanRect,
  type GridGeometry,
  type Point,
} from './gridGeometry';
import { RowLabel, SilentRowCover } from './RowLabel';
import { ContourPicture, DrumRowPicture } from './RowPictures';
import { StepTargets } from './StepButtons';

interface RowsProps {
  rowIds: readonly RowId[];
  geometry: GridGeometry;
}

function GridCanvas({
  rowIds,
  geometry,
  gridTicksByRow,
}: RowsProps & { gridTicksByRow: number[] }) {
  const paints = usePaints();
  const section = useSection(selected => selected);
  const barIndex = useSequencerState(state => state.barIndex);
  const hitsByVoice = rowIds.some(isDrumVoiceId)
    ? groupHitsByVoice(section, barIndex)
    : {};
  const height = rowIds.length * geometry.rowHeight;
  return (
    <Canvas style={{ width: geometry.width, height }}>
      {rowIds.map((rowId, rowIndex) => {
        const gridTicks = gridTicksByRow[rowIndex]!;
        const props = { geometry, paints, rowIndex, gridTicks };
        return isDrumVoiceId(rowId) ? (
          <DrumRowPicture
            key={rowId}
            {...props}
            hits={hitsByVoice[rowId] ?? []}
          />
        ) : (
          <ContourPicture
            key={rowId}
            {...props}
            notes={getNotes(section, rowId)}
            barIndex={barIndex}
            sectionTickCount={getTickCount(section)}
          />
        );
      })}
    </Canvas>
  );
}

export interface GridRowsProps extends RowsProps {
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
        <GridCanvas
          rowIds={rowIds}
          geometry={geometry}
          gridTicksByRow={gridTicksByRow}
        />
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

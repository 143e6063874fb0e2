import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { STEPS_PER_BAR } from '../../core/beat';
import { isDrumVoiceId } from '../../core/soundIds';
import { GridCanvas } from './GridCanvas';
import type { GridGeometry, GridPosition } from './gridGeometry';
import { GridTouchSurface } from './GridTouchSurface';
import { NoteNames } from './NoteNames';
import { RowLabel } from './RowLabel';
import type { RowId } from './rows';
import type { CellActions } from './useCellActions';
import { useStepSpans } from './useStepSpans';

interface GridRowsProps {
  rowIds: readonly RowId[];
  selectedRowId: RowId;
  barIndex: number;
  geometry: GridGeometry;
  labelWidth: number;
  actions: CellActions;
  testID: string;
}

/** A block of labeled rows. It renders only when one of its tracks changes. */
export const GridRows = memo(function GridRowsView({
  rowIds,
  selectedRowId,
  barIndex,
  geometry,
  labelWidth,
  actions,
  testID,
}: GridRowsProps) {
  const spansByRow = useStepSpans(rowIds, barIndex);

  function runAction(
    action: 'cycleStep' | 'openEditor',
    { rowIndex, column }: GridPosition,
  ) {
    const rowId = rowIds[rowIndex];
    if (rowId !== undefined) {
      actions[action](rowId, barIndex * STEPS_PER_BAR + column);
    }
  }

  return (
    <View style={styles.rows}>
      <View style={{ width: labelWidth }}>
        {rowIds.map(rowId => (
          <RowLabel
            key={rowId}
            rowId={rowId}
            height={geometry.rowHeight}
            isSelected={rowId === selectedRowId}
            onPress={actions.playRow}
          />
        ))}
      </View>
      <GridTouchSurface
        geometry={geometry}
        rowCount={rowIds.length}
        onTap={position => runAction('cycleStep', position)}
        onLongPress={position => runAction('openEditor', position)}
        testID={testID}
      >
        <GridCanvas geometry={geometry} spansByRow={spansByRow} />
        {rowIds.map(
          (rowId, rowIndex) =>
            !isDrumVoiceId(rowId) && (
              <NoteNames
                key={rowId}
                geometry={geometry}
                rowIndex={rowIndex}
                spans={spansByRow[rowIndex] ?? []}
              />
            ),
        )}
      </GridTouchSurface>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { flexDirection: 'row' },
});

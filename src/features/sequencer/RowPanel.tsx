import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useBeat } from '../../context/useBeat';
import { STEPS_PER_BAR } from '../../core/beat';
import {
  EDITOR_MARGIN,
  HAIRLINE,
  SPACING,
  useColors,
  useWindowLayout,
} from '../../theme';
import { CellButton } from './CellButton';
import { ClearRowButton } from './RowActions';
import { getRow, getRowName, type RowId } from './rows';
import { findSpanAt, getStepSpans } from './stepSpans';
import type { CellActions } from './useCellActions';
import { useDeepBeat } from './useDeepBeat';
import { useIsRowLocked } from './useIsRowLocked';

const COLUMNS = Array.from({ length: STEPS_PER_BAR }, (_, column) => column);
const ONE_LINE = [COLUMNS];
const TWO_LINES = [
  COLUMNS.slice(0, STEPS_PER_BAR / 2),
  COLUMNS.slice(STEPS_PER_BAR / 2),
];

interface RowPanelProps {
  rowId: RowId;
  barIndex: number;
  actions: CellActions;
}

/** The selected row as large buttons, which screen readers use instead of the grid. */
export function RowPanel({ rowId, barIndex, actions }: RowPanelProps) {
  const colors = useColors();
  const { isLandscape } = useWindowLayout();
  const rowName = useBeat(beat => getRowName(rowId, beat.kitId));
  const isLocked = useIsRowLocked(rowId);
  const spans = useDeepBeat(beat =>
    getStepSpans(beat, getRow(rowId), barIndex),
  );

  return (
    <View style={[styles.panel, { borderColor: colors.divider }]}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="action" role="heading">
            {rowName}
          </Text>
          {isLocked && <Icon name="lock" size={12} color="textSecondary" />}
        </View>
        <ClearRowButton rowId={rowId} />
      </View>
      {(isLandscape ? ONE_LINE : TWO_LINES).map(columns => (
        <View key={columns[0]} style={styles.line}>
          {columns.map(column => (
            <CellButton
              key={column}
              rowId={rowId}
              rowName={rowName}
              index={barIndex * STEPS_PER_BAR + column}
              span={findSpanAt(spans, column)}
              actions={actions}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: HAIRLINE, paddingHorizontal: EDITOR_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // Offsets the padding of the outer buttons.
  line: { flexDirection: 'row', marginHorizontal: -1.5 },
});

import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import { useElementSize } from '../../components/useElementSize';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
  useFontScale,
  useWindowLayout,
} from '../../theme';
import { layoutRows } from './gridGeometry';
import { GridRows } from './GridRows';
import { Playhead } from './Playhead';
import { DRUM_ROW_IDS, getMelodicRowIds, type RowId } from './rows';
import type { CellActions } from './useCellActions';
import { useDeepBeat } from './useDeepBeat';
import { useScrollToRow } from './useScrollToRow';

const BEAT_NUMBERS = [1, 2, 3, 4];
const HEADER_HEIGHT = 18;
const SECTION_GAP = 6;
const NARROW_ROW_HEIGHT = 36;
/** Nine characters, the longest row name, at 100 % text size. */
const LABEL_TEXT_WIDTH = 54;
const LABEL_PADDING = 18;

/** The distance from the screen's left edge to the first column. */
export function useLabelWidth(): number {
  return Math.ceil(LABEL_TEXT_WIDTH * useFontScale()) + LABEL_PADDING;
}

interface StepGridProps {
  barIndex: number;
  selectedRowId: RowId;
  actions: CellActions;
  playheadPosition: SharedValue<number>;
}

/** One bar of every row: the drums scroll, and the melodic rows stay below them. */
export function StepGrid({ playheadPosition, ...props }: StepGridProps) {
  const colors = useColors();
  const [size, onLayout] = useElementSize();
  const { isWide } = useWindowLayout();
  const labelWidth = useLabelWidth();
  const melodicRowIds = useDeepBeat(getMelodicRowIds);
  const hasMelodicRows = melodicRowIds.length > 0;
  const width = size.width - labelWidth - EDITOR_MARGIN;
  const { rowHeight, areMelodicRowsPinned } = layoutRows(
    size.height - HEADER_HEIGHT - (hasMelodicRows ? SECTION_GAP : 0),
    melodicRowIds.length,
    isWide ? EDITOR_TOUCH_TARGET : NARROW_ROW_HEIGHT,
  );
  const geometry = useMemo(() => ({ width, rowHeight }), [width, rowHeight]);
  const rowProps = { ...props, geometry, labelWidth };
  const scrollingRowIds: readonly RowId[] = areMelodicRowsPinned
    ? DRUM_ROW_IDS
    : [...DRUM_ROW_IDS, ...melodicRowIds];
  const scrollProps = useScrollToRow(
    scrollingRowIds.indexOf(props.selectedRowId),
    rowHeight,
  );

  const melodicRows = hasMelodicRows && (
    <View style={[styles.melodicRows, { borderColor: colors.divider }]}>
      <GridRows {...rowProps} rowIds={melodicRowIds} testID="melodic-grid" />
    </View>
  );

  return (
    <View testID="step-grid" onLayout={onLayout} style={styles.grid}>
      {width > 0 && (
        <View style={styles.content}>
          <View aria-hidden style={[styles.header, { marginLeft: labelWidth }]}>
            {BEAT_NUMBERS.map(number => (
              <Text
                key={number}
                variant="smallLabel"
                color="textSecondary"
                style={styles.beatNumber}
              >
                {number}
              </Text>
            ))}
          </View>
          <ScrollView
            {...scrollProps}
            persistentScrollbar
            style={styles.viewport}
          >
            <GridRows {...rowProps} rowIds={DRUM_ROW_IDS} testID="drum-grid" />
            {!areMelodicRowsPinned && melodicRows}
          </ScrollView>
          {areMelodicRowsPinned && melodicRows}
          <Playhead
            position={playheadPosition}
            barIndex={props.barIndex}
            left={labelWidth}
            width={width}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginBottom: SPACING.xs, overflow: 'hidden' },
  content: { flexShrink: 1 },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: EDITOR_MARGIN,
  },
  beatNumber: { flex: 1, paddingLeft: SPACING.xs / 2 },
  viewport: { flexGrow: 0 },
  melodicRows: { paddingTop: SECTION_GAP - HAIRLINE, borderTopWidth: HAIRLINE },
});

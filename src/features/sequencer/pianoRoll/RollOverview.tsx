import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Touchable } from '../../../components/Touchable';
import { useBeat } from '../../../context/useBeat';
import { SPACING } from '../../../theme';
import { AddRowButton } from '../AddRowButton';
import { GridRows } from '../grid/GridRows';
import { DrumSummaryCanvas } from '../grid/RowCanvases';
import { LabelText } from '../grid/RowLabel';
import { BarPlayhead, MARKER_HEIGHT } from '../Playhead';
import { getMelodicRowIds } from '../rows';
import type { CellActions } from '../useCellActions';

const ROW_HEIGHT = 32;

interface RollOverviewProps {
  labelWidth: number;
  width: number;
  actions: CellActions;
  playheadTick: SharedValue<number>;
  hasStepTargets: boolean;
  onShowDrums(): void;
}

/** The rows above the piano roll: the drums folded to one, then each instrument. */
export function RollOverview({
  labelWidth,
  width,
  playheadTick,
  onShowDrums,
  ...props
}: RollOverviewProps) {
  const rowIds = useBeat(useShallow(getMelodicRowIds));
  const geometry = useMemo(
    () => ({ labelWidth, width, rowHeight: ROW_HEIGHT }),
    [labelWidth, width],
  );
  return (
    <>
      <View style={styles.overview}>
        <Touchable
          aria-label="Drums"
          accessibilityHint="Shows the drum rows"
          testID="row-label-drums"
          onPress={onShowDrums}
          style={styles.drums}
        >
          <View style={{ width: labelWidth }}>
            <LabelText name="Drums" hasChevron />
          </View>
          <DrumSummaryCanvas geometry={geometry} />
        </Touchable>
        <GridRows
          {...props}
          rowIds={rowIds}
          geometry={geometry}
          testID="melodic-grid"
        />
        <BarPlayhead tick={playheadTick} left={labelWidth} width={width} />
      </View>
      <View style={[styles.addRow, { marginLeft: labelWidth }]}>
        <AddRowButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: MARKER_HEIGHT },
  addRow: { minHeight: SPACING.sm, flexDirection: 'row' },
  drums: { flexDirection: 'row' },
});

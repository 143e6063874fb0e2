import { Canvas } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Touchable } from '../../../components/Touchable';
import { useBeat } from '../../../context/useBeat';
import { useSection } from '../../../context/useSection';
import { getNotes } from '../../../core/beat';
import { startsInSpan } from '../../../core/rowEdits';
import { SPACING } from '../../../theme';
import { getBarSpan } from '../cellValues';
import type { GridGeometry } from '../grid/gridGeometry';
import { GridRows } from '../grid/GridRows';
import { LabelText } from '../grid/RowLabel';
import { DrumSummaryPicture } from '../grid/RowPictures';
import { BarPlayhead, MARKER_HEIGHT } from '../Playhead';
import { AddRowButton } from '../RowHeader';
import { getMelodicRowIds } from '../rows';
import type { CellActions } from '../useCellActions';
import { usePaints } from '../usePaints';
import { useSequencerState } from '../useSequencerState';

const ROW_HEIGHT = 32;

const DrumSummary = memo(function DrumSummaryView({
  geometry,
}: {
  geometry: GridGeometry;
}) {
  const paints = usePaints();
  const bar = getBarSpan(useSequencerState(state => state.barIndex));
  const hits = useSection(section => getNotes(section, 'drums')).filter(hit =>
    startsInSpan(hit, bar),
  );
  return (
    <Canvas style={{ width: geometry.width, height: geometry.rowHeight }}>
      <DrumSummaryPicture geometry={geometry} paints={paints} hits={hits} />
    </Canvas>
  );
});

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
          <DrumSummary geometry={geometry} />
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

import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useElementSize } from '../../../components/useElementSize';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import { useSection } from '../../../context/useSection';
import type { RowId } from '../../../core/rows';
import type { DrumVoiceId } from '../../../core/soundIds';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
  useFontScale,
  useWindowLayout,
} from '../../../theme';
import { BarPlayhead, MARKER_HEIGHT } from '../Playhead';
import { DRUM_ROW_IDS, getMelodicRowIds, listShownVoices } from '../rows';
import type { CellActions } from '../useCellActions';
import { useSequencerState } from '../useSequencerState';
import { layoutRows } from './gridGeometry';
import { GridRows } from './GridRows';
import { useRowScroll } from './useRowScroll';

const MELODIC_GAP = 6;
const NARROW_ROW_HEIGHT = 36;
/** Nine characters, the longest row name, at 100 % text size. */
const LABEL_TEXT_WIDTH = 60;
const LABEL_PADDING = 14;

/** The distance from the screen's left edge to the first column. */
export function useLabelWidth(): number {
  return Math.ceil(LABEL_TEXT_WIDTH * useFontScale()) + LABEL_PADDING;
}

/** A tall window has room for every drum, so it folds none. */
function useShownVoices(): readonly DrumVoiceId[] {
  const { isTall } = useWindowLayout();
  const foldState = useSequencerState(
    useShallow(({ rowId, pinnedVoices, areDrumsUnfolded }) => ({
      rowId,
      pinnedVoices,
      areDrumsUnfolded,
    })),
  );
  return useSection(
    useShallow(section =>
      isTall ? DRUM_ROW_IDS : listShownVoices(section, foldState),
    ),
  );
}

/** Once pressed it is a plain heading, so a second tap finds no cell under it. */
function MoreDrumsButton({
  shownVoices,
  rowHeight,
}: {
  shownVoices: readonly DrumVoiceId[];
  rowHeight: number;
}) {
  const { sequencerStore } = useApplication();
  const isUnfolded = useSequencerState(state => state.areDrumsUnfolded);
  const marginLeft = useLabelWidth();
  const count = DRUM_ROW_IDS.length - shownVoices.length;
  // Its text is centered like a row's label, so the list's edge does not cut it.
  const paddingBottom = Math.max(0, EDITOR_TOUCH_TARGET - rowHeight);
  return (
    <Touchable
      aria-expanded={isUnfolded}
      disabled={isUnfolded}
      onPress={() =>
        sequencerStore.setState({
          pinnedVoices: shownVoices,
          areDrumsUnfolded: true,
        })
      }
      style={[styles.moreDrums, { marginLeft, paddingBottom }]}
    >
      <Text variant="label" color={isUnfolded ? 'textSecondary' : 'foreground'}>
        {count === 1 ? '1 more drum' : `${count} more drums`}
      </Text>
      {!isUnfolded && <Icon name="chevronDown" size={18} />}
    </Touchable>
  );
}

interface StepGridProps {
  actions: CellActions;
  playheadTick: SharedValue<number>;
  hasStepTargets: boolean;
  /** One line of buttons below the rows. */
  footer?: ReactNode;
}

/** One bar of every row: the drums scroll, and the melodic rows stay below them. */
export function StepGrid({ playheadTick, footer, ...props }: StepGridProps) {
  const colors = useColors();
  const [size, onLayout] = useElementSize();
  const { isWide, isTall } = useWindowLayout();
  const labelWidth = useLabelWidth();
  const selectedRowId = useSequencerState(state => state.rowId);
  const isUnfolded = useSequencerState(state => state.areDrumsUnfolded);
  const melodicRowIds = useBeat(useShallow(getMelodicRowIds));
  const shownVoices = useShownVoices();
  const otherVoices = useMemo(
    () => DRUM_ROW_IDS.filter(voice => !shownVoices.includes(voice)),
    [shownVoices],
  );

  const width = size.width - labelWidth - EDITOR_MARGIN;
  const { rowHeight, areMelodicRowsPinned } = layoutRows(
    size.height -
      MARKER_HEIGHT -
      (melodicRowIds.length > 0 ? MELODIC_GAP : 0) -
      (footer ? EDITOR_TOUCH_TARGET : 0),
    melodicRowIds.length,
    isWide && !isTall ? EDITOR_TOUCH_TARGET : NARROW_ROW_HEIGHT,
  );
  const geometry = useMemo(
    () => ({ labelWidth, width, rowHeight }),
    [labelWidth, width, rowHeight],
  );
  const selectedRowIndex = (shownVoices as RowId[]).indexOf(selectedRowId);
  const { scrollProps, isScrolling } = useRowScroll(
    selectedRowIndex === -1 ? undefined : selectedRowIndex * rowHeight,
    rowHeight,
  );
  const rowProps = { ...props, geometry, isScrolling };

  const melodicRows = melodicRowIds.length > 0 && (
    <View style={[styles.melodicRows, { borderColor: colors.divider }]}>
      <GridRows
        {...rowProps}
        rowIds={melodicRowIds}
        isScrolling={areMelodicRowsPinned ? undefined : isScrolling}
        testID="melodic-grid"
      />
    </View>
  );

  return (
    <View testID="step-grid" onLayout={onLayout} style={styles.grid}>
      {width > 0 && (
        <View style={styles.rows}>
          <ScrollView {...scrollProps} persistentScrollbar style={styles.drums}>
            <GridRows {...rowProps} rowIds={shownVoices} testID="drum-grid" />
            {otherVoices.length > 0 && (
              <MoreDrumsButton
                shownVoices={shownVoices}
                rowHeight={rowHeight}
              />
            )}
            {isUnfolded && otherVoices.length > 0 && (
              <GridRows
                {...rowProps}
                rowIds={otherVoices}
                testID="more-drums"
              />
            )}
            {!areMelodicRowsPinned && melodicRows}
          </ScrollView>
          {areMelodicRowsPinned && melodicRows}
          <BarPlayhead tick={playheadTick} left={labelWidth} width={width} />
        </View>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  rows: { flexShrink: 1, paddingTop: MARKER_HEIGHT },
  drums: { flexGrow: 0 },
  moreDrums: {
    height: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  melodicRows: { paddingTop: MELODIC_GAP - HAIRLINE, borderTopWidth: HAIRLINE },
});

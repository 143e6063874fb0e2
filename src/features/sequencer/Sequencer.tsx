import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Hint } from '../../components/Hint';
import { useApplication } from '../../context/ApplicationContext';
import { useTabVisibility } from '../../context/TabVisibility';
import { useBeat } from '../../context/useBeat';
import { usePlayhead } from '../../context/usePlayhead';
import { useSection } from '../../context/useSection';
import { countNotes } from '../../core/beat';
import type { RowId } from '../../core/rows';
import { isDrumVoiceId } from '../../core/soundIds';
import { FOLDED_DRUMS } from '../../editor/sequencerStore';
import { EDITOR_MARGIN, EDITOR_TOUCH_TARGET, SPACING } from '../../theme';
import { useHint } from '../editor/useHint';
import { GroovesButton } from '../grooves/GroovesButton';
import { SectionStrip } from '../sections/SectionStrip';
import { AddRowButton, useCanAddRow } from './AddRowButton';
import { BarControls } from './BarControls';
import { StepButtons } from './grid/StepButtons';
import { StepGrid, useLabelWidth } from './grid/StepGrid';
import { PianoRollView } from './pianoRoll/PianoRollView';
import { ClearRowButton, RowHeader } from './RowHeader';
import { TimingControls } from './TimingControls';
import { Toolbar } from './Toolbar';
import { type CellActions, useCellActions } from './useCellActions';
import { useFollowEdits } from './useFollowEdits';
import { type SequencerLayout, useSequencerLayout } from './useSequencerLayout';
import { useSequencerState } from './useSequencerState';

interface GridViewProps {
  rowId: RowId;
  screenLayout: SequencerLayout;
  actions: CellActions;
  playheadTick: SharedValue<number>;
}

function GridView({
  rowId,
  screenLayout,
  actions,
  playheadTick,
}: GridViewProps) {
  const { isCompact, isShort, isNarrow, isScreenReaderEnabled } = screenLayout;
  const indentWidth = useLabelWidth() - EDITOR_MARGIN;
  const hint = useHint('stepLongPress');
  const isEmpty = useSection(section => countNotes(section) === 0);
  const hasStepButtons = isScreenReaderEnabled || !isShort;
  const hasFooter = useCanAddRow() && !isShort;
  const groovesButton = isEmpty ? (
    <GroovesButton isAbbreviated={!hasFooter} />
  ) : undefined;

  return (
    <>
      <StepGrid
        actions={actions}
        playheadTick={playheadTick}
        hasStepTargets={!hasStepButtons}
        footer={
          hasFooter && (
            <Toolbar>
              <View style={[styles.addRow, { paddingLeft: indentWidth }]}>
                <AddRowButton />
              </View>
              {groovesButton}
            </Toolbar>
          )
        }
      />
      {hint.isVisible && !isCompact && (
        <Hint
          message="Drag to paint. Hold a step for rolls and pitch."
          onDismiss={hint.dismissHint}
          style={styles.hint}
        />
      )}
      <RowHeader
        rowId={rowId}
        drumControl={hasFooter ? undefined : groovesButton}
      >
        {isCompact && <TimingControls style={styles.inlineTiming} />}
        {isShort && <AddRowButton isAbbreviated />}
        {!isShort && !isNarrow && <ClearRowButton rowId={rowId} />}
      </RowHeader>
      {hasStepButtons && <StepButtons rowId={rowId} actions={actions} />}
      {!isCompact && (
        <Toolbar>
          <TimingControls />
        </Toolbar>
      )}
    </>
  );
}

/** It shares a row with the bar tabs, each in proportion to its number of buttons. */
function CompactStrip() {
  const buttonCount = useBeat(beat => beat.sections.length + 1);
  const flexBasis = buttonCount * EDITOR_TOUCH_TARGET;
  return <SectionStrip style={[styles.compactStrip, { flexBasis }]} />;
}

export function Sequencer() {
  const { sequencerStore } = useApplication();
  const screenLayout = useSequencerLayout();
  const { isCompact } = screenLayout;
  const rowId = useSequencerState(state => state.rowId);
  const isPianoRollOpen = useSequencerState(state => state.isPianoRollOpen);
  const props = {
    screenLayout,
    actions: useCellActions(),
    playheadTick: usePlayhead(),
  };
  useFollowEdits();
  // Leaving the tab folds the drums that are still unused.
  const tabVisibility = useTabVisibility();
  useEffect(
    () => tabVisibility.subscribe(() => sequencerStore.setState(FOLDED_DRUMS)),
    [tabVisibility, sequencerStore],
  );

  return (
    <View style={styles.screen}>
      {!isCompact && <SectionStrip style={styles.strip} />}
      <View style={styles.barRow}>
        {isCompact && <CompactStrip />}
        <BarControls playheadTick={props.playheadTick} />
      </View>
      {isPianoRollOpen && !isDrumVoiceId(rowId) ? (
        <PianoRollView instrumentId={rowId} {...props} />
      ) : (
        <GridView rowId={rowId} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  strip: { marginTop: SPACING.xs, marginHorizontal: EDITOR_MARGIN },
  barRow: { flexDirection: 'row', paddingHorizontal: EDITOR_MARGIN },
  compactStrip: { flexGrow: 1, flexShrink: 1, marginRight: SPACING.md },
  inlineTiming: { marginHorizontal: SPACING.md },
  addRow: { flexDirection: 'row' },
  hint: { marginHorizontal: EDITOR_MARGIN, marginVertical: SPACING.xs },
});

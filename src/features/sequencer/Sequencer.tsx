import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Hint } from '../../components/Hint';
import { useApplication } from '../../context/ApplicationContext';
import { useTabVisibility } from '../../context/TabVisibility';
import { usePlayhead } from '../../context/usePlayhead';
import { useSection } from '../../context/useSection';
import { countNotes } from '../../core/beat';
import type { RowId } from '../../core/rows';
import { isDrumVoiceId } from '../../core/soundIds';
import { FOLDED_DRUMS } from '../../editor/sequencerStore';
import { EDITOR_MARGIN, SPACING } from '../../theme';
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
      <Toolbar>
        {isCompact && <SectionStrip style={styles.compactStrip} />}
        <BarControls playheadTick={props.playheadTick} />
      </Toolbar>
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
  compactStrip: { flex: 1, marginRight: SPACING.md },
  inlineTiming: { marginHorizontal: SPACING.md },
  addRow: { flexDirection: 'row' },
  hint: { marginHorizontal: EDITOR_MARGIN, marginBottom: SPACING.xs },
});

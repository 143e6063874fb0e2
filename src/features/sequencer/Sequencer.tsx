import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Hint } from '../../components/Hint';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { hasSteps } from '../../core/beat';
import { isDrumVoiceId } from '../../core/soundIds';
import {
  EDITOR_MARGIN,
  HAIRLINE,
  SPACING,
  useColors,
  useWindowLayout,
} from '../../theme';
import { useHint } from '../editor/useHint';
import { usePlayhead } from '../editor/usePlayhead';
import { GroovesButton } from '../grooves/GroovesButton';
import { BarTabs, LengthSelector } from './BarControls';
import { AddRowButton, ClearRowButton } from './RowActions';
import { RowPanel } from './RowPanel';
import { getSelectionStore } from './selectionStore';
import { StepGrid, useLabelWidth } from './StepGrid';
import { TimingControls } from './TimingControls';
import { useCellActions } from './useCellActions';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

export function Sequencer() {
  const colors = useColors();
  const { isLandscape, isShort } = useWindowLayout();
  const indentWidth = useLabelWidth() - EDITOR_MARGIN;
  const hasRowPanel = useIsScreenReaderEnabled() || !(isShort || isLandscape);
  const hint = useHint('stepLongPress');
  const playheadPosition = usePlayhead();
  const isEmpty = useBeat(beat => !hasSteps(beat));
  const selectionStore = getSelectionStore(useApplication().editor);
  const rowId = useStore(selectionStore, state => state.rowId);
  const barIndex = useStore(selectionStore, state => state.barIndex);
  const actions = useCellActions();

  const barControls = (
    <>
      <BarTabs
        barIndex={barIndex}
        onChange={index => selectionStore.setState({ barIndex: index })}
        playheadPosition={playheadPosition}
      />
      <LengthSelector />
    </>
  );
  // The drum rows of an empty beat have nothing to clear, so the grooves take that space.
  const hasClearButton = !hasRowPanel && !(isEmpty && isDrumVoiceId(rowId));
  const contentButtons = (
    <View style={styles.contentButtons}>
      {hasClearButton && (
        <ClearRowButton rowId={rowId} isAbbreviated={isLandscape} />
      )}
      {isEmpty && (
        <GroovesButton isAbbreviated={isLandscape || hasClearButton} />
      )}
    </View>
  );

  return (
    <View style={styles.screen}>
      {!isLandscape && <View style={styles.line}>{barControls}</View>}
      <StepGrid
        barIndex={barIndex}
        selectedRowId={rowId}
        actions={actions}
        playheadPosition={playheadPosition}
      />
      {!isLandscape && (
        <View style={styles.rowControls}>
          <View style={[styles.indent, { width: indentWidth }]} />
          <AddRowButton />
          <View style={styles.spacer} />
          {contentButtons}
        </View>
      )}
      {hint.isVisible && (
        <Hint
          message="Hold a step for rolls, velocity and pitch."
          onDismiss={hint.dismiss}
          style={styles.hint}
        />
      )}
      {hasRowPanel && (
        <RowPanel rowId={rowId} barIndex={barIndex} actions={actions} />
      )}
      <View
        style={[
          styles.line,
          !hasRowPanel && [styles.toolbar, { borderColor: colors.divider }],
        ]}
      >
        {isLandscape && barControls}
        <TimingControls />
        {isLandscape && <AddRowButton isAbbreviated />}
        {isLandscape && contentButtons}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: EDITOR_MARGIN,
  },
  rowControls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: EDITOR_MARGIN,
  },
  // Aligns Add row with the first column, unless large text needs the room.
  indent: { flexShrink: 1 },
  spacer: { flex: 1, minWidth: SPACING.sm },
  contentButtons: { flexDirection: 'row', gap: SPACING.md },
  toolbar: { borderTopWidth: HAIRLINE },
  hint: { marginHorizontal: EDITOR_MARGIN, marginBottom: SPACING.xs },
});

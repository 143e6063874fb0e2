import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { useElementSize } from '../../../components/useElementSize';
import { useApplication } from '../../../context/ApplicationContext';
import type { InstrumentId } from '../../../core/soundIds';
import { EDITOR_MARGIN, EDITOR_TOUCH_TARGET, SPACING } from '../../../theme';
import { StepButtons } from '../grid/StepButtons';
import { useLabelWidth } from '../grid/StepGrid';
import { ClearRowButton, RowHeader } from '../RowHeader';
import { TimingControls } from '../TimingControls';
import { Toolbar } from '../Toolbar';
import type { CellActions } from '../useCellActions';
import type { SequencerLayout } from '../useSequencerLayout';
import { NoteButtons, NotePicker, NoteValues } from './NoteControls';
import { RollOverview } from './RollOverview';
import { RollSurface } from './RollSurface';
import { useLabelFont } from './useLabelFont';
import { usePianoRoll } from './usePianoRoll';

/** Fits the note's buttons in one line, beside the roll in landscape. */
const SIDE_PANEL_WIDTH = 292;

interface PianoRollViewProps {
  instrumentId: InstrumentId;
  screenLayout: SequencerLayout;
  actions: CellActions;
  playheadTick: SharedValue<number>;
}

/** One instrument's notes. A screen reader gets its steps and a note picker for the canvas. */
export function PianoRollView({
  instrumentId,
  screenLayout,
  actions,
  playheadTick,
}: PianoRollViewProps) {
  const { sequencerStore } = useApplication();
  const { isShort, isCompact, isNarrow, isScreenReaderEnabled } = screenLayout;
  const rollEditor = usePianoRoll(instrumentId);
  const { roll, selectedNote } = rollEditor;
  const labelFont = useLabelFont();
  const [size, onLayout] = useElementSize();
  const labelWidth = useLabelWidth();
  const width = Math.max(0, size.width - labelWidth - EDITOR_MARGIN);
  const { height } = size;
  const layout = useMemo(
    () => ({ ...roll, labelWidth, width, height }),
    [roll, labelWidth, width, height],
  );

  const backButton = (
    <IconButton
      icon="chevronLeft"
      label="All rows"
      size={EDITOR_TOUCH_TARGET}
      onPress={() => sequencerStore.setState({ isPianoRollOpen: false })}
      style={styles.backButton}
    />
  );
  const header = (
    <RowHeader rowId={instrumentId} backButton={isShort && backButton}>
      {!isShort && !isNarrow && <ClearRowButton rowId={instrumentId} />}
    </RowHeader>
  );

  return (
    <View style={[styles.view, isCompact && styles.compactView]}>
      {!isShort && (
        <RollOverview
          labelWidth={labelWidth}
          width={width}
          actions={actions}
          playheadTick={playheadTick}
          hasStepTargets={!isScreenReaderEnabled}
          onShowDrums={() =>
            sequencerStore.setState({ rowId: 'kick', isPianoRollOpen: false })
          }
        />
      )}
      {!isCompact && header}
      <View testID="piano-roll-frame" onLayout={onLayout} style={styles.roll}>
        {isScreenReaderEnabled ? (
          <>
            <StepButtons rowId={instrumentId} actions={actions} />
            <NotePicker rollEditor={rollEditor} />
          </>
        ) : (
          width > 0 && (
            <RollSurface
              key={rollEditor.rollKey}
              layout={layout}
              labelFont={labelFont}
              rollEditor={rollEditor}
              playheadTick={playheadTick}
            />
          )
        )}
      </View>
      <View style={isCompact ? styles.sidePanel : styles.bottomPanel}>
        {isCompact && header}
        <Toolbar>
          <NoteButtons rollEditor={rollEditor} />
        </Toolbar>
        <Toolbar>
          {selectedNote ? (
            <NoteValues
              rollEditor={rollEditor}
              note={selectedNote}
              isStacked={isCompact}
            />
          ) : (
            <TimingControls isStacked={isCompact} />
          )}
        </Toolbar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  compactView: { flexDirection: 'row' },
  // Aligns the chevron, rather than its touch target, with the margin.
  backButton: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  roll: { flex: 1, overflow: 'hidden' },
  bottomPanel: { marginTop: SPACING.sm },
  sidePanel: { width: SIDE_PANEL_WIDTH, marginLeft: -EDITOR_MARGIN },
});

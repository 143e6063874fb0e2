import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { getStepCount, MIDI_NOTE_RANGE } from '../../core/beat';
import { choosePitch } from '../../core/cellEdits';
import { clamp } from '../../core/math';
import { getMidiNote, getOctave } from '../../core/pitch';
import { SEMITONES_PER_OCTAVE } from '../../core/scales';
import { getDefaultVoice } from '../../core/stepEdits';
import type { UndoGroup } from '../../editor/beatEditor';
import type { RootRoutes } from '../../navigation/routes';
import { getTrackName } from '../../sounds/catalog';
import { PAGE_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { OctaveKeyboard } from '../keys/OctaveKeyboard';
import { ScaleLockButton } from '../keys/ScaleLockButton';
import { useBeatSummary } from '../library/useBeatSummary';
import {
  AddOrRemoveRow,
  IndexRow,
  StepperRow,
  VelocityRow,
} from './CellEditorRows';
import {
  formatCellLabel,
  formatNoteNames,
  formatStepCount,
} from './cellValues';
import { useCellEditor } from './useCellEditor';

/** The keyboard of the top octave ends on the highest note. */
const OCTAVE_RANGE = {
  min: getOctave(MIDI_NOTE_RANGE.min),
  max: getOctave(MIDI_NOTE_RANGE.max) - 1,
};
const SHORT_KEYBOARD_HEIGHT = 104;
/** Keeps the title on one line, so that the keys stay in position while a chord grows. */
const MAX_TITLE_LENGTH = 11;

function getKeyboardOctave(midiNote: number): number {
  return clamp(getOctave(midiNote), OCTAVE_RANGE);
}

/** Edits the pitch or chord, length and velocity of a melodic step. */
export function NoteEditorSheet({
  instrumentId,
  index,
}: RootRoutes['NoteEditor']) {
  const { editor } = useApplication();
  const { isShort } = useWindowLayout();
  const scaleLock = useBeat(beat => beat.scaleLock);
  const stepCount = useBeat(getStepCount);
  const cellEditor = useCellEditor({ trackKind: instrumentId }, index);
  const { cell, values, changeCell, playCell } = cellEditor;
  const { midiNotes } = values;
  const [lowestNote] = midiNotes;
  const isMonophonic = instrumentId === 'bass';

  const [keyboard, setKeyboard] = useState(() => ({
    index,
    octave: getKeyboardOctave(
      lowestNote ?? Number(getDefaultVoice(editor.getBeat(), cell.row)),
    ),
  }));
  const { octave } = keyboard;
  // Moving to another step brings its notes into view.
  if (keyboard.index !== cell.index) {
    setKeyboard({
      index: cell.index,
      octave: lowestNote === undefined ? octave : getKeyboardOctave(lowestNote),
    });
  }

  function selectNote(midiNote: number, group?: UndoGroup) {
    editor.apply(beat => choosePitch(beat, cell, midiNote), group);
    playCell();
  }

  /** A single note moves with the keyboard. A chord stays, so that it can span octaves. */
  function changeOctave(nextOctave: number, group: UndoGroup) {
    setKeyboard({ index: cell.index, octave: nextOctave });
    if (isMonophonic && lowestNote !== undefined) {
      const semitones = (nextOctave - octave) * SEMITONES_PER_OCTAVE;
      selectNote(clamp(lowestNote + semitones, MIDI_NOTE_RANGE), group);
    }
  }

  return (
    <BottomSheet>
      <SheetHeader
        label={formatCellLabel(getTrackName(instrumentId), cell.index)}
        title={formatNoteNames(midiNotes, MAX_TITLE_LENGTH) || 'No note'}
        detail={isMonophonic ? undefined : 'Tap keys for a chord'}
        summary={useBeatSummary()}
        closeLabel="Done"
      />
      <OctaveKeyboard
        lowestNote={getMidiNote(octave, 0)}
        selectedNotes={midiNotes}
        scaleLock={scaleLock}
        onSelect={selectNote}
        height={isShort ? SHORT_KEYBOARD_HEIGHT : undefined}
        style={styles.keyboard}
      />
      <IndexRow cellEditor={cellEditor} />
      <StepperRow
        label="Octave"
        value={octave}
        range={OCTAVE_RANGE}
        onChange={changeOctave}
      />
      <StepperRow
        label="Length"
        value={values.lengthInSteps}
        range={{ min: 1, max: stepCount }}
        formatValue={formatStepCount}
        onChange={(lengthInSteps, group) =>
          changeCell({ lengthInSteps }, group)
        }
        onChangeEnd={playCell}
      />
      <VelocityRow cellEditor={cellEditor} />
      <LabeledRow label="Scale">
        <ScaleLockButton
          scaleLock={scaleLock}
          hasLabel={false}
          style={styles.scaleButton}
        />
      </LabeledRow>
      <ClosingRule />
      <AddOrRemoveRow
        cellEditor={cellEditor}
        noun={midiNotes.length > 1 ? 'chord' : 'note'}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  keyboard: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.sm },
  scaleButton: { justifyContent: 'space-between' },
});

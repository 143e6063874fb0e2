import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../../components/ActionRow';
import { BottomSheet } from '../../../components/BottomSheet';
import { ClosingRule } from '../../../components/LabeledRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import { useBeatSummary } from '../../../context/useBeatSummary';
import { choosePitch, getDefaultPitch } from '../../../core/edits/cellEdits';
import { formatCount } from '../../../core/text/formatCount';
import { clamp } from '../../../core/math';
import { MIDI_NOTE_RANGE, type Note } from '../../../core/notes';
import { getMidiNote, getOctave } from '../../../core/harmony/pitch';
import { startsInSpan } from '../../../core/edits/spanNotes';
import { SEMITONES_PER_OCTAVE } from '../../../core/harmony/scales';
import { TRACK_PROPERTIES } from '../../../core/sound';
import type { UndoGroup } from '../../../editor/beatEditor';
import type { RootRoutes } from '../../../navigation/routes';
import { PAGE_MARGIN, SPACING, useWindowLayout } from '../../../theme';
import { OctaveKeyboard } from '../../keys/OctaveKeyboard';
import { formatNoteNames } from '../cellValues';
import { IndexRow, StepperRow, VelocityRow } from './CellEditorRows';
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

/** Sets a step's pitch by key, and changes a chord as one. The piano roll edits single notes. */
export function NoteEditorSheet({
  instrumentId,
  index: initialIndex,
}: RootRoutes['NoteEditor']) {
  const { editor, sequencerStore } = useApplication();
  const { isShort } = useWindowLayout();
  const scaleLock = useBeat(beat => beat.scaleLock);
  const cellEditor = useCellEditor({ trackKind: instrumentId }, initialIndex);
  const { cell, index, onsetIndex, notes, values } = cellEditor;
  const { midiNotes } = values;
  const [lowestNote] = midiNotes;
  const { isMonophonic } = TRACK_PROPERTIES[instrumentId];
  const isEmpty = notes.length === 0;
  const isHeld = onsetIndex !== index;
  /** When a cell's only key is exchanged for another, the new note takes this one's values. */
  const previousNoteRef = useRef<Note>(undefined);

  const [keyboard, setKeyboard] = useState(() => ({
    index,
    octave: getKeyboardOctave(
      lowestNote ??
        getDefaultPitch(editor.getBeat(), cell.sectionId, instrumentId),
    ),
  }));
  const { octave } = keyboard;
  // Moving to another step brings its notes into view.
  if (keyboard.index !== index) {
    setKeyboard({
      index,
      octave: lowestNote === undefined ? octave : getKeyboardOctave(lowestNote),
    });
  }

  function selectKey(midiNote: number, group?: UndoGroup) {
    const previousNote = [notes[0], previousNoteRef.current].find(
      note => note && startsInSpan(note, cell),
    );
    previousNoteRef.current = previousNote;
    editor.apply(
      beat => choosePitch(beat, cell, midiNote, previousNote),
      group,
    );
    sequencerStore.setState({
      notePosition: { tick: previousNote?.tick ?? cell.tick, midiNote },
    });
    cellEditor.playCell(cell);
  }

  /** A single note moves with the keyboard. A chord stays, so that it can span octaves. */
  function changeOctave(nextOctave: number, group: UndoGroup) {
    setKeyboard({ index, octave: nextOctave });
    if (isMonophonic && !isHeld && lowestNote !== undefined) {
      const semitones = (nextOctave - octave) * SEMITONES_PER_OCTAVE;
      selectKey(clamp(lowestNote + semitones, MIDI_NOTE_RANGE), group);
    }
  }

  const instruction = isMonophonic ? 'Tap a key' : 'Tap keys for a chord';
  return (
    <BottomSheet>
      <SheetHeader
        label={cellEditor.label}
        title={
          formatNoteNames(midiNotes, scaleLock, MAX_TITLE_LENGTH) || 'No note'
        }
        detail={isHeld ? `Held from step ${onsetIndex + 1}` : instruction}
        summary={useBeatSummary()}
        closeLabel="Done"
      />
      <OctaveKeyboard
        lowestNote={getMidiNote(octave, 0)}
        selectedNotes={isHeld ? [] : midiNotes}
        scaleLock={scaleLock}
        onSelect={selectKey}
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
      {!isMonophonic && (
        <View aria-hidden={isEmpty} style={isEmpty && styles.disabledRows}>
          <StepperRow
            label="Length"
            value={values.lengthInSteps}
            range={{ min: 1, max: cellEditor.stepCount }}
            formatValue={stepCount => formatCount(stepCount, 'step')}
            onChange={(stepCount, group) =>
              cellEditor.changeCell(
                { durationTicks: stepCount * cell.tickCount },
                group,
              )
            }
            onChangeEnd={() => cellEditor.playCell()}
          />
          <VelocityRow cellEditor={cellEditor} />
        </View>
      )}
      <ClosingRule />
      <ActionRow
        isDestructive
        title={midiNotes.length > 1 ? 'Remove chord' : 'Remove note'}
        disabled={isEmpty}
        onPress={cellEditor.removeCell}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // They keep their space, so that the keys stay in position when the first note is added.
  disabledRows: { opacity: 0.35, pointerEvents: 'none' },
  keyboard: { marginHorizontal: PAGE_MARGIN, marginVertical: SPACING.sm },
});

import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import type { IconName } from '../../../components/Icon';
import { RepeatButton } from '../../../components/RepeatButton';
import { Slider } from '../../../components/Slider';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import {
  getDurationTicks,
  type PitchedNote,
  VELOCITY_RANGE,
} from '../../../core/notes';
import {
  nudgeNote,
  type PianoRoll,
  resizeNote,
  setNoteGlide,
} from '../../../core/edits/pianoRollEdits';
import { TRACK_PROPERTIES } from '../../../core/sound';
import type { UndoGroup } from '../../../editor/beatEditor';
import {
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
} from '../../../theme';
import { describeNote } from '../cellValues';
import type { PianoRollEditor } from './usePianoRoll';

/** Undefined when the note cannot change that way. */
type NoteChange = (
  roll: PianoRoll,
  note: PitchedNote,
) => PitchedNote | undefined;

function createResize(stepCount: 1 | -1): NoteChange {
  return (roll, note) => {
    const resizedNote = resizeNote(roll, note, stepCount);
    return getDurationTicks(resizedNote) === getDurationTicks(note)
      ? undefined
      : resizedNote;
  };
}

function createNudge(
  axis: 'stepCount' | 'rowCount',
  direction: 1 | -1,
): NoteChange {
  return (roll, note) => nudgeNote(roll, note, axis, direction);
}

const NOTE_BUTTONS: [IconName, string, NoteChange][] = [
  ['chevronLeft', 'Move note earlier', createNudge('stepCount', -1)],
  ['chevronRight', 'Move note later', createNudge('stepCount', 1)],
  ['chevronUp', 'Move note up', createNudge('rowCount', -1)],
  ['chevronDown', 'Move note down', createNudge('rowCount', 1)],
  ['shorten', 'Shorten note', createResize(-1)],
  ['lengthen', 'Lengthen note', createResize(1)],
];

interface NoteControlsProps {
  rollEditor: PianoRollEditor;
}

/** Moves, resizes and deletes the selected note. */
export function NoteButtons({ rollEditor }: NoteControlsProps) {
  const { roll, selectedNote: note } = rollEditor;
  const borderColor = useColors().border;

  function applyChange(editedNote: PitchedNote, group: UndoGroup) {
    if (note && rollEditor.changeNote(note, editedNote, group)) {
      rollEditor.playNote(editedNote);
      if (editedNote.tick !== note.tick) {
        rollEditor.showNote(editedNote);
      }
    }
  }

  return (
    <>
      <View style={styles.buttons}>
        {NOTE_BUTTONS.map(([icon, label, changeNote]) => {
          const editedNote = note && changeNote(roll, note);
          return (
            <RepeatButton
              key={icon}
              icon={icon}
              label={label}
              size={EDITOR_TOUCH_TARGET}
              disabled={editedNote === undefined}
              onStep={group => editedNote && applyChange(editedNote, group)}
              style={[styles.button, { borderColor }]}
            />
          );
        })}
      </View>
      <TextButton
        label="Delete"
        aria-label="Delete note"
        size={EDITOR_TOUCH_TARGET}
        disabled={note === undefined}
        onPress={() => note && rollEditor.deleteNote(note)}
      />
    </>
  );
}

interface NoteValuesProps extends NoteControlsProps {
  note: PitchedNote;
  /** Puts Glide below the slider, in a narrow panel. */
  isStacked: boolean;
}

/** The velocity and the glide of `note`. They take the free width of their line. */
export function NoteValues({ rollEditor, note, isStacked }: NoteValuesProps) {
  const { editor } = useApplication();
  const { roll, changeNote, playNote } = rollEditor;

  function changeGlide(glide: boolean) {
    const sectionId = editor.getSection().id;
    if (
      editor.apply(beat =>
        setNoteGlide(beat, sectionId, roll.instrumentId, note, glide),
      )
    ) {
      playNote(note);
    }
  }

  return (
    <View style={[styles.values, isStacked && styles.stack]}>
      <Text variant="label" color="textSecondary" aria-hidden>
        Velocity
      </Text>
      <Slider
        label="Velocity"
        value={Math.round(note.velocity)}
        range={VELOCITY_RANGE}
        onChange={(velocity, group) =>
          changeNote(note, { ...note, velocity }, group)
        }
        onChangeEnd={velocity => playNote({ ...note, velocity })}
        size={EDITOR_TOUCH_TARGET}
        valueWidth={32}
        style={isStacked ? styles.stackedSlider : styles.slider}
      />
      {TRACK_PROPERTIES[roll.instrumentId].canGlide && (
        <Checkbox
          label="Glide"
          isChecked={note.glide ?? false}
          onChange={changeGlide}
          size={EDITOR_TOUCH_TARGET}
          style={!isStacked && styles.glide}
        />
      )}
    </View>
  );
}

/** Selects the notes in turn for a screen reader, and announces the selected one. */
export function NotePicker({ rollEditor }: NoteControlsProps) {
  const { roll, selectedNote } = rollEditor;
  const scaleLock = useBeat(beat => beat.scaleLock);
  const notes = [...roll.notes].sort(
    (a, b) => a.tick - b.tick || a.midiNote - b.midiNote,
  );
  const description =
    selectedNote && describeNote(selectedNote, roll.gridTicks, scaleLock);
  useAnnouncement(description);

  function selectNote(noteNumber: number) {
    const note = notes[noteNumber - 1];
    if (note !== undefined) {
      rollEditor.showNote(note);
      rollEditor.playNote(note);
    }
  }

  return (
    <Stepper
      label="Selected note"
      value={selectedNote ? notes.indexOf(selectedNote) + 1 : 0}
      range={{ min: selectedNote ? 1 : 0, max: notes.length }}
      formatValue={noteNumber =>
        noteNumber > 0 ? `Note ${noteNumber} of ${notes.length}` : 'No note'
      }
      onChange={selectNote}
      size={EDITOR_TOUCH_TARGET}
      valueWidth={160}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  // Adjacent buttons share a border.
  button: { borderWidth: HAIRLINE, marginRight: -HAIRLINE },
  values: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  stack: { flexWrap: 'wrap' },
  stackedSlider: { flexGrow: 1, flexBasis: '60%' },
  slider: { flex: 1 },
  glide: { marginLeft: SPACING.sm },
  picker: { justifyContent: 'center' },
});

import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { OptionSelector } from '../../components/OptionSelector';
import { Text } from '../../components/Text';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import {
  DEFAULT_CHORD_SCALE,
  listScaleChords,
} from '../../core/harmony/chords';
import { TRACK_PROPERTIES } from '../../core/sound';
import { convertTicksToSeconds, TICKS_PER_BAR } from '../../core/ticks';
import { INSTRUMENTS } from '../../sounds/catalog';
import { EDITOR_TOUCH_TARGET, SPACING, useWindowLayout } from '../../theme';
import { useRecorderState } from '../editor/useRecorderState';
import { CHORD_PAD_INSET, ChordFace } from './ChordFace';
import { createChordKeys } from './chordKeys';
import { getChordAccessibleName } from './keyNames';
import { KeyView } from './KeyView';
import { useKeyboardInstrument } from './useKeyboardInstrument';
import { useKeyboardOctave } from './useKeyboardOctave';
import { useKeyTouches } from './useKeyTouches';

const SIZE_OPTIONS = [
  { value: 'triad', label: 'Triad' },
  { value: 'seventh', label: '7th', accessibleName: 'Seventh' },
  { value: 'ninth', label: '9th', accessibleName: 'Ninth' },
] as const;

/** The eight chords of the beat's scale, and their size. */
export function ChordPads() {
  const { editor, recorder } = useApplication();
  const { isLandscape } = useWindowLayout();
  const { lowestNote } = useKeyboardOctave();
  const instrumentId = useKeyboardInstrument();
  const { isMonophonic } = TRACK_PROPERTIES[instrumentId];
  const scaleLock = useBeat(beat => beat.scaleLock) ?? DEFAULT_CHORD_SCALE;
  const selectedSize = useRecorderState('chordSize');
  const chordSize = isMonophonic ? 'triad' : selectedSize;
  const [size, onLayout] = useElementSize();
  const keys = useMemo(
    () =>
      createChordKeys(
        listScaleChords(scaleLock, chordSize),
        { columnCount: isLandscape ? 4 : 2, lowestNote, isMonophonic },
        size,
      ),
    [scaleLock, chordSize, isLandscape, lowestNote, isMonophonic, size],
  );
  const { gesture, touchedKeys, pressFor } = useKeyTouches(
    keys,
    (pointerId, key, touchTimeMs) =>
      recorder.pressChord(pointerId, key.midiNotes, touchTimeMs),
  );
  const getBarMs = () =>
    convertTicksToSeconds(TICKS_PER_BAR, editor.getBeat().bpm) * 1000;

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <GestureDetector gesture={gesture}>
        <View testID="chord-pads" onLayout={onLayout} style={styles.surface}>
          {keys.map((key, index) => (
            <KeyView
              key={index}
              keyId={index}
              area={key}
              touchedKeys={touchedKeys}
              renderFace={isActive => (
                <ChordFace chordKey={key} isActive={isActive} />
              )}
              onActivate={() => pressFor(key, getBarMs())}
              aria-label={getChordAccessibleName(key)}
              testID={`chord-${index}`}
            />
          ))}
        </View>
      </GestureDetector>
      {isMonophonic ? (
        <Text
          variant="caption"
          color="textSecondary"
          style={[styles.note, isLandscape && styles.noteColumn]}
        >
          {INSTRUMENTS[instrumentId].name} plays the root of each chord.
        </Text>
      ) : (
        <OptionSelector
          label="Chord size"
          options={SIZE_OPTIONS}
          value={chordSize}
          onChange={value => recorder.setOptions({ chordSize: value })}
          size={EDITOR_TOUCH_TARGET}
          style={isLandscape && styles.sizeColumn}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.md },
  surface: { flex: 1, margin: -CHORD_PAD_INSET },
  note: { paddingVertical: 13 },
  noteColumn: { width: 88, alignSelf: 'center' },
  sizeColumn: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignSelf: 'center',
  },
});

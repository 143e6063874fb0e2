import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useElementSize } from '../../components/useElementSize';
import { snapToScale } from '../../core/harmony/pitch';
import type { ScaleLock } from '../../core/harmony/scales';
import { layoutKeys } from './keyboardLayout';
import { getKeyStyle, KeyFace } from './KeyFace';
import { getKeyAccessibleName } from './keyNames';

interface OctaveKeyboardProps {
  /** The MIDI note of a C. The keys run up to the next C. */
  lowestNote: number;
  selectedNotes: readonly number[];
  scaleLock: ScaleLock | undefined;
  /** A key outside the scale selects the nearest note in it. */
  onSelect(midiNote: number): void;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** One octave of keys for choosing notes. */
export function OctaveKeyboard({
  lowestNote,
  selectedNotes,
  scaleLock,
  onSelect,
  height = 150,
  style,
}: OctaveKeyboardProps) {
  const [{ width }, onLayout] = useElementSize();
  const frames = layoutKeys(
    { lowestNote, rowCount: 1, octavesPerRow: 1 },
    { width, height },
  );

  return (
    <View onLayout={onLayout} style={[{ height }, style]}>
      {frames.map(frame => {
        const { midiNote } = frame;
        const isSelected = selectedNotes.includes(midiNote);
        // A selected note outside the scale is not snapped, so that it can be deselected.
        const note = isSelected ? midiNote : snapToScale(midiNote, scaleLock);
        return (
          <Touchable
            key={midiNote}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={getKeyAccessibleName(midiNote, scaleLock)}
            testID={`note-key-${midiNote}`}
            onPress={() => onSelect(note)}
            style={getKeyStyle(frame)}
          >
            <KeyFace
              midiNote={frame.midiNote}
              isSharp={frame.isSharp}
              rowIndex={frame.rowIndex}
              scaleLock={scaleLock}
              activeNote={isSelected ? midiNote : undefined}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

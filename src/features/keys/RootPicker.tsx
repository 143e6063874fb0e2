import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPitchClassName } from '../../core/harmony/pitch';
import {
  isNoteInScale,
  type ScaleLock,
  SEMITONES_PER_OCTAVE,
} from '../../core/harmony/scales';
import { HAIRLINE, TOUCH_TARGET, useColors } from '../../theme';
import { spellAccidentals } from './keyNames';

interface RootPickerProps {
  scaleLock: ScaleLock | undefined;
  onChange(root: number): void;
}

/** The twelve pitch classes, with the root inverted and the scale's other notes shaded. */
export function RootPicker({ scaleLock, onChange }: RootPickerProps) {
  const colors = useColors();

  function renderOption(pitchClass: number) {
    // Each option is spelled as it would be as the root.
    const name = formatPitchClassName(
      pitchClass,
      scaleLock && { ...scaleLock, root: pitchClass },
    );
    const isRoot = pitchClass === scaleLock?.root;
    const isInScale = isNoteInScale(pitchClass, scaleLock);
    const shade = isInScale ? colors.divider : colors.background;
    const textColor = isInScale ? 'foreground' : 'textSecondary';
    return (
      <Touchable
        key={pitchClass}
        role="radio"
        aria-checked={isRoot}
        aria-label={spellAccidentals(name)}
        onPress={() => onChange(pitchClass)}
        style={styles.target}
      >
        <View
          style={[
            styles.cell,
            {
              backgroundColor: isRoot ? colors.foreground : shade,
              borderColor: isRoot ? colors.foreground : colors.divider,
            },
          ]}
        >
          <Text variant="action" color={isRoot ? 'background' : textColor}>
            {name}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Root" style={styles.grid}>
      {Array.from({ length: SEMITONES_PER_OCTAVE }, (_, pitchClass) =>
        renderOption(pitchClass),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  target: { width: '25%', height: TOUCH_TARGET, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
});

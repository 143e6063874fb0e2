import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { HAIRLINE, SPACING, useColors, useFontScale } from '../../theme';
import type { ChordKey } from './chordKeys';
import { listSoundingNames } from './keyNames';

/** Half the gap between two pads. */
export const CHORD_PAD_INSET = 3;
/** A pad below either size, at normal text, takes the smaller name. */
const MIN_REGULAR_HEIGHT = 72;
const MIN_REGULAR_WIDTH_PER_CHARACTER = 22;

export function ChordFace({
  chordKey,
  isActive,
}: {
  chordKey: ChordKey;
  isActive: boolean;
}) {
  const colors = useColors();
  const fontScale = useFontScale();
  const { chord, width, height } = chordKey;
  const isSmall =
    height < MIN_REGULAR_HEIGHT * fontScale ||
    width < chord.name.length * MIN_REGULAR_WIDTH_PER_CHARACTER * fontScale;
  const detailColor = isActive ? 'background' : 'textSecondary';
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        {
          backgroundColor: isActive ? colors.foreground : colors.surface,
          borderColor: isActive ? colors.foreground : colors.border,
        },
      ]}
    >
      <Text
        variant={isSmall ? 'action' : 'title'}
        color={isActive ? 'background' : 'foreground'}
        maxFontSizeMultiplier={isSmall ? 1 : undefined}
      >
        {chord.name}
      </Text>
      <Text
        variant="smallLabel"
        color={detailColor}
        numberOfLines={1}
        style={styles.notes}
      >
        {listSoundingNames(chordKey).join(' ')}
      </Text>
      <Text
        variant="caption"
        color={detailColor}
        maxFontSizeMultiplier={1}
        style={styles.numeral}
      >
        {chord.numeral}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    justifyContent: 'center',
    margin: CHORD_PAD_INSET,
    paddingHorizontal: 12,
    borderWidth: HAIRLINE,
  },
  // Capitals would turn the flat sign into a B.
  notes: { textTransform: 'none' },
  numeral: { position: 'absolute', top: SPACING.xs, right: SPACING.sm },
});

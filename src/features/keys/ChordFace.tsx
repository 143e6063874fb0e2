import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { clamp } from '../../core/math';
import {
  HAIRLINE,
  SPACING,
  TYPOGRAPHY,
  useColors,
  useFontScale,
} from '../../theme';
import type { ChordKey } from './chordKeys';
import { listSoundingNames } from './keyNames';

/** Half the gap between two pads. */
export const CHORD_PAD_INSET = 3;
const NAME_PADDING = 26;
/** At normal text size. */
const NUMERAL_WIDTH = 30;
/** The average width of a character of a chord's name, as a ratio of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** At normal text size, a shorter pad leaves out its notes. */
const MIN_TWO_LINE_HEIGHT = 58;
/** A tablet's pad, which has a larger name. */
const MIN_LARGE_HEIGHT = 160;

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
  const variant = height >= MIN_LARGE_HEIGHT ? 'display' : 'title';
  const fittingSize =
    (width - NAME_PADDING - NUMERAL_WIDTH * fontScale) /
    (chord.name.length * CHARACTER_WIDTH_RATIO);
  const fontSize = clamp(fittingSize / fontScale, {
    min: TYPOGRAPHY.smallLabel.fontSize,
    max: TYPOGRAPHY[variant].fontSize,
  });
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
        variant={variant}
        color={isActive ? 'background' : 'foreground'}
        numberOfLines={1}
        style={{ fontSize }}
      >
        {chord.name}
      </Text>
      {height >= MIN_TWO_LINE_HEIGHT * fontScale && (
        <Text
          variant="smallLabel"
          color={detailColor}
          numberOfLines={1}
          style={styles.notes}
        >
          {listSoundingNames(chordKey).join(' ')}
        </Text>
      )}
      <Text variant="caption" color={detailColor} style={styles.numeral}>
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

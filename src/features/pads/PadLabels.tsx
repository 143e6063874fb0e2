import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Size } from '../../components/useElementSize';
import { TYPOGRAPHY, useFontScale } from '../../theme';
import { getPadInset } from './padArtwork';
import type { PadFace } from './padFaces';
import { getPadFrame } from './padLayout';

/** The longest label of a kit's sound. A longer one ends in an ellipsis. */
const LABEL_LENGTH = 9;
/** The advance of IBM Plex Mono, in ems. */
const GLYPH_ADVANCE = 0.6;

interface PadLabelsProps {
  gridSize: Size;
  faces: readonly PadFace[];
}

/** Native text, because a sample's name can be in a script that the font lacks. */
export function PadLabels({ gridSize, faces }: PadLabelsProps) {
  const fontScale = useFontScale();
  const padSize = getPadFrame(gridSize, 0);
  const inset = getPadInset(padSize);
  const width = Math.max(0, padSize.width - 1.25 * inset);
  // Larger text grows only as far as the kit's labels still fit.
  const { fontSize: baseSize, letterSpacing } = TYPOGRAPHY.smallLabel;
  const fittingSize =
    (width / LABEL_LENGTH - letterSpacing * fontScale) / GLYPH_ADVANCE;
  const fontSize = Math.min(
    baseSize,
    Math.max(baseSize, fittingSize) / fontScale,
  );

  return faces.map(({ label, silence }, padIndex) => {
    const { x, y, height } = getPadFrame(gridSize, padIndex);
    const frame = {
      left: x + inset,
      top: y,
      width,
      height: height - inset / 2,
    };
    return (
      <View key={padIndex} aria-hidden style={[styles.column, frame]}>
        {silence === 'missing' && (
          <Text variant="smallLabel" style={[styles.missing, { fontSize }]}>
            Missing
          </Text>
        )}
        <Text
          variant="smallLabel"
          color="textSecondary"
          numberOfLines={1}
          style={[silence && styles.silent, { fontSize }]}
        >
          {label}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  missing: { marginVertical: 'auto' },
  silent: { textDecorationLine: 'line-through' },
});

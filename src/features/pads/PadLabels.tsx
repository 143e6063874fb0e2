import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '../../components/Text';
import type { Size } from '../../components/useElementSize';
import { type ColorName, getFittingLabelSize, useFontScale } from '../../theme';
import { getPadInset } from './padArtwork';
import type { PadFace } from './padFaces';
import type { PadHighlight } from './padHighlights';
import { getPadFrame } from './padLayout';

/** The longest label of a kit's sound. A longer one ends in an ellipsis. */
const LABEL_LENGTH = 9;

interface PadLabelsProps {
  gridSize: Size;
  faces: readonly PadFace[];
  highlights?: readonly PadHighlight[];
}

/** Shows its children over the label while the pad is inverted. */
function LitLabel({
  highlight,
  children,
}: PropsWithChildren<{ highlight: PadHighlight }>) {
  const { opacity } = highlight;
  const visibility = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.lit, visibility]}>{children}</Animated.View>
  );
}

/** Native text, because a sample's name can be in a script that the font lacks. */
export function PadLabels({ gridSize, faces, highlights }: PadLabelsProps) {
  const fontScale = useFontScale();
  const padSize = getPadFrame(gridSize, 0);
  const inset = getPadInset(padSize);
  const width = Math.max(0, padSize.width - 1.25 * inset);
  const fontSize = getFittingLabelSize(width, LABEL_LENGTH, fontScale);

  return faces.map(({ label, silence }, padIndex) => {
    const { x, y, height } = getPadFrame(gridSize, padIndex);
    const frame = {
      left: x + inset,
      top: y,
      width,
      height: height - inset / 2,
    };
    const highlight = highlights?.[padIndex];
    const renderLabel = (color: ColorName) => (
      <Text
        variant="smallLabel"
        color={color}
        numberOfLines={1}
        style={[silence && styles.silent, { fontSize }]}
      >
        {label}
      </Text>
    );
    return (
      <View key={padIndex} aria-hidden style={[styles.column, frame]}>
        {silence === 'missing' && (
          <Text variant="smallLabel" style={[styles.missing, { fontSize }]}>
            Missing
          </Text>
        )}
        {renderLabel('textSecondary')}
        {highlight && (
          <LitLabel highlight={highlight}>{renderLabel('background')}</LitLabel>
        )}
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
  lit: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  missing: { marginVertical: 'auto' },
  silent: { textDecorationLine: 'line-through' },
});

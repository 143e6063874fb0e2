import { Canvas, Picture, Rect, useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Size } from '../../components/useElementSize';
import { VELOCITY_RANGE } from '../../core/notes';
import type { KitId } from '../../core/soundIds';
import { TYPOGRAPHY, useColors, useFontScale } from '../../theme';
import { createPadPicture } from './padArtwork';
import type { PadHighlight } from './padHighlights';
import { getPadFrame, type PadFrame } from './padLayout';

const LABEL_FONT = require('../../../assets/fonts/IBMPlexMono-Regular.ttf');
const VELOCITY_BAR_WIDTH = 4;

interface HighlightProps {
  frame: PadFrame;
  highlight: PadHighlight;
  barColor: string;
}

function Highlight({ frame, highlight, barColor }: HighlightProps) {
  const { opacity, velocity } = highlight;
  const barRect = useDerivedValue(() => {
    const height = (frame.height * velocity.get()) / VELOCITY_RANGE.max;
    return {
      x: frame.x + frame.width - VELOCITY_BAR_WIDTH,
      y: frame.y + frame.height - height,
      width: VELOCITY_BAR_WIDTH,
      height,
    };
  });
  // The difference from white inverts the pad, its waveform and its label in either theme.
  return (
    <>
      <Rect {...frame} color="white" blendMode="difference" opacity={opacity} />
      <Rect rect={barRect} color={barColor} opacity={opacity} />
    </>
  );
}

interface PadCanvasProps {
  gridSize: Size;
  kitId: KitId;
  highlights: readonly PadHighlight[];
}

export function PadCanvas({ gridSize, kitId, highlights }: PadCanvasProps) {
  const colors = useColors();
  const fontScale = useFontScale();
  const font = useFont(LABEL_FONT, TYPOGRAPHY.smallLabel.fontSize * fontScale);
  const picture = useMemo(
    () => createPadPicture({ gridSize, kitId, colors, font }),
    [gridSize, kitId, colors, font],
  );
  return (
    <Canvas style={styles.canvas}>
      <Picture picture={picture} />
      {highlights.map((highlight, padIndex) => (
        <Highlight
          key={padIndex}
          frame={getPadFrame(gridSize, padIndex)}
          highlight={highlight}
          barColor={colors.textSecondary}
        />
      ))}
    </Canvas>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});

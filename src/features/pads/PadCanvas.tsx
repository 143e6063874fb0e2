import { Canvas, Picture, Rect } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { Size } from '../../components/useElementSize';
import { VELOCITY_RANGE } from '../../core/notes';
import { useColors } from '../../theme';
import { createPadPicture } from './padArtwork';
import type { PadFace } from './padFaces';
import type { PadHighlight } from './padHighlights';
import { PadLabels } from './PadLabels';
import { getPadFrame, type PadFrame } from './padLayout';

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
  // The difference from white inverts the pad and its waveform in either theme.
  return (
    <>
      <Rect {...frame} color="white" blendMode="difference" opacity={opacity} />
      <Rect rect={barRect} color={barColor} opacity={opacity} />
    </>
  );
}

interface PadCanvasProps {
  gridSize: Size;
  faces: readonly PadFace[];
  highlights?: readonly PadHighlight[];
}

export function PadCanvas({ gridSize, faces, highlights }: PadCanvasProps) {
  const colors = useColors();
  const picture = useMemo(
    () => createPadPicture(gridSize, faces, colors),
    [gridSize, faces, colors],
  );
  return (
    <>
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
        {highlights?.map((highlight, padIndex) => (
          <Highlight
            key={padIndex}
            frame={getPadFrame(gridSize, padIndex)}
            highlight={highlight}
            barColor={colors.textSecondary}
          />
        ))}
      </Canvas>
      <PadLabels gridSize={gridSize} faces={faces} highlights={highlights} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});

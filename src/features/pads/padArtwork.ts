import {
  createPicture,
  PaintStyle,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';

import { createPaint } from '../../components/createPaint';
import type { Size } from '../../components/useElementSize';
import { type Colors, HAIRLINE, TYPOGRAPHY } from '../../theme';
import type { PadFace } from './padFaces';
import { getPadFrame, type PadFrame } from './padLayout';
import { drawWaveformBars } from './waveformBars';

const INSET_FRACTION = 0.11;
const MAX_INSET = 16;
const WAVEFORM_HEIGHT_FRACTION = 0.7;
const DOT_RADIUS = 2.5;
const DOT_INSET = 9;

/** The margin of a pad's waveform and label. */
export function getPadInset({ width, height }: Size): number {
  return Math.min(MAX_INSET, Math.min(width, height) * INSET_FRACTION);
}

function getWaveformArea(frame: PadFrame): PadFrame {
  const inset = getPadInset(frame);
  const freeHeight =
    frame.height - 2 * inset - TYPOGRAPHY.smallLabel.lineHeight;
  const height = freeHeight * WAVEFORM_HEIGHT_FRACTION;
  return {
    x: frame.x + inset,
    y: frame.y + inset + (freeHeight - height) / 2,
    width: frame.width - 2 * inset,
    height,
  };
}

/** All that does not change while playing. A dot marks a pad that is not the kit's. */
export function createPadPicture(
  gridSize: Size,
  faces: readonly PadFace[],
  colors: Colors,
): SkPicture {
  const surfacePaint = createPaint(colors.surface);
  const foregroundPaint = createPaint(colors.foreground);
  const mutedPaint = createPaint(colors.disabled);
  const outlinePaint = createPaint(colors.border);
  outlinePaint.setStyle(PaintStyle.Stroke);
  outlinePaint.setStrokeWidth(HAIRLINE);
  return createPicture(canvas => {
    faces.forEach(({ peaks, isReplaced, silence }, padIndex) => {
      const frame = getPadFrame(gridSize, padIndex);
      const { x, y, width, height } = frame;
      const rect = Skia.XYWHRect(
        x + HAIRLINE / 2,
        y + HAIRLINE / 2,
        width - HAIRLINE,
        height - HAIRLINE,
      );
      canvas.drawRect(rect, surfacePaint);
      canvas.drawRect(rect, outlinePaint);
      const paint = silence ? mutedPaint : foregroundPaint;
      drawWaveformBars(canvas, getWaveformArea(frame), peaks, paint);
      if (isReplaced) {
        canvas.drawCircle(
          x + width - DOT_INSET,
          y + DOT_INSET,
          DOT_RADIUS,
          foregroundPaint,
        );
      }
    });
  });
}

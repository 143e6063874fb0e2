import {
  createPicture,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import { createPaint } from '../../components/createPaint';
import type { Size } from '../../components/useElementSize';
import type { KitId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { getWaveformPeaks } from '../../sounds/waveformPeaks';
import { type Colors, TYPOGRAPHY } from '../../theme';
import { getPadFrame, PAD_VOICES, type PadFrame } from './padLayout';

const INSET_FRACTION = 0.11;
const MAX_INSET = 16;
const WAVEFORM_HEIGHT_FRACTION = 0.7;
const BAR_WIDTH_FRACTION = 0.42;
const MAX_BAR_WIDTH = 2;
/** The advance of IBM Plex Mono, in ems. */
const GLYPH_ADVANCE = 0.6;

function drawWaveform(
  canvas: SkCanvas,
  area: PadFrame,
  peaks: readonly number[],
  paint: SkPaint,
): void {
  const pitch = area.width / peaks.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, pitch * BAR_WIDTH_FRACTION);
  peaks.forEach((peak, index) => {
    const height = Math.max(
      barWidth,
      peak * area.height * WAVEFORM_HEIGHT_FRACTION,
    );
    const top = area.y + (area.height - height) / 2;
    canvas.drawRect(
      Skia.XYWHRect(area.x + index * pitch, top, barWidth, height),
      paint,
    );
  });
}

/** Draws `label` from the origin, scaled so that `maxLength` characters fit `maxWidth`. */
function drawLabel(
  canvas: SkCanvas,
  label: string,
  { maxLength, maxWidth }: { maxLength: number; maxWidth: number },
  font: SkFont,
  paint: SkPaint,
): void {
  const glyphs = font.getGlyphIDs(label.toUpperCase());
  const advance =
    font.getSize() * GLYPH_ADVANCE + TYPOGRAPHY.smallLabel.letterSpacing;
  const scale = Math.min(1, maxWidth / (maxLength * advance));
  const positions = glyphs.map((_, index) => Skia.Point(index * advance, 0));
  canvas.scale(scale, scale);
  canvas.drawGlyphs(glyphs, positions, 0, 0, font, paint);
}

interface PadArtwork {
  gridSize: Size;
  kitId: KitId;
  colors: Colors;
  /** Null while the font loads. */
  font: SkFont | null;
}

/** All that does not change while playing: each pad's surface, waveform and label. */
export function createPadPicture({
  gridSize,
  kitId,
  colors,
  font,
}: PadArtwork): SkPicture {
  const surfacePaint = createPaint(colors.surface);
  const waveformPaint = createPaint(colors.foreground);
  const labelPaint = createPaint(colors.textSecondary);
  const { voices } = KITS[kitId];
  // All labels share the size at which the longest fits.
  const maxLength = Math.max(
    ...PAD_VOICES.map(voice => voices[voice].label.length),
  );
  return createPicture(canvas => {
    PAD_VOICES.forEach((voice, padIndex) => {
      const { x, y, width, height } = getPadFrame(gridSize, padIndex);
      const inset = Math.min(
        MAX_INSET,
        Math.min(width, height) * INSET_FRACTION,
      );
      canvas.drawRect(Skia.XYWHRect(x, y, width, height), surfacePaint);
      const waveformArea = {
        x: x + inset,
        y: y + inset,
        width: width - 2 * inset,
        height: height - 2 * inset - TYPOGRAPHY.smallLabel.lineHeight,
      };
      drawWaveform(
        canvas,
        waveformArea,
        getWaveformPeaks(kitId, voice),
        waveformPaint,
      );
      if (font !== null) {
        const limits = { maxLength, maxWidth: width - 1.5 * inset };
        canvas.save();
        canvas.translate(x + inset, y + height - inset);
        drawLabel(canvas, voices[voice].label, limits, font, labelPaint);
        canvas.restore();
      }
    });
  });
}

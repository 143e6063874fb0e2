import { type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

import type { PadFrame } from './padLayout';

const BAR_WIDTH_FRACTION = 0.42;
const MAX_BAR_WIDTH = 2;

/** Draws one centered bar for each of `heights`, where 1 is the height of `area`. */
export function drawWaveformBars(
  canvas: SkCanvas,
  area: PadFrame,
  heights: readonly number[],
  paint: SkPaint,
): void {
  const pitch = area.width / heights.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, pitch * BAR_WIDTH_FRACTION);
  heights.forEach((fraction, index) => {
    const height = Math.max(barWidth, fraction * area.height);
    const top = area.y + (area.height - height) / 2;
    canvas.drawRect(
      Skia.XYWHRect(area.x + index * pitch, top, barWidth, height),
      paint,
    );
  });
}

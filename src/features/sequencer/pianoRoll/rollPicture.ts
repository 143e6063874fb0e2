import {
  ClipOp,
  createPicture,
  PaintStyle,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import type { Paints } from '../usePaints';
import { createRollShapes, type RollScene, type RollText } from './rollShapes';

const GLIDE_STROKE_WIDTH = 1.5;
/** Half the height of a capital of IBM Plex Mono, in ems. */
const BASELINE_OFFSET = 0.35;

function createStrokePaint(fillPaint: SkPaint): SkPaint {
  const paint = fillPaint.copy();
  paint.setAntiAlias(true);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(GLIDE_STROKE_WIDTH);
  return paint;
}

/** `font` is null while it loads. */
export function createRollPicture(
  scene: RollScene,
  paints: Paints,
  font: SkFont | null,
): SkPicture {
  const { labels, rects, glides, texts } = createRollShapes(scene);
  const { labelWidth, width, height } = scene.layout;
  // Text is positioned by the font's nominal advance, which hinting would round.
  font?.setLinearMetrics(true);
  font?.setSubpixel(true);
  return createPicture(canvas => {
    function drawText({ text, x, y, color }: RollText): void {
      if (font !== null) {
        const baselineY = Math.round(y + font.getSize() * BASELINE_OFFSET);
        canvas.drawText(text, x, baselineY, paints[color], font);
      }
    }

    labels.forEach(drawText);
    canvas.clipRect(
      Skia.XYWHRect(labelWidth, 0, width, height),
      ClipOp.Intersect,
      false,
    );
    rects.forEach(rect => canvas.drawRect(rect, paints[rect.color]));
    if (glides.length > 0) {
      const path = Skia.PathBuilder.Make();
      glides.forEach(({ from, to }) =>
        path.moveTo(from.x, from.y).quadTo(from.x, to.y, to.x, to.y),
      );
      canvas.drawPath(path.build(), createStrokePaint(paints.foreground));
    }
    texts.forEach(drawText);
  });
}

import type { CanvasKit } from 'canvaskit-wasm';

import { LOGO_SHAPES, LOGO_SIZE } from './logo';

export interface PngOptions {
  sizePx: number;
  /** The logo's share of the image's width. */
  logoRatio: number;
  color: 'black' | 'white';
  /** Black. `square` also drops the alpha channel, which the App Store rejects. */
  background?: 'square' | 'circle';
}

export function renderPng(
  canvasKit: CanvasKit,
  { sizePx, logoRatio, color, background }: PngOptions,
): Uint8Array {
  const surface = canvasKit.MakeSurface(sizePx, sizePx)!;
  const canvas = surface.getCanvas();
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);

  canvas.clear(
    background === 'square' ? canvasKit.BLACK : canvasKit.TRANSPARENT,
  );
  canvas.translate(sizePx / 2, sizePx / 2);
  if (background === 'circle') {
    canvas.drawCircle(0, 0, sizePx / 2, paint);
  }
  const scale = (sizePx * logoRatio) / LOGO_SIZE;
  canvas.scale(scale, scale);

  for (const { path, opacity, strokeWidth } of LOGO_SHAPES) {
    paint.setColor(color === 'white' ? canvasKit.WHITE : canvasKit.BLACK);
    paint.setAlphaf(opacity);
    paint.setStyle(canvasKit.PaintStyle[strokeWidth ? 'Stroke' : 'Fill']);
    paint.setStrokeWidth(strokeWidth ?? 0);
    canvas.drawPath(canvasKit.Path.MakeFromSVGString(path)!, paint);
  }

  const imageInfo = {
    ...surface.imageInfo(),
    colorSpace: canvasKit.ColorSpace.SRGB,
    alphaType:
      canvasKit.AlphaType[background === 'square' ? 'Opaque' : 'Unpremul'],
  };
  const pixels = canvas.readPixels(0, 0, imageInfo) as Uint8Array;
  return canvasKit.MakeImage(imageInfo, pixels, sizePx * 4)!.encodeToBytes()!;
}

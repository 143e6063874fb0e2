import { Skia, type SkPaint } from '@shopify/react-native-skia';

export function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

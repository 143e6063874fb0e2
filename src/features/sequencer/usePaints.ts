import type { SkPaint } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { createPaint } from '../../components/createPaint';
import { type ColorName, useColors } from '../../theme';

export type Paints = Record<ColorName, SkPaint>;

/** A paint of each theme color, without antialiasing, so that edges snap to device pixels. */
export function usePaints(): Paints {
  const colors = useColors();
  return useMemo(() => {
    const entries = Object.entries(colors).map(([name, color]) => {
      const paint = createPaint(color);
      paint.setAntiAlias(false);
      return [name, paint];
    });
    return Object.fromEntries(entries) as Paints;
  }, [colors]);
}

import {
  Canvas,
  createPicture,
  Picture,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo } from 'react';

import { createPaint } from '../../components/createPaint';
import { type ColorName, type Colors, useColors } from '../../theme';
import type { GridGeometry } from './gridGeometry';
import { createGridShapes, type GridShape } from './gridShapes';
import type { StepSpan } from './stepSpans';

function createAliasedPaint(color: string): SkPaint {
  const paint = createPaint(color);
  // Without antialiasing, edges snap to device pixels.
  paint.setAntiAlias(false);
  return paint;
}

function recordShapes(shapes: GridShape[], colors: Colors): SkPicture {
  const paints: Partial<Record<ColorName, SkPaint>> = {};
  return createPicture(canvas => {
    for (const shape of shapes) {
      const paint = (paints[shape.color] ??= createAliasedPaint(
        colors[shape.color],
      ));
      canvas.drawRect(shape, paint);
    }
  });
}

interface GridCanvasProps {
  geometry: GridGeometry;
  spansByRow: StepSpan[][];
}

/** Every cell of a block of rows, as one picture. */
export const GridCanvas = memo(function GridCanvasView({
  geometry,
  spansByRow,
}: GridCanvasProps) {
  const shapes = createGridShapes(geometry, spansByRow);
  const picture = recordShapes(shapes, useColors());
  const height = spansByRow.length * geometry.rowHeight;
  return (
    <Canvas style={{ width: geometry.width, height }}>
      <Picture picture={picture} />
    </Canvas>
  );
});

import {
  PROBABILITY_RANGE,
  STEPS_PER_BAR,
  VELOCITY_RANGE,
} from '../../core/beat';
import type { ColorName } from '../../theme';
import {
  getCellRect,
  type GridGeometry,
  isColumnShaded,
  type Rect,
} from './gridGeometry';
import { findSpanAt, type StepSpan } from './stepSpans';

// All lengths are in density-independent pixels.

const OUTLINE_WIDTH = 1;
/** The height of a step at velocity 0. A note leaves room for its name. */
const MIN_HIT_HEIGHT = 6;
const MIN_NOTE_HEIGHT = 16;
const RATCHET_GAP_RATIO = 0.1;
/** The hits of a roll share a base, which tells them from adjacent steps. */
const RATCHET_BASE_HEIGHT = 3;
const STRIPE_PITCH = 6;
const MAX_STRIPE_HEIGHT = 4;
/** A note that crosses the bar line ends in lines of these widths, `TAPER_PITCH` apart. */
const TAPER_GAP_WIDTHS = [2, 1];
const TAPER_PITCH = 3;

/** A filled rectangle. Later shapes cover earlier ones. */
export interface GridShape extends Rect {
  color: ColorName;
}

function createEmptyCellShapes(rect: Rect, column: number): GridShape[] {
  if (isColumnShaded(column)) {
    return [{ ...rect, color: 'surface' }];
  }
  return [
    { ...rect, color: 'divider' },
    {
      x: rect.x + OUTLINE_WIDTH,
      y: rect.y + OUTLINE_WIDTH,
      width: rect.width - 2 * OUTLINE_WIDTH,
      height: rect.height - 2 * OUTLINE_WIDTH,
      color: 'background',
    },
  ];
}

function getVelocityRect(rect: Rect, span: StepSpan): Rect {
  const minHeight = span.midiNotes.length ? MIN_NOTE_HEIGHT : MIN_HIT_HEIGHT;
  const fraction = span.velocity / VELOCITY_RANGE.max;
  const height = Math.round(minHeight + fraction * (rect.height - minHeight));
  return { ...rect, y: rect.y + rect.height - height, height };
}

function getRatchetGaps(rect: Rect, ratchetCount: number): Rect[] {
  const width = Math.round(rect.width * RATCHET_GAP_RATIO);
  const pitch = (rect.width + width) / ratchetCount;
  return Array.from({ length: ratchetCount - 1 }, (_, gapIndex) => ({
    x: rect.x + (gapIndex + 1) * pitch - width,
    y: rect.y,
    width,
    height: rect.height - RATCHET_BASE_HEIGHT,
  }));
}

/** The lower the probability, the thicker the stripes. */
function getProbabilityGaps(rect: Rect, probability: number): Rect[] {
  const height = Math.ceil(
    (1 - probability / PROBABILITY_RANGE.max) * MAX_STRIPE_HEIGHT,
  );
  const gapCount = height > 0 ? Math.floor(rect.height / STRIPE_PITCH) : 0;
  return Array.from({ length: gapCount }, (_, gapIndex) => ({
    ...rect,
    y: rect.y + rect.height - (gapIndex + 1) * STRIPE_PITCH,
    height,
  }));
}

function getTaperGaps(rect: Rect): Rect[] {
  return TAPER_GAP_WIDTHS.map((width, gapIndex) => ({
    ...rect,
    x: rect.x + rect.width - (gapIndex + 1) * TAPER_PITCH,
    width,
  }));
}

/** Height shows velocity, vertical slices a roll, and horizontal stripes a chance below 100. */
function createSpanShapes(rect: Rect, span: StepSpan): GridShape[] {
  const isGhost = span.state === 'ghost';
  const velocityRect = getVelocityRect(rect, span);
  const gaps = [
    ...getRatchetGaps(velocityRect, span.ratchetCount),
    ...getProbabilityGaps(velocityRect, span.probability),
    ...(span.crossesBarLine ? getTaperGaps(rect) : []),
  ];
  return [
    { ...rect, color: isGhost ? 'divider' : 'border' },
    { ...velocityRect, color: isGhost ? 'disabled' : 'foreground' },
    ...gaps.map((gap): GridShape => ({ ...gap, color: 'background' })),
  ];
}

export function createGridShapes(
  geometry: GridGeometry,
  spansByRow: readonly (readonly StepSpan[])[],
): GridShape[] {
  const shapes: GridShape[] = [];
  spansByRow.forEach((spans, rowIndex) => {
    for (let column = 0; column < STEPS_PER_BAR; column += 1) {
      const span = findSpanAt(spans, column);
      const position = { rowIndex, column };
      const rect = getCellRect(geometry, position, span?.columnCount);
      if (span === undefined) {
        shapes.push(...createEmptyCellShapes(rect, column));
      } else if (span.startColumn === column) {
        shapes.push(...createSpanShapes(rect, span));
      }
    }
  });
  return shapes;
}

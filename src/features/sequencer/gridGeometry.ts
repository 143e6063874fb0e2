import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../../core/beat';
import { DRUM_VOICE_IDS } from '../../core/soundIds';

// All lengths are in density-independent pixels.

const COLUMN_GAP = 2;
const ROW_GAP = 3;
const MIN_ROW_HEIGHT = 28;
/** A cut row shows that the list scrolls. This fraction leaves its label whole. */
const PARTIAL_ROW = 0.72;
/** With room for fewer drum rows, the melodic rows scroll with them. */
const MIN_DRUM_ROW_COUNT = 3;

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A block of rows, without their labels. Both lengths include the gaps. */
export interface GridGeometry {
  width: number;
  rowHeight: number;
}

export interface GridPosition {
  rowIndex: number;
  column: number;
}

/** Divides `height` between the scrolling drum rows and the melodic rows. */
export function layoutRows(
  height: number,
  melodicRowCount: number,
  preferredRowHeight: number,
): { rowHeight: number; areMelodicRowsPinned: boolean } {
  const areMelodicRowsPinned =
    height >= (melodicRowCount + MIN_DRUM_ROW_COUNT) * MIN_ROW_HEIGHT;
  const wholeRowCount = Math.max(
    Math.round(height / preferredRowHeight - PARTIAL_ROW),
    areMelodicRowsPinned ? melodicRowCount + MIN_DRUM_ROW_COUNT : 0,
  );
  const rowCount = DRUM_VOICE_IDS.length + melodicRowCount;
  const areAllRowsVisible = wholeRowCount + 1 >= rowCount;
  const rowHeight =
    height / (areAllRowsVisible ? rowCount : wholeRowCount + PARTIAL_ROW);
  return {
    rowHeight: Math.max(MIN_ROW_HEIGHT, rowHeight),
    areMelodicRowsPinned,
  };
}

/** Empty cells alternate between filled and outlined with each quarter note. */
export function isColumnShaded(column: number): boolean {
  return Math.floor(column / STEPS_PER_BEAT) % 2 === 0;
}

/** The drawn area of `columnCount` cells from `position`, on whole pixels. */
export function getCellRect(
  { width, rowHeight }: GridGeometry,
  { rowIndex, column }: GridPosition,
  columnCount = 1,
): Rect {
  const columnWidth = (width + COLUMN_GAP) / STEPS_PER_BAR;
  const x = Math.round(column * columnWidth);
  const y = Math.round(rowIndex * rowHeight);
  return {
    x,
    y: y + Math.floor(ROW_GAP / 2),
    width: Math.round((column + columnCount) * columnWidth) - COLUMN_GAP - x,
    height: Math.round((rowIndex + 1) * rowHeight) - ROW_GAP - y,
  };
}

/** The cell nearest to a point, so gaps are tappable; undefined outside the rows. */
export function findGridPosition(
  { width, rowHeight }: GridGeometry,
  rowCount: number,
  point: { x: number; y: number },
): GridPosition | undefined {
  const rowIndex = Math.floor(point.y / rowHeight);
  const column = Math.floor(
    ((point.x + COLUMN_GAP / 2) * STEPS_PER_BAR) / (width + COLUMN_GAP),
  );
  const isInside =
    rowIndex >= 0 &&
    rowIndex < rowCount &&
    column >= 0 &&
    column < STEPS_PER_BAR;
  return isInside ? { rowIndex, column } : undefined;
}

import { DRUM_VOICE_IDS } from '../../../core/soundIds';
import { TICKS_PER_BAR } from '../../../core/ticks';

// All lengths are in density-independent pixels.

const COLUMN_GAP = 2;
const ROW_GAP = 3;
const MIN_ROW_HEIGHT = 28;
/** A cut row shows that the list scrolls. This fraction leaves its label whole. */
const PARTIAL_ROW = 0.72;
/** With room for fewer drum rows, the melodic rows scroll with them. */
const MIN_DRUM_ROW_COUNT = 3;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** One bar of a row. `width` leaves out the label, and `rowHeight` includes the gap. */
export interface GridGeometry {
  labelWidth: number;
  width: number;
  rowHeight: number;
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

function getTickX(width: number, tick: number): number {
  return Math.round((tick / TICKS_PER_BAR) * (width + COLUMN_GAP));
}

/** The drawn area of a row between two ticks of its bar, on whole pixels. */
export function getSpanRect(
  { width, rowHeight }: GridGeometry,
  startTick: number,
  endTick: number,
): Rect {
  const x = getTickX(width, Math.max(0, startTick));
  const right = getTickX(width, Math.min(TICKS_PER_BAR, endTick)) - COLUMN_GAP;
  return {
    x,
    y: Math.floor(ROW_GAP / 2),
    width: Math.max(1, right - x),
    height: rowHeight - ROW_GAP,
  };
}

/** The column nearest to `x`, so gaps are tappable; undefined outside the row. */
export function findColumn(
  { width }: GridGeometry,
  gridTicks: number,
  x: number,
): number | undefined {
  const fraction = (x + COLUMN_GAP / 2) / (width + COLUMN_GAP);
  return fraction >= 0 && fraction < 1
    ? Math.floor((fraction * TICKS_PER_BAR) / gridTicks)
    : undefined;
}

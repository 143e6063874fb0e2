import {
  listNoteSegments,
  type NoteSegment,
} from '../../../core/edits/heldNotes';
import { clamp } from '../../../core/math';
import type { PitchedNote } from '../../../core/notes';
import type {
  NotePosition,
  PianoRoll,
} from '../../../core/edits/pianoRollEdits';
import { getPitchRange } from '../../../core/edits/rowEdits';
import { type TickSpan } from '../../../core/edits/spanNotes';
import { TICKS_PER_BAR, TICKS_PER_QUARTER_NOTE } from '../../../core/ticks';
import type { Point, Rect } from '../grid/gridGeometry';

// All lengths are in density-independent pixels, from the surface's top left corner.

const ROW_HEIGHT_RANGE = { min: 14, max: 64 };
const INITIAL_ROW_HEIGHT_RANGE = { min: 24, max: 44 };
const MIN_INITIAL_ROW_COUNT = 8;
const MIN_NOTE_WIDTH = 4;
/** A zoom within this ratio of one bar settles on a whole bar. */
const BAR_SNAP_RATIO = 1.15;

/** A roll on a surface: pitch labels, then `width` of cells. */
export interface RollLayout extends PianoRoll {
  labelWidth: number;
  width: number;
  height: number;
}

/** The visible ticks and rows. */
export interface Viewport extends TickSpan {
  /** The fractional index of the row at the top edge. */
  topRow: number;
  rowHeight: number;
}

export interface NoteRect extends Rect {
  note: PitchedNote;
}

export function getTickX(layout: RollLayout, viewport: Viewport, tick: number) {
  const fraction = (tick - viewport.tick) / viewport.tickCount;
  return Math.round(layout.labelWidth + fraction * layout.width);
}

export function getRowY(viewport: Viewport, rowIndex: number): number {
  return Math.round((rowIndex - viewport.topRow) * viewport.rowHeight);
}

function getTickAt(layout: RollLayout, viewport: Viewport, x: number): number {
  const fraction = (x - layout.labelWidth) / layout.width;
  return viewport.tick + fraction * viewport.tickCount;
}

function getRowAt(viewport: Viewport, y: number): number {
  return viewport.topRow + y / viewport.rowHeight;
}

/** The cell at `point`; its tick is meaningless over the labels. */
export function findPosition(
  layout: RollLayout,
  viewport: Viewport,
  { x, y }: Point,
): NotePosition | undefined {
  const { gridTicks, pitches, tickCount } = layout;
  const midiNote = pitches[Math.floor(getRowAt(viewport, y))];
  const tick =
    Math.floor(getTickAt(layout, viewport, x) / gridTicks) * gridTicks;
  return midiNote === undefined
    ? undefined
    : { midiNote, tick: clamp(tick, { min: 0, max: tickCount - gridTicks }) };
}

/** The notes that overlap the visible ticks, in any row, in the order of their starts. */
export function listNoteRects(
  layout: RollLayout,
  viewport: Viewport,
): NoteRect[] {
  function getRect({ note, startTick, endTick }: NoteSegment): NoteRect {
    const rowIndex = layout.pitches.indexOf(note.midiNote);
    const x = getTickX(layout, viewport, startTick);
    const y = getRowY(viewport, rowIndex);
    return {
      note,
      x,
      y,
      width: Math.max(MIN_NOTE_WIDTH, getTickX(layout, viewport, endTick) - x),
      height: getRowY(viewport, rowIndex + 1) - y,
    };
  }
  return listNoteSegments(layout.notes, viewport, layout.tickCount)
    .sort((a, b) => a.startTick - b.startTick)
    .map(getRect);
}

/** Keeps the zoom within its limits and the viewport within the roll. */
export function clampViewport(
  layout: RollLayout,
  viewport: Viewport,
): Viewport {
  const tickCount = clamp(viewport.tickCount, {
    min: TICKS_PER_QUARTER_NOTE,
    max: layout.tickCount,
  });
  const rowHeight = clamp(viewport.rowHeight, ROW_HEIGHT_RANGE);
  const maxTopRow = Math.max(
    0,
    layout.pitches.length - layout.height / rowHeight,
  );
  return {
    tick: clamp(viewport.tick, { min: 0, max: layout.tickCount - tickCount }),
    tickCount,
    topRow: clamp(viewport.topRow, { min: 0, max: maxTopRow }),
    rowHeight,
  };
}

/** Shows the bar at `tick`, with the roll's notes centered, or `emptyRollPitch` without any. */
export function createViewport(
  layout: RollLayout,
  tick: number,
  emptyRollPitch: number,
): Viewport {
  const { height, notes, pitches } = layout;
  const range = getPitchRange(notes);
  const firstRow = pitches.indexOf(range?.max ?? emptyRollPitch);
  const rowCount = pitches.indexOf(range?.min ?? emptyRollPitch) - firstRow + 1;
  const preferredRowHeight = clamp(
    height / Math.max(MIN_INITIAL_ROW_COUNT, rowCount),
    INITIAL_ROW_HEIGHT_RANGE,
  );
  const shownRowCount = Math.max(1, Math.round(height / preferredRowHeight));
  return clampViewport(layout, {
    tick,
    tickCount: TICKS_PER_BAR,
    topRow: firstRow - Math.ceil((shownRowCount - rowCount) / 2),
    rowHeight: height / shownRowCount,
  });
}

/** Scrolls as little as shows the whole row of `midiNote`. */
export function scrollToPitch(
  layout: RollLayout,
  viewport: Viewport,
  midiNote: number,
): Viewport {
  const rowIndex = layout.pitches.indexOf(midiNote);
  const min = rowIndex + 1 - layout.height / viewport.rowHeight;
  return {
    ...viewport,
    topRow: clamp(viewport.topRow, { min, max: rowIndex }),
  };
}

/** Zooms by `scale` on each axis, and moves what was at `from` to `to`. */
export function transformViewport(
  layout: RollLayout,
  viewport: Viewport,
  { from, to, scale }: { from: Point; to: Point; scale: Point },
): Viewport {
  const zoomed = clampViewport(layout, {
    ...viewport,
    tickCount: viewport.tickCount / scale.x,
    rowHeight: viewport.rowHeight * scale.y,
  });
  const tickOffset =
    getTickAt(layout, viewport, from.x) - getTickAt(layout, zoomed, to.x);
  const rowOffset = getRowAt(viewport, from.y) - getRowAt(zoomed, to.y);
  return clampViewport(layout, {
    ...zoomed,
    tick: zoomed.tick + tickOffset,
    topRow: zoomed.topRow + rowOffset,
  });
}

/** A viewport about one bar wide becomes the nearest whole bar, so a swipe turns the page. */
export function snapToBar(viewport: Viewport): Viewport {
  const ratio = viewport.tickCount / TICKS_PER_BAR;
  return Math.max(ratio, 1 / ratio) < BAR_SNAP_RATIO
    ? {
        ...viewport,
        tick: Math.round(viewport.tick / TICKS_PER_BAR) * TICKS_PER_BAR,
        tickCount: TICKS_PER_BAR,
      }
    : viewport;
}

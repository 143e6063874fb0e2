import type { SurfaceTouch } from '../../../components/useTouchSurface';
import type { PitchedNote } from '../../../core/notes';
import {
  isSamePosition,
  moveNote,
  type NotePosition,
  resizeNote,
} from '../../../core/edits/pianoRollEdits';
import type { Point } from '../grid/gridGeometry';
import { MAX_TAP_DISTANCE, type TouchTracker } from '../useTouchTracker';
import {
  findPosition,
  listNoteRects,
  type NoteRect,
  type RollLayout,
  transformViewport,
  type Viewport,
} from './rollGeometry';

/** The part of a note that resizes it: its last third, up to this width. */
const MAX_HANDLE_WIDTH = 24;
/** How far the selected note's handle reaches past its end, so that a short note has one too. */
const HANDLE_OVERHANG = 24;
/** Two fingers closer than this on an axis do not zoom it. */
const MIN_PINCH_SPAN = 48;

export interface RollTouchHandlers {
  layout: RollLayout;
  selectedNote: PitchedNote | undefined;
  getViewport(): Viewport;
  tapLabel(midiNote: number): void;
  tapNote(note: PitchedNote): void;
  tapCell(position: NotePosition): void;
  /** Shows `note` as `draggedNote`, without changing the beat. */
  dragNote(note: PitchedNote, draggedNote: PitchedNote): void;
  /** `draggedNote` is `note` itself after a canceled drag. */
  dropNote(note: PitchedNote, draggedNote: PitchedNote): void;
  moveViewport(viewport: Viewport): void;
  settleViewport(): void;
}

/** Returns the handlers of the latest render, which can happen during a drag. */
type GetHandlers = () => RollTouchHandlers;

interface RollTouchTracker extends TouchTracker {
  /** Ends a drag without an edit, and ignores its fingers from then on. */
  cancelDrag(): void;
}

interface Pointer {
  start: Point;
  point: Point;
}

interface Drag {
  update(): void;
  finish(isCanceled: boolean): void;
}

function containsPoint(rect: NoteRect, { x, y }: Point, overhang = 0): boolean {
  return (
    x >= rect.x &&
    x < rect.x + rect.width + overhang &&
    y >= rect.y &&
    y < rect.y + rect.height
  );
}

function getMidpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

function createNoteDrag(
  getHandlers: GetHandlers,
  pointer: Pointer,
  { note, x, width }: NoteRect,
): Drag {
  const isResizing =
    pointer.start.x >= x + width - Math.min(MAX_HANDLE_WIDTH, width / 3);
  let draggedNote = note;
  return {
    update() {
      const layout = getHandlers().layout;
      const { tickCount, rowHeight } = getHandlers().getViewport();
      const stepWidth = (layout.width * layout.gridTicks) / tickCount;
      const stepCount = Math.round(
        (pointer.point.x - pointer.start.x) / stepWidth,
      );
      const rowCount = Math.round(
        (pointer.point.y - pointer.start.y) / rowHeight,
      );
      // Over another note, the dragged one waits at its last free position.
      draggedNote = isResizing
        ? resizeNote(layout, note, stepCount)
        : (moveNote(layout, note, { stepCount, rowCount }) ?? draggedNote);
      getHandlers().dragNote(note, draggedNote);
    },
    finish: isCanceled =>
      getHandlers().dropNote(note, isCanceled ? note : draggedNote),
  };
}

/** Scrolls along the axis on which the finger set off. */
function createScrollDrag(getHandlers: GetHandlers, pointer: Pointer): Drag {
  const viewport = getHandlers().getViewport();
  const from = pointer.start;
  const isSideways =
    Math.abs(pointer.point.x - from.x) > Math.abs(pointer.point.y - from.y);
  return {
    update() {
      const { x, y } = pointer.point;
      const to = isSideways ? { x, y: from.y } : { x: from.x, y };
      const transform = { from, to, scale: { x: 1, y: 1 } };
      getHandlers().moveViewport(
        transformViewport(getHandlers().layout, viewport, transform),
      );
    },
    finish: () => getHandlers().settleViewport(),
  };
}

function createPinchDrag(
  getHandlers: GetHandlers,
  a: Pointer,
  b: Pointer,
): Drag {
  const viewport = getHandlers().getViewport();
  const getSpan = (time: keyof Pointer, axis: keyof Point) =>
    Math.max(MIN_PINCH_SPAN, Math.abs(a[time][axis] - b[time][axis]));
  const getScale = (axis: keyof Point) =>
    getSpan('point', axis) / getSpan('start', axis);
  return {
    update() {
      const transform = {
        from: getMidpoint(a.start, b.start),
        to: getMidpoint(a.point, b.point),
        scale: { x: getScale('x'), y: getScale('y') },
      };
      getHandlers().moveViewport(
        transformViewport(getHandlers().layout, viewport, transform),
      );
    },
    finish: () => getHandlers().settleViewport(),
  };
}

/** Tells taps, drags of a note, scrolls and pinches apart. */
export function createRollTouchTracker(
  getHandlers: GetHandlers,
): RollTouchTracker {
  const pointers = new Map<number, Pointer>();
  let drag: Drag | undefined;

  function findNoteRect(point: Point, overhang: number): NoteRect | undefined {
    const layout = getHandlers().layout;
    const selectedNote = getHandlers().selectedNote;
    const rects =
      point.x < layout.labelWidth
        ? []
        : listNoteRects(layout, getHandlers().getViewport());
    return (
      rects.filter(rect => containsPoint(rect, point)).at(-1) ??
      rects.find(
        rect =>
          selectedNote !== undefined &&
          isSamePosition(rect.note, selectedNote) &&
          containsPoint(rect, point, overhang),
      )
    );
  }

  function createDrag(pointer: Pointer): Drag {
    const [firstPointer = pointer, secondPointer] = pointers.values();
    if (secondPointer !== undefined) {
      return createPinchDrag(getHandlers, firstPointer, secondPointer);
    }
    const rect = findNoteRect(pointer.start, HANDLE_OVERHANG);
    return rect
      ? createNoteDrag(getHandlers, pointer, rect)
      : createScrollDrag(getHandlers, pointer);
  }

  function finishDrag(isCanceled: boolean): void {
    // Cleared first, because the edit that a drop makes calls `cancelDrag`.
    const finishedDrag = drag;
    drag = undefined;
    finishedDrag?.finish(isCanceled);
  }

  function tapPoint(point: Point): void {
    const layout = getHandlers().layout;
    const position = findPosition(layout, getHandlers().getViewport(), point);
    const note = findNoteRect(point, 0)?.note;
    if (note !== undefined) {
      getHandlers().tapNote(note);
    } else if (position !== undefined && point.x < layout.labelWidth) {
      getHandlers().tapLabel(position.midiNote);
    } else if (position !== undefined) {
      getHandlers().tapCell(position);
    }
  }

  function removePointer({ id }: SurfaceTouch, isCanceled: boolean): void {
    const pointer = pointers.get(id);
    pointers.delete(id);
    if (pointer !== undefined && drag !== undefined) {
      // The other finger of a pinch must not tap when it lifts.
      pointers.clear();
      finishDrag(isCanceled);
    } else if (pointer !== undefined && !isCanceled) {
      tapPoint(pointer.start);
    }
  }

  return {
    startTouch(touch) {
      const pointer = { start: touch, point: touch };
      pointers.set(touch.id, pointer);
      // A second finger turns a drag into a pinch.
      if (drag !== undefined) {
        finishDrag(true);
        pointers.forEach(other => (other.start = other.point));
        drag = createDrag(pointer);
      }
    },
    moveTouch(touch) {
      const pointer = pointers.get(touch.id);
      if (pointer === undefined) {
        return;
      }
      pointer.point = touch;
      const { x, y } = pointer.start;
      if (Math.hypot(touch.x - x, touch.y - y) > MAX_TAP_DISTANCE) {
        drag ??= createDrag(pointer);
      }
      drag?.update();
    },
    endTouch: touch => removePointer(touch, false),
    cancelTouch: touch => removePointer(touch, true),
    cancelDrag() {
      if (drag !== undefined) {
        pointers.clear();
        finishDrag(true);
      }
    },
  };
}

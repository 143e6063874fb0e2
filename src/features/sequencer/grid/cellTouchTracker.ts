import type { SurfaceTouch } from '../../../components/useTouchSurface';
import type { CancelTimer, Clock } from '../../../core/services/clock';
import type { CellActions, PaintStroke, StepPosition } from '../useCellActions';
import { MAX_TAP_DISTANCE, type TouchTracker } from '../useTouchTracker';
import type { Point } from './gridGeometry';

const LONG_PRESS_DELAY_MS = 350;
/** Shorter than the narrowest cell, so that a fast drag skips none. */
const PAINT_SAMPLE_DISTANCE = 6;

interface Pointer {
  start: Point;
  startPosition: StepPosition;
  /** The last painted point and its cell. */
  point: Point;
  position: StepPosition;
  cancelLongPress: CancelTimer;
  /** Undefined until the finger has moved sideways into another cell. */
  stroke?: PaintStroke;
}

interface CellTouchOptions {
  clock: Clock;
  actions: CellActions;
  /** The cell at `point`. While a finger paints, `rowStart` is where it started. */
  findPosition(point: Point, rowStart?: Point): StepPosition | undefined;
  /** The cells under the fingers that may still tap. */
  onPressChange(positions: StepPosition[]): void;
}

interface CellTouchTracker extends TouchTracker {
  /** Ends every touch without an edit or a long press. */
  cancelAllTouches(): void;
}

function isSameCell(a: StepPosition, b: StepPosition | undefined): boolean {
  return a.rowId === b?.rowId && a.column === b.column;
}

/** Tells the taps, long presses and sideways drags of any number of fingers apart. */
export function createCellTouchTracker({
  clock,
  actions,
  findPosition,
  onPressChange,
}: CellTouchOptions): CellTouchTracker {
  const pointers = new Map<number, Pointer>();

  function reportPresses(): void {
    const presses = [...pointers.values()].filter(pointer => !pointer.stroke);
    onPressChange(presses.map(pointer => pointer.startPosition));
  }

  function removePointer({
    id,
  }: Pick<SurfaceTouch, 'id'>): Pointer | undefined {
    const pointer = pointers.get(id);
    if (pointer !== undefined) {
      pointer.cancelLongPress();
      pointers.delete(id);
      reportPresses();
    }
    return pointer;
  }

  function cancelAllTouches(): void {
    [...pointers.keys()].forEach(id => removePointer({ id }));
  }

  function paintTo(pointer: Pointer, stroke: PaintStroke, end: Point): void {
    const { x, y } = pointer.point;
    const distance = Math.hypot(end.x - x, end.y - y);
    const sampleCount = Math.ceil(distance / PAINT_SAMPLE_DISTANCE);
    for (let index = 1; index <= sampleCount; index += 1) {
      const fraction = index / sampleCount;
      const position = findPosition(
        { x: x + (end.x - x) * fraction, y: y + (end.y - y) * fraction },
        pointer.start,
      );
      if (position && !isSameCell(pointer.position, position)) {
        pointer.position = position;
        actions.paintStep(position, stroke);
      }
    }
    pointer.point = end;
  }

  /** A finger that has left its cell paints if it went sideways, and otherwise does nothing. */
  function trackPress(pointer: Pointer, touch: SurfaceTouch): void {
    const distanceX = Math.abs(touch.x - pointer.start.x);
    const distanceY = Math.abs(touch.y - pointer.start.y);
    if (Math.hypot(distanceX, distanceY) <= MAX_TAP_DISTANCE) {
      return;
    }
    pointer.cancelLongPress();
    if (isSameCell(pointer.startPosition, findPosition(touch))) {
      return;
    }
    if (distanceX > distanceY) {
      pointer.stroke = actions.createStroke(pointer.startPosition);
      actions.paintStep(pointer.startPosition, pointer.stroke);
      reportPresses();
    } else {
      removePointer(touch);
    }
  }

  return {
    startTouch(touch) {
      removePointer(touch);
      const position = findPosition(touch);
      if (position === undefined) {
        return;
      }
      pointers.set(touch.id, {
        start: touch,
        startPosition: position,
        point: touch,
        position,
        cancelLongPress: clock.setTimer(() => {
          cancelAllTouches();
          actions.openEditor(position);
        }, LONG_PRESS_DELAY_MS),
      });
      reportPresses();
    },
    moveTouch(touch) {
      const pointer = pointers.get(touch.id);
      if (pointer && !pointer.stroke) {
        trackPress(pointer, touch);
      }
      if (pointer?.stroke) {
        paintTo(pointer, pointer.stroke, touch);
      }
    },
    endTouch(touch) {
      const pointer = removePointer(touch);
      if (pointer && !pointer.stroke) {
        actions.cycleStep(pointer.startPosition);
      }
    },
    cancelTouch: removePointer,
    cancelAllTouches,
  };
}

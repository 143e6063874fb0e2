import type { SurfaceTouch } from '../../../components/useTouchSurface';
import type { CancelTimer, Clock } from '../../../core/clock';
import type { CellActions, PaintStroke, StepPosition } from '../useCellActions';
import { MAX_TAP_DISTANCE, type TouchTracker } from '../useTouchTracker';
import type { Point } from './gridGeometry';

const LONG_PRESS_DELAY_MS = 350;
/** Shorter than the narrowest cell, so that a fast drag skips none. */
const PAINT_SAMPLE_DISTANCE = 6;

interface Finger {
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

function isSameCell(a: StepPosition, b: StepPosition | undefined): boolean {
  return a.rowId === b?.rowId && a.column === b.column;
}

/** Tells the taps, long presses and sideways drags of any number of fingers apart. */
export function createCellTouchTracker({
  clock,
  actions,
  findPosition,
  onPressChange,
}: CellTouchOptions): TouchTracker {
  const fingers = new Map<number, Finger>();

  function reportPresses(): void {
    const presses = [...fingers.values()].filter(finger => !finger.stroke);
    onPressChange(presses.map(finger => finger.startPosition));
  }

  function removeFinger({ id }: Pick<SurfaceTouch, 'id'>): Finger | undefined {
    const finger = fingers.get(id);
    if (finger !== undefined) {
      finger.cancelLongPress();
      fingers.delete(id);
      reportPresses();
    }
    return finger;
  }

  function paintTo(finger: Finger, stroke: PaintStroke, end: Point): void {
    const { x, y } = finger.point;
    const distance = Math.hypot(end.x - x, end.y - y);
    const sampleCount = Math.ceil(distance / PAINT_SAMPLE_DISTANCE);
    for (let index = 1; index <= sampleCount; index += 1) {
      const fraction = index / sampleCount;
      const position = findPosition(
        { x: x + (end.x - x) * fraction, y: y + (end.y - y) * fraction },
        finger.start,
      );
      if (position && !isSameCell(finger.position, position)) {
        finger.position = position;
        actions.paintStep(position, stroke);
      }
    }
    finger.point = end;
  }

  /** A finger that has left its cell paints if it went sideways, and otherwise does nothing. */
  function trackPress(finger: Finger, touch: SurfaceTouch): void {
    const distanceX = Math.abs(touch.x - finger.start.x);
    const distanceY = Math.abs(touch.y - finger.start.y);
    if (Math.hypot(distanceX, distanceY) <= MAX_TAP_DISTANCE) {
      return;
    }
    finger.cancelLongPress();
    if (isSameCell(finger.startPosition, findPosition(touch))) {
      return;
    }
    if (distanceX > distanceY) {
      finger.stroke = actions.createStroke(finger.startPosition);
      actions.paintStep(finger.startPosition, finger.stroke);
      reportPresses();
    } else {
      removeFinger(touch);
    }
  }

  return {
    startTouch(touch) {
      removeFinger(touch);
      const position = findPosition(touch);
      if (position === undefined) {
        return;
      }
      fingers.set(touch.id, {
        start: touch,
        startPosition: position,
        point: touch,
        position,
        cancelLongPress: clock.setTimer(() => {
          [...fingers.keys()].forEach(id => removeFinger({ id }));
          actions.openEditor(position);
        }, LONG_PRESS_DELAY_MS),
      });
      reportPresses();
    },
    moveTouch(touch) {
      const finger = fingers.get(touch.id);
      if (finger && !finger.stroke) {
        trackPress(finger, touch);
      }
      if (finger?.stroke) {
        paintTo(finger, finger.stroke, touch);
      }
    },
    endTouch(touch) {
      const finger = removeFinger(touch);
      if (finger && !finger.stroke) {
        actions.cycleStep(finger.startPosition);
      }
    },
    cancelTouch: removeFinger,
  };
}

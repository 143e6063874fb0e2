import type { Size } from '../../components/useElementSize';
import { clamp } from '../../core/math';

const COLUMN_COUNT = 4;
const ROW_COUNT = 4;
const PAD_GAP = 6;
const PAD_VELOCITY_RANGE = { min: 40, max: 127 };

export interface PadFrame extends Size {
  x: number;
  y: number;
}

interface PadHit {
  padIndex: number;
  velocity: number;
}

export function getPadFrame(gridSize: Size, padIndex: number): PadFrame {
  'worklet';
  const columnPitch = (gridSize.width + PAD_GAP) / COLUMN_COUNT;
  const rowPitch = (gridSize.height + PAD_GAP) / ROW_COUNT;
  return {
    x: (padIndex % COLUMN_COUNT) * columnPitch,
    y: Math.floor(padIndex / COLUMN_COUNT) * rowPitch,
    width: Math.max(0, columnPitch - PAD_GAP),
    height: Math.max(0, rowPitch - PAD_GAP),
  };
}

function getCellIndex(position: number, length: number, cellCount: number) {
  'worklet';
  const pitch = (length + PAD_GAP) / cellCount;
  const index = Math.floor((position + PAD_GAP / 2) / pitch);
  return clamp(index, { min: 0, max: cellCount - 1 });
}

/** Velocity rises from the pad's bottom edge to its top edge. */
export function getPadVelocity(
  gridSize: Size,
  padIndex: number,
  y: number,
): number {
  'worklet';
  const frame = getPadFrame(gridSize, padIndex);
  const { min, max } = PAD_VELOCITY_RANGE;
  const velocity = max - ((y - frame.y) / frame.height) * (max - min);
  return clamp(Math.round(velocity), PAD_VELOCITY_RANGE);
}

/** The pad nearest to a touch, so that a touch in a gap still plays. */
export function getPadHit(gridSize: Size, x: number, y: number): PadHit {
  'worklet';
  const padIndex =
    getCellIndex(y, gridSize.height, ROW_COUNT) * COLUMN_COUNT +
    getCellIndex(x, gridSize.width, COLUMN_COUNT);
  return { padIndex, velocity: getPadVelocity(gridSize, padIndex, y) };
}

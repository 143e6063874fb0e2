import { getMaskIndexes } from '../core/beatSummary';
import { STEPS_PER_BAR } from '../core/ticks';

// Lengths are in the units of a 64 × 64 view box centered on the origin.
export const OUTER_RADIUS = 28;
export const INNER_RADIUS = 20;
const NOTE_RADIUS = 23.5;
const HAND_HALF_WIDTH = 4.5;
const STAR_NOTCH_RADIUS = 10;
const POLYGON_KICK_COUNT_RANGE = { min: 3, max: 6 };
/** The part of a step left open after each arc, so that a fully held loop is still an arc. */
const ARC_GAP_IN_STEPS = 0.3;

/** `turns` runs clockwise from 0 at the top to 1. */
function getPoint(turns: number, radius: number): string {
  const angle = 2 * Math.PI * turns;
  const x = radius * Math.sin(angle);
  const y = -radius * Math.cos(angle);
  return `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;
}

function getTurns(index: number): number {
  return index / STEPS_PER_BAR;
}

function createCirclePath(center: string, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${center}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** One circle of `radius` on the outer ring for each step in `mask`. */
export function createMarkerPath(mask: number, radius: number): string {
  return getMaskIndexes(mask)
    .map(index =>
      createCirclePath(getPoint(getTurns(index), OUTER_RADIUS), radius),
    )
    .join('');
}

function createHandPath(turns: number): string {
  const left = getPoint(turns - 0.25, HAND_HALF_WIDTH);
  const right = getPoint(turns + 0.25, HAND_HALF_WIDTH);
  return `M${left}L${getPoint(turns, INNER_RADIUS)}L${right}Z`;
}

/**
 * The polygon through the kicks. None is a hairline hand, one or two are clock
 * hands, and so many that they would fill the circle are a star.
 */
export function createKickPath(kickMask: number): string {
  const kickTurns = getMaskIndexes(kickMask).map(getTurns);
  if (kickTurns.length === 0) {
    return `${createCirclePath('0 0', 2)}M-0.5 0V${-INNER_RADIUS}h1V0Z`;
  }
  if (kickTurns.length < POLYGON_KICK_COUNT_RANGE.min) {
    const hubPath = createCirclePath('0 0', HAND_HALF_WIDTH);
    return hubPath + kickTurns.map(createHandPath).join('');
  }
  const isStar = kickTurns.length > POLYGON_KICK_COUNT_RANGE.max;
  const points = kickTurns.flatMap((turns, index) => {
    const nextTurns = kickTurns[index + 1] ?? Math.min(...kickTurns) + 1;
    const point = getPoint(turns, INNER_RADIUS);
    // Kicks within one half of the bar would form a sliver without the center.
    if (nextTurns - turns > 0.5) {
      return [point, '0 0'];
    }
    return isStar
      ? [point, getPoint((turns + nextTurns) / 2, STAR_NOTCH_RADIUS)]
      : [point];
  });
  return `M${points.join('L')}Z`;
}

/** One arc for each run of consecutive held steps. */
export function createNotePath(noteMask: number): string {
  const indexes = getMaskIndexes(noteMask);
  return indexes
    .map(index => {
      const length = indexes.includes(index + 1) ? 1 : 1 - ARC_GAP_IN_STEPS;
      const start = indexes.includes(index - 1)
        ? ''
        : `M${getPoint(getTurns(index), NOTE_RADIUS)}`;
      const end = getPoint(getTurns(index + length), NOTE_RADIUS);
      return `${start}A${NOTE_RADIUS} ${NOTE_RADIUS} 0 0 1 ${end}`;
    })
    .join('');
}

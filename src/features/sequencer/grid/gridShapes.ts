import type { NoteSegment } from '../../../core/edits/heldNotes';
import type { Range } from '../../../core/math';
import {
  type DrumNote,
  getDurationTicks,
  PROBABILITY_RANGE,
  VELOCITY_RANGE,
} from '../../../core/notes';
import type { DrumVoiceId } from '../../../core/soundIds';
import {
  TICKS_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
  TICKS_PER_STEP,
} from '../../../core/ticks';
import type { ColorName } from '../../../theme';
import { getSpanRect, type GridGeometry, type Rect } from './gridGeometry';

// All lengths are in density-independent pixels, from the row's top left corner.

/** The height of a hit at velocity 0. */
const MIN_HIT_HEIGHT = 6;
const RATCHET_GAP_RATIO = 0.08;
/** The hits of a roll share a base, which tells them from adjacent steps. */
const RATCHET_BASE_HEIGHT = 3;
const STRIPE_PITCH = 6;
const MAX_STRIPE_HEIGHT = 4;
const CONTOUR_THICKNESS = 4;
const CHORD_CONTOUR_THICKNESS = 2;
const CONTOUR_INSET = 2;
/** Keeps a step of a semitone from looking like a leap. */
const MIN_CONTOUR_SEMITONES = 7;
const SUMMARY_INSET = 3;

/** From the top of the summary row: cymbals, the other drums, kicks. */
const SUMMARY_LANE_COUNT = 3;
const SUMMARY_LANE_INDEXES: Partial<Record<DrumVoiceId, number>> = {
  hatClosed: 0,
  hatPedal: 0,
  hatOpen: 0,
  crash: 0,
  ride: 0,
  shaker: 0,
  kick: 2,
  kickAlt: 2,
};

/** A filled rectangle. Later shapes cover earlier ones. */
export interface GridShape extends Rect {
  color: ColorName;
}

/** Names each field, because a spread takes three times as long on Hermes and a bar has up to 1,000 shapes. */
function createShape(
  { x, y, width, height }: Rect,
  color: ColorName,
): GridShape {
  return { x, y, width, height, color };
}

/** Empty cells, with a line on each quarter note. */
export function createCellShapes(
  geometry: GridGeometry,
  gridTicks: number,
): GridShape[] {
  const shapes: GridShape[] = [];
  for (let tick = 0; tick < TICKS_PER_BAR; tick += gridTicks) {
    const rect = getSpanRect(geometry, tick, tick + gridTicks);
    shapes.push(createShape(rect, 'surface'));
    if (tick % TICKS_PER_QUARTER_NOTE === 0) {
      shapes.push({ ...rect, width: 1, color: 'disabled' });
    }
  }
  return shapes;
}

function getVelocityRect(rect: Rect, velocity: number): Rect {
  const fraction = velocity / VELOCITY_RANGE.max;
  const height = Math.round(
    MIN_HIT_HEIGHT + fraction * (rect.height - MIN_HIT_HEIGHT),
  );
  const { x, width } = rect;
  return { x, y: rect.y + rect.height - height, width, height };
}

function getRatchetGaps(rect: Rect, ratchetCount: number): Rect[] {
  const width = Math.ceil(rect.width * RATCHET_GAP_RATIO);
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

/**
 * One drum's `hits` in one bar, each at its true time. Height shows velocity,
 * vertical slices a roll, and horizontal stripes a chance below 100.
 */
export function createHitShapes(
  geometry: GridGeometry,
  hits: readonly DrumNote[],
): GridShape[] {
  const sortedHits = [...hits].sort((a, b) => a.tick - b.tick);
  return sortedHits.flatMap((hit, index): GridShape[] => {
    const { ratchetCount = 1, probability = PROBABILITY_RANGE.max } = hit;
    const nextTick = sortedHits[index + 1]?.tick ?? Infinity;
    const tickCount = Math.min(getDurationTicks(hit), nextTick - hit.tick);
    const tick = hit.tick % TICKS_PER_BAR;
    const rect = getVelocityRect(
      getSpanRect(geometry, tick, tick + tickCount),
      hit.velocity,
    );
    const shape = createShape(rect, hit.ghost ? 'disabled' : 'foreground');
    if (ratchetCount === 1 && probability === PROBABILITY_RANGE.max) {
      return [shape];
    }
    const gaps = [
      ...getRatchetGaps(rect, ratchetCount),
      ...getProbabilityGaps(rect, probability),
    ];
    return [shape, ...gaps.map(gap => createShape(gap, 'background'))];
  });
}

/** A line for each note of the bar at `barTick`, as high in the row as in `pitchRange`. */
export function createContourShapes(
  geometry: GridGeometry,
  segments: readonly NoteSegment[],
  barTick: number,
  pitchRange: Range,
): GridShape[] {
  const startTicks = new Set(segments.map(({ startTick }) => startTick));
  const hasChords = startTicks.size < segments.length;
  const height = hasChords ? CHORD_CONTOUR_THICKNESS : CONTOUR_THICKNESS;
  const { min, max } = pitchRange;
  const semitoneCount = Math.max(MIN_CONTOUR_SEMITONES, max - min);
  return segments.map(({ note, startTick, endTick }) => {
    const rect = getSpanRect(geometry, startTick - barTick, endTick - barTick);
    const fraction = 0.5 - (note.midiNote - (min + max) / 2) / semitoneCount;
    const travel = rect.height - height - 2 * CONTOUR_INSET;
    return {
      x: rect.x,
      y: Math.round(rect.y + CONTOUR_INSET + fraction * travel),
      width: rect.width,
      height,
      color: note.ghost ? 'disabled' : 'foreground',
    };
  });
}

/** The `hits` of every drum in one bar, as marks in three lanes. */
export function createSummaryShapes(
  geometry: GridGeometry,
  hits: readonly DrumNote[],
): GridShape[] {
  const shapes = new Map<number, GridShape>();
  hits.forEach(hit => {
    const laneIndex = SUMMARY_LANE_INDEXES[hit.voice] ?? 1;
    const tick = hit.tick % TICKS_PER_BAR;
    const key = tick * SUMMARY_LANE_COUNT + laneIndex;
    if (shapes.get(key)?.color !== 'foreground') {
      const rect = getSpanRect(geometry, tick, tick + TICKS_PER_STEP);
      const laneHeight = (rect.height - SUMMARY_INSET) / SUMMARY_LANE_COUNT;
      shapes.set(key, {
        x: rect.x + SUMMARY_INSET,
        y: Math.round(rect.y + SUMMARY_INSET + laneIndex * laneHeight),
        width: Math.max(1, rect.width - 2 * SUMMARY_INSET),
        height: laneIndex === 0 ? 2 : Math.round(laneHeight - SUMMARY_INSET),
        color: hit.ghost ? 'disabled' : 'foreground',
      });
    }
  });
  return [...shapes.values()];
}

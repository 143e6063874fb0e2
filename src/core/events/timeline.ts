import type { Beat } from '../beat';
import { wrap } from '../math';
import { TICKS_PER_QUARTER_NOTE, TICKS_PER_STEP } from '../ticks';

/**
 * Maps ticks to audio time. An absolute tick counts from the start of playback
 * and never wraps; count-in ticks are negative. Times come from the anchor,
 * never from accumulated sums, so they do not drift.
 */
export interface Timeline {
  anchorTimeSeconds: number;
  /** The fractional absolute tick at `anchorTimeSeconds`. */
  anchorTick: number;
  quarterNoteSeconds: number;
  swing: number;
}

type BeatTiming = Pick<Beat, 'bpm' | 'swing'>;

/** A timeline on which absolute tick `startTick` falls at `startTimeSeconds`. */
export function createTimeline(
  beat: BeatTiming,
  startTimeSeconds = 0,
  startTick = 0,
): Timeline {
  return {
    anchorTimeSeconds: startTimeSeconds,
    anchorTick: startTick,
    quarterNoteSeconds: 60 / beat.bpm,
    swing: beat.swing,
  };
}

/** The fractional absolute tick at `timeSeconds`, without swing. */
export function getTickPosition(
  timeline: Timeline,
  timeSeconds: number,
): number {
  const quarterNoteCount =
    (timeSeconds - timeline.anchorTimeSeconds) / timeline.quarterNoteSeconds;
  return timeline.anchorTick + quarterNoteCount * TICKS_PER_QUARTER_NOTE;
}

/** The inverse of `getTickPosition`. */
export function getPositionTimeSeconds(
  timeline: Timeline,
  position: number,
): number {
  const quarterNoteCount =
    (position - timeline.anchorTick) / TICKS_PER_QUARTER_NOTE;
  return (
    timeline.anchorTimeSeconds + quarterNoteCount * timeline.quarterNoteSeconds
  );
}

/** Swing delays the odd steps by up to half a step, and no tick between steps. */
export function getSwungPosition(
  { swing }: Pick<Timeline, 'swing'>,
  tick: number,
): number {
  const isOddStep = wrap(tick, 2 * TICKS_PER_STEP) === TICKS_PER_STEP;
  return isOddStep ? tick + (swing / 100) * (TICKS_PER_STEP / 2) : tick;
}

/** The time of a note on `absoluteTick`, swing included. */
export function getTickTimeSeconds(
  timeline: Timeline,
  absoluteTick: number,
): number {
  return getPositionTimeSeconds(
    timeline,
    getSwungPosition(timeline, absoluteTick),
  );
}

/** The multiple of `gridTicks` whose swung position is nearest to `position`. */
export function quantizePosition(
  timeline: Pick<Timeline, 'swing'>,
  position: number,
  gridTicks: number,
): number {
  let tick = (Math.floor(position / gridTicks) - 1) * gridTicks;
  const getDistance = (candidate: number) =>
    Math.abs(getSwungPosition(timeline, candidate) - position);
  while (getDistance(tick + gridTicks) <= getDistance(tick)) {
    tick += gridTicks;
  }
  return tick;
}

/**
 * Applies the beat's tempo and swing from `timeSeconds` on, keeping the
 * position. Returns `timeline` itself when neither changed.
 */
export function updateTimeline(
  timeline: Timeline,
  beat: BeatTiming,
  timeSeconds: number,
): Timeline {
  const position = getTickPosition(timeline, timeSeconds);
  const updated = createTimeline(beat, timeSeconds, position);
  const isUnchanged =
    updated.quarterNoteSeconds === timeline.quarterNoteSeconds &&
    updated.swing === timeline.swing;
  return isUnchanged ? timeline : updated;
}

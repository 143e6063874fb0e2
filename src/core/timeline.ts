import { type Beat, getStepCount, STEPS_PER_BEAT } from './beat';
import { wrap } from './math';

/**
 * Maps steps to audio time. An absolute step counts from the start of playback
 * and never wraps; count-in steps are negative. Times come from the anchor,
 * never from accumulated sums, so they do not drift.
 */
export interface Timeline {
  anchorTimeSeconds: number;
  /** The fractional absolute step at `anchorTimeSeconds`. */
  anchorStep: number;
  stepSeconds: number;
  swing: number;
  stepCount: number;
  /** An absolute step whose index in the loop is 0. */
  loopStartStep: number;
}

type BeatTiming = Pick<Beat, 'bpm' | 'swing' | 'bars'>;

export function getStepSeconds(bpm: number): number {
  return 60 / bpm / STEPS_PER_BEAT;
}

export function getLoopSeconds(beat: Pick<Beat, 'bpm' | 'bars'>): number {
  return getStepCount(beat) * getStepSeconds(beat.bpm);
}

/** A timeline on which absolute step `startStep` falls at `startTimeSeconds`. */
export function createTimeline(
  beat: BeatTiming,
  startTimeSeconds: number,
  startStep = 0,
): Timeline {
  return {
    anchorTimeSeconds: startTimeSeconds,
    anchorStep: startStep,
    stepSeconds: getStepSeconds(beat.bpm),
    swing: beat.swing,
    stepCount: getStepCount(beat),
    loopStartStep: 0,
  };
}

/** The fractional absolute step at `timeSeconds`, without swing. */
export function getStepPosition(
  timeline: Timeline,
  timeSeconds: number,
): number {
  const elapsedSeconds = timeSeconds - timeline.anchorTimeSeconds;
  return timeline.anchorStep + elapsedSeconds / timeline.stepSeconds;
}

/** The time of a whole absolute step. Swing delays odd steps by up to half a step. */
export function getStepTime(timeline: Timeline, absoluteStep: number): number {
  const swingSteps = absoluteStep % 2 === 0 ? 0 : (timeline.swing / 100) * 0.5;
  const offsetSteps = absoluteStep + swingSteps - timeline.anchorStep;
  return timeline.anchorTimeSeconds + offsetSteps * timeline.stepSeconds;
}

export function getStepIndex(timeline: Timeline, absoluteStep: number): number {
  return wrap(absoluteStep - timeline.loopStartStep, timeline.stepCount);
}

/** The absolute step whose swung time is nearest to `timeSeconds`. */
export function quantizeTime(timeline: Timeline, timeSeconds: number): number {
  let step = Math.floor(getStepPosition(timeline, timeSeconds)) - 1;
  const getDistance = (candidate: number) =>
    Math.abs(getStepTime(timeline, candidate) - timeSeconds);
  while (getDistance(step + 1) <= getDistance(step)) {
    step += 1;
  }
  return step;
}

/**
 * Applies the beat's tempo, swing and length from `timeSeconds` on, keeping
 * the position in the loop. Returns `timeline` itself when none of them changed.
 */
export function updateTimeline(
  timeline: Timeline,
  beat: BeatTiming,
  timeSeconds: number,
): Timeline {
  const position = getStepPosition(timeline, timeSeconds);
  const updated = createTimeline(beat, timeSeconds, position);
  if (
    updated.stepSeconds === timeline.stepSeconds &&
    updated.swing === timeline.swing &&
    updated.stepCount === timeline.stepCount
  ) {
    return timeline;
  }
  const currentStep = Math.max(0, Math.floor(position));
  const loopStartStep = currentStep - getStepIndex(timeline, currentStep);
  return { ...updated, loopStartStep };
}

import isEqual from 'fast-deep-equal';

import { type Beat, getStepCount, STEPS_PER_BAR } from '../core/beat';
import type { Sound } from '../core/chokes';
import type { Clock } from '../core/clock';
import type { NoteEvent } from '../core/noteEvents';
import { createPattern } from '../core/pattern';
import {
  createTimeline,
  getStepIndex,
  getStepPosition,
  quantizeTime,
  updateTimeline,
} from '../core/timeline';
import type { LiveGraph } from './audioOutput';
import type { PlaybackSource } from './hits';
import type { PlayheadAnchor } from './playhead';
import { createScheduler } from './scheduler';
import type { SoundBank } from './soundBank';

export const TICK_INTERVAL_MS = 25;
const TICK_SECONDS = TICK_INTERVAL_MS / 1000;
/** Time for the first hits to reach the audio thread. */
export const START_DELAY_SECONDS = 0.04;
/** Hits in the last half step of the count-in belong to step 0. */
const EARLIEST_RECORDED_POSITION = -0.5;

export interface PlaybackInputs {
  beat: Beat;
  bank: SoundBank;
  isMetronomeOn: boolean;
}

export interface PlaybackOptions {
  countInBars: number;
  /** Infinity loops until stopped. */
  loopCount: number;
}

/** Where a touch falls in what the player hears. */
export interface TouchPosition {
  /** The fractional absolute step. */
  position: number;
  /** The nearest swung step; negative during the count-in. */
  absoluteStep: number;
  index: number;
}

/** One run of the loop, from Play to Stop. */
export interface Playback {
  /** Applies changed inputs at the next tick, and a changed tempo from now on. */
  update(inputs: PlaybackInputs): void;
  /** Schedules ahead, and returns the notes that have just become audible. */
  tick(): NoteEvent[];
  getPlayheadAnchor(): PlayheadAnchor;
  locateTouch(touchTimeMs: number): TouchPosition;
  skipOccurrence(sound: Sound, absoluteStep: number): void;
  /** The absolute step at which playback is over. */
  endStep: number;
}

interface PlaybackDependencies {
  graph: LiveGraph;
  clock: Clock;
  seed: number;
  getLatencyMs(): number;
}

/** Volume and mute act on the mixer's gains, so they change no hit. */
function omitLevels(beat: Beat) {
  const tracks = beat.tracks.map(track => ({
    ...track,
    volume: undefined,
    muted: undefined,
  }));
  return { ...beat, masterVolume: undefined, tracks };
}

function hasSameHits(a: PlaybackInputs, b: PlaybackInputs): boolean {
  return (
    a.bank === b.bank &&
    a.isMetronomeOn === b.isMetronomeOn &&
    isEqual(omitLevels(a.beat), omitLevels(b.beat))
  );
}

export function createPlayback(
  { graph, clock, seed, getLatencyMs }: PlaybackDependencies,
  initialInputs: PlaybackInputs,
  options: PlaybackOptions,
): Playback {
  const { context, pool, metronome } = graph;
  const scheduler = createScheduler(pool);
  const startStep = 0 - options.countInBars * STEPS_PER_BAR;
  const endStep = options.loopCount * getStepCount(initialInputs.beat);
  let inputs = initialInputs;
  let timeline = createTimeline(
    inputs.beat,
    context.currentTime + START_DELAY_SECONDS,
    startStep,
  );
  let source: PlaybackSource | undefined;
  let reportedUntilSeconds = 0;

  function getHeardTime(wallTimeMs: number): number {
    const delayMs = clock.getTimeMs() - wallTimeMs + getLatencyMs();
    return context.currentTime - delayMs / 1000;
  }

  return {
    endStep,
    update(next) {
      if (!hasSameHits(inputs, next)) {
        inputs = next;
        timeline = updateTimeline(timeline, next.beat, context.currentTime);
        source = undefined;
      }
    },
    tick() {
      source ??= {
        ...inputs,
        sequence: { pattern: createPattern(inputs.beat), timeline, seed },
        metronome,
        startStep,
        endStep,
      };
      const nowSeconds = context.currentTime;
      scheduler.tick(source, nowSeconds);
      // Only imminent notes choke live hits, since an edit may remove later ones.
      pool.chokeBySequencedHits(
        scheduler.listNotesBetween(
          nowSeconds - TICK_SECONDS,
          nowSeconds + 1.5 * TICK_SECONDS,
        ),
        inputs.beat.kitId,
      );

      const fromSeconds = reportedUntilSeconds;
      reportedUntilSeconds = getHeardTime(clock.getTimeMs()) + TICK_SECONDS / 2;
      return scheduler.listNotesBetween(fromSeconds, reportedUntilSeconds);
    },
    getPlayheadAnchor() {
      const wallTimeMs = clock.getTimeMs();
      return {
        wallTimeMs,
        position: getStepPosition(timeline, getHeardTime(wallTimeMs)),
        stepMs: timeline.stepSeconds * 1000,
        stepCount: timeline.stepCount,
        loopStartStep: timeline.loopStartStep,
        startStep,
      };
    },
    locateTouch(touchTimeMs) {
      const timeSeconds = getHeardTime(touchTimeMs);
      const position = getStepPosition(timeline, timeSeconds);
      const nearestStep = quantizeTime(timeline, timeSeconds);
      const absoluteStep =
        position >= EARLIEST_RECORDED_POSITION
          ? Math.max(0, nearestStep)
          : nearestStep;
      const index = getStepIndex(timeline, absoluteStep);
      return { position, absoluteStep, index };
    },
    skipOccurrence(sound, absoluteStep) {
      scheduler.skipOccurrence(sound, absoluteStep, context.currentTime);
    },
  };
}

import isEqual from 'fast-deep-equal';

import { findSection, getTickCount, type SectionId } from '../core/beat';
import type { Clock } from '../core/services/clock';
import { HUMANIZE_TIME_SECONDS } from '../core/events/hitTiming';
import { wrap } from '../core/math';
import type { NoteEvent } from '../core/events/noteEvents';
import {
  getAbsoluteBar,
  getPlayedBar,
  type PlayedBar,
  type PlayOrder,
} from '../core/events/playOrder';
import { createSequence } from '../core/events/sequence';
import type { Sound } from '../core/sound';
import { TICKS_PER_BAR, TICKS_PER_QUARTER_NOTE } from '../core/ticks';
import {
  createTimeline,
  getSwungPosition,
  getTickPosition,
  getTickTimeSeconds,
  quantizePosition,
  updateTimeline,
} from '../core/events/timeline';
import type { LiveGraph } from './audioOutput';
import type { PlaybackSource } from './hits';
import { createOrderTracker, type OrderOptions } from './orderTracker';
import { hasSameHits, type PlaybackInputs } from './playbackInputs';
import type { PlayheadAnchor } from './playhead';
import { createScheduler } from './scheduler';
import { RENDER_MARGIN_SECONDS } from './voice';

export const TICK_INTERVAL_MS = 25;
/** The next tick comes this soon when more hits were due than one audio callback takes. */
const BACKLOG_INTERVAL_MS = 5;
const TICK_SECONDS = TICK_INTERVAL_MS / 1000;
/** Time for the first hits to reach the audio thread. */
export const START_DELAY_SECONDS = 0.04;
/** This close to a bar line, the next bar's first hits can no longer be cancelled. */
const BAR_COMMIT_SECONDS = RENDER_MARGIN_SECONDS + HUMANIZE_TIME_SECONDS;

export interface PlaybackOptions extends OrderOptions {
  countInBars: number;
  startDelaySeconds?: number;
  /** Starts as soon as the pads can sound. Instruments join when they are decoded. */
  skipsLoading?: boolean;
}

/** Where a touch falls in what the player hears. */
export interface TouchPosition {
  /** The fractional absolute tick. */
  position: number;
  /** The nearest swung grid line; negative during the count-in. */
  absoluteTick: number;
  /** How late the touch was for that grid line. */
  offsetTicks: number;
}

/** A tick within a section. */
export interface SectionTick {
  sectionId: SectionId;
  tick: number;
}

/** What is being heard. */
export interface PlaybackPosition {
  anchor: PlayheadAnchor;
  /** The first bar until that starts; undefined once the last one is over. */
  bar: PlayedBar | undefined;
}

/** One run of a loop or of the song, from Play to Stop. */
export interface Playback {
  /** The audio time of tick 0, at the tempo with which playback began. */
  startTimeSeconds: number;
  /** Applies changed inputs at the next tick, and a changed tempo from now on. */
  update(inputs: PlaybackInputs): void;
  /** From the next bar line, plays the song from `partIndex` or, without it, loops the section. */
  switchTo(partIndex: number | undefined): void;
  /** Applies changed inputs without waiting for the next tick. */
  schedule(): void;
  /** Schedules ahead, and returns the notes that have just become audible. */
  tick(): NoteEvent[];
  /** How long after the last tick the next one is due. */
  getTickDelayMs(): number;
  getPosition(): PlaybackPosition;
  /** The fractional absolute tick that was heard at `touchTimeMs`. */
  getTouchPosition(touchTimeMs: number): number;
  locateTouch(touchTimeMs: number, gridTicks: number): TouchPosition;
  /** Undefined during the count-in and after the song. */
  locateTick(absoluteTick: number): SectionTick | undefined;
  skipOccurrence(sound: Sound, absoluteTick: number): void;
}

interface PlaybackDependencies {
  graph: LiveGraph;
  clock: Clock;
  seed: number;
  getLatencyMs(): number;
}

export function createPlayback(
  { graph, clock, seed, getLatencyMs }: PlaybackDependencies,
  initialInputs: PlaybackInputs,
  options: PlaybackOptions,
): Playback {
  const { context, pool, metronome } = graph;
  const scheduler = createScheduler(pool);
  const orders = createOrderTracker(initialInputs, options);
  const startTick = 0 - options.countInBars * TICKS_PER_BAR;
  let inputs = initialInputs;
  let timeline = createTimeline(
    inputs.beat,
    context.currentTime + (options.startDelaySeconds ?? START_DELAY_SECONDS),
    startTick,
  );
  let source: PlaybackSource | undefined;
  let reportedUntilSeconds = 0;

  function getHeardTimeSeconds(wallTimeMs: number): number {
    const delayMs = clock.getTimeMs() - wallTimeMs + getLatencyMs();
    return context.currentTime - delayMs / 1000;
  }

  function getTouchPosition(touchTimeMs: number): number {
    return getTickPosition(timeline, getHeardTimeSeconds(touchTimeMs));
  }

  function schedule(): void {
    const order = orders.getOrder();
    source ??= {
      ...inputs,
      sequence: createSequence(inputs.beat, {
        order,
        timeline,
        seed,
        repeatSection: inputs.repeatSection,
      }),
      metronome,
      startTick,
    };
    scheduler.tick(source, context.currentTime);
  }

  /** Another next bar is scheduled at once, because the next tick may come after the bar line. */
  function changeOrder(change: (currentBar: number) => void): void {
    const currentBar = getAbsoluteBar(
      getTickPosition(timeline, context.currentTime + BAR_COMMIT_SECONDS),
    );
    const getNextBar = (order: PlayOrder) =>
      getPlayedBar(order, currentBar + 1);
    const previousNextBar = getNextBar(orders.getOrder());
    change(currentBar);
    source = undefined;
    if (!isEqual(previousNextBar, getNextBar(orders.getOrder()))) {
      schedule();
    }
  }

  function getPosition(): PlaybackPosition {
    const wallTimeMs = clock.getTimeMs();
    const position = getTouchPosition(wallTimeMs);
    const absoluteBar = Math.max(0, getAbsoluteBar(position));
    const bar = getPlayedBar(orders.getOrder(), absoluteBar);
    const section = bar && findSection(inputs.beat, bar.sectionId);
    const sectionTickCount = getTickCount(section ?? { bars: 1 });
    const getStartTick = (barIndex: number) =>
      (absoluteBar - barIndex) * TICKS_PER_BAR;
    const anchor = {
      wallTimeMs,
      position,
      tickMs: (timeline.quarterNoteSeconds * 1000) / TICKS_PER_QUARTER_NOTE,
      sectionTickCount,
      sectionStartTick: wrap(
        getStartTick(bar?.barIndex ?? 0),
        sectionTickCount,
      ),
      songStartTick: bar?.song && getStartTick(bar.song.songBarIndex),
      startTick,
    };
    return { anchor, bar };
  }

  return {
    startTimeSeconds: getTickTimeSeconds(timeline, 0),
    update(next) {
      if (!hasSameHits(inputs, next)) {
        inputs = next;
        timeline = updateTimeline(timeline, next.beat, context.currentTime);
        changeOrder(currentBar => orders.update(next, currentBar));
      }
    },
    switchTo: partIndex =>
      changeOrder(currentBar => orders.switchTo(partIndex, currentBar)),
    tick() {
      schedule();
      const nowSeconds = context.currentTime;
      // Only imminent notes choke live hits, since an edit may remove later ones.
      pool.chokeBySequencedHits(
        () =>
          scheduler.listNotesBetween(
            nowSeconds - TICK_SECONDS,
            nowSeconds + 1.5 * TICK_SECONDS,
          ),
        inputs.beat,
      );

      const fromSeconds = reportedUntilSeconds;
      reportedUntilSeconds =
        getHeardTimeSeconds(clock.getTimeMs()) + TICK_SECONDS / 2;
      return scheduler.listNotesBetween(fromSeconds, reportedUntilSeconds);
    },
    getTickDelayMs: () =>
      scheduler.hasBacklog() ? BACKLOG_INTERVAL_MS : TICK_INTERVAL_MS,
    getPosition,
    schedule,
    getTouchPosition,
    locateTouch(touchTimeMs, gridTicks) {
      const position = getTouchPosition(touchTimeMs);
      const nearestTick = quantizePosition(timeline, position, gridTicks);
      // The last half cell of the count-in belongs to tick 0, whatever the swing.
      const absoluteTick =
        position >= -gridTicks / 2 ? Math.max(0, nearestTick) : nearestTick;
      const offsetTicks = position - getSwungPosition(timeline, absoluteTick);
      return { position, absoluteTick, offsetTicks };
    },
    locateTick(absoluteTick) {
      const bar = getPlayedBar(orders.getOrder(), getAbsoluteBar(absoluteTick));
      return (
        bar && {
          sectionId: bar.sectionId,
          tick:
            bar.barIndex * TICKS_PER_BAR + wrap(absoluteTick, TICKS_PER_BAR),
        }
      );
    },
    skipOccurrence(sound, absoluteTick) {
      scheduler.skipOccurrence(sound, absoluteTick, context.currentTime);
    },
  };
}

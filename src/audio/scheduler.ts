import isEqual from 'fast-deep-equal';

import {
  createEventKey,
  getChokeTimeSeconds,
  type NoteEvent,
} from '../core/events/noteEvents';
import { getLaneKey, type Sound } from '../core/sound';
import { TICKS_PER_STEP } from '../core/ticks';
import { getTickPosition } from '../core/events/timeline';
import { createHitIndex, type HitIndex } from './hitIndex';
import type { Hit, PlaybackSource } from './hits';
import { RENDER_MARGIN_SECONDS, type Voice } from './voice';
import type { VoicePool } from './voicePool';

/** The JS thread may stall for almost this long without a late hit. */
export const LOOKAHEAD_SECONDS = 0.5;
/** Hits that a stall delayed by more than this are skipped, never played in a burst. */
const MAX_LATENESS_SECONDS = 0.02;
/**
 * Every pending node costs audio-thread time, so past either count only urgent
 * hits start. The first is 450 ms of a full step grid at 240 BPM. The second
 * limits the cancelled voices that a tempo drag leaves behind.
 */
const MAX_PENDING_VOICES = 640;
const MAX_CANCELLED_VOICES = 160;
const URGENT_SECONDS = 0.1;
/** The part of the pool's start budget that is left for pads and keys. */
const LIVE_START_RESERVE = 8;
/** A sounded hit is remembered this long, so that no edit can play it again. */
const HISTORY_SECONDS = 1;
const TIME_TOLERANCE_SECONDS = 1e-6;
/** Swing and a played offset move a hit less than this far from its step. */
const MAX_LATE_STEP_COUNT = 3;
const MAX_EARLY_STEP_COUNT = 1;

interface StartedHit {
  hit: Hit;
  voice: Voice;
}

/** Keeps the voices of the next half second equal to the hits of a changing source. */
export interface Scheduler {
  /** Passing a different `source` object than last time reconciles the started voices with it. */
  tick(source: PlaybackSource, nowSeconds: number): void;
  /** Whether the last tick used up the pool's start budget while hits were due. */
  hasBacklog(): boolean;
  /** Silences the one occurrence of `sound` that a live hit has already played. */
  skipOccurrence(sound: Sound, absoluteTick: number, nowSeconds: number): void;
  /** The started notes with a time in (`fromSeconds`, `toSeconds`]. */
  listNotesBetween(fromSeconds: number, toSeconds: number): NoteEvent[];
}

function isSameTime(aSeconds: number, bSeconds: number): boolean {
  return (
    aSeconds === bSeconds ||
    Math.abs(aSeconds - bSeconds) < TIME_TOLERANCE_SECONDS
  );
}

function isSameHit(
  { spec: a, note }: Hit,
  { spec: b, note: otherNote }: Hit,
): boolean {
  return (
    isEqual(note?.glides, otherNote?.glides) &&
    a.buffer === b.buffer &&
    a.gain === b.gain &&
    a.detuneCents === b.detuneCents &&
    isSameTime(a.timeSeconds, b.timeSeconds) &&
    isSameTime(a.endTimeSeconds, b.endTimeSeconds)
  );
}

/** Gives a voice that has begun the end and the glides of `expected`, its hit in `source`. */
function updateSoundingVoice(
  { hit: { note }, voice }: StartedHit,
  expected: Hit | undefined,
  source: PlaybackSource,
  nowSeconds: number,
): void {
  if (expected !== undefined) {
    voice.setEndTime(expected.spec.endTimeSeconds);
    voice.setGlides(expected.spec.glides ?? []);
  } else if (note?.trackKind === 'drums') {
    // A drum rings on without its note, until a hit that remains chokes it.
    voice.setEndTime(
      getChokeTimeSeconds(source.sequence, note, note.absoluteTick),
    );
  } else if (note !== undefined) {
    voice.setEndTime(nowSeconds);
  }
}

export function createScheduler(pool: VoicePool): Scheduler {
  const startedHits = new Map<string, StartedHit>();
  /** Absolute tick by key. */
  const skippedKeys = new Map<string, number>();
  /** Hits of the steps before `nextStep` that have not started yet, in time order. */
  let queue: Hit[] = [];
  let nextStep = -Infinity;
  let currentSource: PlaybackSource | undefined;
  let hitIndex: HitIndex | undefined;
  let hasBacklog = false;

  function removeExpiredHits(nowSeconds: number, firstStep: number): void {
    startedHits.forEach(({ hit, voice }, key) => {
      if (
        hit.spec.timeSeconds < nowSeconds - HISTORY_SECONDS &&
        voice.sustainEndTimeSeconds < nowSeconds
      ) {
        startedHits.delete(key);
      }
    });
    skippedKeys.forEach((absoluteTick, key) => {
      if (absoluteTick < firstStep * TICKS_PER_STEP) {
        skippedKeys.delete(key);
      }
    });
  }

  /** Cancels a voice that has not begun, unless its hit is still `expected`. */
  function updatePendingVoice(
    { hit, voice }: StartedHit,
    expected: Hit | undefined,
    nowSeconds: number,
  ): void {
    if (expected === undefined || !isSameHit(hit, expected)) {
      voice.cancel();
      startedHits.delete(hit.key);
      // Less swing can move a pending hit into the past; it must still sound.
      if (expected && expected.spec.timeSeconds < nowSeconds) {
        const spec = { ...expected.spec, timeSeconds: nowSeconds };
        queue.push({ ...expected, spec });
      }
    }
  }

  /** Cancels the pending voices that `source` changed, and moves the ends of sounding ones. */
  function reconcile(
    source: PlaybackSource,
    hits: HitIndex,
    nowSeconds: number,
  ): void {
    // A mute or a part's switch stops notes from starting, and cuts none.
    const mutedHits = createHitIndex(source, { includesMuted: true });
    queue = [];
    startedHits.forEach(started => {
      const { hit, voice } = started;
      if (voice.sustainEndTimeSeconds <= nowSeconds) {
        return;
      }
      const expected = hits.findHit(hit);
      if (hit.spec.timeSeconds <= nowSeconds + RENDER_MARGIN_SECONDS) {
        updateSoundingVoice(
          started,
          expected ?? mutedHits.findHit(hit),
          source,
          nowSeconds,
        );
      } else if (expected !== hit) {
        updatePendingVoice(started, expected, nowSeconds);
      }
    });
  }

  function startQueuedHits(nowSeconds: number): void {
    let startBudget = pool.getStartBudget() - LIVE_START_RESERVE;
    const { totalCount, cancelledCount } = pool.countPendingVoices();
    let pendingBudget =
      cancelledCount > MAX_CANCELLED_VOICES
        ? 0
        : MAX_PENDING_VOICES - totalCount;
    queue = queue.filter(hit => {
      const leadSeconds = hit.spec.timeSeconds - nowSeconds;
      if (
        leadSeconds < -MAX_LATENESS_SECONDS ||
        startedHits.has(hit.key) ||
        skippedKeys.has(hit.key)
      ) {
        return false;
      }
      if (
        leadSeconds > LOOKAHEAD_SECONDS ||
        (pendingBudget <= 0 && leadSeconds > URGENT_SECONDS)
      ) {
        return true;
      }
      if (startBudget <= 0) {
        hasBacklog = true;
        return true;
      }
      const voice = pool.start(hit.spec, hit.note, 'sequenced');
      startedHits.set(hit.key, { hit, voice });
      startBudget = pool.getStartBudget() - LIVE_START_RESERVE;
      pendingBudget -= 1;
      return false;
    });
  }

  function tick(source: PlaybackSource, nowSeconds: number): void {
    const { timeline } = source.sequence;
    const getStep = (timeSeconds: number) =>
      Math.floor(getTickPosition(timeline, timeSeconds) / TICKS_PER_STEP);
    const firstStep = getStep(nowSeconds) - MAX_LATE_STEP_COUNT;
    const lastStep =
      getStep(nowSeconds + LOOKAHEAD_SECONDS) + MAX_EARLY_STEP_COUNT;

    const hits = (hitIndex ??= createHitIndex(source));
    if (source !== currentSource) {
      currentSource = source;
      hits.setSource(source);
      reconcile(source, hits, nowSeconds);
      nextStep = firstStep;
    }
    nextStep = Math.max(nextStep, firstStep);
    if (nextStep <= lastStep) {
      removeExpiredHits(nowSeconds, firstStep);
      hits.evictStepsBefore(firstStep);
      for (; nextStep <= lastStep; nextStep += 1) {
        queue.push(
          ...hits.listHits(nextStep).filter(({ key }) => !startedHits.has(key)),
        );
      }
      queue.sort((a, b) => a.spec.timeSeconds - b.spec.timeSeconds);
    }
    hasBacklog = false;
    const nextHit = queue[0];
    if (nextHit && nextHit.spec.timeSeconds - nowSeconds <= LOOKAHEAD_SECONDS) {
      startQueuedHits(nowSeconds);
    }
  }

  return {
    tick,
    hasBacklog: () => hasBacklog,
    skipOccurrence(sound, absoluteTick, nowSeconds) {
      skippedKeys.set(createEventKey(sound, absoluteTick), absoluteTick);
      // The live hit replaces the note on its tick and lane.
      startedHits.forEach(({ hit: { note }, voice }) => {
        if (
          note?.absoluteTick === absoluteTick &&
          getLaneKey(note) === getLaneKey(sound)
        ) {
          voice.cut(nowSeconds);
        }
      });
    },
    listNotesBetween(fromSeconds, toSeconds) {
      const notes: NoteEvent[] = [];
      startedHits.forEach(({ hit: { note, spec } }) => {
        if (
          spec.timeSeconds > fromSeconds &&
          spec.timeSeconds <= toSeconds &&
          note !== undefined &&
          !skippedKeys.has(note.key)
        ) {
          notes.push(note);
        }
      });
      return notes;
    },
  };
}

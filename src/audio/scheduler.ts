import type { Sound } from '../core/chokes';
import { createEventKey, type NoteEvent } from '../core/noteEvents';
import { getStepPosition } from '../core/timeline';
import { createHits, type Hit, type PlaybackSource } from './hits';
import { RENDER_MARGIN_SECONDS, type Voice, type VoiceSpec } from './voice';
import type { VoicePool } from './voicePool';

/** The JS thread may stall for almost this long without a late hit. */
const LOOKAHEAD_SECONDS = 0.5;
/** Hits that a stall delayed by more than this are skipped, never played in a burst. */
const MAX_LATENESS_SECONDS = 0.02;
/** Every pending node costs audio-thread time, so only urgent hits exceed this count. */
const MAX_PENDING_VOICES = 256;
const URGENT_SECONDS = 0.1;
/** The part of the pool's start budget that is left for pads and keys. */
const LIVE_START_RESERVE = 8;
/** A sounded hit is remembered this long, so that no edit can play it again. */
const HISTORY_SECONDS = 1;
const TIME_TOLERANCE_SECONDS = 1e-6;

interface StartedHit {
  hit: Hit;
  voice: Voice;
}

/** Keeps the voices of the next half second equal to the hits of a changing source. */
export interface Scheduler {
  /** Passing a different `source` object than last time reconciles the started voices with it. */
  tick(source: PlaybackSource, nowSeconds: number): void;
  /** Silences the one occurrence of `sound` that a live hit has already played. */
  skipOccurrence(sound: Sound, absoluteStep: number, nowSeconds: number): void;
  /** The started notes with a time in (`fromSeconds`, `toSeconds`]. */
  listNotesBetween(fromSeconds: number, toSeconds: number): NoteEvent[];
}

function isSameTime(aSeconds: number, bSeconds: number): boolean {
  return (
    aSeconds === bSeconds ||
    Math.abs(aSeconds - bSeconds) < TIME_TOLERANCE_SECONDS
  );
}

function isSameSpec(a: VoiceSpec, b: VoiceSpec): boolean {
  return (
    a.buffer === b.buffer &&
    a.gain === b.gain &&
    a.detuneCents === b.detuneCents &&
    isSameTime(a.timeSeconds, b.timeSeconds) &&
    isSameTime(a.endTimeSeconds, b.endTimeSeconds)
  );
}

export function createScheduler(pool: VoicePool): Scheduler {
  const startedHits = new Map<string, StartedHit>();
  /** Absolute step by key. */
  const skippedKeys = new Map<string, number>();
  /** Hits of the steps before `nextStep` that have not started yet. */
  let queue: Hit[] = [];
  let nextStep = -Infinity;
  let currentSource: PlaybackSource | undefined;

  function forgetOldHits(nowSeconds: number, firstStep: number): void {
    startedHits.forEach(({ hit, voice }, key) => {
      if (
        hit.spec.timeSeconds < nowSeconds - HISTORY_SECONDS &&
        voice.sustainEndTimeSeconds < nowSeconds
      ) {
        startedHits.delete(key);
      }
    });
    skippedKeys.forEach((absoluteStep, key) => {
      if (absoluteStep < firstStep) {
        skippedKeys.delete(key);
      }
    });
  }

  /** Cancels the pending voices that `source` changed, and moves the ends of sounding ones. */
  function reconcile(source: PlaybackSource, nowSeconds: number): void {
    const active = [...startedHits.values()].filter(
      ({ voice }) => voice.sustainEndTimeSeconds > nowSeconds,
    );
    const steps = new Set(active.map(({ hit }) => hit.absoluteStep));
    const expectedHits = new Map(
      [...steps]
        .flatMap(step => createHits(source, step))
        .map(hit => [hit.key, hit]),
    );

    queue = [];
    for (const { hit, voice } of active) {
      const expected = expectedHits.get(hit.key);
      if (hit.spec.timeSeconds <= nowSeconds + RENDER_MARGIN_SECONDS) {
        if (expected !== undefined) {
          voice.setEndTime(expected.spec.endTimeSeconds);
        } else if (hit.note !== undefined && hit.note.trackKind !== 'drums') {
          voice.setEndTime(nowSeconds);
        }
      } else if (!expected || !isSameSpec(hit.spec, expected.spec)) {
        voice.cancel();
        startedHits.delete(hit.key);
        // Less swing can move a pending hit into the past; it must still sound.
        if (expected && expected.spec.timeSeconds < nowSeconds) {
          const spec = { ...expected.spec, timeSeconds: nowSeconds };
          queue.push({ ...expected, spec });
        }
      }
    }
  }

  function startQueuedHits(nowSeconds: number): void {
    let startBudget = pool.getStartBudget() - LIVE_START_RESERVE;
    let pendingBudget = MAX_PENDING_VOICES - pool.countPendingVoices();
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
        startBudget <= 0 ||
        (pendingBudget <= 0 && leadSeconds > URGENT_SECONDS)
      ) {
        return true;
      }
      const voice = pool.start(hit.spec, hit.note, 'sequenced');
      startedHits.set(hit.key, { hit, voice });
      startBudget -= 1;
      pendingBudget -= 1;
      return false;
    });
  }

  function tick(source: PlaybackSource, nowSeconds: number): void {
    const { timeline } = source.sequence;
    // Swing and rolls delay a hit by less than two steps.
    const firstStep = Math.floor(getStepPosition(timeline, nowSeconds)) - 2;
    const lastStep = getStepPosition(timeline, nowSeconds + LOOKAHEAD_SECONDS);

    if (source !== currentSource) {
      currentSource = source;
      reconcile(source, nowSeconds);
      nextStep = firstStep;
    }
    nextStep = Math.max(nextStep, firstStep);
    if (nextStep <= lastStep) {
      forgetOldHits(nowSeconds, firstStep);
      for (; nextStep <= lastStep; nextStep += 1) {
        queue.push(...createHits(source, nextStep));
      }
      queue.sort((a, b) => a.spec.timeSeconds - b.spec.timeSeconds);
    }
    if (queue.length > 0) {
      startQueuedHits(nowSeconds);
    }
  }

  return {
    tick,
    skipOccurrence(sound, absoluteStep, nowSeconds) {
      skippedKeys.set(createEventKey(sound, absoluteStep), absoluteStep);
      // The live hit replaces the step's note, and on Bass any other pitch too.
      startedHits.forEach(({ hit: { note }, voice }) => {
        if (
          note?.absoluteStep === absoluteStep &&
          note.trackKind === sound.trackKind &&
          (note.voice === sound.voice || sound.trackKind === 'bass')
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

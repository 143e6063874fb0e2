import { VELOCITY_RANGE } from './beat';
import type { Sound } from './chokes';
import { GHOST_VELOCITY_RATIO } from './gain';
import { clamp } from './math';
import type { Pattern, PatternNote } from './pattern';
import { combineHash, convertHashToFraction } from './random';
import { getStepIndex, getStepTime, type Timeline } from './timeline';

const HUMANIZE_TIME_SECONDS = 0.01;
const HUMANIZE_VELOCITY_RATIO = 0.1;
/** No drum sample rings longer, even tuned down an octave. */
const CHOKE_SEARCH_SECONDS = 10;

/** Keeps the three random values of one hit independent. */
const RANDOM_STREAMS = { probability: 0, time: 1, velocity: 2 };

/** One hit of one note on one pass of the loop. */
export interface NoteEvent extends Sound {
  /** Identifies the hit across edits and tempo changes. */
  key: string;
  absoluteStep: number;
  timeSeconds: number;
  /** When the release starts, chokes included. Infinity lets the sample ring out. */
  endTimeSeconds: number;
  /** After humanize and ghost; fractional, and below 1 for a soft ghost step. */
  velocity: number;
}

export interface Sequence {
  pattern: Pattern;
  timeline: Timeline;
  /** Humanize and probability are functions of this integer and the hit. */
  seed: number;
  /**
   * For a file that loops: its length in steps. Random values repeat after it,
   * so a note that rings past the end is choked by the hit at the file's start.
   */
  periodInSteps?: number;
}

export function createEventKey(
  sound: Sound,
  absoluteStep: number,
  ratchetIndex = 0,
): string {
  return `${absoluteStep}:${sound.trackKind}:${sound.voice}:${ratchetIndex}`;
}

function getStepInPeriod({ periodInSteps }: Sequence, absoluteStep: number) {
  return periodInSteps === undefined
    ? absoluteStep
    : absoluteStep % periodInSteps;
}

function getRandomFraction(
  sequence: Sequence,
  noteHash: number,
  absoluteStep: number,
  stream: number,
): number {
  const stepHash = combineHash(
    combineHash(sequence.seed, noteHash),
    getStepInPeriod(sequence, absoluteStep),
  );
  return convertHashToFraction(combineHash(stepHash, stream));
}

function isPlayed(sequence: Sequence, note: PatternNote, absoluteStep: number) {
  if (note.probability === 100) {
    return true;
  }
  const stream = RANDOM_STREAMS.probability;
  const draw = getRandomFraction(
    sequence,
    note.voiceHash,
    absoluteStep,
    stream,
  );
  return draw * 100 < note.probability;
}

/** A roll moves as one, so that its hits stay evenly spaced. */
function getHumanizeSeconds(
  sequence: Sequence,
  note: PatternNote,
  absoluteStep: number,
): number {
  if (!sequence.pattern.humanize) {
    return 0;
  }
  const stream = RANDOM_STREAMS.time;
  const draw = getRandomFraction(
    sequence,
    note.timingHash,
    absoluteStep,
    stream,
  );
  const offsetSeconds = (draw * 2 - 1) * HUMANIZE_TIME_SECONDS;
  // Nothing sounds before the start of playback or of the file.
  return getStepInPeriod(sequence, absoluteStep) === 0
    ? Math.max(0, offsetSeconds)
    : offsetSeconds;
}

/** A roll divides the swung step evenly, so it never runs into the next step. */
function getHitTime(
  sequence: Sequence,
  note: PatternNote,
  absoluteStep: number,
  ratchetIndex: number,
): number {
  const stepTime = getStepTime(sequence.timeline, absoluteStep);
  const hitTime = stepTime + getHumanizeSeconds(sequence, note, absoluteStep);
  if (ratchetIndex === 0) {
    return hitTime;
  }
  const spanSeconds =
    getStepTime(sequence.timeline, absoluteStep + 1) - stepTime;
  return hitTime + (spanSeconds * ratchetIndex) / note.ratchetCount;
}

function getHitVelocity(
  sequence: Sequence,
  note: PatternNote,
  absoluteStep: number,
  ratchetIndex: number,
): number {
  let velocity = note.step.velocity;
  if (sequence.pattern.humanize) {
    const stream = RANDOM_STREAMS.velocity + ratchetIndex;
    const draw = getRandomFraction(
      sequence,
      note.voiceHash,
      absoluteStep,
      stream,
    );
    const ratio = 1 + (draw * 2 - 1) * HUMANIZE_VELOCITY_RATIO;
    velocity = clamp(velocity * ratio, VELOCITY_RANGE);
  }
  return note.step.ghost ? velocity * GHOST_VELOCITY_RATIO : velocity;
}

/**
 * The time of the first hit that chokes this one, or Infinity. Hits are ordered
 * by grid position, so humanize never decides whether one chokes another.
 */
function findChokeTime(
  sequence: Sequence,
  note: PatternNote,
  absoluteStep: number,
  ratchetIndex: number,
): number {
  const { timeline } = sequence;
  if (note.chokersByIndex === undefined) {
    return Infinity;
  }
  const searchStepCount = Math.min(
    note.lengthInSteps,
    CHOKE_SEARCH_SECONDS / timeline.stepSeconds,
  );
  let chokeTime = Infinity;
  for (
    let offset = 0;
    offset <= searchStepCount && chokeTime === Infinity;
    offset += 1
  ) {
    const step = absoluteStep + offset;
    const chokers = note.chokersByIndex[getStepIndex(timeline, step)] ?? [];
    for (const choker of chokers) {
      const nextRatchetIndex =
        offset > 0
          ? 0
          : Math.floor(
              (ratchetIndex * choker.ratchetCount) / note.ratchetCount,
            ) + 1;
      if (
        nextRatchetIndex < choker.ratchetCount &&
        isPlayed(sequence, choker, step)
      ) {
        const hitTime = getHitTime(sequence, choker, step, nextRatchetIndex);
        chokeTime = Math.min(chokeTime, hitTime);
      }
    }
  }
  return chokeTime;
}

function getReleaseTime(
  sequence: Sequence,
  note: PatternNote,
  absoluteStep: number,
): number {
  return note.lengthInSteps === Infinity
    ? Infinity
    : getStepTime(sequence.timeline, absoluteStep + note.lengthInSteps);
}

/**
 * The hits of absolute steps `fromStep` (inclusive) to `toStep` (exclusive), in
 * time order. Playback and every export format use this function, and equal
 * arguments give equal events.
 */
export function createNoteEvents(
  sequence: Sequence,
  fromStep: number,
  toStep: number,
): NoteEvent[] {
  const events: NoteEvent[] = [];
  for (let step = Math.max(0, fromStep); step < toStep; step += 1) {
    const index = getStepIndex(sequence.timeline, step);
    for (const note of sequence.pattern.notesByIndex[index] ?? []) {
      const hitCount = isPlayed(sequence, note, step) ? note.ratchetCount : 0;
      for (let ratchetIndex = 0; ratchetIndex < hitCount; ratchetIndex += 1) {
        const timeSeconds = getHitTime(sequence, note, step, ratchetIndex);
        const endTimeSeconds = Math.min(
          getReleaseTime(sequence, note, step),
          findChokeTime(sequence, note, step, ratchetIndex),
        );
        events.push({
          key: createEventKey(note, step, ratchetIndex),
          trackKind: note.trackKind,
          voice: note.voice,
          absoluteStep: step,
          timeSeconds,
          endTimeSeconds: Math.max(timeSeconds, endTimeSeconds),
          velocity: getHitVelocity(sequence, note, step, ratchetIndex),
        });
      }
    }
  }
  return events.sort((a, b) => a.timeSeconds - b.timeSeconds);
}

import { BEAT_DEFAULTS, QUANTIZE_RANGE } from '../beat';
import { GHOST_VELOCITY_RATIO } from '../gain';
import { clamp, wrap } from '../math';
import { getDurationTicks, VELOCITY_RANGE } from '../notes';
import { combineHash, convertHashToFraction } from '../random';
import type { HitOccurrence, Sequence } from './sequence';
import { TICKS_PER_STEP } from '../ticks';
import { getPositionTimeSeconds, getSwungPosition } from './timeline';

export const HUMANIZE_TIME_SECONDS = 0.01;
const HUMANIZE_VELOCITY_RATIO = 0.1;

/** Keeps the random values of one note independent. Each hit of a roll adds its index to `velocity`. */
const RANDOM_STREAMS = { probability: 0, time: 1, velocity: 2 };

function getNoteTick({ hit, bar }: HitOccurrence): number {
  return bar.sectionStartTick + hit.note.tick;
}

function getTickInPeriod({ periodTicks }: Sequence, absoluteTick: number) {
  return periodTicks ? wrap(absoluteTick, periodTicks) : absoluteTick;
}

function getRandomFraction(
  sequence: Sequence,
  occurrence: HitOccurrence,
  hash: number,
  stream: number,
): number {
  const tick = getTickInPeriod(sequence, getNoteTick(occurrence));
  const stepHash = combineHash(
    combineHash(sequence.seed, hash),
    Math.floor(tick / TICKS_PER_STEP),
  );
  // Notes lie 40 ticks apart, so their streams never meet.
  const streamHash = combineHash(stepHash, (tick % TICKS_PER_STEP) + stream);
  return convertHashToFraction(streamHash);
}

/** Whether chance lets the note play on this pass. A roll plays as a whole. */
export function isPlayed(
  sequence: Sequence,
  occurrence: HitOccurrence,
): boolean {
  const { probability, soundHash } = occurrence.hit;
  const stream = RANDOM_STREAMS.probability;
  return (
    probability === 100 ||
    getRandomFraction(sequence, occurrence, soundHash, stream) * 100 <
      probability
  );
}

/** The part of the played offset that Quantize leaves. */
function getOffsetTicks({ beat }: Sequence, { hit }: HitOccurrence): number {
  const strength = beat.quantizeStrength ?? BEAT_DEFAULTS.quantizeStrength;
  return (hit.note.offsetTicks ?? 0) * (1 - strength / QUANTIZE_RANGE.max);
}

/** From the note's swung start to its swung end. Swing shortens a note by at most half. */
function getSpanTicks({ timeline }: Sequence, { note }: HitOccurrence['hit']) {
  const durationTicks = getDurationTicks(note);
  const swungTicks =
    getSwungPosition(timeline, note.tick + durationTicks) -
    getSwungPosition(timeline, note.tick);
  return Math.max(swungTicks, durationTicks / 2);
}

function getStartPosition(sequence: Sequence, occurrence: HitOccurrence) {
  return (
    getSwungPosition(sequence.timeline, getNoteTick(occurrence)) +
    getOffsetTicks(sequence, occurrence)
  );
}

function getHumanizeSeconds(sequence: Sequence, occurrence: HitOccurrence) {
  if (!sequence.beat.humanize) {
    return 0;
  }
  const { timingHash } = occurrence.hit;
  const stream = RANDOM_STREAMS.time;
  const draw = getRandomFraction(sequence, occurrence, timingHash, stream);
  return (draw * 2 - 1) * HUMANIZE_TIME_SECONDS;
}

/** A roll divides its swung span evenly and moves as one. */
export function getHitTimeSeconds(
  sequence: Sequence,
  occurrence: HitOccurrence,
): number {
  const { timeline } = sequence;
  const { hit } = occurrence;
  const noteTick = getNoteTick(occurrence);
  const startPosition = getStartPosition(sequence, occurrence);
  const rollTicks =
    hit.spanFraction === 0 ? 0 : hit.spanFraction * getSpanTicks(sequence, hit);
  // Nothing sounds before the start of playback or of the file.
  const earliestPosition = noteTick - getTickInPeriod(sequence, noteTick);
  return Math.max(
    getPositionTimeSeconds(timeline, startPosition + rollTicks) +
      getHumanizeSeconds(sequence, occurrence),
    getPositionTimeSeconds(timeline, earliestPosition + rollTicks),
  );
}

/** When a pitched note's written length ends. */
export function getReleaseTimeSeconds(
  sequence: Sequence,
  occurrence: HitOccurrence,
): number {
  return getPositionTimeSeconds(
    sequence.timeline,
    getStartPosition(sequence, occurrence) +
      getSpanTicks(sequence, occurrence.hit),
  );
}

/** After humanize and ghost; fractional, and below 1 for a soft ghost note. */
export function getHitVelocity(
  sequence: Sequence,
  occurrence: HitOccurrence,
): number {
  const { note, soundHash, ratchetIndex } = occurrence.hit;
  let { velocity } = note;
  if (sequence.beat.humanize) {
    const stream = RANDOM_STREAMS.velocity + ratchetIndex;
    const draw = getRandomFraction(sequence, occurrence, soundHash, stream);
    const ratio = 1 + (draw * 2 - 1) * HUMANIZE_VELOCITY_RATIO;
    velocity = clamp(velocity * ratio, VELOCITY_RANGE);
  }
  return note.ghost ? velocity * GHOST_VELOCITY_RATIO : velocity;
}

import { isPlayed } from './hitTiming';
import { DURATION_TICKS_RANGE, getDurationTicks } from '../notes';
import { getAbsoluteBar } from './playOrder';
import {
  getAbsoluteTick,
  type HitOccurrence,
  type Sequence,
  type TrackBar,
} from './sequence';
import { getLaneKey, type Sound } from '../sound';

/** The first hit of `laneKeys` in `bar` that plays after the absolute `tick`. */
function findFirstHit(
  sequence: Sequence,
  bar: TrackBar,
  laneKeys: readonly string[],
  tick: number,
): HitOccurrence | undefined {
  let first: HitOccurrence | undefined;
  for (const laneKey of laneKeys) {
    for (const hit of bar.hits.byLane.get(laneKey) ?? []) {
      if (first !== undefined && hit.position >= first.hit.position) {
        break;
      }
      if (
        bar.sectionStartTick + hit.position > tick &&
        isPlayed(sequence, { hit, bar })
      ) {
        first = { hit, bar };
      }
    }
  }
  return first;
}

/**
 * The first audible hit up to `lastTick` that ends `sound` played on `tick`.
 * Hits are ordered by grid position, so humanize never decides whether one chokes another.
 */
export function findChoker(
  sequence: Sequence,
  sound: Sound,
  tick: number,
  lastTick: number,
  includesMuted = false,
): HitOccurrence | undefined {
  const laneKeys = sequence.getChokingLaneKeys(sound);
  if (laneKeys.length === 0) {
    return undefined;
  }
  const lastBar = getAbsoluteBar(lastTick);
  for (
    let absoluteBar = getAbsoluteBar(tick);
    absoluteBar <= lastBar;
    absoluteBar += 1
  ) {
    const bar = sequence.findTrackBar(sound.trackKind, absoluteBar);
    if (bar === undefined || (bar.isMuted && !includesMuted)) {
      continue;
    }
    const first = findFirstHit(sequence, bar, laneKeys, tick);
    if (first !== undefined) {
      return getAbsoluteTick(first) <= lastTick ? first : undefined;
    }
  }
  return undefined;
}

/** The absolute tick at which a pitched note's written length ends. */
export function getReleaseTick(occurrence: HitOccurrence): number {
  return getAbsoluteTick(occurrence) + getDurationTicks(occurrence.hit.note);
}

/** The last audible hit of the same lane that could still be held. */
function findPreviousHit(
  sequence: Sequence,
  occurrence: HitOccurrence,
): HitOccurrence | undefined {
  const { sound } = occurrence.hit;
  const tick = getAbsoluteTick(occurrence);
  const firstBar = getAbsoluteBar(tick - DURATION_TICKS_RANGE.max);
  for (
    let absoluteBar = getAbsoluteBar(tick);
    absoluteBar >= firstBar;
    absoluteBar -= 1
  ) {
    const bar = sequence.findTrackBar(sound.trackKind, absoluteBar);
    const hit = bar?.hits.byLane
      .get(getLaneKey(sound))
      ?.filter(({ position }) => bar.sectionStartTick + position < tick)
      .at(-1);
    if (bar && hit && !bar.isMuted) {
      return { hit, bar };
    }
  }
  return undefined;
}

/** Whether `next` bends the voice of `previous` instead of starting its own. */
export function isGlide(previous: HitOccurrence, next: HitOccurrence): boolean {
  // A voice must end, so passes that consist of glides each start with an attack.
  const isEndless =
    previous.bar.sectionStartTick !== next.bar.sectionStartTick &&
    !previous.bar.hits.hasAttack &&
    !next.bar.hits.hasAttack;
  return (
    next.hit.mayGlide &&
    previous.bar.isMuted === next.bar.isMuted &&
    getReleaseTick(previous) >= getAbsoluteTick(next) &&
    !isEndless
  );
}

export function continuesPreviousVoice(
  sequence: Sequence,
  occurrence: HitOccurrence,
): boolean {
  const previous =
    occurrence.hit.mayGlide && findPreviousHit(sequence, occurrence);
  return previous ? isGlide(previous, occurrence) : false;
}

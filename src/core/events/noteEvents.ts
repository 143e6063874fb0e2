import { getPadSound } from '../beat';
import {
  continuesPreviousVoice,
  findChoker,
  getReleaseTick,
  isGlide,
} from './hitNeighbors';
import {
  getHitTimeSeconds,
  getHitVelocity,
  getReleaseTimeSeconds,
  isPlayed,
} from './hitTiming';
import type { PitchedNote } from '../notes';
import { getAbsoluteBar } from './playOrder';
import {
  getAbsoluteTick,
  type HitOccurrence,
  isSoundMuted,
  type Sequence,
} from './sequence';
import { type DrumSound, getSoundKey, type Sound } from '../sound';
import { TRACK_KINDS, type TrackKind } from '../soundIds';
import {
  STEPS_PER_BAR,
  TICKS_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
  TICKS_PER_STEP,
} from '../ticks';

/** No pad rings longer, even tuned down an octave. */
const MAX_RING_SECONDS = { kit: 10, sample: 60 };

/** A later note that bends a voice to its pitch. */
export interface Glide {
  timeSeconds: number;
  midiNote: number;
  velocity: number;
}

/** One voice: a hit of one note on one pass of its section. */
export type NoteEvent = Sound & {
  /** Identifies the hit across edits and tempo changes. */
  key: string;
  /** The hit's position on the grid; fractional within a roll. */
  absoluteTick: number;
  timeSeconds: number;
  /** When the release starts, chokes and glides included. Infinity lets the sample ring out. */
  endTimeSeconds: number;
  /** After humanize and ghost; fractional, and below 1 for a soft ghost note. */
  velocity: number;
  /** In time order. The notes that glide have no events of their own. */
  glides?: Glide[];
};

export interface NoteEventOptions {
  includesMuted?: boolean;
  /** By default, every track. No track's events depend on another's notes. */
  trackKinds?: readonly TrackKind[];
}

type VoiceEnding = Pick<NoteEvent, 'endTimeSeconds' | 'glides'>;

export function createEventKey(sound: Sound, noteTick: number): string {
  return `${noteTick}:${getSoundKey(sound)}:0`;
}

/** When a later hit chokes the drum that was played on `absoluteTick`, or Infinity. */
export function getChokeTimeSeconds(
  sequence: Sequence,
  sound: DrumSound,
  absoluteTick: number,
): number {
  const ringSeconds =
    MAX_RING_SECONDS[getPadSound(sequence.beat, sound.voice).kind];
  const ringTicks =
    (ringSeconds / sequence.timeline.quarterNoteSeconds) *
    TICKS_PER_QUARTER_NOTE;
  const choker = findChoker(
    sequence,
    sound,
    absoluteTick,
    absoluteTick + ringTicks,
  );
  return choker ? getHitTimeSeconds(sequence, choker) : Infinity;
}

function getPitchedEnding(
  sequence: Sequence,
  occurrence: HitOccurrence,
): VoiceEnding {
  // A note that was muted while it sounds keeps its glides and its end.
  const next = findChoker(
    sequence,
    occurrence.hit.sound,
    getAbsoluteTick(occurrence),
    getReleaseTick(occurrence),
    occurrence.bar.isMuted,
  );
  if (next === undefined || !isGlide(occurrence, next)) {
    const chokeTimeSeconds = next
      ? getHitTimeSeconds(sequence, next)
      : Infinity;
    const releaseTimeSeconds = getReleaseTimeSeconds(sequence, occurrence);
    return { endTimeSeconds: Math.min(releaseTimeSeconds, chokeTimeSeconds) };
  }
  const { endTimeSeconds, glides = [] } = getPitchedEnding(sequence, next);
  const glide = {
    timeSeconds: getHitTimeSeconds(sequence, next),
    midiNote: (next.hit.note as PitchedNote).midiNote,
    velocity: getHitVelocity(sequence, next),
  };
  return { endTimeSeconds, glides: [glide, ...glides] };
}

function createNoteEvent(
  sequence: Sequence,
  occurrence: HitOccurrence,
): NoteEvent {
  const { hit, bar } = occurrence;
  const { sound } = hit;
  const timeSeconds = getHitTimeSeconds(sequence, occurrence);
  const absoluteTick = getAbsoluteTick(occurrence);
  const ending =
    sound.trackKind === 'drums'
      ? { endTimeSeconds: getChokeTimeSeconds(sequence, sound, absoluteTick) }
      : getPitchedEnding(sequence, occurrence);
  return {
    ...sound,
    ...ending,
    key: `${bar.sectionStartTick + hit.note.tick}:${hit.soundKey}:${hit.ratchetIndex}`,
    absoluteTick,
    timeSeconds,
    endTimeSeconds: Math.max(timeSeconds, ending.endTimeSeconds),
    velocity: getHitVelocity(sequence, occurrence),
  };
}

/** The hits that start a voice unless they are muted. */
function listAttacks(
  sequence: Sequence,
  kind: TrackKind,
  fromTick: number,
  toTick: number,
): HitOccurrence[] {
  const attacks: HitOccurrence[] = [];
  const firstBar = Math.max(0, getAbsoluteBar(fromTick));
  for (
    let absoluteBar = firstBar;
    absoluteBar * TICKS_PER_BAR < toTick;
    absoluteBar += 1
  ) {
    const bar = sequence.findTrackBar(kind, absoluteBar);
    if (bar === undefined) {
      continue;
    }
    const barTick = absoluteBar * TICKS_PER_BAR;
    const start = Math.max(fromTick, barTick) - bar.sectionStartTick;
    const end =
      Math.min(toTick, barTick + TICKS_PER_BAR) - bar.sectionStartTick;
    for (
      let step = Math.floor(start / TICKS_PER_STEP);
      step * TICKS_PER_STEP < end;
      step += 1
    ) {
      for (const hit of bar.hits.byStep[step % STEPS_PER_BAR] ?? []) {
        const occurrence = { hit, bar };
        if (
          hit.position >= start &&
          hit.position < end &&
          isPlayed(sequence, occurrence) &&
          !continuesPreviousVoice(sequence, occurrence)
        ) {
          attacks.push(occurrence);
        }
      }
    }
  }
  return attacks;
}

function isMuted({ beat }: Sequence, { hit, bar }: HitOccurrence): boolean {
  return bar.isMuted || isSoundMuted(beat, hit.sound);
}

/**
 * The audible hits from `fromTick` (inclusive) to `toTick` (exclusive), in time
 * order. Playback and every export format use this function, and equal
 * arguments give equal events. A hit belongs to the range by its grid position.
 */
export function createNoteEvents(
  sequence: Sequence,
  fromTick: number,
  toTick: number,
  { includesMuted = false, trackKinds = TRACK_KINDS }: NoteEventOptions = {},
): NoteEvent[] {
  return trackKinds
    .flatMap(kind => listAttacks(sequence, kind, fromTick, toTick))
    .filter(occurrence => includesMuted || !isMuted(sequence, occurrence))
    .map(occurrence => createNoteEvent(sequence, occurrence))
    .sort((a, b) => a.timeSeconds - b.timeSeconds);
}

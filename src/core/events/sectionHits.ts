import type { Section } from '../beat';
import {
  getDurationTicks,
  getNoteSound,
  getVoiceOrPitch,
  isDrumNote,
  type Note,
} from '../notes';
import { hashText } from '../random';
import {
  getLaneKey,
  getSoundKey,
  type Sound,
  TRACK_PROPERTIES,
} from '../sound';
import type { TrackKind } from '../soundIds';
import { STEPS_PER_BAR, TICKS_PER_BAR, TICKS_PER_STEP } from '../ticks';

/** A pitch parameter on the phone holds 64 events, and a voice can span three sections. */
const MAX_CONSECUTIVE_GLIDES = 10;

/** A note, or one hit of a drum roll. */
export interface SectionHit {
  note: Note;
  sound: Sound;
  soundKey: string;
  /** From the start of the section, without swing; fractional within a roll. */
  position: number;
  /** How far into the note's span the hit lies, from 0 up to 1. */
  spanFraction: number;
  ratchetIndex: number;
  probability: number;
  /** Whether the hit bends from the previous one if that is still held. */
  mayGlide: boolean;
  /** Seeds the hit's own random values. */
  soundHash: number;
  /** Seeds the timing offset. The notes of a chord share it and move as one. */
  timingHash: number;
}

/** The hits of one track in one bar, indexed for playback. Each list is in time order. */
export interface BarHits {
  /** By step of the bar. */
  byStep: SectionHit[][];
  /** By lane key. */
  byLane: Map<string, SectionHit[]>;
  /** False when every hit of the track, in the whole section, may glide. */
  hasAttack: boolean;
}

/** The keys and hashes that all hits of `sound` share. */
function identifySound(sound: Sound) {
  const soundKey = getSoundKey(sound);
  const soundHash = hashText(soundKey);
  const timingHash =
    sound.trackKind === 'drums' ? soundHash : hashText(sound.trackKind);
  return { sound, soundKey, soundHash, timingHash };
}

/** The notes that may bend from the previous one. */
function findGlidingNotes(notes: readonly Note[], kind: TrackKind): Set<Note> {
  const glidingNotes = new Set<Note>();
  if (!TRACK_PROPERTIES[kind].canGlide) {
    return glidingNotes;
  }
  let glideCount = 0;
  for (const note of [...notes].sort((a, b) => a.tick - b.tick)) {
    if (
      !isDrumNote(note) &&
      note.glide &&
      glideCount < MAX_CONSECUTIVE_GLIDES
    ) {
      glidingNotes.add(note);
      glideCount += 1;
    } else {
      glideCount = 0;
    }
  }
  return glidingNotes;
}

function listHits(
  notes: readonly Note[],
  kind: TrackKind,
  barIndex: number,
  glidingNotes: ReadonlySet<Note>,
): SectionHit[] {
  const startTick = barIndex * TICKS_PER_BAR;
  const endTick = startTick + TICKS_PER_BAR;
  const identities = new Map<
    string | number,
    ReturnType<typeof identifySound>
  >();
  const hits: SectionHit[] = [];
  for (const note of notes) {
    // A roll can reach into the bar from an earlier one.
    if (
      note.tick >= endTick ||
      (note.tick < startTick && !('ratchetCount' in note))
    ) {
      continue;
    }
    const isDrum = isDrumNote(note);
    const voiceOrPitch = getVoiceOrPitch(note);
    const identity =
      identities.get(voiceOrPitch) ?? identifySound(getNoteSound(kind, note));
    identities.set(voiceOrPitch, identity);
    const ratchetCount = (isDrum && note.ratchetCount) || 1;
    for (let ratchetIndex = 0; ratchetIndex < ratchetCount; ratchetIndex += 1) {
      const spanFraction = ratchetIndex / ratchetCount;
      const position = note.tick + spanFraction * getDurationTicks(note);
      if (position >= startTick && position < endTick) {
        hits.push({
          note,
          sound: identity.sound,
          soundKey: identity.soundKey,
          position,
          spanFraction,
          ratchetIndex,
          probability: (isDrum && note.probability) || 100,
          mayGlide: glidingNotes.has(note),
          soundHash: identity.soundHash,
          timingHash: identity.timingHash,
        });
      }
    }
  }
  return hits.sort((a, b) => a.position - b.position);
}

function compileBar(
  notes: readonly Note[],
  kind: TrackKind,
  barIndex: number,
): BarHits {
  const { isMonophonic } = TRACK_PROPERTIES[kind];
  const glidingNotes = findGlidingNotes(notes, kind);
  const bar: BarHits = {
    byStep: Array.from({ length: STEPS_PER_BAR }, () => []),
    byLane: new Map(),
    hasAttack: glidingNotes.size < notes.length,
  };
  for (const hit of listHits(notes, kind, barIndex, glidingNotes)) {
    const step = Math.floor(hit.position / TICKS_PER_STEP) % STEPS_PER_BAR;
    bar.byStep[step]!.push(hit);
    const laneKey = isMonophonic ? getLaneKey(hit.sound) : hit.soundKey;
    const lane = bar.byLane.get(laneKey) ?? [];
    lane.push(hit);
    bar.byLane.set(laneKey, lane);
  }
  return bar;
}

/**
 * Edits share the notes that they leave unchanged, so only an edited track is
 * compiled again, and each of its bars only once playback reaches it.
 */
const barsByNotes = new WeakMap<readonly Note[], BarHits[]>();

/** Undefined when the track has no notes in `section`. */
export function getBarHits(
  section: Section,
  kind: TrackKind,
  barIndex: number,
): BarHits | undefined {
  const notes = section.notes[kind];
  if (notes === undefined) {
    return undefined;
  }
  let bars = barsByNotes.get(notes);
  if (bars === undefined) {
    bars = [];
    barsByNotes.set(notes, bars);
  }
  return (bars[barIndex] ??= compileBar(notes, kind, barIndex));
}

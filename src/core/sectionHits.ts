import { getNotes, getTickCount, type Section } from './beat';
import { getDurationTicks, getNoteSound, isDrumNote, type Note } from './notes';
import { hashText } from './random';
import { getLaneKey, getSoundKey, type Sound, TRACK_PROPERTIES } from './sound';
import type { TrackKind } from './soundIds';
import { STEPS_PER_BAR, TICKS_PER_BAR, TICKS_PER_STEP } from './ticks';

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

/** The hits of one track in one section, indexed for playback. Each list is in time order. */
export interface TrackHits {
  byStep: SectionHit[][];
  /** For each bar, by lane key. */
  byBarAndLane: Map<string, SectionHit[]>[];
  /** False when every hit may glide. */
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

function listHits(section: Section, kind: TrackKind): SectionHit[] {
  const tickCount = getTickCount(section);
  const identities = new Map<
    string | number,
    ReturnType<typeof identifySound>
  >();
  const hits: SectionHit[] = [];
  for (const note of getNotes(section, kind)) {
    const isDrum = isDrumNote(note);
    const voiceOrPitch = isDrum ? note.voice : note.midiNote;
    const identity =
      identities.get(voiceOrPitch) ?? identifySound(getNoteSound(kind, note));
    identities.set(voiceOrPitch, identity);
    const ratchetCount = (isDrum && note.ratchetCount) || 1;
    for (let ratchetIndex = 0; ratchetIndex < ratchetCount; ratchetIndex += 1) {
      const spanFraction = ratchetIndex / ratchetCount;
      const position = note.tick + spanFraction * getDurationTicks(note);
      if (position < tickCount) {
        hits.push({
          note,
          sound: identity.sound,
          soundKey: identity.soundKey,
          position,
          spanFraction,
          ratchetIndex,
          probability: (isDrum && note.probability) || 100,
          mayGlide: !isDrum && !!note.glide && TRACK_PROPERTIES[kind].canGlide,
          soundHash: identity.soundHash,
          timingHash: identity.timingHash,
        });
      }
    }
  }
  return hits.sort((a, b) => a.position - b.position);
}

function compileTrack(section: Section, kind: TrackKind): TrackHits {
  const { isMonophonic } = TRACK_PROPERTIES[kind];
  const track: TrackHits = {
    byStep: Array.from({ length: section.bars * STEPS_PER_BAR }, () => []),
    byBarAndLane: Array.from({ length: section.bars }, () => new Map()),
    hasAttack: false,
  };
  let glideCount = 0;
  for (const hit of listHits(section, kind)) {
    hit.mayGlide &&= glideCount < MAX_CONSECUTIVE_GLIDES;
    glideCount = hit.mayGlide ? glideCount + 1 : 0;
    track.hasAttack ||= !hit.mayGlide;

    track.byStep[Math.floor(hit.position / TICKS_PER_STEP)]!.push(hit);
    const lanes = track.byBarAndLane[Math.floor(hit.position / TICKS_PER_BAR)]!;
    const laneKey = isMonophonic ? getLaneKey(hit.sound) : hit.soundKey;
    const lane = lanes.get(laneKey) ?? [];
    lane.push(hit);
    lanes.set(laneKey, lane);
  }
  return track;
}

/** Edits share the notes that they leave unchanged, so only an edited track is compiled again. */
const tracksByNotes = new WeakMap<readonly Note[], TrackHits>();

/** Undefined when the track has no notes in `section`. */
export function getTrackHits(
  section: Section,
  kind: TrackKind,
): TrackHits | undefined {
  const notes = section.notes[kind];
  if (notes === undefined) {
    return undefined;
  }
  let track = tracksByNotes.get(notes);
  if (track?.byBarAndLane.length !== section.bars) {
    track = compileTrack(section, kind);
    tracksByNotes.set(notes, track);
  }
  return track;
}

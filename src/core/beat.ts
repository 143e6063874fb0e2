import type { ScaleLock } from './scales';
import type { DrumVoiceId, KitId, TrackKind } from './soundIds';

export const SCHEMA_VERSION = 1;
export const STEPS_PER_BEAT = 4;
export const STEPS_PER_BAR = 16;
export const MAX_NAME_LENGTH = 40;
const DEFAULT_TRACK_VOLUME = 80;

export const BPM_RANGE = { min: 40, max: 240 };
export const SWING_RANGE = { min: 0, max: 75 };
export const VOLUME_RANGE = { min: 0, max: 100 };
export const VELOCITY_RANGE = { min: 1, max: 127 };
export const MIDI_NOTE_RANGE = { min: 24, max: 96 };
export const NOTE_LENGTH_RANGE = { min: 1, max: 32 };
export const RATCHET_COUNT_RANGE = { min: 1, max: 4 };
export const PROBABILITY_RANGE = { min: 1, max: 100 };
export const PAN_RANGE = { min: -100, max: 100 };
export const TUNE_RANGE = { min: -12, max: 12 };

export type BarCount = 1 | 2;

export interface Step {
  /** Zero-based position in the loop. */
  index: number;
  /** A drum voice id, or a MIDI note number as a string. */
  voice: string;
  velocity: number;
  ghost: boolean;
  /** Melodic steps only; default 1. A note may cross the loop end. */
  lengthInSteps?: number;
  /** Drum steps only; default 1. Evenly spaced hits within the step. */
  ratchetCount?: number;
  /** Drum steps only; default 100. Percent chance to play on each pass. */
  probability?: number;
}

export interface VoiceMix {
  volume: number;
  muted: boolean;
  /** −100 is left, 100 is right. */
  pan: number;
  tuneSemitones: number;
}

export interface Track {
  id: string;
  kind: TrackKind;
  volume: number;
  muted: boolean;
  steps: Step[];
  /** Drums only: the values that differ from each voice's default mix. */
  voiceMixes?: Partial<Record<DrumVoiceId, Partial<VoiceMix>>>;
}

export interface Beat {
  id: string;
  name: string;
  bpm: number;
  bars: BarCount;
  swing: number;
  humanize: boolean;
  kitId: KitId;
  masterVolume: number;
  /** At most one track of each kind. */
  tracks: Track[];
  /** Restricts the keyboard and the note editor; existing notes are unchanged. */
  scaleLock?: ScaleLock;
  createdAt: string;
  updatedAt: string;
  schemaVersion: typeof SCHEMA_VERSION;
}

/** The fields that saving assigns and that undo leaves unchanged. */
export type BeatMetadata = Pick<
  Beat,
  'id' | 'name' | 'createdAt' | 'updatedAt'
>;

/** The fields that decide which notes sound on which steps. */
export type BeatNotes = Pick<Beat, 'bars' | 'kitId' | 'tracks'>;

/** A pure function from one version of a beat to the next. */
export type BeatEdit = (beat: Beat) => Beat;

export function createTrack(kind: TrackKind): Track {
  // A beat has one track of each kind, so the kind is a unique id.
  return {
    id: kind,
    kind,
    volume: DEFAULT_TRACK_VOLUME,
    muted: false,
    steps: [],
  };
}

export function createBeat(metadata: Omit<BeatMetadata, 'updatedAt'>): Beat {
  return {
    ...metadata,
    bpm: 120,
    bars: 1,
    swing: 0,
    humanize: false,
    kitId: 'core',
    masterVolume: 100,
    tracks: [createTrack('drums')],
    updatedAt: metadata.createdAt,
    schemaVersion: SCHEMA_VERSION,
  };
}

export function getStepCount(beat: Pick<Beat, 'bars'>): number {
  return beat.bars * STEPS_PER_BAR;
}

export function findTrack(
  beat: Pick<Beat, 'tracks'>,
  kind: TrackKind,
): Track | undefined {
  return beat.tracks.find(track => track.kind === kind);
}

export function hasSteps(beat: Beat): boolean {
  return beat.tracks.some(track => track.steps.length > 0);
}

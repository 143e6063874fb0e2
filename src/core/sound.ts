import type { DrumVoiceId, InstrumentId, TrackKind } from './soundIds';

export interface DrumSound {
  trackKind: 'drums';
  voice: DrumVoiceId;
}

export interface PitchedSound {
  trackKind: InstrumentId;
  midiNote: number;
}

/** What a hit plays. */
export type Sound = DrumSound | PitchedSound;

export interface TrackProperties {
  /** One note sounds at a time, and a tick holds one note. */
  isMonophonic: boolean;
  /** A note can bend from the previous one without a new attack. */
  canGlide: boolean;
}

export const TRACK_PROPERTIES: Record<TrackKind, TrackProperties> = {
  drums: { isMonophonic: false, canGlide: false },
  bass: { isMonophonic: true, canGlide: true },
  synth: { isMonophonic: false, canGlide: false },
  epiano: { isMonophonic: false, canGlide: false },
};

/** Equal for equal sounds: `drums:kick`, `bass:36`. */
export function getSoundKey(sound: Sound): string {
  return sound.trackKind === 'drums'
    ? `drums:${sound.voice}`
    : `${sound.trackKind}:${sound.midiNote}`;
}

/**
 * Equal for sounds that cannot share a tick: one drum, one pitch, or every
 * pitch of a monophonic instrument.
 */
export function getLaneKey(sound: Sound): string {
  return TRACK_PROPERTIES[sound.trackKind].isMonophonic
    ? sound.trackKind
    : getSoundKey(sound);
}

import type { DrumVoiceId, InstrumentId, TrackKind } from '../core/soundIds';

/** Zero-based: General MIDI plays drums on channel 10. */
export const MIDI_CHANNELS: Record<TrackKind, number> = {
  drums: 9,
  bass: 0,
  synth: 1,
  epiano: 2,
};

/** Zero-based: Electric Bass (finger), Lead 2 (sawtooth), Electric Piano 1. */
export const MIDI_PROGRAMS: Record<InstrumentId, number> = {
  bass: 33,
  synth: 81,
  epiano: 4,
};

export const MIDI_DRUM_NOTES: Record<DrumVoiceId, number> = {
  kick: 36,
  kickAlt: 35,
  snare: 38,
  snareAlt: 40,
  rim: 37,
  clap: 39,
  hatClosed: 42,
  hatPedal: 44,
  hatOpen: 46,
  tomLow: 45,
  tomMid: 47,
  tomHigh: 50,
  crash: 49,
  ride: 51,
  // Maracas: General MIDI level 1 has no shaker.
  shaker: 70,
  cowbell: 56,
};

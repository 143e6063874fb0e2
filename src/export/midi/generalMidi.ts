import type { DrumVoiceId, PresetId, TrackKind } from '../../core/soundIds';

/** Zero-based: General MIDI plays drums on channel 10. */
export const MIDI_CHANNELS: Record<TrackKind, number> = {
  drums: 9,
  bass: 0,
  synth: 1,
  epiano: 2,
};

/** Zero-based: the nearest General MIDI program to each preset. */
export const MIDI_PROGRAMS: Record<PresetId, number> = {
  finger: 33,
  808: 38,
  upright: 32,
  saw: 81,
  pad: 89,
  pluck: 45,
  bell: 9,
  tine: 4,
  piano: 0,
  organ: 16,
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

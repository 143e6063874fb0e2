import type { DrumVoiceId, PresetId } from '../../../src/core/soundIds';

// Levels are `measureHitLoudness` values in dBFS. Every kit shares them, so
// changing kit keeps the balance of a beat.
export const VOICE_LOUDNESS_DB: Record<DrumVoiceId, number> = {
  kick: -9.5,
  kickAlt: -9.5,
  snare: -11.5,
  snareAlt: -12,
  rim: -16.5,
  clap: -13,
  hatClosed: -19.5,
  hatPedal: -21,
  hatOpen: -17,
  tomLow: -11.5,
  tomMid: -11.5,
  tomHigh: -11.5,
  crash: -14,
  ride: -18.5,
  shaker: -20,
  cowbell: -17,
};

// An instrument plays 3 dB louder than a drum of the same level, because it
// passes no panner. Synth and E-Piano leave headroom for a four-note chord.
// Presets that hold their level sit below their instrument's default, and those
// that die quickly above it.
export const PRESET_LOUDNESS_DB: Record<PresetId, number> = {
  finger: -17,
  808: -17,
  upright: -16.5,
  saw: -21,
  pad: -21.3,
  pluck: -20,
  bell: -21,
  tine: -20,
  piano: -19,
  organ: -21,
};

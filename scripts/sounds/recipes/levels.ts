import type { DrumVoiceId, InstrumentId } from '../../../src/core/soundIds';

// Levels are `measureHitLoudness` values in dBFS. Every kit shares them, so
// changing kit keeps the balance of a beat.
export const VOICE_LOUDNESS_DB: Record<DrumVoiceId, number> = {
  kick: -8.5,
  kickAlt: -8.5,
  snare: -10.5,
  snareAlt: -11.5,
  rim: -16.5,
  clap: -12,
  hatClosed: -19,
  hatPedal: -21,
  hatOpen: -16,
  tomLow: -10.5,
  tomMid: -10.5,
  tomHigh: -10.5,
  crash: -13,
  ride: -18,
  shaker: -20,
  cowbell: -16,
};

// An instrument plays 3 dB louder than a drum of the same level, because it
// passes no panner. Synth and E-Piano leave headroom for a four-note chord.
export const INSTRUMENT_LOUDNESS_DB: Record<InstrumentId, number> = {
  bass: -15,
  synth: -20,
  epiano: -19,
};

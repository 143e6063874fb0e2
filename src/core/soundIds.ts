export const KIT_IDS = ['core', 'electro808', 'lofi', 'trap'] as const;
export type KitId = (typeof KIT_IDS)[number];

export const INSTRUMENT_IDS = ['bass', 'synth', 'epiano'] as const;
export type InstrumentId = (typeof INSTRUMENT_IDS)[number];

/** The first preset of each instrument is its default. */
export const PRESET_IDS = {
  bass: ['finger', '808', 'upright'],
  synth: ['saw', 'pad', 'pluck', 'bell'],
  epiano: ['tine', 'piano', 'organ'],
} as const satisfies Record<InstrumentId, readonly string[]>;
export type PresetId = (typeof PRESET_IDS)[InstrumentId][number];

export const TRACK_KINDS = ['drums', ...INSTRUMENT_IDS] as const;
export type TrackKind = (typeof TRACK_KINDS)[number];

/** Every kit has these 16 voices, so changing kit keeps every step. */
export const DRUM_VOICE_IDS = [
  'kick',
  'kickAlt',
  'snare',
  'snareAlt',
  'rim',
  'clap',
  'hatClosed',
  'hatPedal',
  'hatOpen',
  'tomLow',
  'tomMid',
  'tomHigh',
  'crash',
  'ride',
  'shaker',
  'cowbell',
] as const;
export type DrumVoiceId = (typeof DRUM_VOICE_IDS)[number];

/** The voice of each pad, top row first. */
// prettier-ignore
export const PAD_VOICES: readonly DrumVoiceId[] = [
  'tomLow', 'tomMid', 'tomHigh', 'crash',
  'rim', 'cowbell', 'shaker', 'ride',
  'snareAlt', 'clap', 'hatPedal', 'hatOpen',
  'kick', 'kickAlt', 'snare', 'hatClosed',
];

export function isDrumVoiceId(voice: string): voice is DrumVoiceId {
  return (DRUM_VOICE_IDS as readonly string[]).includes(voice);
}

export function isInstrumentId(kind: TrackKind): kind is InstrumentId {
  return kind !== 'drums';
}

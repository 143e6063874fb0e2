import { DRUM_VOICE_IDS, type DrumVoiceId, type KitId } from '../core/soundIds';

/** Hits at or above this velocity play the hard recording of a layered voice. */
const HARD_LAYER_MIN_VELOCITY = 80;

export interface SampleLayer {
  /** The first layer starts at 0, because a ghost hit's velocity can be below 1. */
  minVelocity: number;
  /** Relative to assets/sounds/. */
  sampleFile: string;
}

export interface KitVoice {
  id: DrumVoiceId;
  /** At most 9 characters, to fit a pad and a sequencer row. */
  label: string;
  /** −100 is left, 100 is right. */
  pan: number;
  /** Soft first. Layers are equally loud; the velocity alone sets the gain. */
  layers: SampleLayer[];
}

export interface Kit {
  id: KitId;
  name: string;
  shortName: string;
  proOnly: boolean;
  voices: Record<DrumVoiceId, KitVoice>;
}

interface KitDefinition extends Omit<Kit, 'voices'> {
  /** Replaces the default label of a voice. */
  labels?: Partial<Record<DrumVoiceId, string>>;
  /** The voices with a soft and a hard recording. */
  layeredVoiceIds?: DrumVoiceId[];
}

/** Pans follow the drummer's view: hi-hat on the left, floor tom on the right. */
const VOICE_DEFAULTS: Record<DrumVoiceId, Pick<KitVoice, 'label' | 'pan'>> = {
  kick: { label: 'Kick', pan: 0 },
  kickAlt: { label: 'Kick 2', pan: 0 },
  snare: { label: 'Snare', pan: 0 },
  snareAlt: { label: 'Snare 2', pan: 0 },
  rim: { label: 'Rim', pan: -10 },
  clap: { label: 'Clap', pan: 10 },
  hatClosed: { label: 'Hat', pan: -25 },
  hatPedal: { label: 'Hat pedal', pan: -25 },
  hatOpen: { label: 'Hat open', pan: -25 },
  tomLow: { label: 'Tom low', pan: 35 },
  tomMid: { label: 'Tom mid', pan: 10 },
  tomHigh: { label: 'Tom high', pan: -20 },
  crash: { label: 'Crash', pan: -35 },
  ride: { label: 'Ride', pan: 35 },
  shaker: { label: 'Shaker', pan: 40 },
  cowbell: { label: 'Cowbell', pan: 20 },
};

function createLayers(kit: KitDefinition, id: DrumVoiceId): SampleLayer[] {
  const basePath = `${kit.id}/${id}`;
  if (!kit.layeredVoiceIds?.includes(id)) {
    return [{ minVelocity: 0, sampleFile: `${basePath}.wav` }];
  }
  return [
    { minVelocity: 0, sampleFile: `${basePath}_soft.wav` },
    { minVelocity: HARD_LAYER_MIN_VELOCITY, sampleFile: `${basePath}.wav` },
  ];
}

function createKit(definition: KitDefinition): Kit {
  const { id, name, shortName, proOnly, labels } = definition;
  const entries = DRUM_VOICE_IDS.map(voiceId => {
    const voice: KitVoice = {
      id: voiceId,
      label: labels?.[voiceId] ?? VOICE_DEFAULTS[voiceId].label,
      pan: VOICE_DEFAULTS[voiceId].pan,
      layers: createLayers(definition, voiceId),
    };
    return [voiceId, voice];
  });
  return { id, name, shortName, proOnly, voices: Object.fromEntries(entries) };
}

export const KITS: Record<KitId, Kit> = {
  core: createKit({
    id: 'core',
    name: 'Core Drums',
    shortName: 'Core',
    proOnly: false,
    layeredVoiceIds: [
      'kick',
      'snare',
      'snareAlt',
      'rim',
      'tomLow',
      'tomMid',
      'tomHigh',
      'crash',
    ],
  }),
  electro808: createKit({
    id: 'electro808',
    name: 'Electro 808',
    shortName: '808',
    proOnly: true,
    labels: { kickAlt: 'Kick long', crash: 'Cymbal', shaker: 'Maracas' },
  }),
  lofi: createKit({
    id: 'lofi',
    name: 'Lo-Fi',
    shortName: 'Lo-Fi',
    proOnly: true,
    labels: { snareAlt: 'Brush', clap: 'Snap', cowbell: 'Tamb' },
  }),
  trap: createKit({
    id: 'trap',
    name: 'Trap',
    shortName: 'Trap',
    proOnly: true,
    labels: { kickAlt: '808', rim: 'Snap', hatPedal: 'Hat tick' },
  }),
};

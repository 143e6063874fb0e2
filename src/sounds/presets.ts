import type { PresetId } from '../core/soundIds';

/** One root every 6 semitones, so no note from 24 to 96 is shifted more than 3. */
const ROOT_NOTES = [24, 30, 36, 42, 48, 54, 60, 66, 72, 78, 84, 90, 96];

export interface PresetSample {
  /** The MIDI note that the file plays at its own rate. */
  rootNote: number;
  /** Relative to assets/sounds/. */
  sampleFile: string;
}

/**
 * How a held note outlasts its file. The phone copies a whole buffer for every
 * hit, so files are short, and playback loops their ends and applies the decay.
 */
export interface SustainLoop {
  /** The loop runs from here to the file's end. A multiple of 0.25 is an exact frame. */
  startSeconds: number;
  /** The time from the note's start to −60 dB. Infinity sustains. */
  decaySeconds: number;
}

export interface Preset {
  id: PresetId;
  name: string;
  description: string;
  /** The length of the fade after a note ends. */
  releaseSeconds: number;
  loop: SustainLoop;
  /** Whether overlapping keys glide. */
  hasKeyGlide?: boolean;
  /** Lowest root first. */
  sampleMap: PresetSample[];
}

function createPreset(definition: Omit<Preset, 'sampleMap'>): Preset {
  const sampleMap = ROOT_NOTES.map(rootNote => ({
    rootNote,
    sampleFile: `${definition.id}/note_${rootNote}.flac`,
  }));
  return { ...definition, sampleMap };
}

export const PRESETS: Record<PresetId, Preset> = {
  finger: createPreset({
    id: 'finger',
    name: 'Finger',
    description: 'Electric bass',
    releaseSeconds: 0.04,
    loop: { startSeconds: 2.25, decaySeconds: 24 },
  }),
  808: createPreset({
    id: '808',
    name: '808',
    description: 'Deep, slides',
    releaseSeconds: 0.08,
    loop: { startSeconds: 1, decaySeconds: Infinity },
    hasKeyGlide: true,
  }),
  upright: createPreset({
    id: 'upright',
    name: 'Upright',
    description: 'Double bass',
    releaseSeconds: 0.08,
    loop: { startSeconds: 1.5, decaySeconds: 9 },
  }),
  saw: createPreset({
    id: 'saw',
    name: 'Saw',
    description: 'Bright, wide',
    releaseSeconds: 0.12,
    loop: { startSeconds: 2, decaySeconds: Infinity },
  }),
  pad: createPreset({
    id: 'pad',
    name: 'Pad',
    description: 'Soft, swells',
    releaseSeconds: 0.9,
    loop: { startSeconds: 1.75, decaySeconds: Infinity },
  }),
  pluck: createPreset({
    id: 'pluck',
    name: 'Pluck',
    description: 'Short, crisp',
    releaseSeconds: 0.25,
    loop: { startSeconds: 1, decaySeconds: 3.5 },
  }),
  bell: createPreset({
    id: 'bell',
    name: 'Bell',
    description: 'Glassy, rings',
    releaseSeconds: 0.9,
    loop: { startSeconds: 2, decaySeconds: 6 },
  }),
  tine: createPreset({
    id: 'tine',
    name: 'Tine',
    description: 'Electric piano',
    releaseSeconds: 0.1,
    loop: { startSeconds: 2.25, decaySeconds: 16 },
  }),
  piano: createPreset({
    id: 'piano',
    name: 'Piano',
    description: 'Concert grand',
    releaseSeconds: 0.3,
    loop: { startSeconds: 2.5, decaySeconds: 14 },
  }),
  organ: createPreset({
    id: 'organ',
    name: 'Organ',
    description: 'Drawbars',
    releaseSeconds: 0.05,
    loop: { startSeconds: 1, decaySeconds: Infinity },
  }),
};

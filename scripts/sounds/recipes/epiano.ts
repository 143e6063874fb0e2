import {
  createChorus,
  createDecay,
  createEnvelope,
  createSaturator,
} from '../dsp/effects';
import {
  createBandPass,
  createHighPass,
  createHighShelf,
  createLowPass,
} from '../dsp/filters';
import {
  generateNoise,
  generatePartial,
  generateSine,
} from '../dsp/generators';
import { convertNoteToHz } from '../dsp/signal';
import {
  applyEffects,
  createPart,
  mixParts,
  NOTE_DURATION_MS,
  type PresetRecipe,
  readNearestSample,
} from './recipe';

const TINE_PITCHES = {
  'Rhodes C2': 23.95,
  'Rhodes G2': 31.025,
  'Rhodes C3': 36.03,
  'Rhodes E3': 40.01,
  'Rhodes C4': 47.98,
  'Rhodes G4': 55.02,
  'Rhodes C5': 60.025,
  'Rhodes G5': 66.99,
  'Rhodes C6': 72,
  'Rhodes G6': 79,
  'Rhodes C7': 84.03,
  'Rhodes G7': 90.975,
  'Rhodes C8': 96.02,
};

const PIANO_PITCHES = {
  'Piano MF Bv1(L)': 22.9,
  'Piano MF G0(L)': 30.99,
  'Piano MF B0(L)': 34.97,
  'Piano MF G1(L)': 42.99,
  'Piano MF C2(L)': 48.03,
  'Piano MF G2(L)': 55.03,
  'Piano MF C3(L)': 60.07,
  'Piano MF G3(L)': 67.02,
  'Piano MF C4(L)': 72.03,
  'Piano MF G4(L)': 79.06,
  'Piano MF B4(L)': 83.06,
  'Piano MF F5(L)': 89.09,
  'Piano MF B5(L)': 95.17,
};

/** The first overtone of a tine, as a multiple of the fundamental. */
const TINE_OVERTONE_RATIO = 7;

/** Harmonic number and level in dB of the 8′ to 1′ drawbars. */
const DRAWBARS = [
  [1, 0],
  [2, -3],
  [3, -7],
  [4, -11],
  [6, -19],
  [8, -20],
] as const;

/** A tine piano with preamplifier drive. The recordings lack the tine's overtone. */
const TINE: PresetRecipe = {
  maxLoopLengthMs: 300,
  async createNote(recordings, rootNote) {
    const overtoneHz = convertNoteToHz(rootNote) * TINE_OVERTONE_RATIO;
    // The recordings of the top octave decay quickly by themselves.
    const decayDb = rootNote < 84 ? -13.5 : -3;
    return mixParts(
      [
        createPart(
          0,
          await readNearestSample(recordings, TINE_PITCHES, rootNote),
          createEnvelope({ 0: 0, [NOTE_DURATION_MS]: decayDb }),
          createSaturator(-3, 0.3),
          createHighPass(convertNoteToHz(rootNote) / 2),
          createHighShelf(1200, 8),
        ),
        createPart(-20, generateSine(overtoneHz), createDecay(500)),
      ],
      createLowPass(8000),
    );
  },
};

/** A grand piano, brightened and with its sustain raised to cut through drums. */
const PIANO: PresetRecipe = {
  maxLoopLengthMs: 800,
  createNote: async (recordings, rootNote) =>
    applyEffects(
      await readNearestSample(recordings, PIANO_PITCHES, rootNote),
      createHighPass(convertNoteToHz(rootNote) / 2),
      createHighShelf(2000, 4),
      createEnvelope({ 0: 0, 500: 4, [NOTE_DURATION_MS]: 4 }),
    ),
};

/** A tonewheel organ with third-harmonic percussion, key click and chorus. */
const ORGAN: PresetRecipe = {
  maxLoopLengthMs: 700,
  createNote(_, rootNote) {
    const pitchHz = convertNoteToHz(rootNote);
    const drawbars = DRAWBARS.map(([harmonic, levelDb]) =>
      generatePartial(pitchHz, harmonic, levelDb),
    );
    return mixParts(
      [
        ...drawbars,
        applyEffects(generatePartial(pitchHz, 3, -6), createDecay(600)),
        createPart(
          -8,
          generateNoise('organ key click'),
          createBandPass(2400, 0.7),
          createDecay(16),
        ),
      ],
      createChorus(6.6, 0.6, -9),
      createLowPass(7000),
      createEnvelope({ 0: -12, 3: 0, [NOTE_DURATION_MS]: 0 }),
    );
  },
};

export const EPIANO_RECIPES = { tine: TINE, piano: PIANO, organ: ORGAN };

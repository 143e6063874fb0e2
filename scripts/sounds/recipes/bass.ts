import {
  createDecay,
  createEnvelope,
  createExciter,
  createSaturator,
} from '../dsp/effects';
import {
  createBandPass,
  createHighPass,
  createLowPass,
  createPeakEq,
} from '../dsp/filters';
import { generateNoise, generateSine } from '../dsp/generators';
import { convertNoteToHz, type Effect } from '../dsp/signal';
import {
  applyEffects,
  createPart,
  mixParts,
  NOTE_DURATION_MS,
  type PresetRecipe,
  readNearestSample,
} from './recipe';

const FINGER_PITCHES = {
  'Finger Bass EO': 28.04,
  'Finger Bass A3': 36.01,
  'Finger Bass D3': 40.975,
  'Finger Bass G5': 47.99,
};

const UPRIGHT_PITCHES = {
  'Acoustic Bass E2': 28,
  'Acoustic Bass F2': 29,
  'Acoustic Bass C3': 35.99,
  'Acoustic Bass F3': 40.99,
  'Acoustic Bass A#3': 45.98,
  'Acoustic Bass F#4': 53.99,
  'Acoustic Bass C5': 60,
  'Acoustic Bass F#5': 66,
  'Acoustic Bass C6': 72,
};

/** Higher notes need less help than `levelDb` to be audible on a phone speaker. */
function createNoteExciter(levelDb: number, rootNote: number): Effect {
  return createExciter(levelDb - Math.max(0, rootNote - 30) * 0.6);
}

/** A fingered electric bass through a lightly driven amplifier. */
const FINGER: PresetRecipe = {
  maxLoopLengthMs: 300,
  createNote: async (recordings, rootNote) =>
    applyEffects(
      await readNearestSample(recordings, FINGER_PITCHES, rootNote),
      createSaturator(3, 0.25),
      createNoteExciter(-6, rootNote),
      createHighPass(convertNoteToHz(rootNote) / 2),
      createPeakEq(900, 7, 0.6),
      createSaturator(0),
      createLowPass(Math.max(4000, convertNoteToHz(rootNote) * 4)),
      createEnvelope({ 0: 0, [NOTE_DURATION_MS]: -9 }),
    ),
};

/** A saturated sine that drops into its pitch, with the click of the drum's trigger. */
const BASS_808: PresetRecipe = {
  maxLoopLengthMs: 300,
  createNote(_, rootNote) {
    const pitchHz = convertNoteToHz(rootNote);
    // Less drive on high notes, whose harmonics would alias.
    const driveDb = Math.min(9, 9 - (rootNote - 42) * 0.25);
    const tone = createPart(
      0,
      generateSine(pitchHz, { fromHz: pitchHz + 90, timeConstantMs: 12 }),
      createEnvelope({ 0: 0, 600: -4, [NOTE_DURATION_MS]: -4 }),
      createSaturator(driveDb, 0.3),
      createHighPass(pitchHz / 2),
      createNoteExciter(-5, rootNote),
      createEnvelope({ 0: 0, 600: -2.5, [NOTE_DURATION_MS]: -2.5 }),
    );
    const click = createPart(
      -16,
      generateNoise('808 bass click'),
      createBandPass(1800, 0.8),
      createDecay(14),
    );
    return mixParts([tone, click], createLowPass(Math.max(3500, pitchHz * 4)));
  },
};

/** A plucked double bass. The recordings stop decaying where their loops start. */
const UPRIGHT: PresetRecipe = {
  maxLoopLengthMs: 300,
  createNote: async (recordings, rootNote) =>
    applyEffects(
      await readNearestSample(recordings, UPRIGHT_PITCHES, rootNote),
      createSaturator(3, 0.2),
      createNoteExciter(-9, rootNote),
      createHighPass(convertNoteToHz(rootNote) / 2),
      createPeakEq(700, 6, 0.7),
      createLowPass(Math.max(3500, convertNoteToHz(rootNote) * 4)),
      createEnvelope({ 0: 0, 300: 3, 900: 2, [NOTE_DURATION_MS]: -16 }),
    ),
};

export const BASS_RECIPES = { finger: FINGER, 808: BASS_808, upright: UPRIGHT };

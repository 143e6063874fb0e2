import type { InstrumentId } from '../../../src/core/soundIds';
import {
  createDecay,
  createEnvelope,
  createExciter,
  createSaturator,
} from '../dsp/effects';
import {
  createHighPass,
  createHighShelf,
  createLowPass,
  createPeakEq,
  createSweptLowPass,
} from '../dsp/filters';
import { generateSawtooth, generateSine } from '../dsp/generators';
import { convertNoteToHz } from '../dsp/signal';
import type { Recordings } from '../recordings';
import {
  applyEffects,
  createPart,
  type InstrumentRecipe,
  mixParts,
} from './recipe';

/** Shifted up 3 semitones, a note still lasts 2.8 s. */
const NOTE_DURATION_MS = 3400;

/** Sample names and their measured pitches, as fractional MIDI notes. */
const BASS_PITCHES = {
  'Finger Bass EO': 28.04,
  'Finger Bass A3': 36.01,
  'Finger Bass D3': 40.975,
  'Finger Bass G5': 47.99,
};

const EPIANO_PITCHES = {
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

const SYNTH_DETUNE_SEMITONES = 0.09;
const SYNTH_MAX_CUTOFF_HZ = 14000;
/** The first overtone of a tine, as a multiple of the fundamental. */
const TINE_OVERTONE_RATIO = 7;

/** Transposes the sample whose pitch is nearest to `rootNote`. */
function readNearestSample(
  recordings: Recordings,
  pitches: Record<string, number>,
  rootNote: number,
) {
  const { name, semitones } = Object.entries(pitches)
    .map(([sampleName, pitch]) => ({
      name: sampleName,
      semitones: rootNote - pitch,
    }))
    .reduce((a, b) => (Math.abs(a.semitones) <= Math.abs(b.semitones) ? a : b));
  return recordings.readSoundFontLoop(name, semitones, NOTE_DURATION_MS);
}

/** A fingered electric bass through a lightly driven amplifier. */
const createBassNote: InstrumentRecipe = async (recordings, rootNote) =>
  applyEffects(
    await readNearestSample(recordings, BASS_PITCHES, rootNote),
    createSaturator(3, 0.25),
    // Higher notes need less help to be audible on a phone speaker.
    createExciter(-6 - Math.max(0, rootNote - 30) * 0.6),
    createHighPass(convertNoteToHz(rootNote) / 2),
    createPeakEq(900, 7, 0.6),
    createSaturator(0),
    createLowPass(Math.max(4000, convertNoteToHz(rootNote) * 4)),
    createEnvelope({ 0: 0, 2400: -6, [NOTE_DURATION_MS]: -24 }),
  );

/** Three detuned sawtooth oscillators through a resonant low-pass that closes. */
const createSynthNote: InstrumentRecipe = (_, rootNote) => {
  const generateOscillator = (semitones: number, phaseCycles: number) =>
    generateSawtooth(convertNoteToHz(rootNote + semitones), phaseCycles);
  const sustainCutoffHz = 900 + convertNoteToHz(rootNote) * 3;
  const getCutoffHz = (timeMs: number) =>
    Math.min(
      SYNTH_MAX_CUTOFF_HZ,
      sustainCutoffHz * (1 + 3 * Math.exp(-timeMs / 180)),
    );
  return mixParts(
    [
      createPart(0, generateOscillator(0, 0)),
      createPart(-7, generateOscillator(SYNTH_DETUNE_SEMITONES, 0.15)),
      createPart(-7, generateOscillator(-SYNTH_DETUNE_SEMITONES, 0.3)),
    ],
    createSweptLowPass(getCutoffHz, 1.3),
    createEnvelope({
      0: -10,
      3: 0,
      400: -3,
      2500: -9,
      [NOTE_DURATION_MS]: -26,
    }),
  );
};

/** A tine piano with preamplifier drive. The recordings lack the tine's overtone. */
const createEpianoNote: InstrumentRecipe = async (recordings, rootNote) => {
  const overtoneHz = convertNoteToHz(rootNote) * TINE_OVERTONE_RATIO;
  // The recordings of the top octave decay quickly by themselves.
  const decayDb = rootNote < 84 ? -9 : -2;
  return mixParts(
    [
      createPart(
        0,
        await readNearestSample(recordings, EPIANO_PITCHES, rootNote),
        createEnvelope({
          0: 0,
          2400: decayDb,
          [NOTE_DURATION_MS]: decayDb - 15,
        }),
        createSaturator(-3, 0.3),
        createHighPass(convertNoteToHz(rootNote) / 2),
        createHighShelf(1200, 8),
      ),
      createPart(-20, generateSine(overtoneHz), createDecay(500)),
    ],
    createLowPass(8000),
  );
};

export const INSTRUMENT_RECIPES: Record<InstrumentId, InstrumentRecipe> = {
  bass: createBassNote,
  synth: createSynthNote,
  epiano: createEpianoNote,
};

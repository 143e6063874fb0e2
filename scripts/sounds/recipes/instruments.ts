import type { InstrumentId } from '../../../src/core/soundIds';
import { createDecay, createEnvelope, createSaturator } from '../dsp/effects';
import {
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
  'Finger Bass EO': 28,
  'Finger Bass A3': 36,
  'Finger Bass D3': 41,
  'Finger Bass G5': 48,
};

const EPIANO_PITCHES = {
  'Rhodes C2': 24,
  'Rhodes G2': 31,
  'Rhodes C3': 36,
  'Rhodes E3': 40,
  'Rhodes C4': 48,
  'Rhodes G4': 55,
  'Rhodes C5': 60,
  'Rhodes G5': 67,
  'Rhodes C6': 72,
  'Rhodes G6': 79,
  'Rhodes C7': 84,
  'Rhodes G7': 91,
  'Rhodes C8': 96,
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
    createPeakEq(800, 7, 0.6),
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
  return mixParts(
    [
      createPart(
        0,
        await readNearestSample(recordings, EPIANO_PITCHES, rootNote),
        createEnvelope({ 0: 0, 2400: -9, [NOTE_DURATION_MS]: -24 }),
        createSaturator(-3, 0.3),
        createHighShelf(1200, 6),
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

import { createDecay, createEnvelope } from '../dsp/effects';
import { createHighPass, createSweptLowPass } from '../dsp/filters';
import {
  generatePartial,
  generatePulses,
  generateSawtooth,
} from '../dsp/generators';
import { convertNoteToHz, type Effect, type Signal } from '../dsp/signal';
import {
  applyEffects,
  createPart,
  mixParts,
  NOTE_DURATION_MS,
  type PresetRecipe,
} from './recipe';

const MAX_CUTOFF_HZ = 14000;

/** Detuning in semitones and starting phase in cycles. */
const PAD_OSCILLATORS = [
  [0.07, 0.21],
  [-0.08, 0.77],
  [0.16, 0.58],
  [-0.14, 0.36],
] as const;

/** Frequency ratio, level in dB and time to −60 dB in ms. */
const BELL_PARTIALS = [
  [1, 0, 6000],
  [2, -9, 3200],
  [3, -13, 1800],
  [4.17, -7, 1500],
  [5.43, -14, 900],
  [6.79, -12, 650],
  [10.2, -17, 280],
  [13.4, -21, 150],
] as const;

function createOscillator(
  peakDb: number,
  midiNote: number,
  phaseCycles: number,
): Signal {
  return createPart(
    peakDb,
    generateSawtooth(convertNoteToHz(midiNote), phaseCycles),
  );
}

/** The cutoff starts at `startRatio` times `sustainHz` and approaches it. */
function createFilterSweep(
  sustainHz: number,
  startRatio: number,
  timeConstantMs: number,
  q: number,
): Effect {
  return createSweptLowPass(
    timeMs =>
      Math.min(
        MAX_CUTOFF_HZ,
        sustainHz * (1 + (startRatio - 1) * Math.exp(-timeMs / timeConstantMs)),
      ),
    q,
  );
}

/** Three detuned sawtooth oscillators through a resonant low-pass that closes. */
const SAW: PresetRecipe = {
  maxLoopLengthMs: 1400,
  createNote: (_, rootNote) =>
    mixParts(
      [
        createOscillator(0, rootNote, 0),
        createOscillator(-7, rootNote + 0.09, 0.15),
        createOscillator(-7, rootNote - 0.09, 0.3),
      ],
      createFilterSweep(900 + convertNoteToHz(rootNote) * 3, 4, 180, 1.3),
      createEnvelope({
        0: -10,
        3: 0,
        400: -3,
        2500: -9,
        [NOTE_DURATION_MS]: -9,
      }),
    ),
};

/** Five detuned sawtooth oscillators that swell while a steep low-pass opens. */
const PAD: PresetRecipe = {
  maxLoopLengthMs: 1600,
  createNote(_, rootNote) {
    const pitchHz = convertNoteToHz(rootNote);
    const filter = createFilterSweep(1000 + pitchHz * 2.5, 0.55, 300, 0.7);
    // High notes are detuned less, or their beating would sound rough.
    const spread = Math.min(1, Math.sqrt(260 / pitchHz));
    const ensemble = createPart(
      0,
      mixParts(
        PAD_OSCILLATORS.map(([semitones, phaseCycles]) =>
          createOscillator(0, rootNote + semitones * spread, phaseCycles),
        ),
      ),
      // A beating fundamental would make the level pump.
      createHighPass(pitchHz * 1.8),
      createHighPass(pitchHz * 1.8),
    );
    return mixParts(
      [createOscillator(-3, rootNote, 0), ensemble],
      filter,
      filter,
      createEnvelope({
        0: -18,
        50: -7,
        160: -1.5,
        300: 0,
        [NOTE_DURATION_MS]: 0,
      }),
    );
  },
};

/** A sawtooth and a square wave through a low-pass that snaps shut. */
const PLUCK: PresetRecipe = {
  maxLoopLengthMs: 300,
  createNote(_, rootNote) {
    const pitchHz = convertNoteToHz(rootNote);
    return mixParts(
      [
        createOscillator(0, rootNote, 0),
        createPart(-4, generatePulses([pitchHz])),
      ],
      createFilterSweep(260 + pitchHz * 1.6, 12, 65, 1.1),
      createEnvelope({ 0: 0, [NOTE_DURATION_MS]: -66 }),
    );
  },
};

/** Partials of a struck bar, of which the higher die sooner. */
const BELL: PresetRecipe = {
  maxLoopLengthMs: 300,
  createNote: (_, rootNote) =>
    mixParts(
      BELL_PARTIALS.map(([ratio, levelDb, decayMs]) =>
        applyEffects(
          generatePartial(convertNoteToHz(rootNote), ratio, levelDb),
          createDecay(decayMs),
        ),
      ),
    ),
};

export const SYNTH_RECIPES = { saw: SAW, pad: PAD, pluck: PLUCK, bell: BELL };

import {
  createDecay,
  createDelay,
  createEnvelope,
  createExciter,
  createSaturator,
  createTrim,
} from '../dsp/effects';
import {
  createBandPass,
  createHighPass,
  createLowPass,
  createPeakEq,
} from '../dsp/filters';
import { generateNoise, generatePulses, generateSine } from '../dsp/generators';
import { convertNoteToHz, type Effect, type Signal } from '../dsp/signal';
import { applyEffects, createPart, type KitRecipes, mixParts } from './recipe';

/** The tuned voices are in G minor. */
const NOTES = { G1: 31, G2: 43, D3: 50, G3: 55, G5: 79, D6: 86 };

const METAL_OSCILLATORS_HZ = [317, 461, 587, 743, 941, 1187, 1433, 1871];

const CLAP_BURST_TIMES_MS = [0, 7, 15];
const CLAP_BODY_TIME_MS = 21;

function createClick(peakDb: number, centerHz: number): Signal {
  return createPart(
    peakDb,
    generateNoise(`trap click ${centerHz}`),
    createBandPass(centerHz, 0.8),
    createDecay(28),
  );
}

function createSnare(bodyHz: number, noiseHz: number, decayMs: number): Signal {
  const sweep = { fromHz: bodyHz * 1.8, timeConstantMs: 6 };
  return mixParts(
    [
      createPart(-2, generateSine(bodyHz, sweep), createDecay(170)),
      createPart(-9, generateSine(bodyHz * 1.87), createDecay(110)),
      createPart(
        0,
        generateNoise(`trap snare ${bodyHz}`),
        createHighPass(1100),
        createPeakEq(noiseHz, 7, 0.8),
        createLowPass(12000),
        createDecay(decayMs),
      ),
    ],
    createSaturator(7),
    createHighPass(150),
  );
}

function createClap(): Signal {
  const filterNoise = (seed: string) =>
    applyEffects(
      generateNoise(`trap clap ${seed}`),
      createHighPass(900),
      createPeakEq(1700, 11, 1.2),
      createLowPass(9000),
    );
  const bursts = CLAP_BURST_TIMES_MS.map(timeMs =>
    createPart(
      0,
      filterNoise(`${timeMs}`),
      createDecay(22),
      createDelay(timeMs),
    ),
  );
  const body = createPart(
    0,
    filterNoise('body'),
    createEnvelope({ 0: 0, 80: -24, 380: -70 }),
    createDelay(CLAP_BODY_TIME_MS),
  );
  return mixParts([...bursts, body], createSaturator(6));
}

/** Inharmonic square waves blended with noise at `noiseDb`, above `cutoffHz`. */
function createMetal(cutoffHz: number, noiseDb: number, envelope: Effect) {
  const highPass = createHighPass(cutoffHz);
  return mixParts(
    [
      createPart(0, generatePulses(METAL_OSCILLATORS_HZ), highPass),
      createPart(noiseDb, generateNoise(`trap metal ${cutoffHz}`), highPass),
    ],
    highPass,
    createLowPass(13500),
    envelope,
  );
}

function createTom(midiNote: number): Signal {
  const frequencyHz = convertNoteToHz(midiNote);
  const sweep = { fromHz: frequencyHz * 2.4, timeConstantMs: 22 };
  return mixParts(
    [
      createPart(0, generateSine(frequencyHz, sweep), createDecay(520)),
      createClick(-9, frequencyHz * 20),
    ],
    createSaturator(7, 0.2),
    createExciter(-10, createDecay(400)),
  );
}

/** Synthesized and clipped hard, with a recorded finger snap and cymbals. */
export const TRAP_RECIPES: KitRecipes = {
  kick: () =>
    mixParts(
      [
        createPart(
          0,
          generateSine(
            54,
            { fromHz: 190, timeConstantMs: 18 },
            { fromHz: 700, timeConstantMs: 2.5 },
          ),
          createEnvelope({ 0: 0, 40: -3, 120: -18, 240: -66 }),
        ),
        createClick(-5, 3200),
      ],
      createSaturator(8),
      createExciter(-10),
    ),
  kickAlt: () =>
    applyEffects(
      generateSine(convertNoteToHz(NOTES.G1), {
        fromHz: 230,
        timeConstantMs: 9,
      }),
      createEnvelope({ 0: 0, 80: -3, 1200: -10, 2600: -30 }),
      createSaturator(11, 0.35),
      createExciter(-7),
      createEnvelope({ 0: 0, 120: -2, 1400: -5, 2600: -36 }),
    ),
  snare: () => createSnare(247, 4200, 300),
  snareAlt: () => createSnare(392, 2600, 190),
  rim: async recordings =>
    applyEffects(
      await recordings.readSonicPi('perc_snap', 1),
      createTrim(11),
      createHighPass(600),
      createSaturator(4),
    ),
  clap: createClap,
  hatClosed: () =>
    createMetal(7000, -2, createEnvelope({ 0: 0, 12: -3, 50: -26, 95: -70 })),
  hatPedal: () => createMetal(4500, -9, createDecay(48)),
  hatOpen: () =>
    createMetal(6000, -4, createEnvelope({ 0: 0, 280: -13, 650: -70 })),
  tomLow: () => createTom(NOTES.G2),
  tomMid: () => createTom(NOTES.D3),
  tomHigh: () => createTom(NOTES.G3),
  crash: async recordings =>
    applyEffects(
      await recordings.readSoundFont('China Crash', 3),
      createHighPass(900),
      createPeakEq(9000, 5, 0.6),
      createSaturator(6),
      createEnvelope({ 0: 0, 2200: -14 }),
    ),
  ride: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Ride2', 3),
      createHighPass(1800),
      createSaturator(3),
      createEnvelope({ 0: 0, 1700: -10 }),
    ),
  shaker: () =>
    applyEffects(
      generateNoise('trap shaker'),
      createBandPass(7500, 1.6),
      createHighPass(4000),
      createEnvelope({ 0: -14, 12: 0, 55: -16, 130: -66 }),
    ),
  cowbell: () =>
    applyEffects(
      generatePulses([NOTES.G5, NOTES.D6].map(convertNoteToHz)),
      createBandPass(1500, 1.2),
      createEnvelope({ 0: 0, 25: -9, 520: -70 }),
      createSaturator(3),
    ),
};

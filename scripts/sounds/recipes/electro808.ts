import {
  createDecay,
  createDelay,
  createEnvelope,
  createExciter,
  createSaturator,
} from '../dsp/effects';
import { createBandPass, createHighPass, createLowPass } from '../dsp/filters';
import {
  generateNoise,
  generateSine,
  generateSquares,
} from '../dsp/generators';
import { convertNoteToHz, type Effect, type Signal } from '../dsp/signal';
import { applyEffects, createPart, type KitRecipes, mixParts } from './recipe';

/** G1, the note nearest to the original's 50 Hz. */
const KICK_HZ = convertNoteToHz(31);

/** The six oscillators that the original's hi-hats and cymbal share. */
const METAL_OSCILLATORS_HZ = [205.3, 304.4, 369.6, 522.7, 559, 824];

const CLAP_BURST_TIMES_MS = [0, 10, 23];
const CLAP_BODY_TIME_MS = 35;

function createKick(decayMs: number): Signal {
  return applyEffects(
    generateSine(KICK_HZ, { fromHz: 180, timeConstantMs: 3.5 }),
    createDecay(decayMs),
    createExciter(-5),
  );
}

function createSnare(
  [lowHz, highHz]: [number, number],
  noiseDb: number,
  noiseDecayMs: number,
): Signal {
  return mixParts(
    [
      createPart(0, generateSine(lowHz), createDecay(235)),
      createPart(0, generateSine(highHz), createDecay(95)),
      createPart(
        noiseDb,
        generateNoise(`808 snare ${lowHz}`),
        createHighPass(2400),
        createLowPass(6500, 0.5),
        createDecay(noiseDecayMs),
      ),
    ],
    createSaturator(3),
  );
}

function createClap(): Signal {
  const filterNoise = (seed: string) =>
    applyEffects(
      generateNoise(`808 clap ${seed}`),
      createBandPass(1250, 1.3),
      createHighPass(650),
    );
  const bursts = CLAP_BURST_TIMES_MS.map(timeMs =>
    createPart(
      -1,
      filterNoise(`${timeMs}`),
      createDecay(30),
      createDelay(timeMs),
    ),
  );
  const body = createPart(
    0,
    filterNoise('body'),
    createEnvelope({ 0: 0, 62: -21, 130: -29, 1300: -72 }),
    createDelay(CLAP_BODY_TIME_MS),
  );
  return mixParts([...bursts, body], createSaturator(3));
}

function createMetal(centerHz: number, ...effects: Effect[]): Signal {
  return applyEffects(
    generateSquares(METAL_OSCILLATORS_HZ),
    createBandPass(centerHz, 3),
    createBandPass(centerHz, 1),
    // The original's transistor amplifiers add intermodulation, which fills the spectrum.
    createSaturator(12, 0.8),
    ...effects,
  );
}

function createTom(frequencyHz: number, decayMs: number): Signal {
  const sweep = { fromHz: frequencyHz * 1.15, timeConstantMs: 25 };
  return mixParts(
    [
      createPart(0, generateSine(frequencyHz, sweep), createDecay(decayMs)),
      createPart(
        -30,
        generateNoise(`808 tom ${frequencyHz}`),
        createLowPass(900),
        createDecay(decayMs),
      ),
    ],
    createExciter(-10),
  );
}

function createCymbal(lowBandDb: number, decayMs: number): Signal {
  const lowBand = createMetal(3440, createHighPass(2500), createLowPass(6000));
  const highBand = createMetal(7100, createHighPass(5500));
  return mixParts([
    createPart(lowBandDb, lowBand, createDecay(decayMs)),
    createPart(-4, highBand, createDecay(decayMs * 0.9)),
    createPart(0, highBand, createHighPass(9000), createDecay(450)),
  ]);
}

/** Synthesized after the TR-808's circuits. docs/sounds.md lists the targets. */
export const ELECTRO_808_RECIPES: KitRecipes = {
  kick: () => createKick(1550),
  kickAlt: () => createKick(3550),
  snare: () => createSnare([172, 340], 0, 280),
  snareAlt: () => createSnare([238, 476], 5, 340),
  rim: () =>
    mixParts(
      [
        createPart(0, generateSine(1710), createDecay(45)),
        createPart(-6, generateSine(457), createDecay(70)),
      ],
      createSaturator(9, 0.4),
      createHighPass(300),
      createEnvelope({ 0: 0, 10: 0, 20: -50 }),
    ),
  clap: createClap,
  hatClosed: () =>
    createMetal(
      7100,
      createHighPass(9000),
      createEnvelope({ 0: 0, 45: -20, 85: -42, 170: -70 }),
    ),
  hatPedal: () =>
    createMetal(
      6000,
      createHighPass(5000),
      createEnvelope({ 0: -12, 4: 0, 70: -18, 150: -70 }),
    ),
  hatOpen: () =>
    createMetal(
      6800,
      createHighPass(5500),
      createLowPass(12000),
      createEnvelope({ 0: 0, 250: -9, 335: -18, 375: -70 }),
    ),
  tomLow: () => createTom(89, 620),
  tomMid: () => createTom(135, 415),
  tomHigh: () => createTom(188, 350),
  crash: () => createCymbal(-9, 2400),
  ride: () => createCymbal(-20, 1400),
  shaker: () =>
    applyEffects(
      generateNoise('808 maracas'),
      createHighPass(7000, 1),
      createLowPass(12500),
      createEnvelope({ 0: -14, 18: 0, 30: -20, 42: -66 }),
    ),
  cowbell: () =>
    mixParts(
      [
        createPart(0, generateSquares([824])),
        createPart(-8, generateSquares([559])),
      ],
      createBandPass(880, 2),
      createEnvelope({ 0: 0, 20: -13, 130: -24, 720: -72 }),
    ),
};

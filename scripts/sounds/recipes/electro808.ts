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
  createHighShelf,
  createLowPass,
  createPeakEq,
} from '../dsp/filters';
import { generateNoise, generatePulses, generateSine } from '../dsp/generators';
import { convertNoteToHz, type Effect, type Signal } from '../dsp/signal';
import { applyEffects, createPart, type KitRecipes, mixParts } from './recipe';

/** G1, the note nearest to the original's 50 Hz. */
const KICK_HZ = convertNoteToHz(31);

/** The six oscillators that the original's hi-hats and cymbal share. */
const METAL_OSCILLATORS_HZ = [205.3, 304.4, 370.8, 524.2, 558.3, 823.6];
/** Off 50 %, for the even harmonics that the recordings show. */
const METAL_DUTY_CYCLE = 0.44;

const CLAP_BURST_TIMES_MS = [0, 10, 23];
const CLAP_BODY_TIME_MS = 35;

/** A higher `attackHz` gives a harder knock, like the original's tone control. */
function createKick(attackHz: number, decayMs: number): Signal {
  return applyEffects(
    generateSine(KICK_HZ, { fromHz: attackHz, timeConstantMs: 3 }),
    createDecay(decayMs),
    createExciter(-3, createDecay(800)),
  );
}

function createSnare(
  [lowHz, highHz]: [number, number],
  noiseDb: number,
  noiseDecayMs: number,
): Signal {
  return mixParts(
    [
      createPart(0, generateSine(lowHz), createDecay(190)),
      createPart(0, generateSine(highHz), createDecay(95)),
      createPart(
        noiseDb,
        generateNoise(`808 snare ${lowHz}`),
        createHighPass(2400),
        createLowPass(6500, 0.5),
        createEnvelope({ 0: 0, 70: -24, [noiseDecayMs]: -61 }),
      ),
    ],
    createSaturator(3),
  );
}

function createClap(): Signal {
  const filterNoise = (seed: string) =>
    applyEffects(
      generateNoise(`808 clap ${seed}`),
      createBandPass(1170, 1.1),
      createPeakEq(1170, 4, 5),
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
    createEnvelope({ 0: 0, 30: -15, 58: -29, 130: -34, 400: -46, 1350: -71 }),
    createDelay(CLAP_BODY_TIME_MS),
  );
  return mixParts([...bursts, body], createSaturator(3));
}

function createMetal(centerHz: number, ...filters: Effect[]): Signal {
  return applyEffects(
    generatePulses(METAL_OSCILLATORS_HZ, METAL_DUTY_CYCLE),
    createBandPass(centerHz, 4),
    createBandPass(centerHz, 1),
    // The original's transistor amplifiers add intermodulation, which fills the spectrum.
    createSaturator(12, 0.8),
    ...filters,
    // The oscillators run freely, so the filters have settled before a hit.
    createTrim(20),
  );
}

/** `decay20Ms` and `decay60Ms` are the times to fall by 20 and 60 dB. */
function createTom(
  frequencyHz: number,
  decay20Ms: number,
  decay60Ms: number,
): Signal {
  const sweep = { fromHz: frequencyHz * 1.15, timeConstantMs: 25 };
  return mixParts(
    [
      createPart(
        0,
        generateSine(frequencyHz, sweep),
        createEnvelope({
          0: 0,
          [decay20Ms]: -20,
          [decay60Ms]: -57,
          [decay60Ms + 100]: -72,
        }),
      ),
      createPart(
        -30,
        generateNoise(`808 tom ${frequencyHz}`),
        createLowPass(900),
        createDecay(decay60Ms),
      ),
    ],
    createExciter(-10, createDecay(decay60Ms / 2)),
  );
}

function createCymbal(): Signal {
  const lowBand = createMetal(3440, createHighPass(2500), createLowPass(6000));
  const highBand = createMetal(6700, createHighPass(5500));
  return mixParts([
    createPart(-9, lowBand, createDecay(2600)),
    createPart(-4, highBand, createDecay(2200)),
    createPart(0, highBand, createHighPass(9000), createDecay(450)),
  ]);
}

/** Synthesized after the TR-808's circuits. docs/sounds.md lists the targets. */
export const ELECTRO_808_RECIPES: KitRecipes = {
  kick: () => createKick(330, 1530),
  kickAlt: () => createKick(170, 3550),
  snare: () => createSnare([172, 340], 5, 300),
  snareAlt: () => createSnare([238, 476], 7, 360),
  rim: () =>
    mixParts(
      [
        createPart(0, generateSine(1710), createDecay(45)),
        createPart(-7, generateSine(457), createDecay(70)),
      ],
      createSaturator(14, 0.4),
      createHighPass(400),
      createHighShelf(4000, 6),
      createEnvelope({ 0: 0, 8: 0, 19: -50 }),
    ),
  clap: createClap,
  hatClosed: () =>
    applyEffects(
      createMetal(6700, createHighPass(9500), createHighShelf(11000, 6)),
      createEnvelope({ 0: 0, 45: -20, 85: -42, 170: -70 }),
    ),
  hatPedal: () =>
    applyEffects(
      createMetal(6000, createHighPass(5000)),
      createEnvelope({ 0: -12, 4: 0, 70: -18, 150: -70 }),
    ),
  hatOpen: () =>
    applyEffects(
      createMetal(6600, createHighPass(6000), createHighShelf(9000, 3)),
      createEnvelope({ 0: 0, 250: -9, 335: -18, 375: -70 }),
    ),
  tomLow: () => createTom(89, 195, 618),
  tomMid: () => createTom(135, 125, 421),
  tomHigh: () => createTom(188, 96, 395),
  crash: createCymbal,
  ride: () =>
    applyEffects(
      createMetal(4700, createHighPass(4000), createHighShelf(8000, 5)),
      createEnvelope({ 0: 0, 60: -9, 1500: -70 }),
    ),
  shaker: () =>
    applyEffects(
      generateNoise('808 maracas'),
      createHighPass(8500, 1),
      createLowPass(14000),
      createEnvelope({ 0: -14, 18: 0, 30: -20, 42: -66 }),
    ),
  cowbell: () =>
    mixParts(
      [
        createPart(0, generatePulses([824], 0.48)),
        createPart(-8, generatePulses([559], 0.48)),
      ],
      createBandPass(950, 1.5),
      createEnvelope({ 0: 0, 20: -14, 130: -26, 760: -72 }),
    ),
};

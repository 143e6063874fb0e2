import {
  createDecay,
  createEnvelope,
  createExciter,
  createQuantizer,
  createSaturator,
  createTrim,
} from '../dsp/effects';
import { createHighPass, createLowPass, createPeakEq } from '../dsp/filters';
import { chainEffects, type Effect, type Signal } from '../dsp/signal';
import type { Recordings } from '../recordings';
import { applyEffects, createPart, type KitRecipes, mixParts } from './recipe';

const SAMPLER_BIT_COUNT = 12;

/** Tape saturation, then the converter and output filter of an early sampler. */
function createSampler(driveDb: number, cutoffHz: number): Effect {
  return chainEffects(
    createSaturator(driveDb),
    createQuantizer(SAMPLER_BIT_COUNT),
    createLowPass(cutoffHz, 0.9),
    createLowPass(cutoffHz * 1.5),
  );
}

/** Adds the surface noise that a hit sampled from a record carries. */
async function addVinylNoise(
  recordings: Recordings,
  hit: Signal,
  offsetMs: number,
): Promise<Signal> {
  const noise = await recordings.readSonicPi('vinyl_hiss');
  return mixParts([
    createPart(0, hit),
    createPart(
      -30,
      noise,
      createTrim(offsetMs),
      createHighPass(500),
      createLowPass(6000),
      createEnvelope({ 0: 0, 200: -4, 480: -30 }),
    ),
  ]);
}

async function createTom(recordings: Recordings, name: string) {
  return applyEffects(
    await recordings.readSoundFont(name, -1),
    createDecay(1300),
    createExciter(-12),
    createSampler(7, 4500),
  );
}

/** Recordings that the Core kit does not use, tuned down, saturated and filtered. */
export const LOFI_RECIPES: KitRecipes = {
  kick: async recordings => {
    const hit = applyEffects(
      await recordings.readSoundFont('Std Kick 3', -2),
      createPeakEq(1200, 5),
      createExciter(-5, createDecay(600)),
      createSampler(5, 3800),
    );
    return addVinylNoise(recordings, hit, 500);
  },
  kickAlt: async recordings => {
    const hit = applyEffects(
      await recordings.readSonicPi('bd_jazz', 3),
      createEnvelope({ 0: 0, 100: 0, 600: -24 }),
      createExciter(-3, createDecay(700)),
      createSampler(4, 2800),
    );
    return addVinylNoise(recordings, hit, 1500);
  },
  snare: async recordings => {
    const hit = applyEffects(
      await recordings.readSoundFont('Snr 1-1', -2),
      createHighPass(110),
      createSampler(7, 5500),
    );
    return addVinylNoise(recordings, hit, 2500);
  },
  snareAlt: async recordings => {
    const hit = applyEffects(
      await recordings.readSoundFont('Brush Snr 1', -1),
      createHighPass(120),
      createSampler(8, 6500),
    );
    return addVinylNoise(recordings, hit, 3500);
  },
  rim: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Rim Tap', -3),
      createHighPass(180),
      createEnvelope({ 0: 0, 60: 0, 450: -30 }),
      createSampler(4, 4800),
    ),
  clap: async recordings =>
    applyEffects(
      await recordings.readSonicPi('perc_snap2', -2),
      createTrim(12),
      createHighPass(400),
      createHighPass(400),
      createSampler(10, 5500),
      createEnvelope({ 0: 0, 30: 0, 180: -18 }),
    ),
  hatClosed: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Hi-Hat Closed', -3),
      createHighPass(500),
      createDecay(420),
      createSampler(3, 7000),
    ),
  hatPedal: async recordings =>
    applyEffects(
      await recordings.readSonicPi('hat_zild', -2),
      createTrim(16),
      createHighPass(450),
      createDecay(500),
      createSampler(3, 6000),
    ),
  hatOpen: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Hi-Hat Half-Open', -3),
      createHighPass(650),
      createEnvelope({ 0: 0, 250: -3, 1100: -42 }),
      createSampler(5, 7000),
    ),
  tomLow: recordings => createTom(recordings, 'Low Studio'),
  tomMid: recordings => createTom(recordings, 'Md Studio(L)'),
  tomHigh: recordings => createTom(recordings, 'Hi Studio'),
  crash: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Splash', -6),
      createHighPass(250),
      createEnvelope({ 0: 0, 2400: -6 }),
      createSampler(5, 6500),
    ),
  ride: async recordings =>
    applyEffects(
      await recordings.readSonicPi('ride_via', -2),
      createHighPass(450),
      createEnvelope({ 0: 0, 600: -2, 2400: -26 }),
      createSampler(3, 7000),
    ),
  shaker: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Cabasa', -7),
      createTrim(24),
      createHighPass(1200),
      createSampler(2, 7500),
    ),
  cowbell: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Tambourine', -5),
      createHighPass(800),
      createSampler(3, 7500),
    ),
};

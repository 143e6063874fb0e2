import {
  createDecay,
  createEnvelope,
  createExciter,
  createSaturator,
  createTrim,
} from '../dsp/effects';
import {
  createHighPass,
  createHighShelf,
  createLowPass,
  createPeakEq,
} from '../dsp/filters';
import type { Signal } from '../dsp/signal';
import type { Recordings } from '../recordings';
import { applyEffects, type KitRecipes } from './recipe';

function readLayer(recordings: Recordings, name: string, isSoft: boolean) {
  return recordings.readSonicPi(`${name}_${isSoft ? 'soft' : 'hard'}`);
}

function processTom(recording: Signal): Signal {
  return applyEffects(
    recording,
    createHighPass(55),
    createPeakEq(3500, 4),
    createEnvelope({ 0: 0, 60: 0, 1000: -18 }),
  );
}

/** Acoustic recordings with the equalization and gating of a studio mix. */
export const CORE_RECIPES: KitRecipes = {
  kick: async (recordings, isSoft) =>
    applyEffects(
      await readLayer(recordings, 'drum_bass', isSoft),
      createEnvelope({ 0: 0, 60: 0, 250: -16, 520: -50 }),
      createSaturator(isSoft ? 3 : 0),
      createPeakEq(3000, isSoft ? 0 : 6, 0.6),
      createExciter(isSoft ? -8 : -6, createDecay(500)),
    ),
  kickAlt: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Std Kick'),
      createPeakEq(2500, 3),
      createExciter(-8, createDecay(500)),
      createSaturator(3),
    ),
  snare: async (recordings, isSoft) =>
    applyEffects(
      await readLayer(recordings, 'drum_snare', isSoft),
      createHighPass(90),
      createHighShelf(4000, isSoft ? 0 : 2),
      createSaturator(isSoft ? 2 : -3),
    ),
  snareAlt: async (recordings, isSoft) =>
    applyEffects(
      await recordings.readSoundFont(isSoft ? 'Snr 2-1' : 'Snr 2-2', 2),
      createHighPass(120),
      createHighShelf(3000, isSoft ? 0 : 3),
      createSaturator(6),
    ),
  rim: async (recordings, isSoft) =>
    applyEffects(
      await recordings.readSoundFont(isSoft ? 'MSnr-rim 1' : 'MSnr-rim 3', -5),
      createHighPass(200),
      createPeakEq(600, 6),
      createSaturator(3),
    ),
  clap: async recordings =>
    applyEffects(
      await recordings.readAudiophob('29800__stomachache__3'),
      createTrim(16),
      createHighPass(350),
      createHighShelf(2500, 3),
      createSaturator(8),
      createEnvelope({ 0: 0, 45: 0, 210: -26 }),
    ),
  hatClosed: async recordings =>
    applyEffects(
      await recordings.readSonicPi('drum_cymbal_closed'),
      createHighPass(350),
      createSaturator(4),
    ),
  hatPedal: async recordings =>
    applyEffects(
      await recordings.readSonicPi('drum_cymbal_pedal'),
      createTrim(13),
      createHighPass(350),
    ),
  hatOpen: async recordings =>
    applyEffects(
      await recordings.readSonicPi('drum_cymbal_open'),
      createHighPass(400),
      createEnvelope({ 0: 0, 1800: -18 }),
    ),
  tomLow: async (recordings, isSoft) =>
    processTom(await readLayer(recordings, 'drum_tom_lo', isSoft)),
  tomMid: async (recordings, isSoft) =>
    processTom(await readLayer(recordings, 'drum_tom_mid', isSoft)),
  tomHigh: async (recordings, isSoft) =>
    processTom(await readLayer(recordings, 'drum_tom_hi', isSoft)),
  crash: async (recordings, isSoft) =>
    applyEffects(
      await readLayer(recordings, 'drum_splash', isSoft),
      createHighPass(250),
      createEnvelope({ 0: 0, 150: -3, 2600: -9 }),
    ),
  ride: async recordings =>
    applyEffects(
      await recordings.readSonicPi('ride_tri'),
      createHighPass(250),
      createHighShelf(6000, 5),
      createEnvelope({ 0: 0, 1000: -2, 3000: -20 }),
    ),
  // The recording is a double stroke; this keeps the first.
  shaker: async recordings =>
    applyEffects(
      await recordings.readSoundFont('Small Shaker', -3),
      createTrim(28),
      createHighPass(1500),
      createLowPass(14000),
      createEnvelope({ 0: 0, 90: 0, 140: -24 }),
    ),
  cowbell: async recordings =>
    applyEffects(
      await recordings.readSonicPi('drum_cowbell'),
      createHighPass(250),
      createEnvelope({ 0: 0, 350: -14 }),
    ),
};

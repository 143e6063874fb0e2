import { SAMPLE_RATE } from '../../../src/audio/webAudio';
import {
  combineHash,
  convertHashToFraction,
  hashText,
} from '../../../src/core/random';
import {
  convertDbToGain,
  convertFramesToMs,
  convertMsToFrames,
  scaleSignal,
  type Signal,
  sumSignals,
} from './signal';

/** Every generator returns this length; an envelope cuts it shorter. */
const FRAME_COUNT = convertMsToFrames(4500);

/** Stays below the Nyquist frequency when playback shifts a note up 3 semitones. */
const MAX_HARMONIC_HZ = 18000;

/** The pitch starts at `fromHz` and approaches the tone's own exponentially. */
interface PitchSweep {
  fromHz: number;
  timeConstantMs: number;
}

export function generateSine(
  frequencyHz: number,
  ...sweeps: PitchSweep[]
): Signal {
  let phase = 0;
  return new Float32Array(FRAME_COUNT).map((_, index) => {
    const timeMs = convertFramesToMs(index);
    const currentHz = sweeps.reduce(
      (sum, { fromHz, timeConstantMs }) =>
        sum + (fromHz - frequencyHz) * Math.exp(-timeMs / timeConstantMs),
      frequencyHz,
    );
    const value = Math.sin(phase);
    phase += (2 * Math.PI * currentHz) / SAMPLE_RATE;
    return value;
  });
}

/** A sine at `ratio` times the fundamental, or silence if it could alias. */
export function generatePartial(
  fundamentalHz: number,
  ratio: number,
  levelDb: number,
): Signal {
  const frequencyHz = fundamentalHz * ratio;
  const gain = frequencyHz > MAX_HARMONIC_HZ ? 0 : convertDbToGain(levelDb);
  return scaleSignal(generateSine(frequencyHz), gain);
}

/** White noise. Equal values of `seed` give equal signals. */
export function generateNoise(seed: string): Signal {
  const seedHash = hashText(seed);
  return new Float32Array(FRAME_COUNT).map(
    (_, index) => convertHashToFraction(combineHash(seedHash, index)) * 2 - 1,
  );
}

/** Sums the harmonics up to `MAX_HARMONIC_HZ`, so nothing aliases. */
export function generateSawtooth(
  frequencyHz: number,
  phaseCycles: number,
): Signal {
  const harmonicCount = Math.floor(MAX_HARMONIC_HZ / frequencyHz);
  return new Float32Array(FRAME_COUNT).map((_, index) => {
    const phase =
      2 * Math.PI * (phaseCycles + (frequencyHz * index) / SAMPLE_RATE);
    // The Chebyshev recurrence gives each sin(n × phase) from the previous two.
    const coefficient = 2 * Math.cos(phase);
    let previous = 0;
    let current = Math.sin(phase);
    let sum = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic += 1) {
      sum += current / harmonic;
      const next = coefficient * current - previous;
      previous = current;
      current = next;
    }
    return sum;
  });
}

/**
 * Pulse waves of equal amplitude, each the difference of two sawtooth waves.
 * Inharmonic frequencies sound metallic.
 */
export function generatePulses(
  frequenciesHz: number[],
  dutyCycle = 0.5,
): Signal {
  return sumSignals(
    frequenciesHz.flatMap((frequencyHz, index) => {
      // Staggered phases keep the edges from coinciding in the first frame.
      const phaseCycles = index / (2 * frequenciesHz.length);
      return [
        generateSawtooth(frequencyHz, phaseCycles),
        scaleSignal(generateSawtooth(frequencyHz, phaseCycles - dutyCycle), -1),
      ];
    }),
  );
}

import { type BiquadType, IirCoeffs, IirFilter } from 'fili';

import { SAMPLE_RATE } from '../../../src/audio/webAudio';
import { convertFramesToMs, type Effect } from './signal';

function createBiquad(
  type: BiquadType,
  frequencyHz: number,
  q: number,
  gainDb = 0,
): Effect {
  return signal => {
    const options = { Fs: SAMPLE_RATE, Fc: frequencyHz, Q: q, gain: gainDb };
    const filter = new IirFilter([new IirCoeffs()[type](options)]);
    return signal.map(value => filter.singleStep(value));
  };
}

export function createLowPass(cutoffHz: number, q = Math.SQRT1_2): Effect {
  return createBiquad('lowpass', cutoffHz, q);
}

export function createHighPass(cutoffHz: number, q = Math.SQRT1_2): Effect {
  return createBiquad('highpass', cutoffHz, q);
}

export function createBandPass(centerHz: number, q: number): Effect {
  return createBiquad('bandpass', centerHz, q);
}

export function createPeakEq(centerHz: number, gainDb: number, q = 1): Effect {
  return createBiquad('peak', centerHz, q, gainDb);
}

export function createHighShelf(cornerHz: number, gainDb: number): Effect {
  return createBiquad('highshelf', cornerHz, Math.SQRT1_2, gainDb);
}

/**
 * A 12 dB per octave low-pass with a moving cutoff. It is a trapezoidal
 * state-variable filter, which unlike a biquad is stable under modulation.
 */
export function createSweptLowPass(
  getCutoffHz: (timeMs: number) => number,
  q: number,
): Effect {
  return signal => {
    let bandState = 0;
    let lowState = 0;
    return signal.map((value, index) => {
      const cutoffHz = getCutoffHz(convertFramesToMs(index));
      const gain = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
      const band =
        (bandState + gain * (value - lowState)) / (1 + gain * (gain + 1 / q));
      const low = lowState + gain * band;
      bandState = 2 * band - bandState;
      lowState = 2 * low - lowState;
      return low;
    });
  };
}

import { chainEffects } from '../../../../scripts/sounds/dsp/signal';
import {
  createHighPass,
  createLowPass,
} from '../../../../scripts/sounds/dsp/filters';
import { SAMPLE_RATE } from '../../webAudio';
import { createMix, renderOffline, SYNTH } from './testMixer';

const IMPULSE = Float32Array.of(0.5, 0, 0, 0);

function sumProducts(first: Float32Array, second = first): number {
  return first.reduce((sum, sample, frame) => sum + sample * second[frame]!, 0);
}

function filterOctave(samples: Float32Array, centerHz: number): Float32Array {
  const filters = [
    createHighPass(centerHz / Math.SQRT2),
    createLowPass(centerHz * Math.SQRT2),
  ];
  return chainEffects(...filters, ...filters)(samples);
}

/** Twice the time in which the remaining energy falls from −5 to −35 dB. */
function measureDecaySeconds(samples: Float32Array): number {
  const totalEnergy = sumProducts(samples);
  function findFrame(levelDb: number): number {
    let energy = totalEnergy;
    return samples.findIndex(
      sample => (energy -= sample ** 2) < totalEnergy * 10 ** (levelDb / 10),
    );
  }
  return (2 * (findFrame(-35) - findFrame(-5))) / SAMPLE_RATE;
}

describe.each([
  ['room', 1],
  ['hall', 2.5],
] as const)('the %s', (reverbSize, decaySeconds) => {
  let left: Float32Array;
  let right: Float32Array;

  beforeAll(async () => {
    const beat = createMix({ synth: { reverb: 100 } }, { reverbSize });
    ({ left, right } = await renderOffline(
      beat,
      [{ sound: SYNTH, samples: IMPULSE }],
      decaySeconds,
    ));
    // Removes the dry impulse.
    left[0] = right[0] = 0;
  });

  it(`decays in ${decaySeconds} s at 500 Hz`, () => {
    expect(
      measureDecaySeconds(filterOctave(left, 500)) / decaySeconds,
    ).toBeCloseTo(1, 0.7);
  });

  it('decays in under two thirds of that time at 8 kHz', () => {
    expect(
      measureDecaySeconds(filterOctave(left, 8000)) / decaySeconds,
    ).toBeLessThan(0.66);
  });

  it.each([250, 500, 1000, 2000])(
    'is within 1.5 dB of its input in the octave of %d Hz',
    centerHz => {
      const input = new Float32Array(4410);
      input.set(IMPULSE);
      const ratio =
        sumProducts(filterOctave(left, centerHz)) /
        sumProducts(filterOctave(input, centerHz));
      expect(Math.abs(10 * Math.log10(ratio))).toBeLessThan(1.5);
    },
  );

  it('has uncorrelated channels', () => {
    expect(Math.abs(sumProducts(left, right) / sumProducts(left))).toBeLessThan(
      0.05,
    );
  });

  it('has no echo that stands 4 dB above the 40 ms before it', () => {
    const windowFrameCount = 1764;
    const energies = Array.from(
      { length: Math.floor(left.length / windowFrameCount) },
      (_, index) =>
        sumProducts(
          left.subarray(
            index * windowFrameCount,
            (index + 1) * windowFrameCount,
          ),
        ),
    );
    // The first window holds the predelay.
    const rises = energies
      .slice(2)
      .map((energy, index) => energy / energies[index + 1]!);
    expect(10 * Math.log10(Math.max(...rises))).toBeLessThan(4);
  });
});

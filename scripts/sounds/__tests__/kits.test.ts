import { KITS } from '../../../src/sounds/catalog';
import { measureHitLoudness } from '../dsp/loudness';
import {
  getAttackVector,
  measureCentroidHz,
  measureDecayMs,
  measurePhoneSpeakerLossDb,
  measureSimilarity,
  measureStrongestPartialHz,
  readSample,
} from './measurements';

const VOICE_FILES = Object.values(KITS)
  .flatMap(kit => Object.values(kit.voices))
  .map(voice => voice.layers.at(-1)!.sampleFile);

/** Measured on recordings of a TR-808. */
const TR_808_TARGETS = [
  // voice, strongest partial (Hz), −20 dB (ms), −60 dB (ms), centroid (Hz)
  ['kick', 50, 505, 1600, 60],
  ['kickAlt', 50, 1171, 3600, 55],
  ['snare', 172, 70, 289, 1810],
  ['clap', 1170, 98, 1167, 2296],
  ['hatClosed', 6813, 50, 148, 10873],
  ['hatOpen', 6589, 341, 375, 8011],
  ['cowbell', 824, 131, 632, 878],
  ['rim', 1710, 18, 26, 1931],
  ['tomLow', 89, 211, 618, 98],
  ['tomMid', 135, 138, 421, 149],
  ['tomHigh', 188, 108, 395, 202],
] as const;

function getRelativeError(actual: number, expected: number): number {
  return Math.abs(actual / expected - 1);
}

it('uses no recording for two of the 64 voices', () => {
  const attacks = VOICE_FILES.map(file => ({
    file,
    vector: getAttackVector(readSample(file)),
  }));
  const duplicates = attacks.flatMap((first, index) =>
    attacks
      .slice(index + 1)
      .filter(second => measureSimilarity(first.vector, second.vector) > 0.9)
      .map(second => [first.file, second.file]),
  );
  expect(attacks).toHaveLength(64);
  expect(duplicates).toEqual([]);
});

it.each(Object.values(KITS.core.voices).filter(v => v.layers.length > 1))(
  'matches the layers of the Core $id within 0.5 dB',
  ({ layers }) => {
    const [softDb, hardDb] = layers.map(layer =>
      measureHitLoudness(readSample(layer.sampleFile)),
    );
    expect(Math.abs(softDb - hardDb)).toBeLessThan(0.5);
  },
);

it.each(VOICE_FILES.filter(file => file.includes('kick')))(
  'loses less than 15 dB of %s on a phone speaker',
  file => {
    expect(measurePhoneSpeakerLossDb(readSample(file))).toBeLessThan(15);
  },
);

it.each(TR_808_TARGETS)(
  'models the 808 %s within 5 %% in pitch and 15 %% in decay and centroid',
  (voice, partialHz, decay20Ms, decay60Ms, centroidHz) => {
    const sample = readSample(`electro808/${voice}.wav`);
    const timbreErrors = [
      getRelativeError(measureDecayMs(sample, 20), decay20Ms),
      getRelativeError(measureDecayMs(sample, 60), decay60Ms),
      getRelativeError(measureCentroidHz(sample), centroidHz),
    ];
    expect(
      getRelativeError(measureStrongestPartialHz(sample), partialHz),
    ).toBeLessThan(0.05);
    expect(Math.max(...timbreErrors)).toBeLessThan(0.15);
  },
);

it('tunes the Trap 808 to G1 and sustains it for over a second', () => {
  const sample = readSample('trap/kickAlt.wav');
  expect(measureStrongestPartialHz(sample)).toBeCloseTo(49, 0);
  expect(measureDecayMs(sample, 20)).toBeGreaterThan(1000);
});

it('keeps the Trap kick and hi-hat short', () => {
  expect(measureDecayMs(readSample('trap/kick.wav'), 40)).toBeLessThan(200);
  expect(measureDecayMs(readSample('trap/hatClosed.wav'), 40)).toBeLessThan(80);
});

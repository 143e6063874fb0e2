import { INSTRUMENTS } from '../../../src/sounds/catalog';
import {
  measureDecayMs,
  measurePhoneSpeakerLossDb,
  measureTuningCents,
  readSample,
} from './measurements';

const SAMPLES = Object.values(INSTRUMENTS).flatMap(
  instrument => instrument.sampleMap,
);

/** The playback rate of a note 3 semitones above its root. */
const MAX_PLAYBACK_RATE = 1.19;

describe.each(SAMPLES)('$sampleFile', ({ rootNote, sampleFile }) => {
  const sample = readSample(sampleFile);

  it('is within 5 cents of its root note', () => {
    const errorCents = Math.abs(measureTuningCents(sample, rootNote));
    expect(errorCents).toBeLessThanOrEqual(5);
  });

  it('stays above −40 dB for 2.5 s at the highest playback rate', () => {
    const durationMs = measureDecayMs(sample, 40) / MAX_PLAYBACK_RATE;
    expect(durationMs).toBeGreaterThan(2500);
  });
});

it.each(INSTRUMENTS.bass.sampleMap)(
  'loses less than 10 dB of $sampleFile on a phone speaker',
  ({ sampleFile }) => {
    expect(measurePhoneSpeakerLossDb(readSample(sampleFile))).toBeLessThan(10);
  },
);

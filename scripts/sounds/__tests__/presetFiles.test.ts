import { nodeAudio } from '../../../dev/audio/nodeAudio';
import { PRESETS } from '../../../src/sounds/catalog';
import { convertMsToFrames, getPeak, type Signal } from '../dsp/signal';
import {
  hasImmediateAttack,
  measurePhoneSpeakerLossDb,
  measureTuningCents,
  sliceMs,
} from './measurements';

/** The largest second difference, which a dropped or repeated frame raises. */
function measureLargestKink(frames: Signal): number {
  return getPeak(
    frames
      .slice(2)
      .map((value, index) => value - 2 * frames[index + 1] + frames[index]),
  );
}

describe.each(Object.values(PRESETS))('every file of $name', preset => {
  let samples: { rootNote: number; signal: Signal }[];

  beforeAll(async () => {
    samples = await Promise.all(
      preset.sampleMap.map(async ({ rootNote, sampleFile }) => ({
        rootNote,
        signal: (await nodeAudio.decodeSample(sampleFile))
          .getChannelData(0)
          .slice(),
      })),
    );
  });

  function listViolations(
    isValid: (signal: Signal, rootNote: number) => boolean,
  ) {
    return samples
      .filter(({ signal, rootNote }) => !isValid(signal, rootNote))
      .map(({ rootNote }) => rootNote);
  }

  it('is within 5 cents of its root note', () => {
    const violations = listViolations(
      (signal, rootNote) => Math.abs(measureTuningCents(signal, rootNote)) <= 5,
    );
    expect(violations).toEqual([]);
  });

  it('starts at zero and reaches −30 dB of its peak within 1 ms', () => {
    expect(listViolations(hasImmediateAttack)).toEqual([]);
  });

  it('peaks below −0.9 dBFS and lasts at most 3.4 s', () => {
    const violations = listViolations(
      signal => getPeak(signal) < 0.9 && signal.length <= 149_940,
    );
    expect(violations).toEqual([]);
  });

  it('is no rougher at its loop point than within its loop', () => {
    const violations = listViolations(signal => {
      const loop = signal.subarray(
        convertMsToFrames(preset.loop.startSeconds * 1000),
      );
      const seam = Float32Array.of(
        ...loop.subarray(-2),
        ...loop.subarray(0, 2),
      );
      return measureLargestKink(seam) <= 1.05 * measureLargestKink(loop);
    });
    expect(violations).toEqual([]);
  });
});

it.each([
  ['finger', 10],
  ['808', 14],
  ['upright', 13],
] as const)(
  'loses of %s less than %d dB on a phone speaker',
  async (presetId, limitDb) => {
    for (const { sampleFile } of PRESETS[presetId].sampleMap) {
      const buffer = await nodeAudio.decodeSample(sampleFile);
      const attack = sliceMs(buffer.getChannelData(0), 0, 300);
      expect(measurePhoneSpeakerLossDb(attack)).toBeLessThan(limitDb);
    }
  },
);

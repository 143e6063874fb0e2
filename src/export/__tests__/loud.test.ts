import { addTestSection, createTestBeat } from '../../../dev/testing/testBeats';
import { applyKWeighting } from '../../../scripts/sounds/dsp/loudness';
import type { Beat } from '../../core/beat';
import {
  createEffectsSong,
  createSampleAudio,
  exportWav,
  getPeak,
} from './testExport';

type Wav = Awaited<ReturnType<typeof exportWav>>;

const KICK = createTestBeat([{ voice: 'kick', velocity: 127 }]);

const getMean = (values: number[]) =>
  values.reduce((sum, value) => sum + value) / values.length;

/** ITU-R BS.1770 on the whole file, with filters that the export does not use. */
function measureLufs({ left, right }: Wav): number {
  const [weightedLeft, weightedRight] = [left, right].map(channel =>
    applyKWeighting(Float32Array.from(channel, sample => sample / 32768)),
  );
  const squares = weightedLeft.map(
    (sample, frame) => sample ** 2 + weightedRight[frame] ** 2,
  );
  const powers: number[] = [];
  for (let frame = 0; frame + 17640 <= squares.length; frame += 4410) {
    powers.push(getMean([...squares.subarray(frame, frame + 17640)]));
  }
  const audiblePowers = powers.filter(power => power > 1.17e-7);
  const gate = getMean(audiblePowers) / 10;
  return (
    -0.691 +
    10 * Math.log10(getMean(audiblePowers.filter(power => power > gate)))
  );
}

function createSine(
  frequencyHz: number,
  amplitude: number,
  frameCount = 88200,
) {
  return Array.from(
    { length: frameCount },
    (_, frame) =>
      amplitude *
      Math.sin((2 * Math.PI * frequencyHz * frame) / 44100 + Math.PI / 4),
  );
}

function exportLoudLoop(samples: number[], beat = KICK) {
  return exportWav(beat, { audio: createSampleAudio(samples), level: 'loud' });
}

describe('Loud', () => {
  // A 1 kHz sine on both channels measures as many LUFS as its peak has dBFS: 6,538 is −14.
  it.each([0.15, 0.9])(
    'brings a 1 kHz sine of amplitude %d to −14 LUFS',
    async amplitude => {
      const { left } = await exportLoudLoop(createSine(1000, amplitude));
      expect(getPeak(left) / 6538).toBeCloseTo(1, 1);
    },
  );

  it('adds at most 12 dB', async () => {
    const { left } = await exportLoudLoop(createSine(1000, 0.01));
    // 0.01 × 0.64 × 0.707 × 32,768 × 3.98
    expect(getPeak(left)).toBe(590);
  });

  it('keeps a peak that lies between the samples below −1 dBTP', async () => {
    // Every sample of this burst is 3 dB below the wave's crest.
    const { left } = await exportLoudLoop(createSine(11025, 1, 200));
    const truePeak = getPeak(left.subarray(50, 150)) * Math.SQRT2;
    expect(truePeak).toBeLessThanOrEqual(29203);
    expect(truePeak).toBeGreaterThan(25000);
  });

  it.each([false, true])(
    'brings a song with effects and humanize %s to −14 LUFS',
    async humanize => {
      const song = createEffectsSong({ humanize, masterVolume: 90 });
      const wav = await exportWav(song, { source: 'song', level: 'loud' });
      expect(Math.abs(measureLufs(wav) + 14)).toBeLessThan(1);
    },
  );

  it('weighs each part of a song by its length', async () => {
    const song: Beat = {
      ...addTestSection(KICK, 'B', [{ voice: 'kick', velocity: 50 }]),
      arrangement: [
        { sectionId: 'A', repeatCount: 1 },
        { sectionId: 'B', repeatCount: 7 },
      ],
    };
    const audio = createSampleAudio(createSine(1000, 0.5));
    const wav = await exportWav(song, { audio, source: 'song', level: 'loud' });
    expect(Math.abs(measureLufs(wav) + 14)).toBeLessThan(0.5);
  });
});

import fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import type { Beat } from '../../core/beat';
import { DRUM_VOICE_IDS } from '../../core/soundIds';
import type { LoopCount } from '../exportPlan';
import {
  countContexts,
  createPulseAudio,
  exportFiles,
  exportWav,
  getLargestDifference,
  getPeak,
  listPulses,
  PULSE_FRAME_COUNT,
} from './testExport';

const audio = createPulseAudio();
const KICK = { index: 0, voice: 'kick' };

async function exportOnsets(beat: Beat, loops: LoopCount = 1, seed = 1) {
  const { left } = await exportWav(beat, { audio, loops, seed });
  return listPulses(left).map(pulse => pulse.frame);
}

describe('the WAV file', () => {
  it('is 44.1 kHz 16-bit stereo PCM with consistent chunk sizes', async () => {
    const [file] = await exportFiles(createTestBeat([KICK]), { audio });
    const wav = new WaveFile(file!.bytes);
    expect(wav.fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 2,
      sampleRate: 44100,
      byteRate: 176400,
      blockAlign: 4,
      bitsPerSample: 16,
    });
    expect(wav).toMatchObject({
      chunkSize: 352836,
      data: { chunkSize: 352800 },
    });
    expect(file!.bytes).toHaveLength(352844);
  });

  it.each([
    [120, 1, 2, false, 176400],
    [92, 2, 2, false, 460174],
    [92, 2, 2, true, 460174],
    [133, 1, 4, false, 318316],
    [240, 1, 1, true, 44100],
  ] as const)(
    'at %d BPM, %d bars, %d loops and humanize %s holds %d frames',
    async (bpm, bars, loops, humanize, frameCount) => {
      const beat = createTestBeat([KICK], { bpm, bars, humanize });
      const { left } = await exportWav(beat, { audio, loops });
      expect(left).toHaveLength(frameCount);
    },
  );
});

describe('onsets', () => {
  it('repeat the downbeat on every pass, with no leading silence', async () => {
    expect(await exportOnsets(createTestBeat([KICK]), 4)).toEqual([
      0, 88200, 176400, 264600,
    ]);
  });

  it('delay odd steps by 31.25 ms at swing 50 and 120 BPM', async () => {
    const beat = createTestBeat(fillRow('kick', {}, 3), { swing: 50 });
    expect(await exportOnsets(beat)).toEqual([0, 6891, 11025]);
  });

  it('lie within a frame of the formula at any tempo and swing', async () => {
    const timing = fc.record({
      bpm: fc.double({ min: 40, max: 240, noNaN: true }),
      swing: fc.integer({ min: 0, max: 75 }),
      // With chance, batches run across the loops' boundaries.
      probability: fc.constantFrom(100, 99.9999),
    });
    await fc.assert(
      fc.asyncProperty(timing, async ({ probability, ...fields }) => {
        const beat = createTestBeat(fillRow('kick', { probability }), fields);
        const stepFrames = (60 / fields.bpm / 4) * 44100;
        const errors = (await exportOnsets(beat, 4)).map((frame, hit) => {
          const loopStart = Math.floor(hit / 16) * Math.round(16 * stepFrames);
          const steps = (hit % 16) + (hit % 2) * (fields.swing / 100) * 0.5;
          return frame - loopStart - steps * stepFrames;
        });
        expect(errors).toHaveLength(64);
        expect(getPeak(errors)).toBeLessThanOrEqual(1);
      }),
      { seed: 7, numRuns: 6 },
    );
  });

  it('divide a step evenly for a roll', async () => {
    const beat = createTestBeat([{ ...KICK, index: 2, ratchetCount: 3 }], {
      bpm: 100,
    });
    expect(await exportOnsets(beat)).toEqual([13230, 15435, 17640]);
  });

  it('keep all 8,192 hits of four-hit rolls on every drum and step at 240 BPM', async () => {
    const beat = createTestBeat(
      DRUM_VOICE_IDS.flatMap(voice =>
        fillRow(voice, { ratchetCount: 4, probability: 99.9999 }, 32),
      ),
      { bars: 2, bpm: 240, masterVolume: 20 },
    );
    const { left } = await exportWav(beat, { audio, loops: 4 });
    const levels = listPulses(left).map(pulse => pulse.level);
    expect(levels).toHaveLength(512);
    // A missing hit would add a second level.
    expect(new Set(levels).size).toBe(1);
  });
});

describe('humanize', () => {
  const beat = createTestBeat(fillRow('kick'), { bpm: 100, humanize: true });

  it('moves hits by up to 10 ms, differently on each pass', async () => {
    const offsets = (await exportOnsets(beat, 4)).map(
      (frame, hit) => frame - hit * 6615,
    );
    expect(offsets).toHaveLength(64);
    expect(getPeak(offsets)).toBeLessThanOrEqual(441);
    expect(getPeak(offsets)).toBeGreaterThan(350);
    expect(offsets.slice(0, 16)).not.toEqual(offsets.slice(16, 32));
  });

  it('changes levels by up to 10 %', async () => {
    const { left } = await exportWav(beat, { audio, loops: 4 });
    const changes = listPulses(left).map(({ level }) => level / 5838 - 1);
    expect(getPeak(changes)).toBeLessThanOrEqual(0.1);
    expect(getPeak(changes)).toBeGreaterThan(0.08);
  });

  it('repeats for one seed and differs for another', async () => {
    const onsets = await exportOnsets(beat, 1, 5);
    expect(await exportOnsets(beat, 1, 5)).toEqual(onsets);
    expect(await exportOnsets(beat, 1, 6)).not.toEqual(onsets);
  });
});

describe('chance', () => {
  it('is drawn again on each pass', async () => {
    const beat = createTestBeat(fillRow('kick', { probability: 50 }));
    const onsets = await exportOnsets(beat, 4);
    const listLoopOnsets = (loop: number) =>
      onsets
        .filter(frame => Math.floor(frame / 88200) === loop)
        .map(frame => frame % 88200);
    expect(onsets.length).toBeGreaterThan(20);
    expect(onsets.length).toBeLessThan(44);
    expect(listLoopOnsets(0)).not.toEqual(listLoopOnsets(1));
  });
});

describe('equal loops', () => {
  it('are rendered once', async () => {
    const counted = countContexts(audio);
    await exportWav(createTestBeat(fillRow('kick')), {
      audio: counted.audio,
      loops: 4,
    });
    expect(counted.getCount()).toBe(1);
  });

  it('sound like loops that are rendered one by one', async () => {
    const exportWithProbability = (probability: number) =>
      exportWav(
        createTestBeat([
          ...fillRow('shaker', {}, 4),
          { index: 14, voice: 'crash' },
          { index: 12, voice: '36', lengthInSteps: 6 },
          { index: 15, voice: 'snare', probability },
        ]),
        { loops: 4 },
      );
    const actual = await exportWithProbability(100);
    const expected = await exportWithProbability(99.9999);
    expect(actual.left).toHaveLength(352800);
    expect(getLargestDifference(actual.left, expected.left)).toBeLessThan(2);
  });
});

describe('tails', () => {
  it('wrap from the end of the file to its start', async () => {
    const beat = createTestBeat([{ ...KICK, index: 14 }]);
    const { left } = await exportWav(beat, { audio: createPulseAudio(22050) });
    expect([left.at(-1), left[0], left[11020], left[11030]]).toEqual([
      5838, 5838, 5838, 0,
    ]);
  });

  it('wrap again when they outlast the whole file', async () => {
    const beat = createTestBeat([KICK], { bpm: 240 });
    const { left } = await exportWav(beat, { audio: createPulseAudio(110250) });
    expect([left[10000], left[40000]]).toEqual([17515, 11676]);
  });

  it('are choked by a hit across the loop seam', async () => {
    const beat = createTestBeat([
      { index: 14, voice: 'hatOpen' },
      { index: 2, voice: 'hatClosed', velocity: 1 },
    ]);
    const { left } = await exportWav(beat, { audio: createPulseAudio(44100) });
    expect(left[11000]).toBeGreaterThan(5000);
    expect(left[12000]).toBeLessThan(100);
  });

  it('end when a melodic note is released', async () => {
    const beat = createTestBeat([{ index: 0, voice: '36', lengthInSteps: 2 }]);
    const { left } = await exportWav(beat, { audio: createPulseAudio(44100) });
    // 8,257 at its start, less the preset's decay.
    expect([left[11000], getPeak(left.subarray(22050))]).toEqual([7677, 0]);
  });

  it('leave the file silent after a short sample', async () => {
    const { left } = await exportWav(createTestBeat([KICK]), { audio });
    expect(getPeak(left.subarray(PULSE_FRAME_COUNT))).toBe(0);
  });
});

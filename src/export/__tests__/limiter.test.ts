import fc from 'fast-check';

import { createFakeClock } from '../../../dev/clock.fake';
import { createTask } from '../../core/task';
import { createLimiterGain } from '../limiter';
import { measureBlockPeaks } from '../signal';
import { writeWav } from '../wav';
import { getLargestDifference, getPeak, readWav } from './testExport';

/** One frame longer than a whole number of blocks. */
const FRAME_COUNT = 44033;

async function limit(getSample: (frame: number) => number, repeatCount = 1) {
  const task = createTask({ clock: createFakeClock() });
  const samples = Float32Array.from({ length: FRAME_COUNT }, (_, frame) =>
    getSample(frame),
  );
  const signal = { channels: [samples], frameCount: FRAME_COUNT };
  const gains = createLimiterGain(await measureBlockPeaks(signal, task));
  const chunks: Uint8Array[] = [];
  await writeWav(
    { signal, gains, repeatCount },
    async chunk => void chunks.push(chunk),
    task,
  );
  return readWav(Buffer.concat(chunks)).left;
}

const getSine = (frame: number, cycleCount: number) =>
  Math.sin((2 * Math.PI * cycleCount * frame) / FRAME_COUNT);

describe('the limiter', () => {
  it('rounds a signal just below the ceiling to 16 bits and changes nothing else', async () => {
    const getSample = (frame: number) => 0.89 * getSine(frame, 440);
    const output = await limit(getSample);
    const input = Array.from(output, (_, frame) => getSample(frame) * 32768);
    expect(getLargestDifference(output, input)).toBeLessThan(0.51);
  });

  it('scales a loud 40 Hz tone without distorting it', async () => {
    const output = await limit(frame => 4 * getSine(frame, 40));
    const sine = Array.from(output, (_, frame) => 29203 * getSine(frame, 40));
    expect(getLargestDifference(output, sine)).toBeLessThan(2);
  });

  it('adds no delay to a peak', async () => {
    const output = await limit(frame => (frame === 20000 ? -3 : 0));
    expect(output.indexOf(-29203)).toBe(20000);
  });

  it('is at unity 25 ms before a 6 dB overload and 200 ms after it', async () => {
    const output = await limit(frame => (frame === 20000 ? 1.78 : 0.25));
    expect([output[18900], output[28820]]).toEqual([8192, 8192]);
  });

  it.each([0, FRAME_COUNT - 1])(
    'changes gain smoothly across the seam for a peak at frame %d',
    async peakFrame => {
      const output = await limit(frame => (frame === peakFrame ? 8 : 0.5), 2);
      const background = output.filter(
        (_, frame) => frame % FRAME_COUNT !== peakFrame,
      );
      expect(
        getLargestDifference(
          background.subarray(1),
          background.subarray(0, -1),
        ),
      ).toBeLessThan(20);
    },
  );

  it('keeps any peaks at or below −1 dBFS', async () => {
    const peak = fc.tuple(
      fc.nat(FRAME_COUNT - 1),
      fc.double({ min: -100, max: 100, noNaN: true }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(peak, { maxLength: 200 }), async peaks => {
        const samplesByFrame = new Map(peaks);
        const output = await limit(frame => samplesByFrame.get(frame) ?? 0.8);
        expect(getPeak(output)).toBeLessThanOrEqual(29203);
      }),
      { seed: 7, numRuns: 25 },
    );
  });
});

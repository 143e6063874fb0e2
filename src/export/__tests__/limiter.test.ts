import fc from 'fast-check';

import { wrap } from '../../core/math';
import {
  createChunk,
  listChunkBoundaries,
  measureBlockPeaks,
} from '../audio/chunks';
import {
  createLimiter,
  RELEASE_CHUNK_COUNT,
  SAMPLE_PEAK_CEILING,
} from '../audio/limiter';
import { encodePcm } from '../audio/pcm';
import { getLargestDifference, getPeak } from './testExport';

/** One frame longer than a whole number of blocks. */
const FRAME_COUNT = 44033;

/** Limits `repeatCount` repeats of a loop, and returns the left channel. */
function limit(getSample: (frame: number) => number, repeatCount = 1) {
  const boundaries = listChunkBoundaries({
    frameCount: repeatCount * FRAME_COUNT,
    periodFrameCount: FRAME_COUNT,
    leadingChunkCount: RELEASE_CHUNK_COUNT,
    trailingChunkCount: 1,
  });
  const chunks = boundaries.slice(1).map((endFrame, index) => {
    const chunk = createChunk(boundaries[index], endFrame);
    const [left] = chunk.channels;
    left.set(
      left.map((_, frame) =>
        getSample(wrap(chunk.startFrame + frame, FRAME_COUNT)),
      ),
    );
    return chunk;
  });
  const limiter = createLimiter({ gain: 1, ceiling: SAMPLE_PEAK_CEILING });
  const gains = chunks.map(chunk => limiter(measureBlockPeaks(chunk)));
  return chunks.slice(RELEASE_CHUNK_COUNT, -1).flatMap((chunk, index) => {
    const pcm = encodePcm(chunk, gains[RELEASE_CHUNK_COUNT + index + 1]);
    return [...new Int16Array(pcm.buffer)].filter(
      (_, sample) => sample % 2 === 0,
    );
  });
}

const getSine = (frame: number, cycleCount: number) =>
  Math.sin((2 * Math.PI * cycleCount * frame) / FRAME_COUNT);

describe('the limiter', () => {
  it('rounds a signal just below the ceiling to 16 bits and changes nothing else', () => {
    const getSample = (frame: number) => 0.89 * getSine(frame, 440);
    const output = limit(getSample);
    const input = Array.from(output, (_, frame) => getSample(frame) * 32768);
    expect(getLargestDifference(output, input)).toBeLessThan(0.51);
  });

  it('scales a loud 40 Hz tone without distorting it', () => {
    const output = limit(frame => 4 * getSine(frame, 40));
    const sine = Array.from(output, (_, frame) => 29203 * getSine(frame, 40));
    expect(getLargestDifference(output, sine)).toBeLessThan(2);
  });

  it('adds no delay to a peak', () => {
    const output = limit(frame => (frame === 20000 ? -3 : 0));
    expect(output.indexOf(-29203)).toBe(20000);
  });

  it('is at unity 25 ms before a 6 dB overload and 200 ms after it', () => {
    const output = limit(frame => (frame === 20000 ? 1.78 : 0.25));
    expect([output[18900], output[28820]]).toEqual([8192, 8192]);
  });

  it.each([0, FRAME_COUNT - 1])(
    'changes gain smoothly across the seam for a peak at frame %d',
    peakFrame => {
      const output = limit(frame => (frame === peakFrame ? 8 : 0.5), 2);
      const background = output.filter(
        (_, frame) => frame % FRAME_COUNT !== peakFrame,
      );
      expect(
        getLargestDifference(background.slice(1), background.slice(0, -1)),
      ).toBeLessThan(20);
    },
  );

  it('keeps any peaks at or below −1 dBFS', () => {
    const peak = fc.tuple(
      fc.nat(FRAME_COUNT - 1),
      fc.double({ min: -100, max: 100, noNaN: true }),
    );
    fc.assert(
      fc.property(fc.array(peak, { maxLength: 200 }), peaks => {
        const samplesByFrame = new Map(peaks);
        const output = limit(frame => samplesByFrame.get(frame) ?? 0.8);
        expect(getPeak(output)).toBeLessThanOrEqual(29203);
      }),
      { seed: 7, numRuns: 25 },
    );
  });
});

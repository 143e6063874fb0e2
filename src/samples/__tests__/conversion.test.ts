import { createFakeClock } from '../../../dev/clock.fake';
import { measurePeak } from '../../../dev/testing/signal';
import {
  concatFrames,
  createSine,
  encodeWav,
} from '../../../dev/testing/testAudioFiles';
import { createTask } from '../../core/task';
import { createMemorySource, getFullRange } from '../audioSource';
import { convertToSample } from '../convertToSample';
import { convertSource, importBytes } from './testImport';

const SINE = createSine(1000, 4410);
const BURST = new Float32Array(200).fill(0.5);
const convertChannels = (...channels: Float32Array[]) =>
  convertSource(createMemorySource(channels, 44100));

/** A deterministic noise with a peak of `level`. */
const createNoise = (frameCount: number, level: number) =>
  Float32Array.from(
    { length: frameCount },
    (_, frame) => level * Math.sin(frame * frame),
  );

/** The energy of what remains after the best-fitting sine of phase 0, relative to that sine's. */
function measureErrorDb(frames: Float32Array, frequency: number): number {
  const expected = createSine(frequency, frames.length).subarray(100, -100);
  const actual = frames.subarray(100, -100);
  const multiply = (a: Float32Array, b: Float32Array) =>
    a.reduce((sum, value, index) => sum + value * b[index]!, 0);
  const gain = multiply(actual, expected) / multiply(expected, expected);
  const error = actual.map((value, index) => value - gain * expected[index]!);
  return 10 * Math.log10(multiply(error, error) / multiply(actual, actual));
}

it.each([48000, 96000, 32000, 47999])(
  'imports a 10 kHz sine at %d Hz with an error below −60 dB',
  async sampleRate => {
    const bytes = encodeWav([createSine(10000, sampleRate, sampleRate)], {
      sampleRate,
    });
    expect(measureErrorDb(await importBytes(bytes), 10000)).toBeLessThan(-60);
  },
);

it('keeps 30 kHz out of the audible range', async () => {
  const ultrasound = createSine(30000, 96000, 96000);
  const mix = createSine(1000, 96000, 96000).map(
    (value, frame) => value + ultrasound[frame]!,
  );
  const frames = await convertSource(createMemorySource([mix], 96000));

  expect(measureErrorDb(frames, 1000)).toBeLessThan(-60);
});

it('normalizes to −1 dBFS', async () => {
  const frames = await convertChannels(SINE.map(sample => sample / 100));
  expect(measurePeak(frames)).toBeCloseTo(0.891, 3);
});

it.each([
  ['two channels that cancel', [SINE, SINE.map(sample => -sample)]],
  ['a silent left channel', [new Float32Array(4410), SINE]],
])('keeps the sound of %s', async (_, channels) => {
  expect(await convertChannels(...channels)).toEqual(
    await convertChannels(SINE),
  );
});

it('keeps both sounds of channels that differ', async () => {
  const silence = new Float32Array(4410);
  const frames = await convertChannels(
    concatFrames(SINE, silence),
    concatFrames(silence, SINE),
  );

  expect(measurePeak(frames, 0, 0.1)).toBeCloseTo(
    measurePeak(frames, 0.1, 0.2),
    3,
  );
});

it.each([
  ['silence', new Float32Array(30000)],
  ['room noise 30 dB below it', createNoise(30000, 0.016)],
])('starts 1.5 ms before a sound that follows %s', async (_, lead) => {
  const frames = await convertChannels(concatFrames(lead, BURST));

  expect(frames).toHaveLength(264);
  expect(frames.filter(frame => frame > 0.89)).toHaveLength(200);
});

it('keeps a soft hit before a loud one', async () => {
  const softHit = BURST.map(sample => sample / 30);
  expect(
    await convertChannels(
      concatFrames(softHit, new Float32Array(20000), BURST),
    ),
  ).toHaveLength(20400);
});

it('keeps a swell from where it passes −40 dB', async () => {
  const swell = new Float32Array(100000).map((_, frame) => frame / 100000);
  expect(await convertChannels(swell)).toHaveLength(99064);
});

it('reports progress up to 1', async () => {
  const progress: number[] = [];
  const task = createTask({
    clock: createFakeClock(),
    onProgress: value => progress.push(value),
  });
  const source = createMemorySource([createSine(1000, 48000)], 48000);
  await convertToSample(source, getFullRange(48000), task);

  expect(progress.length).toBeGreaterThan(20);
  expect(progress.at(-1)).toBeCloseTo(1, 6);
});

it('stops at the next block when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const task = createTask({
    clock: createFakeClock(),
    signal: controller.signal,
    onProgress,
  });
  const source = createMemorySource([createSine(1000, 441000)], 44100);

  await expect(
    convertToSample(source, getFullRange(441000), task),
  ).rejects.toThrow('cancelled');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

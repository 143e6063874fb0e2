import { createFakeCodec } from '../../../dev/codec/codec.fake';
import { createFakeFileSystem } from '../../../dev/fileSystem.fake';
import type { PcmFormat } from '../../core/services/audioCodec';

const M4A_PATH = '/cache/tone.m4a';
const PCM_PATH = '/cache/tone.pcm';
const STEREO = { sampleRate: 44100, channelCount: 2 };

/** Two seconds at half scale: 440 Hz on the first channel, 880 Hz on the second. */
function createTone({ sampleRate, channelCount }: PcmFormat): Uint8Array {
  const samples = Int16Array.from(
    { length: 2 * sampleRate * channelCount },
    (_, index) => {
      const frequency = 440 * (1 + (index % channelCount));
      const seconds = Math.floor(index / channelCount) / sampleRate;
      return 16384 * Math.sin(2 * Math.PI * frequency * seconds);
    },
  );
  return new Uint8Array(samples.buffer);
}

function countCycles(samples: number[]): number {
  return samples.filter(
    (sample, index) => sample >= 0 && samples[index - 1] < 0,
  ).length;
}

function setUp() {
  const fileSystem = createFakeFileSystem();
  const codec = createFakeCodec(fileSystem);
  return {
    fileSystem,
    codec,
    async appendTone(format = STEREO) {
      const encoder = await codec.createM4aEncoder(M4A_PATH, format);
      const pcm = createTone(format);
      for (let offset = 0; offset < pcm.length; offset += 10000) {
        await encoder.append(pcm.subarray(offset, offset + 10000));
      }
      return encoder;
    },
    decode: (maxDurationSeconds = 60) =>
      codec.decodeM4a({
        sourcePath: M4A_PATH,
        destinationPath: PCM_PATH,
        maxDurationSeconds,
      }),
  };
}

describe('the codec contract', () => {
  it('returns what was appended, with at most 4,096 frames of padding', async () => {
    const { appendTone, decode } = setUp();
    await (await appendTone()).finish();
    const { frameCount, ...format } = await decode();
    expect(format).toEqual(STEREO);
    expect(frameCount).toBeGreaterThanOrEqual(88200);
    expect(frameCount).toBeLessThanOrEqual(92296);
  });

  it.each([
    [0, 440],
    [1, 880],
  ])('keeps channel %i at %i Hz and its level', async (channel, frequency) => {
    const { appendTone, decode, fileSystem } = setUp();
    await (await appendTone()).finish();
    await decode();
    const samples = [...new Int16Array(fileSystem.readFile(PCM_PATH).buffer)]
      .filter((_, index) => index % 2 === channel)
      .slice(22050, 66150);
    expect(Math.abs(countCycles(samples) - frequency)).toBeLessThanOrEqual(1);
    expect(Math.max(...samples) / 32768).toBeCloseTo(0.5, 1);
  });

  it("decodes at the file's own rate", async () => {
    const { appendTone, decode } = setUp();
    await (await appendTone({ ...STEREO, sampleRate: 48000 })).finish();
    expect(await decode()).toMatchObject({ sampleRate: 48000 });
  });

  it('stops decoding at the maximum duration', async () => {
    const { appendTone, decode, fileSystem } = setUp();
    await (await appendTone()).finish();
    expect(await decode(0.5)).toMatchObject({ frameCount: 22050 });
    expect(await fileSystem.getFileByteCount(PCM_PATH)).toBe(88200);
  });

  it('removes the file of a cancelled encoder and refuses more audio', async () => {
    const { appendTone, fileSystem } = setUp();
    const encoder = await appendTone();
    await encoder.cancel();
    expect(fileSystem.listFiles()).toEqual([]);
    await expect(encoder.append(new Uint8Array(4))).rejects.toThrow();
  });

  it('keeps a finished file when its encoder is cancelled', async () => {
    const { appendTone, fileSystem } = setUp();
    const encoder = await appendTone();
    await encoder.finish();
    await encoder.cancel();
    expect(fileSystem.listFiles()).toEqual([M4A_PATH]);
  });

  it('rejects on a full disk, after which a cancel removes the file', async () => {
    const { appendTone, fileSystem } = setUp();
    const encoder = await appendTone();
    fileSystem.setCapacity(100);
    await expect(encoder.finish()).rejects.toThrow();
    await encoder.cancel();
    expect(fileSystem.listFiles()).toEqual([]);
  });

  it.each([
    ['an empty file', (bytes: Uint8Array) => bytes.subarray(0, 0)],
    ['a truncated file', (bytes: Uint8Array) => bytes.subarray(0, 100)],
    ['text', () => new TextEncoder().encode('This is not audio.')],
  ])('rejects %s and writes nothing', async (_, damage) => {
    const { appendTone, decode, fileSystem } = setUp();
    await (await appendTone()).finish();
    const bytes = damage(fileSystem.readFile(M4A_PATH));
    await fileSystem.removeFile(M4A_PATH);
    await fileSystem.appendFile(M4A_PATH, bytes);
    await expect(decode()).rejects.toThrow();
    expect(fileSystem.listFiles()).toEqual([M4A_PATH]);
  });
});

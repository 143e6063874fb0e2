import { createHash } from 'node:crypto';

import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeFileSystem } from '../../../dev/fileSystem.fake';
import { createTask } from '../../core/task';
import { encodeWavHeader } from '../../core/wavHeader';
import { createSampleStore } from '../sampleStore';

const task = createTask({ clock: createFakeClock() });
const SAMPLES = Int16Array.of(0, 16384, -32768);
const hashBytes = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

function setUp() {
  const fileSystem = createFakeFileSystem();
  const restart = () => createSampleStore({ fileSystem });
  return { fileSystem, store: restart(), restart };
}

function createWav(sampleRate: number, channelCount: number, frameCount = 4) {
  return Buffer.concat([
    encodeWavHeader({ sampleRate, channelCount, frameCount }),
    Buffer.alloc(frameCount * channelCount * 2, 1),
  ]);
}

it('names a sample by the SHA-256 of its file', async () => {
  const { fileSystem, store } = setUp();
  const sampleId = await store.addSamples(SAMPLES, task);

  expect(fileSystem.listFiles()).toEqual([
    `/documents/samples/${sampleId}.wav`,
  ]);
  expect(hashBytes(fileSystem.readFile(store.getPath(sampleId)))).toBe(
    sampleId,
  );
});

it('reads a range of a stored sample', async () => {
  const { store } = setUp();
  const source = await store.openSample(await store.addSamples(SAMPLES, task));

  expect(await source.readFrames({ startFrame: 1, endFrame: 3 })).toEqual([
    Float32Array.of(0.5, -1),
  ]);
});

it('stores equal samples once, also when they are added together', async () => {
  const { fileSystem, store } = setUp();
  await Promise.all([1, 2].map(() => store.addSamples(SAMPLES, task)));

  expect(fileSystem.listFiles()).toHaveLength(1);
});

it('replaces a damaged file when its sample is added again', async () => {
  const { fileSystem, store } = setUp();
  const path = store.getPath(await store.addSamples(SAMPLES, task));
  await fileSystem.appendFile(path, Uint8Array.of(1));
  await store.addSamples(SAMPLES, task);

  expect(fileSystem.readFile(path)).toHaveLength(50);
});

it('leaves no file when the disk fills up', async () => {
  const { fileSystem, store } = setUp();
  fileSystem.setCapacity(46);

  await expect(store.addSamples(SAMPLES, task)).rejects.toThrow();
  expect(fileSystem.listFiles()).toEqual([]);
});

describe('addFile', () => {
  async function addFile(bytes: Uint8Array, sampleId = hashBytes(bytes)) {
    const { fileSystem, store } = setUp();
    await fileSystem.appendFile('/cache/a', bytes);
    await store.addFile('/cache/a', sampleId);
    return fileSystem.listFiles();
  }

  it('moves a valid file into the store', async () => {
    const bytes = createWav(44100, 1);
    expect(await addFile(bytes)).toEqual([
      `/documents/samples/${hashBytes(bytes)}.wav`,
    ]);
  });

  it.each([
    ['another hash', createWav(44100, 1), '0'.repeat(64)],
    ['48 kHz', createWav(48000, 1), undefined],
    ['two channels', createWav(44100, 2), undefined],
    ['more than 30 s', createWav(44100, 1, 1323001), undefined],
  ])('refuses a file with %s', async (_, bytes, sampleId) => {
    await expect(addFile(bytes, sampleId)).rejects.toMatchObject({
      failure: { kind: 'damaged' },
    });
  });
});

describe('removeUnusedSamples', () => {
  it('keeps only the used samples of an earlier launch', async () => {
    const { fileSystem, store, restart } = setUp();
    const usedId = await store.addSamples(SAMPLES, task);
    await store.addSamples(Int16Array.of(1), task);
    await fileSystem.appendFile(
      '/documents/samples/sample.part',
      Uint8Array.of(1),
    );
    await restart().removeUnusedSamples(new Set([usedId]));

    expect(fileSystem.listFiles()).toEqual([store.getPath(usedId)]);
  });

  it('keeps a sample that was added in this launch', async () => {
    const { store } = setUp();
    const sampleId = await store.addSamples(SAMPLES, task);
    await store.removeUnusedSamples(new Set());

    expect(await store.hasIntactSample(sampleId)).toBe(true);
  });

  it('keeps a sample that an import has found to be present', async () => {
    const { fileSystem, store, restart } = setUp();
    const sampleId = await store.addSamples(SAMPLES, task);
    const restarted = restart();
    await Promise.all([
      restarted.removeUnusedSamples(new Set()),
      restarted.hasIntactSample(sampleId),
    ]);

    expect(fileSystem.listFiles()).toEqual([store.getPath(sampleId)]);
  });
});

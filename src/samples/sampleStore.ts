import { Mutex } from 'async-mutex';

import { openBinaryFile } from '../core/binaryFile';
import { createEventEmitter } from '../core/eventEmitter';
import { FILE_CHUNK_BYTES, type FileSystem } from '../core/services/fileSystem';
import type { Task } from '../core/task';
import { encodeWavHeader } from '../core/wavHeader';
import type { AudioSource } from './audioSource';
import { createPcmSource } from './formats/pcmSource';
import { readAudioHeader } from './formats/readAudioHeader';
import { SampleError } from './sampleError';
import { MAX_SAMPLE_SECONDS, STORED_SAMPLE_RATE } from './sampleLimits';

/**
 * The user's samples, as `<SHA-256>.wav` in the document directory. A file gets
 * that name only when it is complete, and never changes.
 */
export interface SampleStore {
  getPath(sampleId: string): string;
  /** Verifies the file's hash. Also retains the sample, so that the answer stays true. */
  hasIntactSample(sampleId: string): Promise<boolean>;
  /** Rejects when the sample is missing or unreadable. */
  openSample(sampleId: string): Promise<AudioSource>;
  /** Stores mono `samples` at the stored rate, and returns their id. */
  addSamples(samples: Int16Array, task: Task): Promise<string>;
  /**
   * Moves the WAV file at `path` into the store. Rejects with a `SampleError`
   * unless it has the stored format and `sampleId` is its hash.
   */
  addFile(path: string, sampleId: string): Promise<void>;
  /** Returns a function that removes the listener. */
  subscribeToAdditions(listener: () => void): () => void;
  /** Exempts samples from removal until the app restarts. Adding one does so too. */
  retainSamples(sampleIds: Iterable<string>): void;
  /** Removes every file but the retained samples and those in `usedSampleIds`. */
  removeUnusedSamples(usedSampleIds: ReadonlySet<string>): Promise<void>;
}

async function openStoredFile(fileSystem: FileSystem, path: string) {
  const file = await openBinaryFile(fileSystem, path);
  const header = await readAudioHeader(file);
  if (
    header.kind !== 'pcm' ||
    header.sampleRate !== STORED_SAMPLE_RATE ||
    header.channelCount !== 1 ||
    header.bytesPerSample !== 2 ||
    header.frameCount === 0 ||
    header.frameCount > MAX_SAMPLE_SECONDS * STORED_SAMPLE_RATE
  ) {
    const cause = `Unexpected header ${JSON.stringify(header)} in "${path}"`;
    throw new SampleError({ kind: 'damaged' }, cause);
  }
  return createPcmSource(file, header);
}

export function createSampleStore({
  fileSystem,
}: {
  fileSystem: FileSystem;
}): SampleStore {
  const directory = `${fileSystem.documentDirectory}/samples`;
  /** Beside the samples, so that the final move is a rename. */
  const partialPath = `${directory}/sample.part`;
  const retainedIds = new Set<string>();
  /** Guards `partialPath`, and orders additions and removals. */
  const mutex = new Mutex();
  const additions = createEventEmitter<void>();
  const getPath = (sampleId: string) => `${directory}/${sampleId}.wav`;

  async function removeIfPresent(path: string): Promise<void> {
    if (await fileSystem.hasPath(path)) {
      await fileSystem.removeFile(path);
    }
  }

  async function isIntact(sampleId: string): Promise<boolean> {
    const path = getPath(sampleId);
    return (
      (await fileSystem.hasPath(path)) &&
      (await fileSystem.getFileSha256(path)) === sampleId
    );
  }

  /** `writePartialFile` creates the file at `partialPath`, and returns its hash. */
  function addSample(writePartialFile: () => Promise<string>): Promise<string> {
    return mutex.runExclusive(async () => {
      await fileSystem.createDirectory(directory);
      await removeIfPresent(partialPath);
      try {
        const sampleId = await writePartialFile();
        retainedIds.add(sampleId);
        if (!(await isIntact(sampleId))) {
          await removeIfPresent(getPath(sampleId));
          await fileSystem.moveFile(partialPath, getPath(sampleId));
          additions.emit();
        }
        return sampleId;
      } finally {
        // The next addition or launch removes the file if this fails.
        await removeIfPresent(partialPath).catch(() => undefined);
      }
    });
  }

  return {
    getPath,
    subscribeToAdditions: additions.subscribe,
    hasIntactSample(sampleId) {
      retainedIds.add(sampleId);
      return mutex.runExclusive(() => isIntact(sampleId));
    },
    openSample: sampleId => openStoredFile(fileSystem, getPath(sampleId)),
    addSamples: (samples, task) =>
      addSample(async () => {
        const header = encodeWavHeader({
          sampleRate: STORED_SAMPLE_RATE,
          channelCount: 1,
          frameCount: samples.length,
        });
        await fileSystem.appendFile(partialPath, header);
        // Every phone is little-endian, as WAV is.
        const { buffer, byteOffset, byteLength } = samples;
        const bytes = new Uint8Array(buffer, byteOffset, byteLength);
        for (let offset = 0; offset < byteLength; offset += FILE_CHUNK_BYTES) {
          const chunk = bytes.subarray(offset, offset + FILE_CHUNK_BYTES);
          await fileSystem.appendFile(partialPath, chunk);
          await task.advance();
        }
        return fileSystem.getFileSha256(partialPath);
      }),
    async addFile(path, sampleId) {
      await openStoredFile(fileSystem, path);
      const hash = await fileSystem.getFileSha256(path);
      if (hash !== sampleId) {
        const cause = `The file's hash is ${hash}, but sampleId is ${sampleId}`;
        throw new SampleError({ kind: 'damaged' }, cause);
      }
      await addSample(async () => {
        await fileSystem.moveFile(path, partialPath);
        return sampleId;
      });
    },
    retainSamples(sampleIds) {
      for (const sampleId of sampleIds) {
        retainedIds.add(sampleId);
      }
    },
    removeUnusedSamples: usedSampleIds =>
      mutex.runExclusive(async () => {
        await fileSystem.createDirectory(directory);
        for (const name of await fileSystem.listDirectory(directory)) {
          const sampleId = name.replace(/\.wav$/, '');
          if (!usedSampleIds.has(sampleId) && !retainedIds.has(sampleId)) {
            await fileSystem.removeFile(`${directory}/${name}`);
          }
        }
      }),
  };
}

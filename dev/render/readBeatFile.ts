import { readFile } from 'node:fs/promises';

import { openBeatFile } from '../../src/beatFiles/beatFileReader';
import { storeSample } from '../../src/beatFiles/storeSample';
import type { Beat } from '../../src/core/beat';
import type { BinaryFile } from '../../src/core/binaryFile';
import { systemClock } from '../../src/core/services/clock';
import type { FileSystem } from '../../src/core/services/fileSystem';
import { listSampleIds } from '../../src/core/edits/padSounds';
import { createTask } from '../../src/core/task';
import type { SampleStore } from '../../src/samples/sampleStore';
import { describeFileError } from './describeFileError';

async function openInput(inputPath: string): Promise<BinaryFile> {
  const contents = await readFile(inputPath);
  return {
    byteCount: contents.length,
    async readView(offset, byteCount) {
      const range = contents.subarray(offset, offset + byteCount);
      return new DataView(range.buffer, range.byteOffset, range.length);
    },
  };
}

/** Reads a beat JSON, or the first beat of a `.tactus` file, whose samples it adds to `sampleStore`. */
export async function readBeatFile(
  inputPath: string,
  {
    fileSystem,
    sampleStore,
  }: { fileSystem: FileSystem; sampleStore: SampleStore },
): Promise<Beat> {
  const task = createTask({ clock: systemClock });
  const file = await openInput(inputPath)
    .then(input => openBeatFile(input, task))
    .catch((cause: Error) => {
      throw new Error(
        `Cannot read "${inputPath}": ${describeFileError(cause)}`,
        {
          cause,
        },
      );
    });
  const { beat, error } = await file.beats[0]!.readBeat(task);
  if (error !== undefined) {
    throw new Error(`"${inputPath}" is not a valid beat:\n${error.message}`);
  }
  const temporaryPath = `${fileSystem.cacheDirectory}/sample`;
  for (const sampleId of listSampleIds(beat)) {
    const sample = file.samples.get(sampleId);
    if (sample !== undefined) {
      await storeSample(sample, {
        fileSystem,
        sampleStore,
        temporaryPath,
        task,
      });
    }
  }
  return beat;
}

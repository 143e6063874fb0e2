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
import { findUnknownFields } from './findUnknownFields';

const MAX_REPORTED_FIELD_COUNT = 10;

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

function describeUnknownFields(paths: readonly string[]): string {
  const lines = paths.slice(0, MAX_REPORTED_FIELD_COUNT);
  if (paths.length > lines.length) {
    lines.push(`and ${paths.length - lines.length} more`);
  }
  return `These fields are unknown and have no effect; check their spelling:\n${lines.join('\n')}`;
}

/** Reads a beat JSON, or the first beat of a `.tactus` file, whose samples it adds to `sampleStore`. */
export async function readBeatFile(
  inputPath: string,
  {
    fileSystem,
    sampleStore,
  }: { fileSystem: FileSystem; sampleStore: SampleStore },
  logWarning: (message: string) => void,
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
  const { beat, json, error } = await file.beats[0]!.readBeat(task);
  if (error !== undefined) {
    throw new Error(`"${inputPath}" is not a valid beat:\n${error.message}`);
  }
  const unknownPaths = findUnknownFields(json);
  if (unknownPaths.length > 0) {
    logWarning(describeUnknownFields(unknownPaths));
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

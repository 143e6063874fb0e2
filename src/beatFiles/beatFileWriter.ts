import { strToU8 } from 'fflate';

import {
  type FileSystem,
  forEachFileChunk,
  MAX_FILE_BYTE_COUNT,
} from '../core/services/fileSystem';
import type { Task } from '../core/task';
import type { SampleStore } from '../samples/sampleStore';
import { assertFreeSpace, BeatFileError } from './beatFileError';
import {
  FORMAT_VERSION,
  getBeatEntryName,
  getSampleEntryName,
  MANIFEST_ENTRY_NAME,
  MAX_ITEM_COUNT,
} from './beatFileFormat';
import { createZipWriter } from './zip/zipWriter';

/** For the progress only, since a beat's size is unknown until it is read. */
const TYPICAL_BEAT_BYTE_COUNT = 16_000;

export interface OutgoingBeat {
  id: string;
  sampleIds: readonly string[];
  /** Resolves to null when the beat cannot be read. */
  readJson(): Promise<string | null>;
}

interface OutgoingFile {
  beats: readonly OutgoingBeat[];
  createdAt: string;
  /** The id of the one of `beats` that is unsaved work. */
  draftId?: string;
}

export interface BeatFileContents {
  beatCount: number;
  sampleCount: number;
  unreadBeatCount: number;
  missingSampleCount: number;
}

interface WriterDependencies {
  fileSystem: FileSystem;
  sampleStore: SampleStore;
  task: Task;
}

function assertWithinLimits(itemCount: number, byteCount: number): void {
  if (itemCount > MAX_ITEM_COUNT || byteCount > MAX_FILE_BYTE_COUNT) {
    const message = `The file would have ${itemCount} beats and samples in ${byteCount} bytes`;
    throw new BeatFileError('tooLarge', message);
  }
}

/** Writes `beats` and their samples to `path`. Refuses a file that could not be imported. */
export async function writeBeatFile(
  path: string,
  { beats, ...manifest }: OutgoingFile,
  { fileSystem, sampleStore, task }: WriterDependencies,
): Promise<BeatFileContents> {
  const usedSampleIds = new Set(beats.flatMap(beat => beat.sampleIds));
  const sampleIds: string[] = [];
  let sampleByteCount = 0;
  for (const sampleId of usedSampleIds) {
    if (await sampleStore.hasIntactSample(sampleId)) {
      sampleIds.push(sampleId);
      sampleByteCount += await fileSystem.getFileByteCount(
        sampleStore.getPath(sampleId),
      );
    }
    await task.advance();
  }
  const itemCount = beats.length + sampleIds.length;
  assertWithinLimits(itemCount, sampleByteCount);
  await assertFreeSpace(fileSystem, sampleByteCount);
  task.setTotalWork(beats.length * TYPICAL_BEAT_BYTE_COUNT + sampleByteCount);

  let fileByteCount = 0;
  const zip = createZipWriter(bytes => {
    fileByteCount += bytes.length;
    assertWithinLimits(itemCount, fileByteCount);
    return fileSystem.appendFile(path, bytes);
  }, task);
  const addTextEntry = (name: string, text: string) =>
    zip.addEntry(name, write => write(strToU8(text)));

  await addTextEntry(
    MANIFEST_ENTRY_NAME,
    JSON.stringify({ formatVersion: FORMAT_VERSION, ...manifest }),
  );
  let beatCount = 0;
  for (const { id, readJson } of beats) {
    const json = await readJson();
    if (json !== null) {
      await addTextEntry(getBeatEntryName(id), json);
      beatCount += 1;
    }
    await task.advance(TYPICAL_BEAT_BYTE_COUNT);
  }
  for (const sampleId of sampleIds) {
    await zip.addEntry(getSampleEntryName(sampleId), write =>
      forEachFileChunk(
        fileSystem,
        sampleStore.getPath(sampleId),
        async chunk => {
          await write(chunk);
          await task.advance(chunk.length);
        },
      ),
    );
  }
  await zip.finish();

  return {
    beatCount,
    sampleCount: sampleIds.length,
    unreadBeatCount: beats.length - beatCount,
    missingSampleCount: usedSampleIds.size - sampleIds.length,
  };
}

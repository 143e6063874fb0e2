import { z } from 'zod';

import type { Beat } from '../core/beat';
import { type BinaryFile, getBytes, getText } from '../core/binaryFile';
import { decodeUtf8 } from '../core/encoding';
import { MAX_FILE_BYTE_COUNT } from '../core/services/fileSystem';
import { type BeatParseError, parseBeat } from '../core/formats/parseBeat';
import type { Task } from '../core/task';
import { getUnreadableFields } from '../storage/indexEntry';
import {
  assertFileSize,
  BeatFileError,
  isDamagedFileError,
} from './beatFileError';
import {
  FORMAT_VERSION,
  getEntryRole,
  MAX_BEAT_BYTE_COUNT,
  MAX_ITEM_COUNT,
  MAX_SAMPLE_BYTE_COUNT,
} from './beatFileFormat';
import { readZipDirectory, type ZipEntry } from './zip/zipDirectory';
import { isEntrySupported, readZipEntry, streamZipEntry } from './zip/zipEntry';

const JSON_OBJECT_START = /^(?:\xef\xbb\xbf)?\s*(?:\{|$)/;
const UTF16_BYTE_ORDER_MARK = /^(?:\xff\xfe|\xfe\xff)/;

const manifestSchema = z.object({
  formatVersion: z.number().catch(FORMAT_VERSION),
  createdAt: z.iso.datetime({ offset: true }).optional().catch(undefined),
  draftId: z.string().optional().catch(undefined),
});

export interface UnreadableBeat extends BeatParseError {
  name: string;
}

export type FileBeat =
  | { beat: Beat; json: string; error?: undefined }
  | { beat?: undefined; json?: undefined; error: UnreadableBeat };

export interface BeatSource {
  byteCount: number;
  /** Resolves with an `error` for a damaged beat, and rejects only when the disk fails. */
  readBeat(task: Task): Promise<FileBeat>;
}

export interface SampleSource {
  id: string;
  byteCount: number;
  /** Rejects with `damagedFile` for a damaged entry. It does not verify the hash. */
  stream(
    onChunk: (chunk: Uint8Array) => Promise<void>,
    task: Task,
  ): Promise<void>;
}

export interface BeatFile {
  createdAt: string | undefined;
  /** The id of the beat that was unsaved work when the backup was made. */
  draftId?: string;
  /** Never empty. */
  beats: BeatSource[];
  samples: Map<string, SampleSource>;
}

function parseFileBeat(bytes: Uint8Array, fallbackName: string): FileBeat {
  let json: string;
  let value: unknown;
  try {
    json = decodeUtf8(bytes);
    value = JSON.parse(json);
  } catch (cause) {
    const fault =
      cause instanceof URIError
        ? 'the text is not UTF-8'
        : (cause as Error).message;
    const message = `Cannot be read as JSON: ${fault}`;
    return { error: { name: fallbackName, reason: 'invalid', message } };
  }
  const { beat, error } = parseBeat(value);
  return beat
    ? { beat, json }
    : { error: { ...error, name: getUnreadableFields(value).name } };
}

function createBeatSource(
  file: BinaryFile,
  entry: ZipEntry,
  name: string,
): BeatSource {
  return {
    byteCount: entry.byteCount,
    async readBeat(task) {
      try {
        const options = { maxByteCount: MAX_BEAT_BYTE_COUNT, task };
        return parseFileBeat(await readZipEntry(file, entry, options), name);
      } catch (error) {
        if (!isDamagedFileError(error)) {
          throw error;
        }
        return { error: { name, reason: 'invalid', message: error.message } };
      }
    },
  };
}

function createSampleSource(
  file: BinaryFile,
  entry: ZipEntry,
  id: string,
): SampleSource {
  return {
    id,
    byteCount: entry.byteCount,
    stream: (onChunk, task) =>
      streamZipEntry(
        file,
        entry,
        { maxByteCount: MAX_SAMPLE_BYTE_COUNT, task },
        onChunk,
      ),
  };
}

/** A damaged manifest counts as empty, since each beat states its own format. */
async function readManifest(file: BinaryFile, entry: ZipEntry, task: Task) {
  try {
    const options = { maxByteCount: MAX_BEAT_BYTE_COUNT, task };
    const bytes = await readZipEntry(file, entry, options);
    return manifestSchema.parse(JSON.parse(decodeUtf8(bytes)));
  } catch {
    return undefined;
  }
}

async function openArchive(file: BinaryFile, task: Task): Promise<BeatFile> {
  const beats: BeatSource[] = [];
  const samples = new Map<string, SampleSource>();
  let manifestEntry: ZipEntry | undefined;
  let inflatedByteCount = 0;
  for (const entry of await readZipDirectory(file, task)) {
    const role = getEntryRole(entry.name);
    if (role === undefined) {
      continue;
    }
    if (!isEntrySupported(entry)) {
      const message = `Entry "${entry.name}" is encrypted, or neither stored nor deflated`;
      throw new BeatFileError('unsupportedArchive', message);
    }
    inflatedByteCount += entry.byteCount;
    if (role.kind === 'manifest') {
      manifestEntry ??= entry;
    } else if (role.kind === 'beat') {
      beats.push(createBeatSource(file, entry, role.baseName));
    } else {
      samples.set(
        role.sampleId,
        createSampleSource(file, entry, role.sampleId),
      );
    }
  }

  const itemCount = beats.length + samples.size;
  if (itemCount > MAX_ITEM_COUNT || inflatedByteCount > MAX_FILE_BYTE_COUNT) {
    const message = `The archive has ${itemCount} beats and samples in ${inflatedByteCount} bytes`;
    throw new BeatFileError('tooLarge', message);
  }
  const manifest =
    manifestEntry && (await readManifest(file, manifestEntry, task));
  if (manifest && manifest.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${manifest.formatVersion} is newer than ${FORMAT_VERSION}. Update Tactus to open this file.`;
    throw new BeatFileError('newerFormat', message);
  }
  if (beats.length === 0) {
    throw new BeatFileError(
      'notBeatFile',
      'The archive has no entry beats/<id>.json',
    );
  }
  return {
    createdAt: manifest?.createdAt,
    draftId: manifest?.draftId,
    beats,
    samples,
  };
}

/** Opens a `.tactus` archive or a bare beat JSON, whatever its name. Reads no beat yet. */
export async function openBeatFile(
  file: BinaryFile,
  task: Task,
): Promise<BeatFile> {
  const { byteCount } = file;
  const start =
    byteCount === 0 ? '' : getText(await file.readView(0, 64), 0, 64);
  const isArchive = start.startsWith('PK');
  // UTF-16 is passed on so that the error names the encoding.
  const isJson =
    JSON_OBJECT_START.test(start) || UTF16_BYTE_ORDER_MARK.test(start);
  if (byteCount === 0 || (!isArchive && !isJson)) {
    throw new BeatFileError(
      'notBeatFile',
      'The file is neither a ZIP archive nor a JSON object',
    );
  }
  assertFileSize(
    byteCount,
    isArchive ? MAX_FILE_BYTE_COUNT : MAX_BEAT_BYTE_COUNT,
  );
  if (isArchive) {
    return openArchive(file, task);
  }
  const readBeat = async () =>
    parseFileBeat(getBytes(await file.readView(0, byteCount)), 'Untitled');
  return {
    createdAt: undefined,
    beats: [{ byteCount, readBeat }],
    samples: new Map(),
  };
}

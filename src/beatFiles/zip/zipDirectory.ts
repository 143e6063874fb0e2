// fflate lists entries only from a whole archive in memory, or by scanning local
// headers, which need not hold sizes. So the central directory is read here.
// The layout is that of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
import { strFromU8 } from 'fflate';

import { type BinaryFile, getBytes, getUint64 } from '../../core/binaryFile';
import type { Task } from '../../core/task';
import { BeatFileError } from '../beatFileError';
import { MAX_ITEM_COUNT } from '../beatFileFormat';

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;

/** Leaves room for the directory and metadata entries that other programs add. */
const MAX_ENTRY_COUNT = 3 * MAX_ITEM_COUNT;
const MAX_DIRECTORY_BYTES = 32e6;

export interface ZipEntry {
  /** Untrusted text, never to be used as a path. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  /** As declared. `readZipEntry` enforces it. */
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

async function locateDirectory(file: BinaryFile) {
  const tailBytes = ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES;
  const tail = await file.readView(
    Math.max(0, file.byteCount - tailBytes),
    tailBytes,
  );
  let offset = tail.byteLength - END_RECORD_BYTES;
  while (tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) {
    offset -= 1;
  }
  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (
    locatorOffset < 0 ||
    tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE
  ) {
    return {
      entryCount: tail.getUint16(offset + 10, true),
      byteCount: tail.getUint32(offset + 12, true),
      offset: tail.getUint32(offset + 16, true),
    };
  }
  const record = await readExactView(
    file,
    getUint64(tail, locatorOffset + 8, true),
    ZIP64_END_RECORD_BYTES,
  );
  return {
    entryCount: getUint64(record, 32, true),
    byteCount: getUint64(record, 40, true),
    offset: getUint64(record, 48, true),
  };
}

/** Throws a RangeError when the range is not inside the file. */
export function readExactView(
  file: BinaryFile,
  offset: number,
  byteCount: number,
): Promise<DataView> {
  if (offset + byteCount > file.byteCount) {
    throw new RangeError(
      `${byteCount} bytes at offset ${offset} exceed the file's ${file.byteCount}`,
    );
  }
  return file.readView(offset, byteCount);
}

/** Replaces each placeholder in `entry` with its value from the extra fields. */
function readZip64Fields(
  entry: ZipEntry,
  view: DataView,
  start: number,
  end: number,
) {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const key of [
    'byteCount',
    'compressedByteCount',
    'headerOffset',
  ] as const) {
    if (entry[key] === ZIP64_PLACEHOLDER && offset + 8 <= end) {
      entry[key] = getUint64(view, offset, true);
      offset += 8;
    }
  }
}

function parseEntry(view: DataView, offset: number) {
  if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
    throw new RangeError(`No directory entry at offset ${offset}`);
  }
  const nameOffset = offset + ENTRY_HEADER_BYTES;
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const entry: ZipEntry = {
    // Latin-1 accepts any bytes, and every name that the format defines is ASCII.
    name: strFromU8(getBytes(view).subarray(nameOffset, extraOffset), true),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    compressionMethod: view.getUint16(offset + 10, true),
    crc32: view.getInt32(offset + 16, true),
    compressedByteCount: view.getUint32(offset + 20, true),
    byteCount: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  readZip64Fields(entry, view, extraOffset, commentOffset);
  return {
    entry,
    endOffset: commentOffset + view.getUint16(offset + 32, true),
  };
}

/** Lists the archive's entries without reading their contents. */
export async function readZipDirectory(
  file: BinaryFile,
  task: Task,
): Promise<ZipEntry[]> {
  try {
    const { entryCount, byteCount, offset } = await locateDirectory(file);
    if (entryCount > MAX_ENTRY_COUNT || byteCount > MAX_DIRECTORY_BYTES) {
      const message = `The archive lists ${entryCount} entries in ${byteCount} bytes`;
      throw new BeatFileError('tooLarge', message);
    }
    const view = await readExactView(file, offset, byteCount);
    const entries: ZipEntry[] = [];
    for (let entryOffset = 0; entries.length < entryCount;) {
      const { entry, endOffset } = parseEntry(view, entryOffset);
      entries.push(entry);
      entryOffset = endOffset;
      await task.advance();
    }
    return entries;
  } catch (cause) {
    // A DataView throws a RangeError for every read outside its record.
    throw cause instanceof RangeError
      ? new BeatFileError(
          'damagedFile',
          'The ZIP directory is damaged or missing',
          cause,
        )
      : cause;
  }
}

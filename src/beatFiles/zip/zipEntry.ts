import { Inflate, ZipPassThrough } from 'fflate';

import { type BinaryFile, getBytes } from '../../core/binaryFile';
import { FILE_CHUNK_BYTES } from '../../core/services/fileSystem';
import type { Task } from '../../core/task';
import { BeatFileError } from '../beatFileError';
import { readExactView, type ZipEntry } from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
/** Inflates to at most 17 MB, which bounds the work before a false size is noticed. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

export function isEntrySupported(entry: ZipEntry): boolean {
  return (
    !entry.isEncrypted &&
    [STORED_METHOD, DEFLATED_METHOD].includes(entry.compressionMethod)
  );
}

function createEntryError({ name }: ZipEntry, fault: string, cause?: unknown) {
  return new BeatFileError('damagedFile', `Entry "${name}" ${fault}`, cause);
}

async function findDataOffset(
  file: BinaryFile,
  entry: ZipEntry,
): Promise<number> {
  const { headerOffset, compressedByteCount } = entry;
  if (headerOffset + LOCAL_HEADER_BYTES <= file.byteCount) {
    const header = await readExactView(file, headerOffset, LOCAL_HEADER_BYTES);
    const dataOffset =
      headerOffset +
      LOCAL_HEADER_BYTES +
      header.getUint16(26, true) +
      header.getUint16(28, true);
    if (
      header.getUint32(0, true) === LOCAL_HEADER_SIGNATURE &&
      dataOffset + compressedByteCount <= file.byteCount
    ) {
      return dataOffset;
    }
  }
  throw createEntryError(
    entry,
    `has no valid header at offset ${headerOffset}`,
  );
}

/** Returns a function from each chunk of the entry's data to its contents. */
function createDecoder(entry: ZipEntry): (chunk: Uint8Array) => Uint8Array {
  if (entry.compressionMethod === STORED_METHOD) {
    return chunk => chunk;
  }
  let output: Uint8Array = new Uint8Array();
  const inflate = new Inflate(bytes => {
    output = bytes;
  });
  return chunk => {
    try {
      inflate.push(chunk);
    } catch (cause) {
      throw createEntryError(entry, 'cannot be inflated', cause);
    }
    return output;
  };
}

/**
 * Passes the entry's contents to `onChunk` in order. Rejects with `damagedFile`
 * as soon as they differ from the declared size, or exceed `maxByteCount`.
 */
export async function streamZipEntry(
  file: BinaryFile,
  entry: ZipEntry,
  { maxByteCount, task }: { maxByteCount: number; task: Task },
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  // Deflate never doubles its input, and needs a few bytes for an empty one.
  const maxCompressedByteCount = 2 * entry.byteCount + 64;
  if (
    entry.byteCount > maxByteCount ||
    entry.compressedByteCount > maxCompressedByteCount
  ) {
    throw createEntryError(
      entry,
      `is larger than ${maxByteCount} bytes or than its declared size`,
    );
  }
  const startOffset = await findDataOffset(file, entry);
  const endOffset = startOffset + entry.compressedByteCount;
  const chunkBytes =
    entry.compressionMethod === STORED_METHOD
      ? FILE_CHUNK_BYTES
      : DEFLATED_CHUNK_BYTES;
  const decodeChunk = createDecoder(entry);
  let byteCount = 0;
  for (let offset = startOffset; offset < endOffset; offset += chunkBytes) {
    const view = await file.readView(
      offset,
      Math.min(chunkBytes, endOffset - offset),
    );
    const chunk = decodeChunk(getBytes(view));
    byteCount += chunk.length;
    if (byteCount > entry.byteCount) {
      break;
    }
    await onChunk(chunk);
    await task.advance();
  }
  if (byteCount !== entry.byteCount) {
    throw createEntryError(
      entry,
      `does not have its declared ${entry.byteCount} bytes`,
    );
  }
}

/** Like `streamZipEntry`, but returns the contents whole and verifies their CRC-32. */
export async function readZipEntry(
  file: BinaryFile,
  entry: ZipEntry,
  options: { maxByteCount: number; task: Task },
): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(entry.byteCount, options.maxByteCount));
  // fflate exposes its CRC-32 only on the entries that it writes.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => {};
  let offset = 0;
  await streamZipEntry(file, entry, options, chunk => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    checksum.push(chunk);
  });
  checksum.push(new Uint8Array(), true);
  if (checksum.crc !== entry.crc32) {
    throw createEntryError(entry, 'has a wrong CRC-32');
  }
  return bytes;
}

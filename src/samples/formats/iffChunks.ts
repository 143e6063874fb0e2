import { type BinaryFile, getText } from '../../core/binaryFile';
import { SampleError } from '../sampleError';

const FIRST_CHUNK_OFFSET = 12;
const CHUNK_HEADER_BYTE_COUNT = 8;
/** Far above any real file. It bounds the reads of a damaged one. */
const MAX_CHUNK_COUNT = 256;

export interface Chunk {
  offset: number;
  /** As declared, so it may reach past the end of the file. */
  byteCount: number;
}

/** Finds the first chunk with `id` in a WAV or an AIFF file. */
export async function findChunk(
  file: BinaryFile,
  id: string,
  isLittleEndian: boolean,
): Promise<Chunk> {
  let offset = FIRST_CHUNK_OFFSET + CHUNK_HEADER_BYTE_COUNT;
  for (let index = 0; index < MAX_CHUNK_COUNT; index += 1) {
    if (offset > file.byteCount) {
      break;
    }
    const header = await file.readView(
      offset - CHUNK_HEADER_BYTE_COUNT,
      CHUNK_HEADER_BYTE_COUNT,
    );
    const byteCount = header.getUint32(4, isLittleEndian);
    if (getText(header, 0) === id) {
      return { offset, byteCount };
    }
    // Chunks start at even offsets.
    offset += byteCount + (byteCount % 2) + CHUNK_HEADER_BYTE_COUNT;
  }
  throw new SampleError({ kind: 'damaged' }, `No "${id}" chunk`);
}

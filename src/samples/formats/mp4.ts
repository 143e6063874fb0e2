import { type BinaryFile, getText, getUint64 } from '../../core/binaryFile';
import { SampleError } from '../sampleError';
import type { AudioHeader } from './audioHeader';

/** Far above any real file. It bounds the reads of a damaged one. */
const MAX_BOX_COUNT = 64;
/** A size field with this value is followed by the real, 64-bit size. */
const LARGE_SIZE = 1;

/** The offset of the content of the first box of `type`, among those from `firstOffset`. */
async function findBox(file: BinaryFile, firstOffset: number, type: string) {
  let offset = firstOffset;
  for (let index = 0; index < MAX_BOX_COUNT; index += 1) {
    if (offset >= file.byteCount) {
      break;
    }
    const header = await file.readView(offset, 16);
    const isLarge = header.getUint32(0) === LARGE_SIZE;
    if (getText(header, 4) === type) {
      return offset + (isLarge ? 16 : 8);
    }
    offset += isLarge ? getUint64(header, 8) : header.getUint32(0);
  }
  throw new SampleError({ kind: 'damaged' }, `No "${type}" box`);
}

export async function readMp4Header(file: BinaryFile): Promise<AudioHeader> {
  const offset = await findBox(file, await findBox(file, 0, 'moov'), 'mvhd');
  const movie = await file.readView(offset, 32);
  const isVersion1 = movie.getUint8(0) === 1;
  return {
    kind: 'mp4',
    durationSeconds: isVersion1
      ? getUint64(movie, 24) / movie.getUint32(20)
      : movie.getUint32(16) / movie.getUint32(12),
  };
}

import { type BinaryFile, getText, getUint64 } from '../../core/binaryFile';
import type { AudioHeader } from './audioHeader';
import { type Chunk, findChunk } from './iffChunks';

const INTEGER_FORMAT = 1;
const FLOAT_FORMAT = 3;
const EXTENSIBLE_FORMAT = 0xfffe;
const FORMAT_CHUNK_BYTE_COUNT = 40;

async function findData(file: BinaryFile, start: DataView): Promise<Chunk> {
  const signature = getText(start, 0);
  const isLittleEndian = signature !== 'RIFX';
  const data = await findChunk(file, 'data', isLittleEndian);
  let { byteCount } = data;
  if (signature === 'RF64' || signature === 'BW64') {
    const sizes = await findChunk(file, 'ds64', true);
    byteCount = getUint64(await file.readView(sizes.offset, 16), 8, true);
  }
  // A recorder that was cut off leaves both sizes at their initial values.
  const isUnfinished =
    byteCount === 0 &&
    start.getUint32(4, isLittleEndian) + 8 !== file.byteCount;
  const availableByteCount = file.byteCount - data.offset;
  return {
    offset: data.offset,
    byteCount: isUnfinished
      ? availableByteCount
      : Math.min(byteCount, availableByteCount),
  };
}

/** `start` holds the first bytes of `file`. */
export async function readWavHeader(
  file: BinaryFile,
  start: DataView,
): Promise<AudioHeader> {
  const isLittleEndian = getText(start, 0) !== 'RIFX';
  const { offset } = await findChunk(file, 'fmt ', isLittleEndian);
  const format = await file.readView(offset, FORMAT_CHUNK_BYTE_COUNT);
  const getField = (fieldOffset: number) =>
    format.getUint16(fieldOffset, isLittleEndian);
  const formatTag =
    getField(0) === EXTENSIBLE_FORMAT ? getField(24) : getField(0);
  const channelCount = getField(2);
  const sampleRate = format.getUint32(4, isLittleEndian);
  if (formatTag !== INTEGER_FORMAT && formatTag !== FLOAT_FORMAT) {
    const formatName = 'compressed WAV';
    return { kind: 'compressed', formatName, sampleRate, channelCount };
  }

  // A sample may be padded, as 24 bits in 4 bytes, and some writers leave the frame size wrong.
  const bytesPerSample = Math.max(
    Math.ceil(getField(14) / 8),
    Math.floor(getField(12) / channelCount),
  );
  const integerType = bytesPerSample === 1 ? 'unsigned' : 'signed';
  const data = await findData(file, start);
  return {
    kind: 'pcm',
    sampleRate,
    channelCount,
    frameCount: Math.floor(data.byteCount / (bytesPerSample * channelCount)),
    dataOffset: data.offset,
    bytesPerSample,
    sampleType: formatTag === FLOAT_FORMAT ? 'float' : integerType,
    isLittleEndian,
  };
}

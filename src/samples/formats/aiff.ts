import { type BinaryFile, getText } from '../../core/binaryFile';
import { SampleError } from '../sampleError';
import type { AudioHeader, PcmLayout } from './audioHeader';
import { findChunk } from './iffChunks';

const COMMON_CHUNK_BYTE_COUNT = 22;
const SOUND_HEADER_BYTE_COUNT = 8;

type Encoding = Partial<
  Pick<PcmLayout, 'bytesPerSample' | 'sampleType' | 'isLittleEndian'>
>;

/** How each uncompressed AIFF-C type differs from big-endian signed integers. */
const PCM_ENCODINGS = new Map<string, Encoding>([
  ['none', {}],
  ['twos', {}],
  ['sowt', { isLittleEndian: true }],
  ['raw ', { sampleType: 'unsigned' }],
  ['in24', { bytesPerSample: 3 }],
  ['in32', { bytesPerSample: 4 }],
  ['fl32', { bytesPerSample: 4, sampleType: 'float' }],
  ['fl64', { bytesPerSample: 8, sampleType: 'float' }],
]);

/** An 80-bit float, without its sign and the low half of its mantissa. */
function getExtendedFloat(view: DataView, offset: number): number {
  const exponent = (view.getUint16(offset) & 0x7fff) - 16383;
  return view.getUint32(offset + 2) * 2 ** (exponent - 31);
}

/** `start` holds the first bytes of `file`. */
export async function readAiffHeader(
  file: BinaryFile,
  start: DataView,
): Promise<AudioHeader> {
  const { offset } = await findChunk(file, 'COMM', false);
  const common = await file.readView(offset, COMMON_CHUNK_BYTE_COUNT);
  const channelCount = common.getUint16(0);
  const sampleRate = Math.round(getExtendedFloat(common, 8));
  const encoding = PCM_ENCODINGS.get(
    getText(start, 8) === 'AIFC' ? getText(common, 18).toLowerCase() : 'none',
  );
  if (encoding === undefined) {
    // The engine would accept some of these codecs, and distort them.
    throw new SampleError({
      kind: 'unsupportedFormat',
      formatName: 'compressed AIFF',
    });
  }

  const {
    bytesPerSample = Math.ceil(common.getUint16(6) / 8),
    sampleType = 'signed',
    isLittleEndian = false,
  } = encoding;
  const sound = await findChunk(file, 'SSND', false);
  const paddingByteCount = (await file.readView(sound.offset, 4)).getUint32(0);
  const dataOffset = sound.offset + SOUND_HEADER_BYTE_COUNT + paddingByteCount;
  const availableFrameCount = Math.floor(
    Math.max(0, file.byteCount - dataOffset) / (bytesPerSample * channelCount),
  );
  // A streamed file has neither a frame count nor a chunk size.
  const declaredFrameCount =
    sound.byteCount === 0 ? Infinity : common.getUint32(2);
  return {
    kind: 'pcm',
    sampleRate,
    channelCount,
    frameCount: Math.min(declaredFrameCount, availableFrameCount),
    dataOffset,
    bytesPerSample,
    sampleType,
    isLittleEndian,
  };
}

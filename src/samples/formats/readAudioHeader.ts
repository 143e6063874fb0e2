import { type BinaryFile, getText } from '../../core/binaryFile';
import { SampleError } from '../sampleError';
import { readAiffHeader } from './aiff';
import type { AudioHeader } from './audioHeader';
import { readFlacHeader } from './flac';
import { readMp3Header } from './mp3';
import { readMp4Header } from './mp4';
import { readWavHeader } from './wav';

/** Holds several MP3 packets, after the zeros that some taggers leave. */
const START_BYTE_COUNT = 16384;
const ID3_HEADER_BYTE_COUNT = 10;
/** Some taggers add a tag without removing the old one. */
const MAX_ID3_TAG_COUNT = 8;

/** Audio formats that no decoder here reads, by their first bytes. */
const UNSUPPORTED_FORMATS: [signature: RegExp, formatName: string][] = [
  [/^OggS/, 'Ogg or Opus'],
  [/^caff/, 'CAF'],
  [/^riff/, 'Wave64'],
  [/^MThd/, 'MIDI'],
  [/^#!AMR/, 'AMR'],
  [/^0&\xb2u/, 'WMA'],
  [/^.E\xdf\xa3/, 'WebM'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'raw AAC'],
];

/** The first bytes after any ID3 tags, which cover art can make megabytes long. */
async function readStart(
  file: BinaryFile,
  offset = 0,
  tagCount = 0,
): Promise<DataView> {
  const start = await file.readView(offset, START_BYTE_COUNT);
  if (getText(start, 0, 3) !== 'ID3' || tagCount === MAX_ID3_TAG_COUNT) {
    return start;
  }
  // The size has seven bits in each byte.
  const tagByteCount = [6, 7, 8, 9].reduce(
    (size, index) => (size << 7) | (start.getUint8(index) & 0x7f),
    0,
  );
  return readStart(
    file,
    offset + ID3_HEADER_BYTE_COUNT + tagByteCount,
    tagCount + 1,
  );
}

async function parseHeader(file: BinaryFile): Promise<AudioHeader> {
  const start = await readStart(file);
  const signature = getText(start, 0, 12);
  if (/^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/.test(signature)) {
    return readWavHeader(file, start);
  }
  if (/^FORM[^]{4}AIF[FC]/.test(signature)) {
    return readAiffHeader(file, start);
  }
  if (/^fLaC/.test(signature)) {
    return readFlacHeader(start);
  }
  if (/^[^]{4}ftyp/.test(signature)) {
    return readMp4Header(file);
  }
  const [, formatName] =
    UNSUPPORTED_FORMATS.find(([pattern]) => pattern.test(signature)) ?? [];
  if (formatName !== undefined) {
    throw new SampleError({ kind: 'unsupportedFormat', formatName });
  }
  const header = readMp3Header(start);
  if (header === undefined) {
    throw new SampleError({
      kind: file.byteCount === 0 ? 'empty' : 'notAudio',
    });
  }
  return header;
}

/** Identifies a file by its content, since names and reported types are often wrong. */
export async function readAudioHeader(file: BinaryFile): Promise<AudioHeader> {
  try {
    return await parseHeader(file);
  } catch (error) {
    throw error instanceof RangeError
      ? new SampleError({ kind: 'damaged' }, error)
      : error;
  }
}

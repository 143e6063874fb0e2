import type { AudioCodec } from '../core/services/audioCodec';
import { type BinaryFile, getText, openBinaryFile } from '../core/binaryFile';
import { FILE_CHUNK_BYTES, type FileSystem } from '../core/services/fileSystem';
import type { AudioFileDecoder } from './audioFileDecoder';
import type { AudioSource } from './audioSource';
import { openCompressedSource } from './compressedSource';
import { createPcmSource } from './formats/pcmSource';
import { readAudioHeader } from './formats/readAudioHeader';
import { SampleError } from './sampleError';
import { MAX_SOURCE_SECONDS } from './sampleLimits';
import {
  assertSupportedDimensions,
  assertSupportedDuration,
  assertSupportedFormat,
} from './sourceChecks';

const ID3V1_BYTE_COUNT = 128;
/** 30 s at 320 kbit/s, with cover art. */
const MAX_LOOP_BYTE_COUNT = 2e6;

export interface AudioFileServices {
  audioFileDecoder: AudioFileDecoder;
  codec: Pick<AudioCodec, 'decodeM4a'>;
  fileSystem: FileSystem;
}

/**
 * The engine drops an MP3's last packet when an ID3v1 tag follows it. That
 * shortens a loop, so a short file is copied without the tag.
 */
async function removeId3v1Tag(
  fileSystem: FileSystem,
  path: string,
  file: BinaryFile,
): Promise<string> {
  const endOffset = file.byteCount - ID3V1_BYTE_COUNT;
  if (
    endOffset <= 0 ||
    endOffset > MAX_LOOP_BYTE_COUNT ||
    getText(await file.readView(endOffset, 3), 0) !== 'TAG'
  ) {
    return path;
  }
  const copyPath = `${path}.untagged`;
  for (let offset = 0; offset < endOffset; offset += FILE_CHUNK_BYTES) {
    const byteCount = Math.min(FILE_CHUNK_BYTES, endOffset - offset);
    await fileSystem.appendFile(
      copyPath,
      await fileSystem.readFileRange(path, offset, byteCount),
    );
  }
  return copyPath;
}

async function openMp4Source(
  { codec, fileSystem }: AudioFileServices,
  path: string,
): Promise<AudioSource> {
  // iOS selects a file's parser by its extension.
  const sourcePath = `${path}.m4a`;
  const destinationPath = `${path}.pcm`;
  await fileSystem.moveFile(path, sourcePath);
  const dimensions = await codec
    .decodeM4a({
      sourcePath,
      destinationPath,
      maxDurationSeconds: MAX_SOURCE_SECONDS + 1,
    })
    .catch(cause => {
      throw new SampleError({ kind: 'damaged' }, cause);
    });
  assertSupportedDimensions(dimensions);
  return createPcmSource(await openBinaryFile(fileSystem, destinationPath), {
    ...dimensions,
    dataOffset: 0,
    bytesPerSample: 2,
    sampleType: 'signed',
    isLittleEndian: true,
  });
}

async function openSource(
  services: AudioFileServices,
  path: string,
): Promise<AudioSource> {
  const file = await openBinaryFile(services.fileSystem, path);
  const header = await readAudioHeader(file);
  switch (header.kind) {
    case 'pcm':
      assertSupportedFormat(header);
      return createPcmSource(file, header);
    case 'compressed':
      return openCompressedSource(
        services.audioFileDecoder,
        await removeId3v1Tag(services.fileSystem, path, file),
        header,
      );
    case 'mp4':
      assertSupportedDuration(header.durationSeconds);
      return openMp4Source(services, path);
  }
}

/**
 * Opens a WAV, AIFF, FLAC, MP3 or M4A file, or rejects with a `SampleError`.
 * `path` is a temporary copy in a directory of its own, which the source uses
 * until the caller removes it.
 */
export async function openAudioFile(
  services: AudioFileServices,
  path: string,
): Promise<AudioSource> {
  const source = await openSource(services, path);
  assertSupportedDimensions(source);
  return source;
}

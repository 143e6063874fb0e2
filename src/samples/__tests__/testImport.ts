import { createBytesDecoder } from '../../../dev/audio/bytesDecoder';
import { testImplementation } from '../../../dev/audio/testImplementation';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeCodec } from '../../../dev/codec/codec.fake';
import { createFakeFileSystem } from '../../../dev/fileSystem.fake';
import { createTask } from '../../core/task';
import type { AudioFileDecoder } from '../audioFileDecoder';
import { type AudioSource, getFullRange } from '../audioSource';
import { convertToSample } from '../convertToSample';
import { openAudioFile } from '../openAudioFile';

export const createTestTask = () => createTask({ clock: createFakeClock() });

export async function openBytes(
  bytes: Uint8Array,
  audioFileDecoder?: AudioFileDecoder,
) {
  const fileSystem = createFakeFileSystem();
  await fileSystem.appendFile('/cache/source', bytes);
  const services = {
    audioFileDecoder:
      audioFileDecoder ??
      createBytesDecoder(fileSystem, testImplementation.decodeBytes),
    codec: createFakeCodec(fileSystem),
    fileSystem,
  };
  return openAudioFile(services, '/cache/source');
}

/** The sample that `source` gives, with 1 as full scale. */
export async function convertSource(
  source: AudioSource,
): Promise<Float32Array> {
  const samples = await convertToSample(
    source,
    getFullRange(source.frameCount),
    createTestTask(),
  );
  return Float32Array.from(samples, sample => sample / 32768);
}

export async function importBytes(bytes: Uint8Array): Promise<Float32Array> {
  return convertSource(await openBytes(bytes));
}

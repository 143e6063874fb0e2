import type { AudioBuffer } from '../../src/audio/webAudio';
import type { FileSystem } from '../../src/core/services/fileSystem';
import {
  type AudioFileDecoder,
  listChannels,
} from '../../src/samples/audioFileDecoder';

/** Web Audio cannot measure a file without decoding it; a low rate saves memory. */
const MEASURING_SAMPLE_RATE = 8000;

/** Decodes the files of any `fileSystem` with a decoder that takes their contents. */
export function createBytesDecoder(
  fileSystem: FileSystem,
  decodeBytes: (bytes: Uint8Array, sampleRate: number) => Promise<AudioBuffer>,
): AudioFileDecoder {
  async function decodeFile(path: string, sampleRate: number) {
    const byteCount = await fileSystem.getFileByteCount(path);
    const bytes = await fileSystem.readFileRange(path, 0, byteCount);
    return decodeBytes(bytes, sampleRate);
  }
  return {
    getDurationSeconds: async path =>
      (await decodeFile(path, MEASURING_SAMPLE_RATE)).duration,
    decodeFile: async (path, sampleRate) =>
      listChannels(await decodeFile(path, sampleRate)),
  };
}

import type { AudioCodec } from '../../src/core/services/audioCodec';
import type { FileSystem } from '../../src/core/services/fileSystem';
import { createCodecAdapter } from '../../src/platform/codecAdapter';
import { decodeBase64 } from '../../src/core/encoding';
import type { Spec } from '../../src/platform/specs/NativeCodec';
import type { AacEncoder } from './aac';

/** The WebAssembly codecs take a second to load, and most tests use neither. */
const loadAac = (): typeof import('./aac') => require('./aac');

function createFakeNativeCodec(fileSystem: FileSystem): Spec {
  const encoders = new Map<string, AacEncoder>();

  function getEncoder(path: string): AacEncoder {
    const encoder = encoders.get(path);
    if (encoder === undefined) {
      throw new Error(`No encoder is open for path "${path}"`);
    }
    return encoder;
  }

  return {
    async startEncoding(path, sampleRate, channelCount, bitsPerSecond) {
      if (!path.endsWith('.m4a')) {
        throw new Error(`iOS would not write an M4A file to path "${path}"`);
      }
      await fileSystem.appendFile(path, new Uint8Array());
      const format = { sampleRate, channelCount };
      const encoder = await loadAac().createAacEncoder(format, bitsPerSecond);
      encoders.set(path, encoder);
    },
    appendPcm: async (path, base64Pcm) =>
      getEncoder(path).append(decodeBase64(base64Pcm)),
    async finishEncoding(path) {
      await fileSystem.appendFile(path, await getEncoder(path).finish());
      encoders.delete(path);
    },
    async cancelEncoding(path) {
      const encoder = encoders.get(path);
      if (encoder !== undefined) {
        encoders.delete(path);
        await encoder.cancel();
        await fileSystem.removeFile(path);
      }
    },
    async decodeFile(sourcePath, destinationPath, maxDurationSeconds) {
      const byteCount = await fileSystem.getFileByteCount(sourcePath);
      const { pcm, ...format } = await loadAac().decodeAac(
        await fileSystem.readFileRange(sourcePath, 0, byteCount),
        maxDurationSeconds,
      );
      await fileSystem.appendFile(destinationPath, pcm);
      return format;
    },
  };
}

/** The app's adapter on a stand-in for the native module, which reads and writes real M4A. */
export function createFakeCodec(fileSystem: FileSystem): AudioCodec {
  return createCodecAdapter(createFakeNativeCodec(fileSystem));
}

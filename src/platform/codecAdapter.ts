import {
  type AudioCodec,
  M4A_BITS_PER_SECOND,
} from '../core/services/audioCodec';
import { encodeBase64 } from '../core/encoding';
import type { Spec } from './specs/NativeCodec';

export function createCodecAdapter(nativeCodec: Spec): AudioCodec {
  return {
    async createM4aEncoder(path, { sampleRate, channelCount }) {
      await nativeCodec.startEncoding(
        path,
        sampleRate,
        channelCount,
        M4A_BITS_PER_SECOND,
      );
      return {
        append: pcm => nativeCodec.appendPcm(path, encodeBase64(pcm)),
        finish: () => nativeCodec.finishEncoding(path),
        cancel: () => nativeCodec.cancelEncoding(path),
      };
    },
    decodeM4a: ({ sourcePath, destinationPath, maxDurationSeconds }) =>
      nativeCodec.decodeFile(sourcePath, destinationPath, maxDurationSeconds),
  };
}

import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface NativeDecodedPcm {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
}

/**
 * AVAudioFile on iOS and MediaCodec on Android. Calls run in order on one
 * background thread, and an encoder is identified by its `path`. All PCM is
 * interleaved, little-endian and 16-bit.
 */
export interface Spec extends TurboModule {
  startEncoding(
    path: string,
    sampleRate: number,
    channelCount: number,
    bitsPerSecond: number,
  ): Promise<void>;
  appendPcm(path: string, base64Pcm: string): Promise<void>;
  finishEncoding(path: string): Promise<void>;
  /** Removes the file. Does nothing once `finishEncoding` has succeeded. */
  cancelEncoding(path: string): Promise<void>;
  /** Removes `destinationPath` when it rejects. */
  decodeFile(
    sourcePath: string,
    destinationPath: string,
    maxDurationSeconds: number,
  ): Promise<NativeDecodedPcm>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCodec');

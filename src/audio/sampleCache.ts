import type { AudioBackend } from './audioPlatform';
import type { AudioBuffer } from './webAudio';

/** Decoded samples by file. */
export type Samples = ReadonlyMap<string, AudioBuffer>;

export interface SampleCache {
  /** Decodes the `sampleFiles` that are not cached yet, and evicts all others. */
  load(sampleFiles: readonly string[]): Promise<Samples>;
}

export function createSampleCache(
  audio: Pick<AudioBackend, 'decodeSample'>,
): SampleCache {
  let decodings = new Map<string, Promise<AudioBuffer>>();

  async function decode(sampleFile: string): Promise<AudioBuffer> {
    try {
      return await audio.decodeSample(sampleFile);
    } catch (cause) {
      decodings.delete(sampleFile);
      throw new Error(`Failed to decode sample "${sampleFile}"`, { cause });
    }
  }

  return {
    async load(sampleFiles) {
      const cached = decodings;
      decodings = new Map(
        [...new Set(sampleFiles)].map(file => [
          file,
          cached.get(file) ?? decode(file),
        ]),
      );
      const entries = Array.from(
        decodings,
        async ([file, decoding]) => [file, await decoding] as const,
      );
      return new Map(await Promise.all(entries));
    },
  };
}

import type { SamplePadSound } from '../core/beat';
import type { AudioBackend } from './audioPlatform';
import type { AudioBuffer } from './webAudio';

/** A bundled file, or a cut of one of the user's samples. */
export type SampleSource = string | SamplePadSound;

/** Decoded samples by `getSampleKey`. */
export type Samples = ReadonlyMap<string, AudioBuffer>;

export interface SampleReader extends Pick<AudioBackend, 'decodeSample'> {
  /** The frames that `pad` plays, or undefined if its sample is missing. */
  readPadSample(pad: SamplePadSound): Promise<AudioBuffer | undefined>;
}

export interface SampleCache {
  /**
   * Decodes the `sources` that are not cached yet, and evicts all others.
   * A user's sample that is missing is left out of the result.
   */
  load(sources: readonly SampleSource[]): Promise<Samples>;
}

/** Equal for sources with equal frames. */
export function getSampleKey(source: SampleSource): string {
  if (typeof source === 'string') {
    return source;
  }
  const { sampleId, startFrame = 0, endFrame, reversed = false } = source;
  return `samples/${[sampleId, startFrame, endFrame, reversed].join()}`;
}

export function createSampleCache(reader: SampleReader): SampleCache {
  let decodings = new Map<string, Promise<AudioBuffer | undefined>>();

  async function decodeSource(key: string, source: SampleSource) {
    let buffer: AudioBuffer | undefined;
    try {
      buffer = await (typeof source === 'string'
        ? reader.decodeSample(source)
        : reader.readPadSample(source));
      return buffer;
    } catch (cause) {
      throw new Error(`Failed to decode sample "${key}"`, { cause });
    } finally {
      // The next load tries again.
      if (buffer === undefined) {
        decodings.delete(key);
      }
    }
  }

  return {
    async load(sources) {
      const cached = decodings;
      const sourcesByKey = new Map(
        sources.map(source => [getSampleKey(source), source]),
      );
      decodings = new Map(
        Array.from(sourcesByKey, ([key, source]) => [
          key,
          cached.get(key) ?? decodeSource(key, source),
        ]),
      );
      const entries = Array.from(decodings, async ([key, decoding]) => {
        const buffer = await decoding;
        return buffer === undefined ? [] : [[key, buffer] as const];
      });
      return new Map((await Promise.all(entries)).flat());
    },
  };
}

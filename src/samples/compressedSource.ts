import { findPeak } from '../core/math';
import type { AudioFileDecoder } from './audioFileDecoder';
import { type AudioSource, createMemorySource } from './audioSource';
import type { CompressedHeader, GaplessInfo } from './formats/audioHeader';
import { SampleError, type SampleFailure } from './sampleError';
import { MAX_SOURCE_SECONDS, STORED_SAMPLE_RATE } from './sampleLimits';
import { assertSupportedDuration, assertSupportedFormat } from './sourceChecks';

/** Six minutes of 48 kHz stereo. That is 138 MB, which the decoder briefly holds twice. */
const MAX_DECODED_SAMPLE_COUNT = MAX_SOURCE_SECONDS * 48000 * 2;
/** The lowest rate of Web Audio. Even a very long file fits in memory at it. */
const MEASURING_SAMPLE_RATE = 3000;
/** The decoder's padding and the gapless length differ by less than this. */
const MAX_PADDING_FRAME_COUNT = 4 * 1152;

async function measureDurationSeconds(
  decoder: AudioFileDecoder,
  path: string,
  { formatName, durationSeconds }: CompressedHeader,
): Promise<number> {
  if (durationSeconds !== undefined) {
    return durationSeconds;
  }
  if (formatName !== 'FLAC') {
    return decoder.getDurationSeconds(path);
  }
  const channels = await decoder.decodeFile(path, MEASURING_SAMPLE_RATE);
  return channels[0]!.length / MEASURING_SAMPLE_RATE;
}

/** Halves the rate of a high-resolution file that would not fit in memory. */
function selectDecodingRate(header: CompressedHeader, durationSeconds: number) {
  let { sampleRate } = header;
  while (
    durationSeconds * sampleRate * header.channelCount >
      MAX_DECODED_SAMPLE_COUNT &&
    sampleRate >= 2 * STORED_SAMPLE_RATE
  ) {
    sampleRate = Math.floor(sampleRate / 2);
  }
  return sampleRate;
}

/**
 * The phone's decoder keeps an MP3's delay and padding, which would move the
 * even slices of a loop. It also plays the tag's packet, as exact zeros.
 */
function removeGaps(
  channels: Float32Array[],
  { tagFrameCount, delayFrameCount, frameCount }: GaplessInfo,
): Float32Array[] {
  const excessFrameCount = channels[0]!.length - frameCount;
  if (excessFrameCount <= 0) {
    return channels;
  }
  const hasTagFrames = channels.every(
    samples => findPeak(samples, 0, tagFrameCount) === 0,
  );
  const startFrame = delayFrameCount + (hasTagFrames ? tagFrameCount : 0);
  // A much longer file has had other audio appended since it was encoded.
  const hasAppendedAudio =
    excessFrameCount > startFrame + MAX_PADDING_FRAME_COUNT;
  const endFrame = hasAppendedAudio ? undefined : startFrame + frameCount;
  return channels.map(samples => samples.subarray(startFrame, endFrame));
}

/** Checks the limits first, because the engine decodes a whole file into memory. */
export async function openCompressedSource(
  decoder: AudioFileDecoder,
  path: string,
  header: CompressedHeader,
): Promise<AudioSource> {
  const { formatName, channelCount, gapless } = header;
  function refuseFile(cause: unknown): never {
    // WAV can hold many codecs, of which the engine reads a few.
    const failure: SampleFailure = ['MP3', 'FLAC'].includes(formatName)
      ? { kind: 'damaged' }
      : { kind: 'unsupportedFormat', formatName };
    throw new SampleError(failure, cause);
  }

  assertSupportedFormat(header);
  const durationSeconds = await measureDurationSeconds(
    decoder,
    path,
    header,
  ).catch(refuseFile);
  assertSupportedDuration(durationSeconds);
  const sampleRate = selectDecodingRate(header, durationSeconds);
  assertSupportedDuration(
    durationSeconds,
    Math.floor(MAX_DECODED_SAMPLE_COUNT / (sampleRate * channelCount)),
  );
  const channels = await decoder.decodeFile(path, sampleRate).catch(refuseFile);
  return createMemorySource(
    gapless ? removeGaps(channels, gapless) : channels,
    sampleRate,
  );
}

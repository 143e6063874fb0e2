import type { AudioDimensions } from './audioSource';
import { SampleError } from './sampleError';
import {
  MAX_SOURCE_CHANNEL_COUNT,
  MAX_SOURCE_SECONDS,
  SOURCE_RATE_RANGE,
} from './sampleLimits';

/** An encoder's padding must not put a file over a limit that its audio meets. */
const DURATION_TOLERANCE_SECONDS = 0.5;

export function assertSupportedFormat({
  sampleRate,
  channelCount,
}: Omit<AudioDimensions, 'frameCount'>): void {
  if (channelCount === 0 || sampleRate === 0 || sampleRate === Infinity) {
    const cause = `channelCount is ${channelCount} and sampleRate is ${sampleRate}`;
    throw new SampleError({ kind: 'damaged' }, cause);
  }
  if (channelCount > MAX_SOURCE_CHANNEL_COUNT) {
    throw new SampleError({ kind: 'tooManyChannels', channelCount });
  }
  if (
    sampleRate < SOURCE_RATE_RANGE.min ||
    sampleRate > SOURCE_RATE_RANGE.max
  ) {
    throw new SampleError({ kind: 'unsupportedRate', sampleRate });
  }
}

export function assertSupportedDuration(
  durationSeconds: number,
  limitSeconds = MAX_SOURCE_SECONDS,
): void {
  if (!Number.isFinite(durationSeconds)) {
    const cause = `durationSeconds is ${durationSeconds}`;
    throw new SampleError({ kind: 'damaged' }, cause);
  }
  if (durationSeconds > limitSeconds + DURATION_TOLERANCE_SECONDS) {
    throw new SampleError({ kind: 'tooLong', durationSeconds, limitSeconds });
  }
}

export function assertSupportedDimensions(dimensions: AudioDimensions): void {
  assertSupportedFormat(dimensions);
  if (dimensions.frameCount === 0) {
    throw new SampleError({ kind: 'empty' });
  }
  assertSupportedDuration(dimensions.frameCount / dimensions.sampleRate);
}

import { type Beat, getNotes } from '../../core/beat';
import { MAX_FILE_BYTE_COUNT } from '../../core/services/fileSystem';
import { formatDuration } from '../../core/text/formatDuration';
import { PAD_VOICES } from '../../core/soundIds';
import type { AudioDimensions } from '../../samples/audioSource';
import type { SampleFailure } from '../../samples/sampleError';
import {
  MAX_SAMPLE_SECONDS,
  MAX_SOURCE_CHANNEL_COUNT,
  MAX_SOURCE_SECONDS,
  SOURCE_RATE_RANGE,
} from '../../samples/sampleLimits';
import { getPadLabel } from '../../sounds/padLabel';

const FORMAT_ADVICE = 'Tactus reads WAV, AIFF, FLAC, MP3 and M4A.';
const PADS_PER_ROW = 4;
const MAX_NAMED_PAD_COUNT = 2;
const ROW_DESCRIPTIONS = [
  'the top row of pads',
  'the top two rows of pads',
  'the top three rows of pads',
  'all 16 pads',
];

export interface FailureText {
  title: string;
  detail: string;
}

/** Minutes, seconds and tenths, such as "0:02.4". */
export function formatTenths(seconds: number): string {
  const tenths = Math.floor(seconds * 10);
  return `${formatDuration(Math.floor(tenths / 10))}.${tenths % 10}`;
}

/** "0.64 s" within a sample, and "1:02.4" within a longer file. */
export function formatPosition(
  frame: number,
  { sampleRate, frameCount }: Omit<AudioDimensions, 'channelCount'>,
): string {
  const seconds = frame / sampleRate;
  return frameCount > MAX_SAMPLE_SECONDS * sampleRate
    ? formatTenths(seconds)
    : `${seconds.toFixed(2)} s`;
}

/** Also names the replaced pads that have notes, since the beat will sound different there. */
export function describeReplacedPads(beat: Beat, padCount: number): string {
  const pads = ROW_DESCRIPTIONS[padCount / PADS_PER_ROW - 1];
  const replacement = `Replaces ${pads ?? `${padCount} pads from the top left`}.`;
  const notes = beat.sections.flatMap(section => getNotes(section, 'drums'));
  const labels = PAD_VOICES.slice(0, padCount)
    .filter(voice => notes.some(note => note.voice === voice))
    .map(voice => getPadLabel(beat, voice));
  if (labels.length === 0) {
    return replacement;
  }
  const usedPads =
    labels.length > MAX_NAMED_PAD_COUNT
      ? `${labels.length} of them`
      : labels.join(' and ');
  return `${replacement} Your notes on ${usedPads} will play slices.`;
}

function describeLengthLimit(limitSeconds: number): string {
  return limitSeconds < MAX_SOURCE_SECONDS
    ? `With this many channels the limit is ${formatDuration(limitSeconds)}. Convert it to stereo or to WAV.`
    : `The limit is ${formatDuration(limitSeconds)}. Shorten it first.`;
}

export function getFailureText(failure: SampleFailure): FailureText {
  switch (failure.kind) {
    case 'permissionDenied':
      return {
        title: 'The microphone is off',
        detail:
          'To record, allow the microphone for Tactus in Settings. Recordings stay on this phone.',
      };
    case 'microphoneFailed':
      return {
        title: 'Nothing was recorded',
        detail:
          'The microphone gave no sound. End any call or other recording, then try again.',
      };
    case 'silent':
      return {
        title: 'Only silence',
        detail: 'There is no sound loud enough to use.',
      };
    case 'unsupportedFormat':
      return {
        title: `Can’t read ${failure.formatName}`,
        detail: FORMAT_ADVICE,
      };
    case 'notAudio':
      return { title: 'Unknown kind of file', detail: FORMAT_ADVICE };
    case 'empty':
      return {
        title: 'The file is empty',
        detail: 'If it is in the cloud, download it first.',
      };
    case 'damaged':
      return {
        title: 'Can’t read this file',
        detail:
          'It is damaged, incomplete or copy-protected. Try another copy.',
      };
    case 'tooLong':
      return {
        title: 'The file is too long',
        detail: `It lasts ${formatDuration(failure.durationSeconds)}. ${describeLengthLimit(failure.limitSeconds)}`,
      };
    case 'tooLarge':
      return {
        title: 'The file is too large',
        detail: `The limit is ${MAX_FILE_BYTE_COUNT / 1e9} GB.`,
      };
    case 'tooManyChannels':
      return {
        title: 'Too many channels',
        detail: `The file has ${failure.channelCount}. The limit is ${MAX_SOURCE_CHANNEL_COUNT}.`,
      };
    case 'unsupportedRate':
      return {
        title: 'Unusual sample rate',
        detail: `The file has ${failure.sampleRate / 1000} kHz. Tactus reads ${SOURCE_RATE_RANGE.min / 1000} to ${SOURCE_RATE_RANGE.max / 1000} kHz.`,
      };
    case 'storageFull':
      return {
        title: 'Not enough space',
        detail: 'Free some space on your phone, then try again.',
      };
    case 'storageFailed':
      return {
        title: 'Couldn’t add the sound',
        detail: 'A file could not be read or written. Try again.',
      };
  }
}

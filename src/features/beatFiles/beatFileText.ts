import type { BeatFileFailure } from '../../beatFiles/beatFileError';
import { formatCount } from '../../core/text/formatCount';
import { FAILURE_TEXT } from '../library/libraryText';

const MAX_LISTED_NAME_COUNT = 3;

interface FailureText {
  title: string;
  advice: string;
  canRetry?: boolean;
}

export const FILE_FAILURE_TEXT: Record<BeatFileFailure, FailureText> = {
  storageFull: { ...FAILURE_TEXT.storageFull, canRetry: true },
  storageFailed: { ...FAILURE_TEXT.storageFailed, canRetry: true },
  notBeatFile: {
    title: 'No beats in this file',
    advice: 'Choose a .tactus file made with Send beat or Back up all.',
  },
  damagedFile: {
    title: 'This file is damaged',
    advice: 'It may be incomplete. Download it again, or ask for another copy.',
  },
  unsupportedArchive: {
    title: 'Can’t unpack this file',
    advice:
      'It was zipped again with a password or an unusual method. Use the original .tactus file.',
  },
  newerFormat: {
    title: 'Update Tactus',
    advice: 'This file was made with a newer version of the app.',
  },
  tooLarge: {
    title: 'Too large',
    advice:
      'A beat file holds up to 2 GB and 50,000 beats and sounds, and 8 MB in one beat.',
  },
  unavailableFile: {
    title: 'Couldn’t get this file',
    advice:
      'Save it on your phone first, then choose Import beats in Settings.',
    canRetry: true,
  },
  shareFailed: {
    title: 'Couldn’t open sharing',
    advice: 'The file is ready. Try again.',
    canRetry: true,
  },
};

/** "12 beats, 9 sounds", without a part whose count is 0. */
export function formatContents(beatCount: number, sampleCount: number): string {
  return [
    beatCount > 0 && formatCount(beatCount, 'beat'),
    sampleCount > 0 && formatCount(sampleCount, 'sound'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "A, B, C and 2 more". */
export function formatNames(beats: readonly { name: string }[]): string {
  const names = beats.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  const otherCount = beats.length - names.length;
  return names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

export function formatCreationDate(time: string | number): string {
  const format = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return `Made ${format.format(new Date(time))}`;
}

import { formatCount } from '../../core/text/formatCount';
import { formatDuration } from '../../core/text/formatDuration';
import type { LibraryFailure } from '../../library/libraryError';
import { KITS } from '../../sounds/catalog';
import type { BeatDetails } from '../../storage/indexEntry';

export const FAILURE_TEXT: Record<
  Exclude<LibraryFailure, 'beatLimit'>,
  { title: string; advice: string }
> = {
  storageFull: {
    title: 'Not enough space',
    advice: 'Free some space on your phone, then try again.',
  },
  storageFailed: {
    title: 'Something went wrong',
    advice:
      'Your phone’s storage didn’t respond. Check that it has free space, then try again.',
  },
  unreadableBeat: {
    title: 'Can’t open this beat',
    advice:
      'It is damaged, or was made with a newer version of Tactus. It stays here until you delete it.',
  },
};

export function formatDetails({
  bpm,
  bars,
  songSeconds,
  kitId,
}: BeatDetails): string {
  const length =
    songSeconds > 0
      ? `${formatDuration(songSeconds)} song`
      : formatCount(bars, 'bar');
  return `${bpm} BPM · ${length} · ${KITS[kitId].shortName}`;
}

/** Formats in the time zone that the phone has now and, without `locale`, in its locale. */
export function createEditedDateFormatter(nowMs: number, locale?: string) {
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
  });
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(locale, {
    ...dayOptions,
    year: 'numeric',
  });

  const today = new Date(nowMs);
  const yesterday = new Date(nowMs);
  yesterday.setDate(today.getDate() - 1);

  return function formatEditedDate(timeMs: number): string {
    const date = new Date(timeMs);
    if (date.toDateString() === today.toDateString()) {
      return `Today, ${timeFormat.format(date)}`;
    }
    if (date.toDateString() === yesterday.toDateString()) {
      return 'Yesterday';
    }
    const isThisYear = date.getFullYear() === today.getFullYear();
    return (isThisYear ? dayFormat : yearFormat).format(date);
  };
}

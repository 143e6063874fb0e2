import { z } from 'zod';

import { type Beat, MAX_NAME_LENGTH } from '../core/beat';
import { type BeatSummary, summarizeBeat } from '../core/beatSummary';

const UNKNOWN_NAME = 'Untitled';

export interface BeatDetails extends Pick<Beat, 'bpm' | 'bars' | 'kitId'> {
  summary: BeatSummary;
}

/** All that the Library needs to list a beat without reading it. */
export interface IndexEntry {
  id: string;
  name: string;
  updatedAtMs: number;
  /** Undefined for a beat that had no index row and is unreadable. */
  details: BeatDetails | undefined;
}

const unreadableBeatFieldsSchema = z.object({
  name: z.string().trim().min(1).catch(UNKNOWN_NAME),
  updatedAt: z.iso.datetime({ offset: true }).transform(Date.parse).catch(0),
});

export function getBeatDetails(beat: Beat): BeatDetails {
  const { bpm, bars, kitId } = beat;
  return { bpm, bars, kitId, summary: summarizeBeat(beat) };
}

export function createIndexEntry(beat: Beat): IndexEntry {
  return {
    id: beat.id,
    name: beat.name,
    updatedAtMs: Date.parse(beat.updatedAt),
    details: getBeatDetails(beat),
  };
}

/** Keeps the name and date of `storedValue` where they are readable. */
export function createUnreadableEntry(
  id: string,
  storedValue: unknown,
): IndexEntry {
  const fields = unreadableBeatFieldsSchema.safeParse(storedValue).data;
  return {
    id,
    name: [...(fields?.name ?? UNKNOWN_NAME)]
      .slice(0, MAX_NAME_LENGTH)
      .join(''),
    updatedAtMs: fields?.updatedAt ?? 0,
    details: undefined,
  };
}

/** Newest first. */
export function sortEntries(entries: readonly IndexEntry[]): IndexEntry[] {
  return [...entries].sort((a, b) => b.updatedAtMs - a.updatedAtMs);
}

/** Adds or replaces `entry` in the sorted `entries`, in linear time. */
export function putEntry(
  entries: readonly IndexEntry[],
  entry: IndexEntry,
): IndexEntry[] {
  const result = entries.filter(({ id }) => id !== entry.id);
  const position = result.findIndex(
    ({ updatedAtMs }) => updatedAtMs <= entry.updatedAtMs,
  );
  result.splice(position === -1 ? result.length : position, 0, entry);
  return result;
}

import { z } from 'zod';

import { type Beat, MAX_NAME_LENGTH } from '../core/beat';
import { type BeatSummary, summarizeBeat } from '../core/beatSummary';
import { listSampleIds } from '../core/edits/padSounds';
import { getSongSeconds } from '../core/song';
import { getVisibleName } from '../core/text/visibleText';
import { parseStoredBeat } from './beatValue';
import { parseJson } from './parseJson';

const SAMPLE_ID_PATTERN = /[0-9a-f]{64}/g;

export interface BeatDetails extends Pick<Beat, 'bpm' | 'kitId'> {
  /** The length of the first section. */
  bars: number;
  /** In whole seconds; 0 without a song. */
  songSeconds: number;
  summary: BeatSummary;
}

/** All that the Library needs to list a beat without reading it. */
export interface IndexEntry {
  id: string;
  name: string;
  updatedAtMs: number;
  /** Undefined for a beat that had no index row and is unreadable. */
  details: BeatDetails | undefined;
  /** Undefined when the beat's value could not be read. */
  sampleIds: readonly string[] | undefined;
}

const unreadableBeatFieldsSchema = z.object({
  name: z.string().trim().catch(''),
  updatedAt: z.iso.datetime({ offset: true }).transform(Date.parse).catch(0),
});

export function getBeatDetails(beat: Beat): BeatDetails {
  return {
    bpm: beat.bpm,
    bars: beat.sections[0].bars,
    songSeconds: Math.round(getSongSeconds(beat)),
    kitId: beat.kitId,
    summary: summarizeBeat(beat),
  };
}

export function createIndexEntry(beat: Beat): IndexEntry {
  return {
    id: beat.id,
    name: getVisibleName(beat.name),
    updatedAtMs: Date.parse(beat.updatedAt),
    details: getBeatDetails(beat),
    sampleIds: listSampleIds(beat),
  };
}

/** The name and the date of an invalid beat, as far as they are readable. */
export function getUnreadableFields(invalidBeat: unknown) {
  const fields = unreadableBeatFieldsSchema.safeParse(invalidBeat).data;
  const name = getVisibleName(fields?.name ?? '');
  return {
    name: [...name].slice(0, MAX_NAME_LENGTH).join(''),
    updatedAtMs: fields?.updatedAt ?? 0,
  };
}

/** `value` is the beat's stored JSON, valid or not, or undefined when its read failed. */
export function createStoredEntry(
  id: string,
  value: string | undefined,
): IndexEntry {
  const beat = parseStoredBeat(id, value);
  if (beat !== undefined) {
    return createIndexEntry(beat);
  }
  return {
    id,
    ...getUnreadableFields(parseJson(value)),
    details: undefined,
    sampleIds:
      value === undefined
        ? undefined
        : [...new Set(value.match(SAMPLE_ID_PATTERN))],
  };
}

/** Only these count toward the free limit. */
export function countReadableBeats(entries: readonly IndexEntry[]): number {
  return entries.filter(({ details }) => details !== undefined).length;
}

/** Undefined when the samples of one entry are unknown. */
export function collectSampleIds(
  entries: readonly IndexEntry[],
): Set<string> | undefined {
  return entries.every(({ sampleIds }) => sampleIds !== undefined)
    ? new Set(entries.flatMap(({ sampleIds }) => sampleIds ?? []))
    : undefined;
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

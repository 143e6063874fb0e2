import { z } from 'zod';

import { KIT_IDS, type KitId } from '../core/soundIds';
import type { BeatDetails, IndexEntry } from './indexEntry';
import type { StoredValues } from './keyValueStorage';
import { parseJson } from './parseJson';
import { getIndexKey } from './storageKeys';

const FORMAT_VERSION = 2;
/** A row is under 1.5 KB, and Android cannot read a value above 2 MB. */
const ROWS_PER_PAGE = 1000;
/** The largest magnitude that a Date can represent. */
const MAX_TIME_MS = 8.64e15;
const KIT_ID_SET: ReadonlySet<unknown> = new Set(KIT_IDS);

const indexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  // Rows are checked by parseRow: with zod, thousands would delay the launch.
  rows: z.custom<unknown[]>(Array.isArray),
});

/** An array without field names keeps the index small, and the launch fast. */
function createRow({ id, name, updatedAtMs, details, sampleIds }: IndexEntry) {
  return (
    details && [
      id,
      name,
      updatedAtMs,
      details.bpm,
      details.bars,
      details.songSeconds,
      details.kitId,
      details.summary.kickMask,
      details.summary.snareMask,
      details.summary.hatMask,
      details.summary.noteMask,
      sampleIds,
    ]
  );
}

function isKitId(value: unknown): value is KitId {
  return KIT_ID_SET.has(value);
}

function isTextList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every(item => typeof item === 'string');
}

// Rows are read by index because array destructuring is slow on Hermes.
function parseDetails(row: unknown[]): BeatDetails | undefined {
  const bpm = row[3];
  const bars = row[4];
  const songSeconds = row[5];
  const kitId = row[6];
  const kickMask = row[7];
  const snareMask = row[8];
  const hatMask = row[9];
  const noteMask = row[10];
  if (
    typeof bpm !== 'number' ||
    typeof bars !== 'number' ||
    typeof songSeconds !== 'number' ||
    !isKitId(kitId) ||
    typeof kickMask !== 'number' ||
    typeof snareMask !== 'number' ||
    typeof hatMask !== 'number' ||
    typeof noteMask !== 'number'
  ) {
    return undefined;
  }
  const summary = { kickMask, snareMask, hatMask, noteMask };
  return { bpm, bars, songSeconds, kitId, summary };
}

function parseRow(row: unknown): IndexEntry | undefined {
  if (!Array.isArray(row)) {
    return undefined;
  }
  const id: unknown = row[0];
  const name: unknown = row[1];
  const updatedAtMs: unknown = row[2];
  const sampleIds: unknown = row[11];
  const details = parseDetails(row);
  const isValid =
    typeof id === 'string' &&
    typeof name === 'string' &&
    typeof updatedAtMs === 'number' &&
    Math.abs(updatedAtMs) <= MAX_TIME_MS &&
    details !== undefined &&
    isTextList(sampleIds);
  return isValid ? { id, name, updatedAtMs, details, sampleIds } : undefined;
}

/** Omits invalid rows. A missing, damaged or newer page is an empty last page. */
export function parseIndexPage(value: string | null) {
  const rows = indexSchema.safeParse(parseJson(value)).data?.rows ?? [];
  return {
    entries: rows.map(parseRow).filter(entry => entry !== undefined),
    isLastPage: rows.length < ROWS_PER_PAGE,
  };
}

/**
 * The pages by key; the last is never full. Omits unreadable beats, so that
 * every launch tries to read them again.
 */
export function serializeIndex(entries: readonly IndexEntry[]): StoredValues {
  const rows = entries.map(createRow).filter(row => row !== undefined);
  const pages: StoredValues = {};
  for (let start = 0; start <= rows.length; start += ROWS_PER_PAGE) {
    pages[getIndexKey(start / ROWS_PER_PAGE)] = JSON.stringify({
      formatVersion: FORMAT_VERSION,
      rows: rows.slice(start, start + ROWS_PER_PAGE),
    });
  }
  return pages;
}

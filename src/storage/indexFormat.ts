import { z } from 'zod';

import { getStepCount } from '../core/beat';
import { KIT_IDS, type KitId } from '../core/soundIds';
import type { BeatDetails, IndexEntry } from './indexEntry';
import { parseJson } from './parseJson';

const FORMAT_VERSION = 1;
/** The largest magnitude that a Date can represent. */
const MAX_TIME_MS = 8.64e15;
const KIT_ID_SET: ReadonlySet<unknown> = new Set(KIT_IDS);

const indexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  // Rows are checked by parseRow: with zod, thousands would delay the launch.
  rows: z.custom<unknown[]>(Array.isArray),
});

/** An array without field names keeps 10,000 entries within one 2 MB value. */
function createRow({ id, name, updatedAtMs, details }: IndexEntry) {
  return (
    details && [
      id,
      name,
      updatedAtMs,
      details.bpm,
      details.bars,
      details.kitId,
      details.summary.kickMask,
      details.summary.snareMask,
      details.summary.hatMask,
      details.summary.noteMask,
    ]
  );
}

function isKitId(value: unknown): value is KitId {
  return KIT_ID_SET.has(value);
}

// Rows are read by index because array destructuring is slow on Hermes.
function parseDetails(row: unknown[]): BeatDetails | undefined {
  const bpm = row[3];
  const bars = row[4];
  const kitId = row[5];
  const kickMask = row[6];
  const snareMask = row[7];
  const hatMask = row[8];
  const noteMask = row[9];
  if (
    typeof bpm !== 'number' ||
    (bars !== 1 && bars !== 2) ||
    !isKitId(kitId) ||
    typeof kickMask !== 'number' ||
    typeof snareMask !== 'number' ||
    typeof hatMask !== 'number' ||
    typeof noteMask !== 'number'
  ) {
    return undefined;
  }
  const stepCount = getStepCount({ bars });
  const summary = { stepCount, kickMask, snareMask, hatMask, noteMask };
  return { bpm, bars, kitId, summary };
}

function parseRow(row: unknown): IndexEntry | undefined {
  if (!Array.isArray(row)) {
    return undefined;
  }
  const id: unknown = row[0];
  const name: unknown = row[1];
  const updatedAtMs: unknown = row[2];
  const details = parseDetails(row);
  const isValid =
    typeof id === 'string' &&
    typeof name === 'string' &&
    typeof updatedAtMs === 'number' &&
    Math.abs(updatedAtMs) <= MAX_TIME_MS &&
    details !== undefined;
  return isValid ? { id, name, updatedAtMs, details } : undefined;
}

/** Omits invalid rows. Returns no entries for a missing, damaged or newer index. */
export function parseIndex(value: string | null): IndexEntry[] {
  const rows = indexSchema.safeParse(parseJson(value)).data?.rows ?? [];
  return rows.map(parseRow).filter(entry => entry !== undefined);
}

/** Omits unreadable beats, so that every launch tries to read them again. */
export function serializeIndex(entries: readonly IndexEntry[]): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    rows: entries.map(createRow).filter(row => row !== undefined),
  });
}

import type { ReportError } from '../core/services/errorReporter';
import { createBeatRepository } from './beatRepository';
import { createStoredEntry, type IndexEntry, sortEntries } from './indexEntry';
import { parseIndexPage } from './indexFormat';
import type { KeyValueStorage } from './keyValueStorage';
import {
  getBeatKey,
  getIndexKey,
  listBeatIds,
  listTemporaryKeys,
} from './storageKeys';

/** Beats per `getMany`. Bounds memory and stays below SQLite's 999 parameters. */
const READ_BATCH_SIZE = 50;

interface IndexSource {
  storage: KeyValueStorage;
  reportError: ReportError;
}

/** Stops at the first page that cannot be read. */
async function readStoredEntries({
  storage,
  reportError,
}: IndexSource): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  try {
    for (let pageIndex = 0, isLastPage = false; !isLastPage; pageIndex += 1) {
      const page = parseIndexPage(
        await storage.getItem(getIndexKey(pageIndex)),
      );
      entries.push(...page.entries);
      isLastPage = page.isLastPage;
    }
  } catch (cause) {
    reportError('read the index', cause);
  }
  return entries;
}

/** Omits each key whose read fails, so that one bad value does not hide its batch. */
async function readValues(
  source: IndexSource,
  keys: string[],
): Promise<Record<string, string | null>> {
  try {
    return await source.storage.getMany(keys);
  } catch (cause) {
    const values = {};
    if (keys.length === 1) {
      source.reportError(`read "${keys[0]}"`, cause);
    } else {
      for (const key of keys) {
        Object.assign(values, await readValues(source, [key]));
      }
    }
    return values;
  }
}

async function createEntriesFromBeats(
  source: IndexSource,
  beatIds: string[],
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for (let start = 0; start < beatIds.length; start += READ_BATCH_SIZE) {
    const batchIds = beatIds.slice(start, start + READ_BATCH_SIZE);
    const values = await readValues(source, batchIds.map(getBeatKey));
    for (const beatId of batchIds) {
      const value = values[getBeatKey(beatId)] ?? undefined;
      entries.push(createStoredEntry(beatId, value));
    }
  }
  return entries;
}

/**
 * Reads the index, newest first, and reconciles it with the stored `keys`: an
 * entry without a beat key is dropped, and a beat key without a valid entry gets
 * a new one. Also removes the temporary values of interrupted saves. Never rejects.
 */
export async function loadIndex(
  source: IndexSource,
  keys: readonly string[],
): Promise<IndexEntry[]> {
  const { storage, reportError } = source;
  const storedEntries = await readStoredEntries(source);

  const temporaryKeys = listTemporaryKeys(keys);
  if (temporaryKeys.length > 0) {
    await storage
      .removeMany(temporaryKeys)
      .catch(cause => reportError('remove temporary beats', cause));
  }

  const unlistedIds = new Set(listBeatIds(keys));
  // delete() is false for an entry without a key and for a repeated entry.
  const listedEntries = storedEntries.filter(({ id }) =>
    unlistedIds.delete(id),
  );
  if (unlistedIds.size === 0 && listedEntries.length === storedEntries.length) {
    return listedEntries;
  }

  const addedEntries = await createEntriesFromBeats(source, [...unlistedIds]);
  const entries = sortEntries([...listedEntries, ...addedEntries]);
  await createBeatRepository(storage, reportError).writeIndex(entries);
  return entries;
}

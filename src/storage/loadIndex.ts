import {
  createIndexEntry,
  createUnreadableEntry,
  type IndexEntry,
  sortEntries,
} from './indexEntry';
import { parseIndex, serializeIndex } from './indexFormat';
import { ignoreFailure, parseStoredBeat } from './beatRepository';
import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import {
  BEAT_KEY_PREFIX,
  getBeatKey,
  INDEX_KEY,
  TEMPORARY_KEY_PREFIX,
} from './storageKeys';

/** Beats per `getMany`. Bounds memory and stays below SQLite's 999 parameters. */
const READ_BATCH_SIZE = 200;

async function createEntriesFromBeats(
  storage: KeyValueStorage,
  beatIds: string[],
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for (let start = 0; start < beatIds.length; start += READ_BATCH_SIZE) {
    const batchIds = beatIds.slice(start, start + READ_BATCH_SIZE);
    const values = await storage.getMany(batchIds.map(getBeatKey));
    for (const beatId of batchIds) {
      const value = values[getBeatKey(beatId)];
      const beat = parseStoredBeat(beatId, value);
      entries.push(
        beat === undefined
          ? createUnreadableEntry(beatId, parseJson(value))
          : createIndexEntry(beat),
      );
    }
  }
  return entries;
}

/**
 * Reads the index, newest first, and reconciles it with the beat keys: an entry
 * without a key is dropped, and a key without a valid entry gets a new one.
 * Also removes the temporary values of interrupted saves. Rejects when a read
 * fails.
 */
export async function loadIndex(
  storage: KeyValueStorage,
): Promise<IndexEntry[]> {
  const storedEntries = parseIndex(await storage.getItem(INDEX_KEY));
  const keys = await storage.getAllKeys();

  const unlistedIds = new Set<string>();
  const temporaryKeys: string[] = [];
  for (const key of keys) {
    if (key.startsWith(BEAT_KEY_PREFIX)) {
      unlistedIds.add(key.slice(BEAT_KEY_PREFIX.length));
    } else if (key.startsWith(TEMPORARY_KEY_PREFIX)) {
      temporaryKeys.push(key);
    }
  }
  if (temporaryKeys.length > 0) {
    await ignoreFailure(storage.removeMany(temporaryKeys));
  }

  // delete() is false for an entry without a key and for a repeated entry.
  const listedEntries = storedEntries.filter(({ id }) =>
    unlistedIds.delete(id),
  );
  if (unlistedIds.size === 0 && listedEntries.length === storedEntries.length) {
    return listedEntries;
  }

  const addedEntries = await createEntriesFromBeats(storage, [...unlistedIds]);
  const entries = sortEntries([...listedEntries, ...addedEntries]);
  await ignoreFailure(storage.setItem(INDEX_KEY, serializeIndex(entries)));
  return entries;
}

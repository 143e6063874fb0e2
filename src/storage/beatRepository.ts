import type { Beat } from '../core/beat';
import type { ReportError } from '../core/services/errorReporter';
import type { IndexEntry } from './indexEntry';
import { serializeIndex } from './indexFormat';
import type { KeyValueStorage, StoredValues } from './keyValueStorage';
import { getBeatKey, getTemporaryKey } from './storageKeys';

/** Calls must not overlap: AsyncStorage does not order concurrent calls. */
export interface BeatRepository {
  /** The beat's JSON as it is stored, valid or not. */
  readValue(beatId: string): Promise<string | null>;
  /** Writes the beat's `value`, the index and `otherValues` in one transaction. */
  writeValue(
    beatId: string,
    value: string,
    entries: readonly IndexEntry[],
    otherValues?: StoredValues,
  ): Promise<void>;
  /** Writes new beats in one transaction. Follow the last call with `writeIndex`. */
  addBeats(beats: readonly Beat[]): Promise<void>;
  /** Removes the beat and `otherKeys` in one transaction. Follow it with `writeIndex`. */
  deleteBeat(beatId: string, otherKeys: string[]): Promise<void>;
  /** Never rejects: `loadIndex` finds added and deleted beats at the next launch. */
  writeIndex(entries: readonly IndexEntry[]): Promise<void>;
}

export function createBeatRepository(
  storage: KeyValueStorage,
  reportError: ReportError,
): BeatRepository {
  return {
    readValue: beatId => storage.getItem(getBeatKey(beatId)),

    async writeValue(beatId, value, entries, otherValues) {
      const temporaryKey = getTemporaryKey(beatId);
      await storage.setItem(temporaryKey, value);
      try {
        await storage.setMany({
          [getBeatKey(beatId)]: value,
          ...serializeIndex(entries),
          ...otherValues,
        });
      } finally {
        await storage
          .removeItem(temporaryKey)
          .catch(cause => reportError('remove a temporary beat', cause));
      }
    },

    addBeats: beats =>
      storage.setMany(
        Object.fromEntries(
          beats.map(beat => [getBeatKey(beat.id), JSON.stringify(beat)]),
        ),
      ),

    deleteBeat: (beatId, otherKeys) =>
      storage.removeMany([getBeatKey(beatId), ...otherKeys]),

    writeIndex: entries =>
      storage
        .setMany(serializeIndex(entries))
        .catch(cause => reportError('write the index', cause)),
  };
}

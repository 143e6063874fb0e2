import type { Beat } from '../core/beat';
import { beatSchema } from '../core/beatSchema';
import type { IndexEntry } from './indexEntry';
import { serializeIndex } from './indexFormat';
import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import {
  DRAFT_KEY,
  getBeatKey,
  getTemporaryKey,
  INDEX_KEY,
} from './storageKeys';

/** Calls must not overlap: AsyncStorage does not order concurrent calls. */
export interface BeatRepository {
  /** Resolves to undefined when the beat is missing, invalid or of a newer version. */
  readBeat(beatId: string): Promise<Beat | undefined>;
  /** Writes `beat`, the index and, when given, `draft` in one transaction. */
  writeBeat(
    beat: Beat,
    entries: readonly IndexEntry[],
    draft?: Beat,
  ): Promise<void>;
  /** `entries` is the index without the beat. */
  deleteBeat(
    beatId: string,
    entries: readonly IndexEntry[],
    options: { includeDraft: boolean },
  ): Promise<void>;
}

/** The key identifies a beat, so `beatId` replaces the id inside `value`. */
export function parseStoredBeat(
  beatId: string,
  value: string | null | undefined,
): Beat | undefined {
  const beat = beatSchema.safeParse(parseJson(value)).data;
  return beat && { ...beat, id: beatId };
}

/** For writes that `loadIndex` repeats at the next launch. */
export async function ignoreFailure(write: Promise<void>): Promise<void> {
  await write.catch(() => {});
}

export function createBeatRepository(storage: KeyValueStorage): BeatRepository {
  return {
    async readBeat(beatId) {
      return parseStoredBeat(beatId, await storage.getItem(getBeatKey(beatId)));
    },

    async writeBeat(beat, entries, draft) {
      // Throws for an invalid beat, which must not replace a readable version.
      const value = JSON.stringify(beatSchema.parse(beat));
      const temporaryKey = getTemporaryKey(beat.id);
      await storage.setItem(temporaryKey, value);
      try {
        await storage.setMany({
          [getBeatKey(beat.id)]: value,
          [INDEX_KEY]: serializeIndex(entries),
          ...(draft && { [DRAFT_KEY]: JSON.stringify(draft) }),
        });
      } finally {
        await ignoreFailure(storage.removeItem(temporaryKey));
      }
    },

    async deleteBeat(beatId, entries, { includeDraft }) {
      // The removal is the commit point, so that deleting does not depend on
      // free space for a new index.
      const beatKey = getBeatKey(beatId);
      await storage.removeMany(includeDraft ? [beatKey, DRAFT_KEY] : [beatKey]);
      await ignoreFailure(storage.setItem(INDEX_KEY, serializeIndex(entries)));
    },
  };
}

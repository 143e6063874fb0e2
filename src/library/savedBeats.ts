import type { StoreApi } from 'zustand/vanilla';

import { canAddBeat } from '../billing/gating';
import type { Beat } from '../core/beat';
import type { BeatRepository } from '../storage/beatRepository';
import { parseStoredBeat, serializeBeat } from '../storage/beatValue';
import {
  countReadableBeats,
  createIndexEntry,
  createStoredEntry,
  type IndexEntry,
  putEntry,
  sortEntries,
} from '../storage/indexEntry';
import type { StoredValues } from '../storage/keyValueStorage';
import type { DeletedBeat, LibraryService, LibraryState } from './library';
import { LibraryError } from './libraryError';

/** Keeps the stored beats and the state's `entries` in step. Calls must not overlap. */
export interface SavedBeats extends Pick<
  LibraryService,
  'readBeat' | 'addBeats'
> {
  isSaved(beatId: string): boolean;
  /** Writes `otherValues` in the same transaction. */
  writeBeat(beat: Beat, otherValues?: StoredValues): Promise<void>;
  /** Removes `otherKeys` in the same transaction. */
  deleteBeat(beatId: string, otherKeys: string[]): Promise<void>;
  /** Ignores the free limit. */
  restoreBeat(deletedBeat: DeletedBeat): Promise<void>;
  /** Lists these beats as they are stored now. */
  reloadEntries(beatIds: readonly string[]): Promise<void>;
}

export function createSavedBeats(
  repository: BeatRepository,
  store: StoreApi<LibraryState>,
  isPro: () => boolean,
): SavedBeats {
  const getEntries = () => store.getState().entries;
  const isSaved = (beatId: string) =>
    getEntries().some(({ id }) => id === beatId);

  function assertCanAddBeat(savedCount: number): void {
    if (!canAddBeat(savedCount, isPro())) {
      throw new LibraryError(
        'beatLimit',
        `Adding a beat requires Pro when savedCount is ${savedCount}`,
      );
    }
  }

  async function writeEntry(
    entry: IndexEntry,
    value: string,
    otherValues?: StoredValues,
  ): Promise<void> {
    const entries = putEntry(getEntries(), entry);
    await repository.writeValue(entry.id, value, entries, otherValues);
    store.setState({ entries });
  }

  function replaceEntries(entries: readonly IndexEntry[]): Promise<void> {
    store.setState({ entries });
    return repository.writeIndex(entries);
  }

  return {
    isSaved,

    async readBeat(beatId) {
      const beat = parseStoredBeat(beatId, await repository.readValue(beatId));
      if (beat === undefined) {
        throw new LibraryError(
          'unreadableBeat',
          `Beat "${beatId}" is missing, invalid or has a newer schemaVersion`,
        );
      }
      return beat;
    },

    async writeBeat(beat, otherValues) {
      if (!isSaved(beat.id)) {
        assertCanAddBeat(countReadableBeats(getEntries()));
      }
      const value = serializeBeat(beat);
      await writeEntry(createIndexEntry(beat), value, otherValues);
    },

    async deleteBeat(beatId, otherKeys) {
      // The removal is the commit point, so that deleting does not depend on
      // free space for a new index.
      await repository.deleteBeat(beatId, otherKeys);
      await replaceEntries(getEntries().filter(({ id }) => id !== beatId));
    },

    restoreBeat: ({ entry, value }) => writeEntry(entry, value),

    async reloadEntries(beatIds) {
      let entries = getEntries().filter(({ id }) => !beatIds.includes(id));
      for (const beatId of beatIds) {
        const value = await repository.readValue(beatId);
        if (value !== null) {
          entries = putEntry(entries, createStoredEntry(beatId, value));
        }
      }
      await replaceEntries(entries);
    },

    // The index is written once, so that the cost is linear in the beat count.
    async addBeats(addAll) {
      const usedIds = new Set(getEntries().map(({ id }) => id));
      const savedCount = countReadableBeats(getEntries());
      const addedEntries: IndexEntry[] = [];
      try {
        await addAll(async beats => {
          assertCanAddBeat(savedCount + addedEntries.length + beats.length - 1);
          for (const { id } of beats) {
            if (usedIds.has(id)) {
              throw new Error(`A beat with id "${id}" is already saved`);
            }
            usedIds.add(id);
          }
          await repository.addBeats(beats);
          addedEntries.push(...beats.map(createIndexEntry));
        });
      } finally {
        if (addedEntries.length > 0) {
          await replaceEntries(sortEntries(addedEntries.concat(getEntries())));
        }
      }
    },
  };
}

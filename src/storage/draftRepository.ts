import type { Beat } from '../core/beat';
import { beatSchema } from '../core/beatSchema';
import { hashText } from '../core/random';
import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { DRAFT_KEY, getBeatKey } from './storageKeys';

export interface DraftRepository {
  /**
   * Resolves to undefined without a readable draft. An invalid or newer-version
   * draft is moved to a beat key, where the next draft cannot overwrite it and
   * `loadIndex` lists it.
   */
  recoverDraft(): Promise<Beat | undefined>;
  /** An undefined `draft` removes the stored one. */
  writeDraft(draft: Beat | undefined): Promise<void>;
}

export function createDraftRepository(
  storage: KeyValueStorage,
): DraftRepository {
  async function recoverDraft(): Promise<Beat | undefined> {
    const value = await storage.getItem(DRAFT_KEY);
    if (value === null) {
      return undefined;
    }
    const draft = beatSchema.safeParse(parseJson(value)).data;
    if (draft === undefined) {
      // The id derives from the value, so repeating an interrupted move adds no copy.
      const beatId = `draft-${hashText(value) >>> 0}`;
      await storage.setItem(getBeatKey(beatId), value);
      await storage.removeItem(DRAFT_KEY);
    }
    return draft;
  }

  function writeDraft(draft: Beat | undefined): Promise<void> {
    return draft === undefined
      ? storage.removeItem(DRAFT_KEY)
      : storage.setItem(DRAFT_KEY, JSON.stringify(draft));
  }

  return { recoverDraft, writeDraft };
}

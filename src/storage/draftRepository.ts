import type { Beat, Section } from '../core/beat';
import type { ReportError } from '../core/services/errorReporter';
import { hashText } from '../core/random';
import { parseBeatValue, replaceBeatId } from './beatValue';
import type { KeyValueStorage } from './keyValueStorage';
import { getBeatKey, getDraftKey, listDraftSlots } from './storageKeys';

interface DraftRecovery {
  draft: Beat | undefined;
  /** The beat keys that other drafts were moved to. */
  addedKeys: string[];
  /** True when a draft could be neither read nor moved, and stays in its slot. */
  hasSkippedDraft: boolean;
}

/** A draft that was not read is never overwritten: the next one takes a higher slot. */
export interface DraftRepository {
  /**
   * Finds the latest readable draft among the stored `keys`. Every other draft
   * is moved to a beat key, where `loadIndex` lists it. Never rejects.
   */
  recoverDraft(keys: readonly string[]): Promise<DraftRecovery>;
  /** Valid after `recoverDraft`. */
  getKey(): string;
  /** An undefined `draft` removes the stored one. */
  writeDraft(draft: Beat | undefined): Promise<void>;
}

/** Edits share the sections that they leave unchanged, so only an edited one is converted again. */
const jsonBySection = new WeakMap<Section, string>();

function stringifySection(section: Section): string {
  const json = jsonBySection.get(section) ?? JSON.stringify(section);
  jsonBySection.set(section, json);
  return json;
}

function stringifyDraft({ sections, ...otherFields }: Beat): string {
  const sectionsJson = sections.map(stringifySection).join(',');
  return `{"sections":[${sectionsJson}],${JSON.stringify(otherFields).slice(1)}`;
}

export function createDraftRepository(
  storage: KeyValueStorage,
  reportError: ReportError,
): DraftRepository {
  let draftKey = getDraftKey(0);

  async function moveToBeatKey(key: string, value: string): Promise<string> {
    // The id derives from the value, so repeating an interrupted move adds no copy.
    const beatId = `draft-${hashText(value) >>> 0}`;
    const beatKey = getBeatKey(beatId);
    await storage.setItem(beatKey, replaceBeatId(value, beatId));
    await storage.removeItem(key);
    return beatKey;
  }

  async function recoverDraft(keys: readonly string[]): Promise<DraftRecovery> {
    const addedKeys: string[] = [];
    let recovered: { draft: Beat; key: string } | undefined;
    let freeSlotIndex = 0;
    for (const slotIndex of listDraftSlots(keys)) {
      const key = getDraftKey(slotIndex);
      try {
        const value = await storage.getItem(key);
        const draft = recovered ? undefined : parseBeatValue(value);
        if (draft !== undefined) {
          recovered = { draft, key };
        } else if (value !== null) {
          addedKeys.push(await moveToBeatKey(key, value));
        }
      } catch (cause) {
        reportError(`recover "${key}"`, cause);
        freeSlotIndex = Math.max(freeSlotIndex, slotIndex + 1);
      }
    }
    draftKey = recovered?.key ?? getDraftKey(freeSlotIndex);
    return {
      draft: recovered?.draft,
      addedKeys,
      hasSkippedDraft: freeSlotIndex > 0,
    };
  }

  function writeDraft(draft: Beat | undefined): Promise<void> {
    return draft === undefined
      ? storage.removeItem(draftKey)
      : storage.setItem(draftKey, stringifyDraft(draft));
  }

  return { recoverDraft, getKey: () => draftKey, writeDraft };
}

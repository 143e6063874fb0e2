export const ENTITLEMENT_KEY = 'entitlement';
export const SETTINGS_KEY = 'settings';

const BEAT_KEY_PREFIX = 'beat/';
const TEMPORARY_KEY_PREFIX = 'temporary/';
const DRAFT_KEY_PATTERN = /^draft(?:\/(\d+))?$/;

export function getBeatKey(beatId: string): string {
  return BEAT_KEY_PREFIX + beatId;
}

export function listBeatIds(keys: readonly string[]): string[] {
  return keys
    .filter(key => key.startsWith(BEAT_KEY_PREFIX))
    .map(key => key.slice(BEAT_KEY_PREFIX.length));
}

export function listTemporaryKeys(keys: readonly string[]): string[] {
  return keys.filter(key => key.startsWith(TEMPORARY_KEY_PREFIX));
}

export function getTemporaryKey(beatId: string): string {
  return TEMPORARY_KEY_PREFIX + beatId;
}

export function getIndexKey(pageIndex: number): string {
  return pageIndex === 0 ? 'index' : `index/${pageIndex}`;
}

export function getDraftKey(slotIndex: number): string {
  return slotIndex === 0 ? 'draft' : `draft/${slotIndex}`;
}

/** The slot indexes of the draft keys among `keys`, highest first. */
export function listDraftSlots(keys: readonly string[]): number[] {
  return keys
    .filter(key => key.startsWith('draft'))
    .map(key => DRAFT_KEY_PATTERN.exec(key))
    .filter(match => match !== null)
    .map(match => Number(match[1] ?? 0))
    .sort((a, b) => b - a);
}

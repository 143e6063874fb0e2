export const SETTINGS_KEY = 'settings';
export const BEAT_KEY_PREFIX = 'beat/';
export const TEMPORARY_KEY_PREFIX = 'temporary/';

const DRAFT_KEY_PATTERN = /^draft(?:\/(\d+))?$/;

export function getBeatKey(beatId: string): string {
  return BEAT_KEY_PREFIX + beatId;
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

export const INDEX_KEY = 'index';
export const DRAFT_KEY = 'draft';
export const SETTINGS_KEY = 'settings';
export const BEAT_KEY_PREFIX = 'beat/';
export const TEMPORARY_KEY_PREFIX = 'temporary/';

export function getBeatKey(beatId: string): string {
  return BEAT_KEY_PREFIX + beatId;
}

export function getTemporaryKey(beatId: string): string {
  return TEMPORARY_KEY_PREFIX + beatId;
}

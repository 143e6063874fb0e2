export type StorageFailure = 'storageFull' | 'storageFailed';

// AsyncStorage errors carry no code, so the message is the only evidence.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|quota/i;

export function getStorageFailure(error: unknown): StorageFailure {
  return STORAGE_FULL_PATTERN.test(String(error))
    ? 'storageFull'
    : 'storageFailed';
}

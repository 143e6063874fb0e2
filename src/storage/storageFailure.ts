import { type FileSystem, hasFreeSpace } from '../core/services/fileSystem';

export type StorageFailure = 'storageFull' | 'storageFailed';

// The errors of AsyncStorage and react-native-fs carry no code for it.
const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|quota/i;

export function getStorageFailure(error: unknown): StorageFailure {
  return STORAGE_FULL_PATTERN.test(String(error))
    ? 'storageFull'
    : 'storageFailed';
}

/**
 * Whether a file operation failed for lack of space. Android says so in `error`,
 * and iOS does not. Call it before removing temporary files frees space again.
 */
export async function isDiskFull(
  fileSystem: FileSystem,
  error: unknown,
): Promise<boolean> {
  return (
    getStorageFailure(error) === 'storageFull' ||
    !(await hasFreeSpace(fileSystem, 0))
  );
}

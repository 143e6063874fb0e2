import { type FileSystem, hasFreeSpace } from '../core/fileSystem';
import {
  getStorageFailure,
  type StorageFailure,
} from '../storage/storageFailure';

export type BeatFileFailure =
  | StorageFailure
  | 'notBeatFile'
  | 'damagedFile'
  | 'unsupportedArchive'
  | 'newerFormat'
  | 'tooLarge'
  | 'unavailableFile'
  | 'shareFailed';

export class BeatFileError extends Error {
  readonly failure: BeatFileFailure;

  constructor(failure: BeatFileFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'BeatFileError';
    this.failure = failure;
  }
}

export function isDamagedFileError(error: unknown): error is BeatFileError {
  return error instanceof BeatFileError && error.failure === 'damagedFile';
}

/** Call before removing temporary files, which would free space again. */
export async function getBeatFileFailure(
  error: unknown,
  fileSystem: FileSystem,
): Promise<BeatFileFailure> {
  if (error instanceof BeatFileError) {
    return error.failure;
  }
  // iOS reports a full disk as a generic error, so measure the disk too.
  return (await hasFreeSpace(fileSystem, 0))
    ? getStorageFailure(error)
    : 'storageFull';
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<void> {
  if (!(await hasFreeSpace(fileSystem, byteCount))) {
    throw new BeatFileError('storageFull', `No space for ${byteCount} bytes`);
  }
}

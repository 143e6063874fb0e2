import { type FileSystem, hasFreeSpace } from '../core/services/fileSystem';
import { isDiskFull, type StorageFailure } from '../storage/storageFailure';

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

export async function getBeatFileFailure(
  error: unknown,
  fileSystem: FileSystem,
): Promise<BeatFileFailure> {
  if (error instanceof BeatFileError) {
    return error.failure;
  }
  return (await isDiskFull(fileSystem, error))
    ? 'storageFull'
    : 'storageFailed';
}

export function assertFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    const message = `The file has ${byteCount} bytes; the limit is ${maxByteCount}`;
    throw new BeatFileError('tooLarge', message);
  }
}

export async function assertFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<void> {
  if (!(await hasFreeSpace(fileSystem, byteCount))) {
    throw new BeatFileError('storageFull', `No space for ${byteCount} bytes`);
  }
}

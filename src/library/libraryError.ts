import {
  getStorageFailure,
  type StorageFailure,
} from '../storage/storageFailure';

export type LibraryFailure = StorageFailure | 'unreadableBeat' | 'beatLimit';

export class LibraryError extends Error {
  constructor(
    readonly failure: LibraryFailure,
    message: string,
  ) {
    super(message);
    this.name = 'LibraryError';
  }
}

/** Classifies the rejection of any `LibraryService` call. */
export function getLibraryFailure(error: unknown): LibraryFailure {
  return error instanceof LibraryError
    ? error.failure
    : getStorageFailure(error);
}

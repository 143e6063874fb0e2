/** Converting this many bytes from or to base64 takes Hermes a few milliseconds. */
export const FILE_CHUNK_BYTES = 64 * 1024;

/** react-native-fs reads at 32-bit signed offsets. */
export const MAX_FILE_BYTE_COUNT = 2e9;

/** A disk with less than this free counts as full. */
const RESERVED_BYTE_COUNT = 1e6;

/**
 * Paths are absolute and separated by `/`. Android parses the path of a read
 * or an append as a URI, so only `moveFile` may name a file with
 * characters other than ASCII letters, digits, `.`, `_` and `-`.
 */
export interface FileSystem {
  /** The system may empty it. The only directory whose files Android lets the app share. */
  cacheDirectory: string;
  /** Persistent. Its path changes when iOS updates the app, so never store it. */
  documentDirectory: string;
  getFreeByteCount(): Promise<number>;
  hasPath(path: string): Promise<boolean>;
  /** Creates missing parents, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** The names of the directory's entries. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a directory with its contents. Rejects when it is missing. */
  removeDirectory(path: string): Promise<void>;
  getFileByteCount(path: string): Promise<number>;
  /** Lowercase hexadecimal, computed by the system. iOS reads the whole file into memory. */
  getFileSha256(path: string): Promise<string>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readFileRange(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates a missing file. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomic. `destinationPath` must not exist: iOS rejects and Android replaces. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Rejects when the file is missing. */
  removeFile(path: string): Promise<void>;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Reads a file in order, and awaits `onChunk` before it reads the next chunk. */
export async function forEachFileChunk(
  fileSystem: FileSystem,
  path: string,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const byteCount = await fileSystem.getFileByteCount(path);
  for (let offset = 0; offset < byteCount; offset += FILE_CHUNK_BYTES) {
    await onChunk(
      await fileSystem.readFileRange(path, offset, FILE_CHUNK_BYTES),
    );
  }
}

/** True when the free space is unknown, so that the write itself decides. */
export async function hasFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<boolean> {
  const freeByteCount = await fileSystem
    .getFreeByteCount()
    .catch(() => Infinity);
  return freeByteCount >= byteCount + RESERVED_BYTE_COUNT;
}

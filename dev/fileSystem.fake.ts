import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import {
  type FileSystem,
  getParentPath,
} from '../src/core/services/fileSystem';

const CACHE_DIRECTORY = '/cache';
const DOCUMENT_DIRECTORY = '/documents';
const DEFAULT_CAPACITY_BYTES = 1e9;
const MAX_NAME_BYTES = 255;

export interface FakeFileSystem extends FileSystem {
  readFile(path: string): Uint8Array<ArrayBuffer>;
  listFiles(): string[];
  /** Writes that exceed `byteCount` in total fail, as on a full disk. */
  setCapacity(byteCount: number): void;
}

/** `storage` doubles when it is full, so that appending takes linear time. */
interface FakeFile {
  storage: Uint8Array<ArrayBuffer>;
  byteCount: number;
}

function appendBytes(file: FakeFile, bytes: Uint8Array): void {
  const byteCount = file.byteCount + bytes.length;
  if (byteCount > file.storage.length) {
    const storage = new Uint8Array(Math.max(byteCount, 2 * file.byteCount));
    storage.set(file.storage);
    file.storage = storage;
  }
  file.storage.set(bytes, file.byteCount);
  file.byteCount = byteCount;
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function assertUriSafe(path: string): void {
  if (!/^[\w./-]+$/.test(path)) {
    throw new Error(`Android would parse path "${path}" as another URI`);
  }
}

/** An in-memory file system that rejects what either phone rejects. */
export function createFakeFileSystem(): FakeFileSystem {
  const directories = new Set([CACHE_DIRECTORY, DOCUMENT_DIRECTORY]);
  const files = new Map<string, FakeFile>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let usedBytes = 0;

  const getFreeByteCount = () => Math.max(0, capacityBytes - usedBytes);
  const hasPath = (path: string) => files.has(path) || directories.has(path);

  function assertDirectory(path: string): void {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: no directory at "${path}"`);
    }
  }

  function assertAvailable(path: string): void {
    assertDirectory(getParentPath(path));
    if (hasPath(path)) {
      throw new Error(`EEXIST: "${path}"`);
    }
    if (new TextEncoder().encode(getBaseName(path)).length > MAX_NAME_BYTES) {
      throw new Error(`ENAMETOOLONG: "${path}"`);
    }
  }

  function getFile(path: string): FakeFile {
    const file = files.get(path);
    if (file === undefined) {
      throw new Error(`ENOENT: no file at "${path}"`);
    }
    return file;
  }

  function getBytes(path: string): Uint8Array<ArrayBuffer> {
    const { storage, byteCount } = getFile(path);
    return storage.subarray(0, byteCount);
  }

  function appendFile(path: string, bytes: Uint8Array): void {
    assertDirectory(getParentPath(path));
    assertUriSafe(path);
    if (bytes.length > getFreeByteCount()) {
      // As on iOS, the message does not mention disk space.
      throw new Error(`ERNFS0: error writing file "${path}"`);
    }
    const file = files.get(path) ?? { storage: new Uint8Array(), byteCount: 0 };
    appendBytes(file, bytes);
    files.set(path, file);
    usedBytes += bytes.length;
  }

  function removeFile(path: string): void {
    usedBytes -= getFile(path).byteCount;
    files.delete(path);
  }

  return {
    cacheDirectory: CACHE_DIRECTORY,
    documentDirectory: DOCUMENT_DIRECTORY,
    getFreeByteCount: async () => getFreeByteCount(),
    hasPath: async path => hasPath(path),
    async createDirectory(path) {
      for (let parent = path; parent !== ''; parent = getParentPath(parent)) {
        directories.add(parent);
      }
    },
    async listDirectory(path) {
      assertDirectory(path);
      return [...directories, ...files.keys()]
        .filter(entry => getParentPath(entry) === path)
        .map(getBaseName);
    },
    async removeDirectory(path) {
      assertDirectory(path);
      const isInside = (entry: string) => `${entry}/`.startsWith(`${path}/`);
      [...files.keys()].filter(isInside).forEach(removeFile);
      for (const directory of [...directories].filter(isInside)) {
        directories.delete(directory);
      }
    },
    getFileByteCount: async path => getFile(path).byteCount,
    getFileSha256: async path => bytesToHex(sha256(getBytes(path))),
    async readFileRange(path, offset, byteCount) {
      assertUriSafe(path);
      // On Hermes 0.12, `getBytes` takes time in proportion to the file's size.
      const file = getFile(path);
      return file.storage.slice(
        offset,
        Math.min(offset + byteCount, file.byteCount),
      );
    },
    appendFile: async (path, bytes) => appendFile(path, bytes),
    async moveFile(sourcePath, destinationPath) {
      assertAvailable(destinationPath);
      files.set(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    removeFile: async path => removeFile(path),
    readFile: path => getBytes(path).slice(),
    listFiles: () => [...files.keys()],
    setCapacity(byteCount) {
      capacityBytes = byteCount;
    },
  };
}

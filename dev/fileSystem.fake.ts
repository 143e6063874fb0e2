import type { FileSystem } from '../src/export/exportPlatform';

const CACHE_DIRECTORY = '/cache';
const DEFAULT_CAPACITY_BYTES = 1e9;
const MAX_NAME_BYTES = 255;

export interface FakeFileSystem extends FileSystem {
  readFile(path: string): Uint8Array<ArrayBuffer>;
  listFiles(): string[];
  /** Writes that exceed `byteCount` in total fail, as on a full disk. */
  setCapacity(byteCount: number): void;
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** An in-memory file system that rejects what the phones reject. */
export function createFakeFileSystem(): FakeFileSystem {
  const directories = new Set([CACHE_DIRECTORY]);
  const files = new Map<string, Uint8Array[]>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;

  function getFreeByteCount(): number {
    return Math.max(0, capacityBytes - countBytes([...files.values()].flat()));
  }

  function assertDirectory(path: string): void {
    if (!directories.has(path)) {
      throw new Error(`ENOENT: no directory at "${path}"`);
    }
  }

  function getChunks(path: string): Uint8Array[] {
    const chunks = files.get(path);
    if (chunks === undefined) {
      throw new Error(`ENOENT: no file at "${path}"`);
    }
    return chunks;
  }

  return {
    cacheDirectory: CACHE_DIRECTORY,
    getFreeByteCount: async () => getFreeByteCount(),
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
    async appendFile(path, bytes) {
      assertDirectory(getParentPath(path));
      if (!/^[\w./-]+$/.test(path)) {
        throw new Error(`Android would parse path "${path}" as another URI`);
      }
      if (bytes.length > getFreeByteCount()) {
        // As on iOS, the message does not mention disk space.
        throw new Error(`ERNFS0: error writing file "${path}"`);
      }
      files.set(path, [...(files.get(path) ?? []), bytes.slice()]);
    },
    async moveFile(sourcePath, destinationPath) {
      assertDirectory(getParentPath(destinationPath));
      const name = getBaseName(destinationPath);
      if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) {
        throw new Error(`ENAMETOOLONG: "${name}"`);
      }
      files.set(destinationPath, getChunks(sourcePath));
      files.delete(sourcePath);
    },
    async removeDirectory(path) {
      assertDirectory(path);
      for (const entry of [...directories, ...files.keys()]) {
        if (`${entry}/`.startsWith(`${path}/`)) {
          directories.delete(entry);
          files.delete(entry);
        }
      }
    },
    readFile(path) {
      const chunks = getChunks(path);
      const bytes = new Uint8Array(countBytes(chunks));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      return bytes;
    },
    listFiles: () => [...files.keys()],
    setCapacity(byteCount) {
      capacityBytes = byteCount;
    },
  };
}

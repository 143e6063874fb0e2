import { createHash } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';

import type { FileSystem } from '../src/core/services/fileSystem';

/** The computer's disk, with the app's two directories inside `rootDirectory`. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const cacheDirectory = `${rootDirectory}/cache`;
  const documentDirectory = `${rootDirectory}/documents`;
  mkdirSync(cacheDirectory, { recursive: true });
  mkdirSync(documentDirectory, { recursive: true });

  return {
    cacheDirectory,
    documentDirectory,
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    hasPath: async path => existsSync(path),
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    listDirectory: path => fs.readdir(path),
    removeDirectory: path => fs.rm(path, { recursive: true }),
    getFileByteCount: async path => (await fs.stat(path)).size,
    getFileSha256: async path =>
      createHash('sha256')
        .update(await fs.readFile(path))
        .digest('hex'),
    async readFileRange(path, offset, byteCount) {
      const file = await fs.open(path);
      try {
        const bytes = new Uint8Array(byteCount);
        const { bytesRead } = await file.read(bytes, 0, byteCount, offset);
        return bytes.slice(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    appendFile: (path, bytes) => fs.appendFile(path, bytes),
    moveFile: fs.rename,
    removeFile: fs.unlink,
  };
}

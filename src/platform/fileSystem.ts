import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from 'react-native-fs';

import type { FileSystem } from '../core/services/fileSystem';
import { decodeBase64, encodeBase64 } from '../core/encoding';

export const fileSystem: FileSystem = {
  cacheDirectory: CachesDirectoryPath,
  documentDirectory: DocumentDirectoryPath,
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
  hasPath: exists,
  createDirectory: path => mkdir(path),
  listDirectory: readdir,
  removeDirectory: unlink,
  getFileByteCount: async path => (await stat(path)).size,
  getFileSha256: path => hash(path, 'sha256'),
  // Needs the library's patch in patches/. A length of 0 would read to the end on iOS.
  readFileRange: async (path, offset, byteCount) =>
    decodeBase64(
      byteCount === 0 ? '' : await read(path, byteCount, offset, 'base64'),
    ),
  appendFile: (path, bytes) => appendFile(path, encodeBase64(bytes), 'base64'),
  moveFile: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath),
  removeFile: unlink,
};

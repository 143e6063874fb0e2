import {
  appendFile,
  CachesDirectoryPath,
  getFSInfo,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from 'react-native-fs';

import type { FileSystem } from '../export/exportPlatform';
import { encodeBase64 } from './fileEncoding';

export const fileSystem: FileSystem = {
  cacheDirectory: CachesDirectoryPath,
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
  createDirectory: path => mkdir(path),
  listDirectory: readdir,
  appendFile: (path, bytes) => appendFile(path, encodeBase64(bytes), 'base64'),
  moveFile: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath),
  removeDirectory: unlink,
};

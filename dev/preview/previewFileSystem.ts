import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { getParentPath } from '../../src/core/services/fileSystem';
import { decodeBase64, encodeBase64 } from '../../src/core/encoding';
import { createFakeFileSystem, type FakeFileSystem } from '../fileSystem.fake';
import type { Scenario } from './scenarios';

/** The fake, with its document directory mirrored in IndexedDB across reloads. */
export async function openPreviewFileSystem({
  library,
}: Pick<Scenario, 'library'>): Promise<FakeFileSystem> {
  const mirror = createAsyncStorage(`tactus-files-${library?.name ?? 'empty'}`);
  const fake = createFakeFileSystem();
  const mirroredPaths = new Set(await mirror.getAllKeys());
  for (const path of mirroredPaths) {
    await fake.createDirectory(getParentPath(path));
    await fake.appendFile(path, decodeBase64((await mirror.getItem(path))!));
  }

  async function mirrorFile(path: string): Promise<void> {
    if (path.startsWith(`${fake.documentDirectory}/`)) {
      mirroredPaths.add(path);
      await mirror.setItem(path, encodeBase64(fake.readFile(path)));
    }
  }

  async function mirrorRemovals(): Promise<void> {
    const paths = new Set(fake.listFiles());
    const removedPaths = [...mirroredPaths].filter(path => !paths.has(path));
    for (const path of removedPaths) {
      mirroredPaths.delete(path);
      await mirror.removeItem(path);
    }
  }

  return {
    ...fake,
    async appendFile(path, bytes) {
      await fake.appendFile(path, bytes);
      await mirrorFile(path);
    },
    async moveFile(sourcePath, destinationPath) {
      await fake.moveFile(sourcePath, destinationPath);
      await mirrorFile(destinationPath);
      await mirrorRemovals();
    },
    removeFile: path => fake.removeFile(path).then(mirrorRemovals),
    removeDirectory: path => fake.removeDirectory(path).then(mirrorRemovals),
  };
}

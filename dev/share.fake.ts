import type { ShareRequest, ShareSheet } from '../src/core/services/shareSheet';
import { type FakeFileSystem, getBaseName } from './fileSystem.fake';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface FakeShare extends ShareSheet {
  /** The files of each opened share sheet, oldest first. */
  shares: SharedFile[][];
}

/** What a recipient of `request` reads. */
export function readSharedFiles(
  fileSystem: FakeFileSystem,
  { filePaths, mimeType }: ShareRequest,
): SharedFile[] {
  return filePaths.map(path => ({
    name: getBaseName(path),
    mimeType,
    bytes: fileSystem.readFile(path),
  }));
}

export function createFakeShare(fileSystem: FakeFileSystem): FakeShare {
  const shares: SharedFile[][] = [];
  return {
    shares,
    async shareFiles(request) {
      shares.push(readSharedFiles(fileSystem, request));
    },
  };
}

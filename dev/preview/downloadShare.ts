import type { ShareSheet } from '../../src/core/services/shareSheet';
import type { FakeFileSystem } from '../fileSystem.fake';
import { readSharedFiles, type SharedFile } from '../share.fake';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Saves each shared file as a browser download. */
export function createDownloadShare(fileSystem: FakeFileSystem): ShareSheet {
  return {
    async shareFiles(request) {
      readSharedFiles(fileSystem, request).forEach(downloadFile);
    },
  };
}

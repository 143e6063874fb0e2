import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../core/services/documentPicker';
import { getParentPath } from '../core/services/fileSystem';
import { randomIds } from '../core/services/randomIds';
import { decodeFileUrl } from './fileEncoding';
import { fileSystem } from './fileSystem';

const PICKER_TYPES = { audio: types.audio, any: types.allFiles };

/** The library makes a directory for each copy, and does not name it after a failure. */
async function removeFailedCopy(fileName: string): Promise<void> {
  const { cacheDirectory } = fileSystem;
  for (const name of await fileSystem.listDirectory(cacheDirectory)) {
    if (await fileSystem.hasPath(`${cacheDirectory}/${name}/${fileName}`)) {
      await fileSystem.removeDirectory(`${cacheDirectory}/${name}`);
    }
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument(type) {
    try {
      const [{ uri, name, size }] = await pick({ type: PICKER_TYPES[type] });
      return { uri, name: name ?? '', byteCount: size ?? undefined };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return undefined;
      }
      throw error;
    }
  },
  async copyDocument(uri, destinationPath) {
    const fileName = `document-${randomIds.createId()}`;
    try {
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      const copyPath = decodeFileUrl(copy.localUri);
      await fileSystem.moveFile(copyPath, destinationPath);
      await fileSystem.removeDirectory(getParentPath(copyPath));
    } catch (cause) {
      await removeFailedCopy(fileName);
      throw cause;
    }
  },
};

import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../core/documentPicker';
import { getParentPath } from '../core/fileSystem';
import { decodeFileUrl } from './fileEncoding';
import { fileSystem } from './fileSystem';

const PICKER_TYPES = { audio: types.audio, any: types.allFiles };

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
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    // The library creates a directory for each copy.
    const copyPath = decodeFileUrl(copy.localUri);
    await fileSystem.moveFile(copyPath, destinationPath);
    await fileSystem.removeDirectory(getParentPath(copyPath));
  },
};

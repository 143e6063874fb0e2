import type {
  DocumentPicker,
  PickedDocument,
} from '../src/core/services/documentPicker';
import type { FileSystem } from '../src/core/services/fileSystem';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Makes a document readable by `copyDocument`, as when another app opens it here. */
  addDocument(name: string, bytes: Uint8Array): PickedDocument;
  /** The result of the next `pickDocument`. Without one, the user cancels. */
  selectDocument(name: string, bytes: Uint8Array): void;
}

export function createFakeDocumentPicker(
  fileSystem: FileSystem,
): FakeDocumentPicker {
  const contentsByUri = new Map<string, Uint8Array>();
  const selections: PickedDocument[] = [];
  let documentCount = 0;

  function addDocument(name: string, bytes: Uint8Array): PickedDocument {
    const uri = `content://documents/${(documentCount += 1)}`;
    contentsByUri.set(uri, bytes);
    return { uri, name, byteCount: bytes.length };
  }

  return {
    addDocument,
    selectDocument(name, bytes) {
      selections.push(addDocument(name, bytes));
    },
    pickDocument: async () => selections.shift(),
    async copyDocument(uri, destinationPath) {
      const bytes = contentsByUri.get(uri);
      if (bytes === undefined) {
        throw new Error(`ENOENT: no document at uri "${uri}"`);
      }
      contentsByUri.delete(uri);
      await fileSystem.appendFile(destinationPath, bytes);
    },
  };
}

import type { DocumentType } from '../../src/core/services/documentPicker';
import type { FileSystem } from '../../src/core/services/fileSystem';
import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from '../documentPicker.fake';

function chooseFile(type: DocumentType): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = type === 'audio' ? 'audio/*,.aifc' : '';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Picks with the browser's file chooser. */
export function createBrowserDocumentPicker(
  fileSystem: FileSystem,
): FakeDocumentPicker {
  const picker = createFakeDocumentPicker(fileSystem);
  return {
    ...picker,
    async pickDocument(type) {
      const file = await chooseFile(type);
      return (
        file &&
        picker.addDocument(file.name, new Uint8Array(await file.arrayBuffer()))
      );
    },
  };
}

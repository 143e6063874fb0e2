import { keepLocalCopy } from '@react-native-documents/picker';

import { documentPicker } from '../documentPicker';
import { fileSystem } from '../fileSystem';

jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: jest.fn(),
  types: {},
}));
jest.mock('../fileSystem', () => ({
  fileSystem: jest
    .requireActual('../../../dev/fileSystem.fake')
    .createFakeFileSystem(),
}));

/** Like the library, writes into a new directory and never rejects. */
function mockCopy(copyError?: string): void {
  jest
    .mocked(keepLocalCopy)
    .mockImplementation(async ({ files: [{ uri: sourceUri, fileName }] }) => {
      const path = `/cache/4f1c/${fileName}`;
      await fileSystem.createDirectory('/cache/4f1c');
      await fileSystem.appendFile(path, new Uint8Array(10));
      return copyError === undefined
        ? [{ status: 'success', sourceUri, localUri: `file://${path}` }]
        : [{ status: 'error', sourceUri, copyError }];
    });
}

beforeEach(async () => {
  await fileSystem.removeDirectory('/cache');
  await fileSystem.createDirectory('/cache/exports');
});

it('leaves only the copy at its destination', async () => {
  mockCopy();
  await documentPicker.copyDocument('content://a', '/cache/copy');

  expect((await fileSystem.listDirectory('/cache')).sort()).toEqual([
    'copy',
    'exports',
  ]);
});

it('removes the part that was copied before a failure', async () => {
  mockCopy('write failed: ENOSPC (No space left on device)');

  await expect(
    documentPicker.copyDocument('content://a', '/cache/copy'),
  ).rejects.toThrow('ENOSPC');
  expect(await fileSystem.listDirectory('/cache')).toEqual(['exports']);
});

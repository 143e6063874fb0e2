import { getStorageFailure } from '../storageFailure';

it.each([
  ['database or disk is full (code 13 SQLITE_FULL)', 'storageFull'],
  ['Error code: 13, message: database or disk is full', 'storageFull'],
  ['write failed: ENOSPC (No space left on device)', 'storageFull'],
  ['The quota has been exceeded.', 'storageFull'],
  ['database is locked (code 5 SQLITE_BUSY)', 'storageFailed'],
])('classifies "%s" as %s', (message, expectedFailure) => {
  expect(getStorageFailure(new Error(message))).toBe(expectedFailure);
});

import 'fake-indexeddb/auto';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createFakeErrorReporter } from '../../../dev/errorReporter.fake';
import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import {
  createFakeStorage,
  DISK_FULL_MESSAGES,
} from '../../../dev/storage.fake';
import { createBeatRepository } from '../beatRepository';
import { createIndexEntry } from '../indexEntry';
import type { KeyValueStorage } from '../keyValueStorage';
import { loadIndex } from '../loadIndex';
import { getStorageFailure } from '../storageFailure';

let databaseCount = 0;

// Without React Native's resolver, the package resolves to its web build.
const IMPLEMENTATIONS: [string, () => KeyValueStorage][] = [
  ['the storage fake', () => createFakeStorage()],
  [
    "AsyncStorage's web build",
    () => createAsyncStorage(`contract-${(databaseCount += 1)}`),
  ],
];

describe.each(IMPLEMENTATIONS)('%s', (_, createStorage) => {
  let storage: KeyValueStorage;
  beforeEach(() => {
    storage = createStorage();
  });

  it('starts with no keys', async () => {
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('reads a missing key as null', async () => {
    expect(await storage.getItem('a')).toBeNull();
  });

  it('replaces a value', async () => {
    await storage.setItem('a', '1');
    await storage.setItem('a', '2');

    expect(await storage.getItem('a')).toBe('2');
  });

  it.each([
    ['an empty string', ''],
    ['any script', '🥁 "שלום" \\ \n'],
    ['a million characters', 'x'.repeat(1e6)],
  ])('stores %s unchanged', async (__, value) => {
    await storage.setItem('beat/a', value);

    expect(await storage.getItem('beat/a')).toBe(value);
  });

  it('writes several keys and leaves the others', async () => {
    await storage.setMany({ a: '1', b: '1' });
    await storage.setMany({ b: '2', c: '2' });

    expect(await storage.getMany(['a', 'b', 'c', 'd'])).toEqual({
      a: '1',
      b: '2',
      c: '2',
      d: null,
    });
  });

  it('never shows a reader half of a setMany', async () => {
    await storage.setMany({ a: '1', b: '1' });
    const [, values] = await Promise.all([
      storage.setMany({ a: '2', b: '2' }),
      storage.getMany(['a', 'b']),
    ]);

    expect(values.a).toBe(values.b);
  });

  it('removes only the named keys and accepts missing ones', async () => {
    await storage.setMany({ a: '1', b: '1', c: '1', d: '1' });
    await storage.removeItem('a');
    await storage.removeItem('missing');
    await storage.removeMany(['b', 'missing']);

    expect((await storage.getAllKeys()).sort()).toEqual(['c', 'd']);
  });

  it('shares no keys with another storage', async () => {
    await storage.setItem('a', '1');

    expect(await createStorage().getAllKeys()).toEqual([]);
  });

  it('supports saving, listing and deleting a beat', async () => {
    const [beat] = FREE_SAMPLE_BEATS;
    const { reportError } = createFakeErrorReporter();
    const repository = createBeatRepository(storage, reportError);
    await repository.writeValue(beat.id, '{}', [createIndexEntry(beat)]);
    const keys = await storage.getAllKeys();
    expect(await loadIndex({ storage, reportError }, keys)).toMatchObject([
      { name: 'Night Bus' },
    ]);
    expect(await repository.readValue('night-bus')).toBe('{}');

    await repository.deleteBeat('night-bus', ['draft']);
    expect(await storage.getAllKeys()).toEqual(['index']);
  });
});

function createFullFakeStorage(message: string): KeyValueStorage {
  const storage = createFakeStorage({ a: '1' }, message);
  storage.injectFaults(() => 'full');
  return storage;
}

async function createFullWebStorage(): Promise<KeyValueStorage> {
  const storage = createAsyncStorage('contract-full');
  await storage.setItem('a', '1');
  jest.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(() => {
    throw new DOMException(DISK_FULL_MESSAGES.browser, 'QuotaExceededError');
  });
  return storage;
}

describe.each<[string, () => KeyValueStorage | Promise<KeyValueStorage>]>([
  ...Object.values(DISK_FULL_MESSAGES).map(
    (message): [string, () => KeyValueStorage] => [
      `the storage fake with "${message}"`,
      () => createFullFakeStorage(message),
    ],
  ),
  ["AsyncStorage's web build", createFullWebStorage],
])('on a full disk, %s', (_, createStorage) => {
  afterEach(() => jest.restoreAllMocks());

  it('rejects a write as "storageFull" and keeps the old value', async () => {
    const storage = await createStorage();
    const write = storage.setMany({ a: '2', b: '2' });

    expect(await write.catch(getStorageFailure)).toBe('storageFull');
    expect(await storage.getMany(['a', 'b'])).toEqual({ a: '1', b: null });
  });

  it('still removes a value', async () => {
    const storage = await createStorage();
    await storage.removeMany(['a']);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});

it('does not take a locked database for a full disk', () => {
  const error = new Error('database is locked (code 5 SQLITE_BUSY)');

  expect(getStorageFailure(error)).toBe('storageFailed');
});

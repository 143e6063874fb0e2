import 'fake-indexeddb/auto';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { createFakeStorage } from '../../../dev/storage.fake';
import { createBeatRepository } from '../beatRepository';
import { createIndexEntry } from '../indexEntry';
import type { KeyValueStorage } from '../keyValueStorage';
import { loadIndex } from '../loadIndex';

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
    const repository = createBeatRepository(storage);
    await repository.writeBeat(beat, [createIndexEntry(beat)]);
    expect(await loadIndex(storage)).toMatchObject([{ name: 'Night Bus' }]);
    expect(await repository.readBeat('night-bus')).toEqual(beat);

    await repository.deleteBeat('night-bus', [], { includeDraft: true });
    expect(await storage.getAllKeys()).toEqual(['index']);
  });
});

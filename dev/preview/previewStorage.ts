import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../../src/storage/keyValueStorage';
import { seedBeats } from '../sampleBeats';
import type { Scenario } from './scenarios';

/** AsyncStorage's web build, on IndexedDB. */
export async function openPreviewStorage({
  library,
}: Scenario): Promise<KeyValueStorage> {
  if (library === undefined) {
    return createAsyncStorage('tactus');
  }
  const storage = createAsyncStorage(`tactus-${library.name}`);
  const keys = await storage.getAllKeys();
  if (keys.length === 0) {
    await seedBeats(storage, library.createBeats());
  }
  return storage;
}

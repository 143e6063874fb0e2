import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage/keyValueStorage';

// Only a named storage makes setMany one transaction on both platforms.
export const storage: KeyValueStorage = createAsyncStorage('tactus');

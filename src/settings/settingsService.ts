import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { createSettingsRepository } from '../storage/settingsRepository';
import {
  getStorageFailure,
  type StorageFailure,
} from '../storage/storageFailure';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

export interface SettingsState extends Settings {
  /** Set while changes exist only in memory because the last write failed. */
  writeFailure: StorageFailure | undefined;
}

export interface SettingsService {
  store: ReadonlyStore<SettingsState>;
  /** Never rejects: when the read fails, the defaults stay in force. */
  load(): Promise<void>;
  /** Applies `changes` synchronously and stores them in the background. */
  update(changes: Partial<Settings>): void;
  /** Stores pending changes. Never rejects; see `writeFailure`. */
  flush(): Promise<void>;
}

export function createSettingsService({
  storage,
}: {
  storage: KeyValueStorage;
}): SettingsService {
  const repository = createSettingsRepository(storage);
  const mutex = new Mutex();
  const store = createStore<SettingsState>(() => ({
    ...DEFAULT_SETTINGS,
    writeFailure: undefined,
  }));
  // Only changed fields are written, so a failed load never replaces stored
  // values with defaults.
  let pendingChanges: Partial<Settings> = {};

  async function readSettings(): Promise<void> {
    const fields = await repository.readFields().catch(() => ({}));
    store.setState({ ...settingsSchema.parse(fields), ...pendingChanges });
  }

  async function writePendingChanges(): Promise<void> {
    const changes = pendingChanges;
    if (Object.keys(changes).length === 0) {
      return;
    }
    pendingChanges = {};
    try {
      await repository.mergeFields(changes);
      store.setState({ writeFailure: undefined });
    } catch (error) {
      pendingChanges = { ...changes, ...pendingChanges };
      store.setState({ writeFailure: getStorageFailure(error) });
    }
  }

  function flush(): Promise<void> {
    return mutex.runExclusive(writePendingChanges);
  }

  function update(changes: Partial<Settings>): void {
    pendingChanges = { ...pendingChanges, ...changes };
    store.setState(changes);
    void flush();
  }

  return { store, load: () => mutex.runExclusive(readSettings), update, flush };
}

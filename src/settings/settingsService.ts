import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import type { ReadonlyStore } from '../core/readonlyStore';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { createSettingsRepository } from '../storage/settingsRepository';
import {
  getStorageFailure,
  type StorageFailure,
} from '../storage/storageFailure';
import { addStorageTimeout } from '../storage/storageTimeout';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';

export interface SettingsState extends Settings {
  /** Set while changes exist only in memory because the last write failed. */
  writeFailure: StorageFailure | undefined;
}

export interface SettingsService {
  store: ReadonlyStore<SettingsState>;
  /** Never rejects: when the read fails, the defaults apply until the next load or write. */
  load(): Promise<void>;
  /** Applies `changes` synchronously and stores them in the background. */
  update(changes: Partial<Settings>): void;
  /** Stores pending changes. Never rejects; see `writeFailure`. */
  flush(): Promise<void>;
}

interface SettingsDependencies {
  storage: KeyValueStorage;
  clock: Clock;
  reportError: ReportError;
}

export function createSettingsService({
  storage,
  clock,
  reportError,
}: SettingsDependencies): SettingsService {
  // A late write may have replaced newer values.
  const repository = createSettingsRepository(
    addStorageTimeout(storage, clock, () => update(sessionChanges)),
  );
  const mutex = new Mutex();
  const store = createStore<SettingsState>(() => ({
    ...DEFAULT_SETTINGS,
    writeFailure: undefined,
  }));
  // Only changed fields are written, so a failed load never replaces stored
  // values with defaults.
  let sessionChanges: Partial<Settings> = {};
  let isStale = false;
  let hasLoadFailed = false;

  async function readSettings(): Promise<void> {
    try {
      const fields = await repository.readFields();
      store.setState({ ...settingsSchema.parse(fields), ...sessionChanges });
      hasLoadFailed = false;
    } catch (cause) {
      reportError('read the settings', cause);
      hasLoadFailed = true;
    }
  }

  async function writePendingChanges(): Promise<void> {
    if (!isStale) {
      return;
    }
    if (hasLoadFailed) {
      await readSettings();
    }
    isStale = false;
    try {
      await repository.mergeFields(sessionChanges);
      store.setState({ writeFailure: undefined });
    } catch (cause) {
      reportError('write the settings', cause);
      isStale = true;
      store.setState({ writeFailure: getStorageFailure(cause) });
    }
  }

  function flush(): Promise<void> {
    return mutex.runExclusive(writePendingChanges);
  }

  function update(changes: Partial<Settings>): void {
    sessionChanges = { ...sessionChanges, ...changes };
    isStale = true;
    store.setState(changes);
    void flush();
  }

  return { store, load: () => mutex.runExclusive(readSettings), update, flush };
}

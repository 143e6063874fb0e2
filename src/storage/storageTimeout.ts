import type { Clock } from '../core/services/clock';
import { rejectAfterTimeout, TimeoutError } from '../core/timeout';
import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_TIMEOUT_MS = 10_000;

/** The new value of each key, or null for a removal. */
type Changes = [key: string, value: string | null][];

/** A write that took effect after its timeout, and so perhaps after later writes. */
export interface LateWrite {
  keys: string[];
  /** Repeats the later writes to `keys`. Must not overlap other calls. */
  restoreNewerValues(): Promise<void>;
}

/**
 * Makes every call reject when `storage` does not answer, so that one call
 * cannot block those queued behind it.
 */
export function addStorageTimeout(
  storage: KeyValueStorage,
  clock: Clock,
  onLateWrite: (lateWrite: LateWrite) => void,
): KeyValueStorage {
  /** Holds only the keys of writes that timed out. */
  const newestValues = new Map<string, string | null>();

  function limitCall<Result>(call: Promise<Result>): Promise<Result> {
    return rejectAfterTimeout(call, {
      clock,
      timeoutMs: STORAGE_TIMEOUT_MS,
      operation: 'The storage call',
    });
  }

  async function restoreNewerValues(lateChanges: Changes): Promise<void> {
    for (const [key, lateValue] of lateChanges) {
      const value = newestValues.get(key) ?? null;
      if (value !== lateValue) {
        await (value === null ? removeItem(key) : setItem(key, value));
      }
    }
  }

  function watchForLateWrite(write: Promise<void>, changes: Changes): void {
    changes.forEach(([key, value]) => newestValues.set(key, value));
    const lateWrite: LateWrite = {
      keys: changes.map(([key]) => key),
      restoreNewerValues: () => restoreNewerValues(changes),
    };
    // A late rejection changes nothing, and the timeout has reported a failure.
    write.then(
      () => onLateWrite(lateWrite),
      () => {},
    );
  }

  async function limitWrite(write: Promise<void>, changes: Changes) {
    try {
      await limitCall(write);
    } catch (cause) {
      if (cause instanceof TimeoutError) {
        watchForLateWrite(write, changes);
      }
      throw cause;
    }
    changes
      .filter(([key]) => newestValues.has(key))
      .forEach(([key, value]) => newestValues.set(key, value));
  }

  function setItem(key: string, value: string): Promise<void> {
    return limitWrite(storage.setItem(key, value), [[key, value]]);
  }

  function removeItem(key: string): Promise<void> {
    return limitWrite(storage.removeItem(key), [[key, null]]);
  }

  return {
    getItem: key => limitCall(storage.getItem(key)),
    getMany: keys => limitCall(storage.getMany(keys)),
    getAllKeys: () => limitCall(storage.getAllKeys()),
    setItem,
    setMany: values =>
      limitWrite(storage.setMany(values), Object.entries(values)),
    removeItem,
    removeMany: keys =>
      limitWrite(
        storage.removeMany(keys),
        keys.map(key => [key, null]),
      ),
  };
}

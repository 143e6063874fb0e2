import type { KeyValueStorage } from '../src/storage/keyValueStorage';

/** What AsyncStorage rejects a write with on a full disk. Its errors carry no code. */
export const DISK_FULL_MESSAGES = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  androidJournal: 'write failed: ENOSPC (No space left on device)',
  ios: 'Error code: 13, message: database or disk is full',
  browser: 'The quota has been exceeded.',
};
const IO_ERROR_MESSAGE = 'disk I/O error (code 10 SQLITE_IOERR)';
/** Android reads a row through a window of this size, but writes a row of any size. */
const CURSOR_WINDOW_BYTE_COUNT = 2 * 1024 * 1024;

/**
 * - `fail`: the call rejects and changes nothing.
 * - `full`: a write rejects as on a full disk; reads and removals succeed.
 * - `delay`: the call takes effect and settles only at `finishDelayedCalls`.
 * - `killBefore`, `killAfter`: the process dies before or after the call takes
 *   effect, so neither this call nor any later one settles.
 */
export type StorageFault =
  'fail' | 'full' | 'delay' | 'killBefore' | 'killAfter';

export interface StorageCall {
  method: keyof KeyValueStorage;
  keys: string[];
}

/** Chooses the fault of a call. `callIndex` counts from the `injectFaults` call. */
export type FaultSelector = (
  call: StorageCall,
  callIndex: number,
) => StorageFault | undefined;

export interface FakeStorage extends KeyValueStorage {
  /** Every call so far, oldest first. */
  calls: StorageCall[];
  /** Resolves when a `killBefore` or `killAfter` fault occurs. */
  killed: Promise<void>;
  /** A copy of the contents. Pass it to `createFakeStorage` to restart. */
  getValues(): Record<string, string>;
  /** Replaces the current selector. */
  injectFaults(selectFault: FaultSelector): void;
  clearFaults(): void;
  finishDelayedCalls(): void;
}

export function createFakeStorage(
  initialValues: Record<string, string> = {},
  diskFullMessage = DISK_FULL_MESSAGES.android,
): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  const calls: StorageCall[] = [];
  const delayedCalls: (() => void)[] = [];
  let selectFault: FaultSelector | undefined;
  let callIndex = 0;
  let isKilled = false;
  let resolveKilled: () => void;
  const killed = new Promise<void>(resolve => {
    resolveKilled = resolve;
  });

  async function runCall<Result>(
    method: StorageCall['method'],
    keys: string[],
    execute: () => Result,
  ): Promise<Result> {
    const call = { method, keys };
    calls.push(call);
    const fault = isKilled ? 'killBefore' : selectFault?.(call, callIndex);
    callIndex += 1;

    if (fault === 'killBefore' || fault === 'killAfter') {
      if (fault === 'killAfter') {
        execute();
      }
      isKilled = true;
      resolveKilled();
      return new Promise(() => {});
    }
    if (fault === 'delay') {
      await new Promise<void>(resolve => delayedCalls.push(resolve));
    }
    if (fault === 'fail') {
      throw new Error(IO_ERROR_MESSAGE);
    }
    if (fault === 'full' && (method === 'setItem' || method === 'setMany')) {
      throw new Error(diskFullMessage);
    }
    return execute();
  }

  function getValue(key: string): string | null {
    const value = values.get(key) ?? null;
    if (value !== null && value.length > CURSOR_WINDOW_BYTE_COUNT) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    getItem: key => runCall('getItem', [key], () => getValue(key)),
    getMany: keys =>
      runCall('getMany', keys, () =>
        Object.fromEntries(keys.map(key => [key, getValue(key)])),
      ),
    getAllKeys: () => runCall('getAllKeys', [], () => [...values.keys()]),
    setItem: (key, value) =>
      runCall('setItem', [key], () => void values.set(key, value)),
    setMany: entries =>
      runCall('setMany', Object.keys(entries), () =>
        Object.entries(entries).forEach(entry => values.set(...entry)),
      ),
    removeItem: key =>
      runCall('removeItem', [key], () => void values.delete(key)),
    removeMany: keys =>
      runCall('removeMany', keys, () =>
        keys.forEach(key => values.delete(key)),
      ),
    calls,
    killed,
    getValues: () => Object.fromEntries(values),
    injectFaults(selector) {
      selectFault = selector;
      callIndex = 0;
    },
    clearFaults() {
      selectFault = undefined;
    },
    finishDelayedCalls() {
      delayedCalls.splice(0).forEach(finishCall => finishCall());
    },
  };
}

import type { Clock } from '../core/clock';
import { rejectAfterTimeout } from '../core/timeout';
import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_TIMEOUT_MS = 10_000;

/**
 * Makes every call reject when `storage` does not answer, so that one call
 * cannot block those queued behind it. A write that timed out may still take
 * effect, after later ones: `onLateWrite` is then called.
 */
export function addStorageTimeout(
  storage: KeyValueStorage,
  clock: Clock,
  onLateWrite: () => void,
): KeyValueStorage {
  function limitCall<Result>(call: Promise<Result>): Promise<Result> {
    return rejectAfterTimeout(call, {
      clock,
      timeoutMs: STORAGE_TIMEOUT_MS,
      operation: 'The storage call',
    });
  }

  function limitWrite(write: Promise<void>): Promise<void> {
    return limitCall(write).catch(cause => {
      // A write that has itself rejected calls only the second handler.
      write.then(onLateWrite, () => {});
      throw cause;
    });
  }

  return {
    getItem: key => limitCall(storage.getItem(key)),
    getMany: keys => limitCall(storage.getMany(keys)),
    getAllKeys: () => limitCall(storage.getAllKeys()),
    setItem: (key, value) => limitWrite(storage.setItem(key, value)),
    setMany: entries => limitWrite(storage.setMany(entries)),
    removeItem: key => limitWrite(storage.removeItem(key)),
    removeMany: keys => limitWrite(storage.removeMany(keys)),
  };
}

import type { AudioBackend } from '../../src/audio/audioPlatform';
import type { KeyValueStorage } from '../../src/storage/keyValueStorage';

/** Read at each call, so a test can clear a fault and watch the app recover. */
export interface Faults {
  isStorageFull: boolean;
  isStorageUnreadable: boolean;
  isAudioFailing: boolean;
  isSampleLoadingFailing: boolean;
}

/** Makes `call` reject with `message` while `isActive()`. */
function addFault<Parameters extends unknown[], Result>(
  isActive: () => boolean,
  message: string,
  call: (...parameters: Parameters) => Promise<Result>,
): typeof call {
  return (...parameters) =>
    isActive() ? Promise.reject(new Error(message)) : call(...parameters);
}

export function addStorageFaults(
  storage: KeyValueStorage,
  faults: Faults,
): KeyValueStorage {
  const read = [() => faults.isStorageUnreadable, 'disk I/O error'] as const;
  const write = [
    () => faults.isStorageFull,
    'database or disk is full',
  ] as const;
  return {
    getItem: addFault(...read, storage.getItem),
    getMany: addFault(...read, storage.getMany),
    getAllKeys: addFault(...read, storage.getAllKeys),
    setItem: addFault(...write, storage.setItem),
    setMany: addFault(...write, storage.setMany),
    removeItem: storage.removeItem,
    removeMany: storage.removeMany,
  };
}

export function addAudioFaults(
  backend: AudioBackend,
  faults: Faults,
): AudioBackend {
  return {
    ...backend,
    createContext() {
      const context = backend.createContext();
      context.resume = addFault(
        () => faults.isAudioFailing,
        'The audio driver failed to start.',
        context.resume.bind(context),
      );
      return context;
    },
    decodeSample: addFault(
      () => faults.isSampleLoadingFailing,
      'The sample could not be decoded.',
      backend.decodeSample,
    ),
  };
}

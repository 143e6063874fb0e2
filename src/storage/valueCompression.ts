import { deflateSync, inflateSync, strToU8 } from 'fflate';

import { decodeBase64, decodeUtf8, encodeBase64 } from '../core/encoding';
import type { KeyValueStorage } from './keyValueStorage';

/**
 * Android writes a row of any size, but reads it through a `CursorWindow` of
 * 2,097,152 bytes. The difference is left for the key and for non-ASCII names.
 */
const MAX_PLAIN_LENGTH = 2_000_000;
/** No JSON text starts with it. */
const COMPRESSED_PREFIX = 'deflate:';

function encodeValue(value: string): string {
  return value.length > MAX_PLAIN_LENGTH
    ? COMPRESSED_PREFIX +
        encodeBase64(deflateSync(strToU8(value), { level: 1 }))
    : value;
}

function decodeValue(value: string | null): string | null {
  return value?.startsWith(COMPRESSED_PREFIX)
    ? decodeUtf8(
        inflateSync(decodeBase64(value.slice(COMPRESSED_PREFIX.length))),
      )
    : value;
}

function mapValues<Value>(
  values: Record<string, Value>,
  convertValue: (value: Value) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, convertValue(value)]),
  );
}

/** Compresses each value that is too long for Android to read back. The others are stored unchanged. */
export function addValueCompression(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key).then(decodeValue),
    getMany: keys =>
      storage.getMany(keys).then(values => mapValues(values, decodeValue)),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => storage.setItem(key, encodeValue(value)),
    setMany: values => storage.setMany(mapValues(values, encodeValue)),
    removeItem: key => storage.removeItem(key),
    removeMany: keys => storage.removeMany(keys),
  };
}

import { strFromU8 } from 'fflate';

// Hermes has both, but React Native's types omit them.
declare function atob(data: string): string;
declare function btoa(data: string): string;

/** Keeps the argument list of `String.fromCharCode` far below Hermes's stack limit. */
const BYTES_PER_CALL = 8192;
const UTF8_BYTE_ORDER_MARK = /^\xef\xbb\xbf/;

/** Hermes's native `btoa` is five times faster than a JavaScript encoder. */
export function encodeBase64(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_CALL) {
    const part = bytes.subarray(offset, offset + BYTES_PER_CALL);
    parts.push(Reflect.apply(String.fromCharCode, undefined, part));
  }
  return btoa(parts.join(''));
}

export function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const characters = atob(text);
  const byteCount = characters.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) {
    bytes[index] = characters.charCodeAt(index);
  }
  return bytes;
}

/** Throws a URIError for bytes that are not UTF-8. Hermes has no TextDecoder. */
export function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(
    escape(strFromU8(bytes, true).replace(UTF8_BYTE_ORDER_MARK, '')),
  );
}

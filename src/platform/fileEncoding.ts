// Hermes has both, but React Native's types omit them.
declare function atob(data: string): string;
declare function btoa(data: string): string;

/** Keeps the argument list of `String.fromCharCode` far below Hermes's stack limit. */
const BYTES_PER_CALL = 8192;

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

/** Both platforms parse a shared path as a URL, so `#`, `%` and spaces are escaped. */
export function encodeFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function decodeFileUrl(url: string): string {
  return decodeURIComponent(url.replace(/^file:\/\//, ''));
}

/** Hermes has it, but React Native's types omit it. */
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

/** Both platforms parse a shared path as a URL, so `#`, `%` and spaces are escaped. */
export function encodeFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

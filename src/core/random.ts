const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The 32-bit FNV-1a hash of `text`. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** Combines `hash` and the integer `value` with the MurmurHash3 finalizer. */
export function combineHash(hash: number, value: number): number {
  let mixed = Math.imul(hash, FNV_PRIME) ^ Math.imul(value + 1, 0x9e3779b1);
  mixed = Math.imul(mixed ^ (mixed >>> 16), 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
  return mixed ^ (mixed >>> 16);
}

/** Maps a 32-bit hash to [0, 1). */
export function convertHashToFraction(hash: number): number {
  return (hash >>> 0) / 2 ** 32;
}

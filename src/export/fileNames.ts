import sanitize from 'sanitize-filename';

const FALLBACK_NAME = 'Beat';

/** A lone surrogate has no UTF-8 encoding, and makes `encodeURIComponent` throw. */
function replaceLoneSurrogates(text: string): string {
  return Array.from(text, codePoint =>
    /^[\uD800-\uDFFF]$/.test(codePoint) ? '_' : codePoint,
  ).join('');
}

/** A name that Windows reserves, such as "Aux", gets a prefix and stays readable. */
function replaceUnsafeText(text: string): string {
  return /^[a-z]/i.test(text) ? `_${text}` : '_';
}

/**
 * A file name without an extension. A beat's 40 code points take at most 160
 * bytes, which leaves room for any suffix within the 255-byte limit.
 */
export function sanitizeBeatName(name: string): string {
  // A leading dot would hide the file.
  const visibleName = replaceLoneSurrogates(name).trim().replace(/^\./, '_');
  return (
    sanitize(visibleName, { replacement: replaceUnsafeText }) || FALLBACK_NAME
  );
}

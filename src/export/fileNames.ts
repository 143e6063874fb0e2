import sanitize from 'sanitize-filename';

const FALLBACK_NAME = 'Beat';

/** A leading dot hides the file, and a lone surrogate has no UTF-8 encoding. */
const UNSAFE_PATTERN = /^\.|[\uD800-\uDFFF]/gu;

/** A name that Windows reserves, such as "Aux", gets a prefix and stays readable. */
function replaceUnsafeText(text: string): string {
  return /^[a-z]/i.test(text) ? `_${text}` : '_';
}

/**
 * A file name without an extension. A beat's 40 code points take at most 160
 * bytes, which leaves room for any suffix within the 255-byte limit.
 */
export function sanitizeBeatName(name: string): string {
  const safeName = sanitize(name.trim().replace(UNSAFE_PATTERN, '_'), {
    replacement: replaceUnsafeText,
  });
  return safeName || FALLBACK_NAME;
}

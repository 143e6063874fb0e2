const FALLBACK_NAME = 'Untitled';

// White space, control characters, Unicode's default-ignorable code points
// (zero-width characters, direction marks, Hangul fillers, variation selectors,
// tags) and the blank Braille pattern.
const INVISIBLE_TEXT_PATTERN =
  // eslint-disable-next-line no-control-regex
  /^[\s\0-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0000}-\u{e0fff}]*$/u;

/** True when `text` would draw nothing. */
export function isInvisibleText(text: string): boolean {
  return INVISIBLE_TEXT_PATTERN.test(text);
}

export function getVisibleName(name: string): string {
  return isInvisibleText(name) ? FALLBACK_NAME : name;
}

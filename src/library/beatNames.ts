import { MAX_NAME_LENGTH } from '../core/beat';
import { isInvisibleText } from '../core/text/visibleText';

const COPY_SUFFIX_PATTERN = / copy(?: (\d{1,9}))?$/;
// Up to 15 digits, so that the next number is an exact integer.
const DEFAULT_NAME_PATTERN = /^Beat (\d{1,15})$/;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER_PATTERN = /[\0-\x1f\u2028\u2029]+/g;
// U+200D joins the parts of an emoji and must not end a shortened name.
const TRAILING_SEPARATOR_PATTERN = /[\s\u200d]+$/;

export type NameError = 'empty' | 'tooLong';

/** Trims `input` and replaces pasted line breaks and other control characters with a space. */
export function normalizeName(input: string): string {
  return input.replace(CONTROL_CHARACTER_PATTERN, ' ').trim();
}

/** The length of the normalized name in code points. */
export function getNameLength(input: string): number {
  return [...normalizeName(input)].length;
}

export function getNameError(input: string): NameError | undefined {
  if (isInvisibleText(input)) {
    return 'empty';
  }
  return getNameLength(input) > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

/** "Beat N", where N follows the highest number in use. */
export function getDefaultName(beats: readonly { name: string }[]): string {
  const highestNumber = beats.reduce(
    (highest, { name }) =>
      Math.max(highest, Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0)),
    0,
  );
  return `Beat ${highestNumber + 1}`;
}

/** The first `maxLength` code points of `name`. */
export function truncateName(
  name: string,
  maxLength = MAX_NAME_LENGTH,
): string {
  return [...name]
    .slice(0, maxLength)
    .join('')
    .replace(TRAILING_SEPARATOR_PATTERN, '');
}

/** Shortens `name` so that the result fits `MAX_NAME_LENGTH`. */
export function appendNameSuffix(name: string, suffix: string): string {
  return truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** The next of "<name> copy", "<name> copy 2", … that is not in `usedNames`. */
export function getCopyName(
  name: string,
  usedNames: ReadonlySet<string>,
): string {
  const match = COPY_SUFFIX_PATTERN.exec(name);
  const baseName = name.slice(0, match?.index);
  let copyNumber = match ? Number(match[1] ?? 1) : 0;
  let copyName: string;
  do {
    copyNumber += 1;
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    copyName = appendNameSuffix(baseName, suffix);
  } while (usedNames.has(copyName));
  return copyName;
}

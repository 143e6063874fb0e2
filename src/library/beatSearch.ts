const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Characters that have a plain form but no Unicode decomposition. */
const PLAIN_FORMS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const PLAIN_FORM_PATTERN = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Hermes, normalize() calls into the platform, which is slow for a long list.
  if (PRINTABLE_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(PLAIN_FORM_PATTERN, match => PLAIN_FORMS[match] ?? match);
}

/**
 * The beats whose name contains every word of `query`, ignoring case and
 * accents: exact matches, then prefix matches, then the rest, each in the order
 * of `beats`.
 */
export function searchBeats<Named extends { name: string }>(
  beats: readonly Named[],
  query: string,
): readonly Named[] {
  const words = foldText(query).match(/\S+/g);
  if (words === null) {
    return beats;
  }
  const phrase = words.join(' ');
  const exactMatches: Named[] = [];
  const prefixMatches: Named[] = [];
  const otherMatches: Named[] = [];
  beats.forEach(beat => {
    const name = foldText(beat.name);
    if (name.startsWith(phrase)) {
      (name === phrase ? exactMatches : prefixMatches).push(beat);
    } else if (words.every(word => name.includes(word))) {
      otherMatches.push(beat);
    }
  });
  return exactMatches.concat(prefixMatches, otherMatches);
}

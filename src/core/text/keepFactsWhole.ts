const SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Lets a list such as "76 BPM · Lo-Fi" wrap only after a dot. Text without a dot is unchanged. */
export function keepFactsWhole(text: string): string {
  const facts = text.split(SEPARATOR);
  return facts.length === 1
    ? text
    : facts
        .map(fact =>
          fact.replace(/ /g, NO_BREAK_SPACE).replace(/-/g, `-${WORD_JOINER}`),
        )
        .join(`${NO_BREAK_SPACE}· `);
}

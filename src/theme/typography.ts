import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names in assets/fonts. */
const FONTS = {
  serif: 'CMUSerif-Roman',
  sentence: 'Spectral-Regular',
  mono: 'IBMPlexMono-Regular',
};

/** The advance of the labels' monospace font, in ems. */
export const GLYPH_ADVANCE = 0.6;

/** The largest system text scale for text in a fixed layout. */
export const MAX_FONT_SCALE = 1.3;
/** The largest system text scale for sentences, which wrap. */
export const MAX_SENTENCE_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONTS.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  action: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.sentence, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.sentence, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  smallLabel: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** At 130 % text, this keeps a label within 11 % of its normal width. */
const LETTER_SPACING_PER_SCALE = -4;

/** A label's letters move closer together as the system's text grows. */
export function getLetterSpacing(
  variant: 'label' | 'smallLabel',
  fontScale: number,
): number {
  return (
    TYPOGRAPHY[variant].letterSpacing +
    LETTER_SPACING_PER_SCALE * Math.max(0, fontScale - 1)
  );
}

/**
 * The `fontSize` of a `smallLabel` that grows with the system's text only as
 * far as `characterCount` characters fit in `width`.
 */
export function getFittingLabelSize(
  width: number,
  characterCount: number,
  fontScale: number,
): number {
  const { fontSize } = TYPOGRAPHY.smallLabel;
  const letterSpacing = getLetterSpacing('smallLabel', fontScale);
  const fittingSize = (width / characterCount - letterSpacing) / GLYPH_ADVANCE;
  return Math.min(fontSize, Math.max(fontSize, fittingSize) / fontScale);
}

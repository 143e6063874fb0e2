import { type SkFont, useFont } from '@shopify/react-native-skia';

import { TYPOGRAPHY, useFontScale } from '../theme';

const LABEL_FONT = require('../../assets/fonts/IBMPlexMono-Regular.ttf');

/** The advance of IBM Plex Mono, in ems. */
export const GLYPH_ADVANCE = 0.6;

/** The `smallLabel` font for a Skia canvas; null while it loads. */
export function useLabelFont(): SkFont | null {
  return useFont(LABEL_FONT, TYPOGRAPHY.smallLabel.fontSize * useFontScale());
}

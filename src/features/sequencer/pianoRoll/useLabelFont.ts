import { type SkFont, useFont } from '@shopify/react-native-skia';

import { TYPOGRAPHY, useFontScale } from '../../../theme';

const FONT_FILE = require('../../../../assets/fonts/IBMPlexMono-Regular.ttf');

export interface LabelFont {
  /** Null while it loads. */
  font: SkFont | null;
  fontSize: number;
}

/** Each mount reads the file again, so call it above the surface, which remounts with each section. */
export function useLabelFont(): LabelFont {
  const fontSize = TYPOGRAPHY.smallLabel.fontSize * useFontScale();
  return { font: useFont(FONT_FILE, fontSize), fontSize };
}

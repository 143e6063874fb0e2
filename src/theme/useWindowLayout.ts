import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const SHORT_HEIGHT_LIMIT = 700;
const MIN_TALL_HEIGHT = 1000;
const MIN_WIDE_WIDTH = 600;
// These two are at normal text size.
const NARROW_WIDTH_LIMIT = 360;
const MIN_REGULAR_WIDTH = 390;

interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A small phone in portrait, or any phone in landscape. */
  isShort: boolean;
  /** A tablet in portrait. */
  isTall: boolean;
  /** A small phone in portrait, or any `isNarrow` window. */
  hasLimitedWidth: boolean;
  /** A phone in portrait with large text, where width is scarce. */
  isNarrow: boolean;
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape, where height is scarce. */
  isCompact: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const textWidth = width / Math.min(fontScale, MAX_FONT_SCALE);
  return {
    width,
    height,
    isLandscape: width > height,
    isShort: height < SHORT_HEIGHT_LIMIT,
    isTall: height >= MIN_TALL_HEIGHT,
    hasLimitedWidth: textWidth < MIN_REGULAR_WIDTH,
    isNarrow: textWidth < NARROW_WIDTH_LIMIT,
    isWide: width >= MIN_WIDE_WIDTH,
    isCompact: width > height && height < SHORT_HEIGHT_LIMIT,
  };
}

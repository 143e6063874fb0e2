import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

const SHORT_HEIGHT_LIMIT = 700;
const MIN_WIDE_WIDTH = 600;
/** At normal text size. */
const NARROW_WIDTH_LIMIT = 360;

interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A small phone in portrait, or any phone in landscape. */
  isShort: boolean;
  /** A phone in portrait with large text, where width is scarce. */
  isNarrow: boolean;
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape, where height is scarce. */
  isCompact: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isShort: height < SHORT_HEIGHT_LIMIT,
    isNarrow: width < NARROW_WIDTH_LIMIT * Math.min(fontScale, MAX_FONT_SCALE),
    isWide: width >= MIN_WIDE_WIDTH,
    isCompact: width > height && height < SHORT_HEIGHT_LIMIT,
  };
}

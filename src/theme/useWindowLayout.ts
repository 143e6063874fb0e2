import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT_LIMIT = 700;
const MIN_WIDE_WIDTH = 600;

interface WindowLayout {
  width: number;
  height: number;
  isLandscape: boolean;
  /** A small phone in portrait, or any phone in landscape. */
  isShort: boolean;
  /** A tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape, where height is scarce. */
  isCompact: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isShort: height < SHORT_HEIGHT_LIMIT,
    isWide: width >= MIN_WIDE_WIDTH,
    isCompact: width > height && height < SHORT_HEIGHT_LIMIT,
  };
}

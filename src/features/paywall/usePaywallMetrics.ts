import { useWindowDimensions } from 'react-native';

import { TOUCH_TARGET } from '../../theme';

const REGULAR_MIN_HEIGHT = 780;
const SPACIOUS_MIN_HEIGHT = 1050;

const COMPACT_METRICS = {
  thumbnailSize: 48,
  titleVariant: 'heading',
  benefitHeight: 22,
  planHeight: TOUCH_TARGET,
  priceDirection: 'row',
  gap: 12,
} as const;

const REGULAR_METRICS = {
  thumbnailSize: 76,
  titleVariant: 'title',
  benefitHeight: 30,
  planHeight: 60,
  priceDirection: 'column',
  gap: 20,
} as const;

const SPACIOUS_METRICS = {
  thumbnailSize: 116,
  titleVariant: 'display',
  benefitHeight: 40,
  planHeight: 76,
  priceDirection: 'column',
  gap: 40,
} as const;

/** The largest sizes with which the plans and the Buy button fit without scrolling. */
export function usePaywallMetrics() {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(1, fontScale);
  if (scaledHeight >= SPACIOUS_MIN_HEIGHT) {
    return SPACIOUS_METRICS;
  }
  return scaledHeight >= REGULAR_MIN_HEIGHT ? REGULAR_METRICS : COMPACT_METRICS;
}

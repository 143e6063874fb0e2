import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SCROLL_EVENT_INTERVAL_MS } from '../theme';

/** Less hidden content than this is only padding or a closing rule. */
const MIN_HIDDEN_HEIGHT = 22;

type ScrollHandlers = Pick<
  ScrollViewProps,
  'onLayout' | 'onContentSizeChange' | 'onScroll'
>;

/** Measures the vertical scroll view that receives `scrollProps`, which also call `handlers`. */
export function useScrollOverflow(handlers: ScrollHandlers = {}) {
  const metricsRef = useRef({ viewportHeight: 0, contentHeight: 0, offset: 0 });
  const [isScrollable, setIsScrollable] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { viewportHeight, contentHeight, offset } = metricsRef.current;
    const overflow = viewportHeight > 0 ? contentHeight - viewportHeight : 0;
    setIsScrollable(overflow > 1);
    setHasMoreBelow(overflow - Math.max(0, offset) > MIN_HIDDEN_HEIGHT);
  }

  const scrollProps = {
    onLayout(event) {
      handlers.onLayout?.(event);
      updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
    },
    onContentSizeChange(contentWidth, contentHeight) {
      handlers.onContentSizeChange?.(contentWidth, contentHeight);
      updateMetrics({ contentHeight });
    },
    onScroll(event) {
      handlers.onScroll?.(event);
      updateMetrics({ offset: event.nativeEvent.contentOffset.y });
    },
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
  } satisfies ScrollViewProps;
  return { scrollProps, isScrollable, hasMoreBelow };
}

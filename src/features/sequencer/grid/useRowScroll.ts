import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useElementSize } from '../../../components/useElementSize';
import { useStableCallback } from '../../../components/useStableCallback';
import { useApplication } from '../../../context/ApplicationContext';
import { SCROLL_EVENT_INTERVAL_MS } from '../../../theme';

/** A scroll view that moves reports its offset more often than this. */
const SCROLL_TIMEOUT_MS = 80;

/**
 * Props for a scroll view, which center the row at `rowTop` when it is out of
 * view. A partly visible row stays in position, because a finger may be on it.
 * `rowTop` is undefined for a row outside the scroll view.
 */
export function useRowScroll(rowTop: number | undefined, rowHeight: number) {
  const { clock } = useApplication();
  const ref = useRef<ScrollView>(null);
  const lastScrollRef = useRef({ offset: 0, timeMs: -Infinity });
  const [{ height }, onLayout] = useElementSize();

  // Shows that more rows follow.
  useEffect(() => {
    if (height > 0) {
      ref.current?.flashScrollIndicators();
    }
  }, [height]);

  useEffect(() => {
    if (rowTop === undefined || height === 0) {
      return;
    }
    const top = rowTop - lastScrollRef.current.offset;
    if (top >= height || top <= -rowHeight) {
      const rowCountAbove = Math.floor(height / rowHeight / 2);
      const y = Math.max(0, rowTop - rowCountAbove * rowHeight);
      ref.current?.scrollTo({ y, animated: false });
    }
  }, [rowTop, rowHeight, height]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const offset = nativeEvent.contentOffset.y;
    if (offset !== lastScrollRef.current.offset) {
      lastScrollRef.current = { offset, timeMs: clock.getMonotonicTimeMs() };
    }
  };
  const isScrolling = useStableCallback(
    () =>
      clock.getMonotonicTimeMs() - lastScrollRef.current.timeMs <
      SCROLL_TIMEOUT_MS,
  );

  return {
    scrollProps: {
      ref,
      onLayout,
      onScroll,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    },
    isScrolling,
  };
}

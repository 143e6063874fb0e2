import { useEffect, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { useElementSize } from '../../components/useElementSize';

const FRAME_MS = 16;

/**
 * Props for a scroll view, which center the row at `rowIndex` when it is out of
 * view. A partly visible row stays in position, because a finger may be on it.
 * `rowIndex` is -1 for a row outside the scroll view.
 */
export function useScrollToRow(rowIndex: number, rowHeight: number) {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [{ height }, onLayout] = useElementSize();

  // Shows that more rows follow.
  useEffect(() => {
    if (height > 0) {
      ref.current?.flashScrollIndicators();
    }
  }, [height]);

  useEffect(() => {
    if (rowIndex === -1 || height === 0) {
      return;
    }
    const top = rowIndex * rowHeight - offsetRef.current;
    if (top >= height || top <= -rowHeight) {
      const rowCountAbove = Math.floor(height / rowHeight / 2);
      const y = Math.max(0, rowIndex - rowCountAbove) * rowHeight;
      ref.current?.scrollTo({ y, animated: false });
    }
  }, [rowIndex, rowHeight, height]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
  };

  return { ref, onLayout, onScroll, scrollEventThrottle: FRAME_MS };
}

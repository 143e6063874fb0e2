import { type ReactNode, useEffect, useRef } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SCROLL_EVENT_INTERVAL_MS,
  useColors,
} from '../theme';
import { useElementSize } from './useElementSize';
import { useStableCallback } from './useStableCallback';

/** When the items overflow, the last visible one is cut in half, which shows that they scroll. */
function getItemWidth(viewportWidth: number, itemCount: number): number {
  const fittingCount = viewportWidth / EDITOR_TOUCH_TARGET;
  return fittingCount < 2 || fittingCount >= itemCount - 0.25
    ? EDITOR_TOUCH_TARGET
    : viewportWidth / (Math.floor(fittingCount - 0.5) + 0.5);
}

interface ScrollingRowProps {
  itemCount: number;
  /** This item is scrolled into view. */
  selectedIndex?: number;
  renderItems(itemWidth: number): ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A row of equally wide touch targets, which scrolls when they do not fit. */
export function ScrollingRow({
  itemCount,
  selectedIndex,
  renderItems,
  style,
}: ScrollingRowProps) {
  const backgroundColor = useColors().border;
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [{ width }, onLayout] = useElementSize();
  const itemWidth = getItemWidth(width, itemCount);

  // An item that is mostly visible stays in position, because a finger may be on it.
  const showSelectedItem = useStableCallback(() => {
    if (selectedIndex === undefined || width === 0) {
      return;
    }
    const centerX = (selectedIndex + 0.5) * itemWidth;
    const visibleX = centerX - offsetRef.current;
    if (visibleX < 1 || visibleX > width - 1) {
      scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) });
    }
  });
  useEffect(showSelectedItem, [showSelectedItem, selectedIndex, width]);

  return (
    <View style={style}>
      <ScrollView
        horizontal
        ref={scrollRef}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onLayout={onLayout}
        onContentSizeChange={showSelectedItem}
        onScroll={event =>
          (offsetRef.current = event.nativeEvent.contentOffset.x)
        }
      >
        {renderItems(itemWidth)}
      </ScrollView>
      {itemWidth !== EDITOR_TOUCH_TARGET && (
        <View style={[styles.cutEdge, { backgroundColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cutEdge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: HAIRLINE,
  },
});

import { useCallback, useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { ScrollView } from 'react-native-gesture-handler';
import {
  type FrameInfo,
  scrollTo,
  type SharedValue,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { clamp } from '../../core/math';
import { ROW_HEIGHT } from './PartRow';
import type { PartDrag } from './usePartDrag';

const MAX_SCROLL_DP_PER_MS = 0.6;
/** A dragged row this close to an edge starts the scroll. */
const EDGE_DISTANCE = ROW_HEIGHT / 2;
/** The next part does not scroll the list for this long after a touch or a scroll. */
const INTERACTION_TIMEOUT_MS = 3000;

/** From −1 (up) to 1 (down), for a row at `rowTop` in the viewport. Only the edge that it moved towards counts. */
function getScrollSpeedRatio(
  rowTop: number,
  translationY: number,
  viewportHeight: number,
): number {
  'worklet';
  return translationY < 0
    ? clamp((rowTop - EDGE_DISTANCE) / ROW_HEIGHT, { min: -1, max: 0 })
    : clamp(
        (rowTop + ROW_HEIGHT + EDGE_DISTANCE - viewportHeight) / ROW_HEIGHT,
        { min: 0, max: 1 },
      );
}

/** Props for the list's scroll view, which scroll with a row dragged to an edge and keep the playing row in view. */
export function usePartScroll(
  drag: SharedValue<PartDrag | undefined>,
  rowCount: number,
) {
  const { clock, engine } = useApplication();
  const ref = useAnimatedRef<ScrollView>();
  const scrollY = useSharedValue(0);
  const interactionTimeRef = useRef(-Infinity);
  const [{ height }, onLayout] = useElementSize();

  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const current = drag.get();
      if (current === undefined) {
        return;
      }
      const { fromIndex, translationY, scrollDistance } = current;
      const startY = scrollY.get() - scrollDistance;
      const rowTop = fromIndex * ROW_HEIGHT + translationY - startY;
      const speed =
        getScrollSpeedRatio(rowTop, translationY, height) *
        MAX_SCROLL_DP_PER_MS;
      const y = clamp(scrollY.get() + speed * (timeSincePreviousFrame ?? 0), {
        min: 0,
        max: Math.max(0, rowCount * ROW_HEIGHT - height),
      });
      if (y !== scrollY.get()) {
        scrollY.set(y);
        drag.set({ ...current, scrollDistance: y - startY });
        scrollTo(ref, 0, y, false);
      }
    },
    [drag, height, ref, rowCount, scrollY],
  );
  const { setActive } = useFrameCallback(scrollAtEdge, false);
  useAnimatedReaction(
    () => drag.get() !== undefined,
    (isDragging, wasDragging) => {
      if (isDragging !== wasDragging) {
        scheduleOnRN(setActive, isDragging);
      }
    },
  );

  useEffect(
    () =>
      engine.transport.store.subscribe(({ partIndex }, previous) => {
        if (partIndex === undefined || partIndex === previous.partIndex) {
          return;
        }
        const idleMs = clock.getMonotonicTimeMs() - interactionTimeRef.current;
        const isStarting = previous.partIndex === undefined;
        const canScroll =
          (isStarting || idleMs > INTERACTION_TIMEOUT_MS) &&
          drag.get() === undefined;
        const rowTop = partIndex * ROW_HEIGHT - scrollY.get();
        if (canScroll && (rowTop < 0 || rowTop + ROW_HEIGHT > height)) {
          ref.current?.scrollTo({ y: Math.max(0, partIndex - 1) * ROW_HEIGHT });
        }
      }),
    [clock, drag, engine, height, ref, scrollY],
  );

  function recordInteraction() {
    interactionTimeRef.current = clock.getMonotonicTimeMs();
  }

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    recordInteraction();
    // During a drag, the events lag behind the offset that scrollAtEdge set.
    if (drag.get() === undefined) {
      scrollY.set(nativeEvent.contentOffset.y);
    }
  };

  return {
    ref,
    onLayout,
    onScroll,
    onTouchStart: recordInteraction,
  };
}

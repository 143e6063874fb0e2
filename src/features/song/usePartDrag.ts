import { usePanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../components/useStableCallback';
import { clamp } from '../../core/math';
import { MOTION } from '../../theme';

/** Less than a scroll needs, so that the handle wins over the list. */
const ACTIVATION_OFFSET: [number, number] = [-2, 2];

/** The row that a finger holds, which all rows of the list share. */
export interface PartDrag {
  fromIndex: number;
  translationY: number;
  /** How far the list has scrolled since the drag began. */
  scrollDistance: number;
}

interface PartDragOptions {
  drag: SharedValue<PartDrag | undefined>;
  index: number;
  rowCount: number;
  rowHeight: number;
  onMove(fromIndex: number, toIndex: number): void;
}

/** How far the held row is from its position in the list, whose ends it cannot pass. */
function getDragOffset(
  { fromIndex, translationY, scrollDistance }: PartDrag,
  rowCount: number,
  rowHeight: number,
): number {
  'worklet';
  return clamp(translationY + scrollDistance, {
    min: -fromIndex * rowHeight,
    max: (rowCount - 1 - fromIndex) * rowHeight,
  });
}

/** The gesture of one row's handle, and the style that moves the row with it or out of its way. */
export function usePartDrag({
  drag,
  index,
  rowCount,
  rowHeight,
  onMove,
}: PartDragOptions) {
  // The offsets stay until the list has rendered its new order.
  const finishDrag = useStableCallback((toIndex: number) => {
    onMove(index, toIndex);
    drag.set(undefined);
  });

  const gesture = usePanGesture({
    activeOffsetY: ACTIVATION_OFFSET,
    onUpdate: ({ translationY }) => {
      'worklet';
      const current = drag.get() ?? { fromIndex: index, scrollDistance: 0 };
      // A second finger on another handle is ignored.
      if (current.fromIndex === index) {
        drag.set({ ...current, translationY });
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      const current = drag.get();
      if (current?.fromIndex === index) {
        const offsetY = canceled
          ? 0
          : getDragOffset(current, rowCount, rowHeight);
        scheduleOnRN(finishDrag, index + Math.round(offsetY / rowHeight));
      }
    },
  });

  /** −1 or 1 while the held row has passed this one. */
  const displacement = useDerivedValue(() => {
    const current = drag.get();
    if (current === undefined) {
      return 0;
    }
    const offsetY = getDragOffset(current, rowCount, rowHeight);
    const toIndex = current.fromIndex + Math.round(offsetY / rowHeight);
    if (index > current.fromIndex && index <= toIndex) {
      return -1;
    }
    return index < current.fromIndex && index >= toIndex ? 1 : 0;
  });
  const displacementY = useDerivedValue(() =>
    withTiming(displacement.get() * rowHeight, MOTION.fast),
  );

  const rowStyle = useAnimatedStyle(() => {
    const current = drag.get();
    const isHeld = current?.fromIndex === index;
    const translateY = isHeld
      ? getDragOffset(current, rowCount, rowHeight)
      : displacementY.get();
    return {
      zIndex: isHeld ? 1 : 0,
      transform: [{ translateY: current ? translateY : 0 }],
    };
  });
  return { gesture, rowStyle };
}

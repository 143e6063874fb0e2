import { useEffect, useRef, useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../core/math';
import { createUndoGroup } from '../editor/beatEditor';
import { type Adjustable, getAdjustableProps } from './adjustable';
import { useStableCallback } from './useStableCallback';

/** Android's scroll threshold, so that a scroll starting on a slider leaves it alone. */
const HORIZONTAL_ACTIVATION_OFFSET: [number, number] = [-8, 8];
const VERTICAL_ACTIVATION_OFFSET: [number, number] = [-4, 4];
const FRACTION_RANGE = { min: 0, max: 1 };
const SCREEN_READER_INCREMENT_COUNT = 20;

interface ValueDragOptions extends Adjustable {
  /** The distance between the values that a drag can reach; default 1. */
  increment?: number;
  /**
   * A horizontal control jumps to the touch. A vertical one moves relative to
   * its value, so that touching a fader never changes its level.
   */
  orientation: 'horizontal' | 'vertical';
  /** The drag distance that spans `range`. */
  trackLength: number;
  /** The distance from the view's left edge to the start of a horizontal track. */
  trackInset?: number;
}

/**
 * Drags an integer value on the UI thread. Pass `gesture` to a GestureDetector,
 * spread `accessibilityProps` on its view and draw from `fraction` (0 to 1).
 */
export function useValueDrag(options: ValueDragOptions) {
  const {
    value,
    orientation,
    trackLength,
    trackInset = 0,
    increment = 1,
  } = options;
  const { min, max } = options.range;
  const isHorizontal = orientation === 'horizontal';
  const valueFraction = (value - min) / (max - min);
  const fraction = useSharedValue(valueFraction);
  const startFraction = useSharedValue(0);
  const draggedValue = useSharedValue(value);
  const groupRef = useRef(createUndoGroup());
  // An object, so that a tap, which starts and ends in one render, is also a change.
  const [drag, setDrag] = useState({ isActive: false });

  // This also returns the thumb to `value` after a refused change.
  useEffect(() => {
    if (!drag.isActive) {
      fraction.set(valueFraction);
      draggedValue.set(value);
    }
  }, [drag, value, valueFraction, fraction, draggedValue]);

  const handleStart = useStableCallback(() => {
    groupRef.current = createUndoGroup();
    setDrag({ isActive: true });
  });
  const handleChange = useStableCallback((nextValue: number) =>
    options.onChange(nextValue, groupRef.current),
  );
  const handleEnd = useStableCallback((lastValue: number) => {
    setDrag({ isActive: false });
    options.onChangeEnd?.(lastValue);
  });

  function moveThumb(nextFraction: number) {
    'worklet';
    const clampedFraction = clamp(nextFraction, FRACTION_RANGE);
    const nextValue =
      min + increment * Math.round((clampedFraction * (max - min)) / increment);
    fraction.set(clampedFraction);
    if (nextValue !== draggedValue.get()) {
      draggedValue.set(nextValue);
      scheduleOnRN(handleChange, nextValue);
    }
  }

  const pan = usePanGesture({
    enabled: trackLength > 0,
    activeOffsetX: isHorizontal ? HORIZONTAL_ACTIVATION_OFFSET : undefined,
    activeOffsetY: isHorizontal ? undefined : VERTICAL_ACTIVATION_OFFSET,
    onActivate: () => {
      'worklet';
      startFraction.set(fraction.get());
      scheduleOnRN(handleStart);
    },
    onUpdate: ({ x, translationY }) => {
      'worklet';
      moveThumb(
        isHorizontal
          ? (x - trackInset) / trackLength
          : startFraction.get() - translationY / trackLength,
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(handleEnd, draggedValue.get());
    },
  });
  const tap = useTapGesture({
    enabled: isHorizontal && trackLength > 0,
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(handleStart);
      moveThumb((x - trackInset) / trackLength);
      scheduleOnRN(handleEnd, draggedValue.get());
    },
  });

  const incrementsPerSwipe = Math.round(
    (max - min) / increment / SCREEN_READER_INCREMENT_COUNT,
  );
  return {
    gesture: useCompetingGestures(pan, tap),
    fraction,
    accessibilityProps: getAdjustableProps(
      options,
      increment * Math.max(1, incrementsPerSwipe),
    ),
  };
}

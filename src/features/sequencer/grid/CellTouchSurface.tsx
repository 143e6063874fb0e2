import { useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';

import { useStableCallback } from '../../../components/useStableCallback';
import { useApplication } from '../../../context/ApplicationContext';
import type { ReadonlyStore } from '../../../core/readonlyStore';
import { useColors } from '../../../theme';
import type { CellActions, StepPosition } from '../useCellActions';
import { MAX_TAP_DISTANCE, useTouchTracker } from '../useTouchTracker';
import { createCellTouchTracker } from './cellTouchTracker';
import type { Point, Rect } from './gridGeometry';

const PAINT_OFFSET: [number, number] = [-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE];

interface CellTouchSurfaceProps extends PropsWithChildren {
  actions: CellActions;
  findPosition(point: Point, rowStart?: Point): StepPosition | undefined;
  getCellRect(position: StepPosition): Rect;
  isInScrollView?: boolean;
  testID: string;
}

function PressedCells({
  store,
  getCellRect,
}: Pick<CellTouchSurfaceProps, 'getCellRect'> & {
  store: ReadonlyStore<StepPosition[]>;
}) {
  const backgroundColor = useColors().textSecondary;
  return useStore(store).map((position, index) => {
    const { x: left, y: top, width, height } = getCellRect(position);
    return (
      <View
        key={index}
        style={[styles.press, { left, top, width, height, backgroundColor }]}
      />
    );
  });
}

/** One gesture for all the cells of `children`, so that each finger counts. */
export function CellTouchSurface({
  actions,
  getCellRect,
  isInScrollView,
  testID,
  children,
  ...props
}: CellTouchSurfaceProps) {
  const { clock } = useApplication();
  // A store, so that a press does not render the gestures.
  const [pressStore] = useState(() => createStore<StepPosition[]>(() => []));
  const findPosition = useStableCallback(props.findPosition);
  const [tracker] = useState(() =>
    createCellTouchTracker({
      clock,
      actions,
      findPosition,
      onPressChange: positions => pressStore.setState(positions, true),
    }),
  );
  // A second finger can leave the tab or remove this surface, which then gets no touch end.
  useFocusEffect(useCallback(() => tracker.cancelAllTouches, [tracker]));
  const gesture = useSimultaneousGestures(
    useTouchTracker(tracker, isInScrollView),
    // Once active, it keeps the scroll view from taking a finger that paints.
    usePanGesture({ activeOffsetX: PAINT_OFFSET }),
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isInScrollView ? 'pan-y' : 'none'}
    >
      <View testID={testID} collapsable={false} tabIndex={-1}>
        {children}
        <PressedCells store={pressStore} getCellRect={getCellRect} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  press: { position: 'absolute', opacity: 0.5, pointerEvents: 'none' },
});

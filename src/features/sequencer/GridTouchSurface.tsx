import { type PropsWithChildren, useRef, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';

import { useColors } from '../../theme';
import {
  findGridPosition,
  getCellRect,
  type GridGeometry,
  type GridPosition,
} from './gridGeometry';
import { LONG_PRESS_DELAY_MS } from './useCellActions';

/** A finger that moves further, in density-independent pixels, is swiping. */
const MAX_TAP_DISTANCE = 10;

interface Press {
  position: GridPosition;
  pageX: number;
  pageY: number;
}

interface GridTouchSurfaceProps extends PropsWithChildren {
  geometry: GridGeometry;
  rowCount: number;
  onTap(position: GridPosition): void;
  onLongPress(position: GridPosition): void;
  testID: string;
}

/**
 * One touch target for all cells. A Pressable, unlike a tap gesture, also
 * ignores the touch that stops a scroll view's momentum.
 */
export function GridTouchSurface({
  geometry,
  rowCount,
  onTap,
  onLongPress,
  testID,
  children,
}: GridTouchSurfaceProps) {
  const colors = useColors();
  const pressRef = useRef<Press>(undefined);
  const [pressedPosition, setPressedPosition] = useState<GridPosition>();

  function startPress({ nativeEvent }: GestureResponderEvent) {
    const { locationX: x, locationY: y, pageX, pageY } = nativeEvent;
    const position = findGridPosition(geometry, rowCount, { x, y });
    pressRef.current = position && { position, pageX, pageY };
    setPressedPosition(position);
  }

  function cancelIfSwiping({ nativeEvent }: GestureResponderEvent) {
    const press = pressRef.current;
    if (
      press !== undefined &&
      Math.hypot(
        nativeEvent.pageX - press.pageX,
        nativeEvent.pageY - press.pageY,
      ) > MAX_TAP_DISTANCE
    ) {
      pressRef.current = undefined;
      setPressedPosition(undefined);
    }
  }

  function finishPress(handler: (position: GridPosition) => void) {
    const press = pressRef.current;
    pressRef.current = undefined;
    if (press !== undefined) {
      handler(press.position);
    }
  }

  const pressedRect = pressedPosition && getCellRect(geometry, pressedPosition);
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      testID={testID}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPressIn={startPress}
      onPressMove={cancelIfSwiping}
      onPressOut={() => setPressedPosition(undefined)}
      onPress={() => finishPress(onTap)}
      onLongPress={() => finishPress(onLongPress)}
    >
      <View style={styles.content}>
        {children}
        {pressedRect && (
          <View
            style={[
              styles.highlight,
              {
                left: pressedRect.x,
                top: pressedRect.y,
                width: pressedRect.width,
                height: pressedRect.height,
                backgroundColor: colors.textSecondary,
              },
            ]}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Touch locations are relative to the touched view, so that must be the Pressable.
  content: { pointerEvents: 'none' },
  highlight: { position: 'absolute', opacity: 0.5 },
});

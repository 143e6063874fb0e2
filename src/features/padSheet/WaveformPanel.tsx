import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { type PropsWithChildren, useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createPaint } from '../../components/createPaint';
import type { Size } from '../../components/useElementSize';
import { PAGE_MARGIN, SPACING, useColors, useWindowLayout } from '../../theme';
import { drawWaveformBars } from '../pads/waveformBars';

const HEIGHTS = { regular: 132, short: 104, compact: 72 };
const BAR_PITCH = 3;

export function getBarCount(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

interface WaveformPanelProps extends PropsWithChildren {
  size: Size;
  onLayout: ViewProps['onLayout'];
  /** From 0 to 1, spread over the width. */
  barHeights: readonly number[];
}

/** A waveform inside the page margins. Children are drawn over it. */
export function WaveformPanel({
  size,
  onLayout,
  barHeights,
  children,
}: WaveformPanelProps) {
  const colors = useColors();
  const { isCompact, isShort } = useWindowLayout();
  const height = HEIGHTS[isCompact ? 'compact' : isShort ? 'short' : 'regular'];
  const picture = useMemo(() => {
    const area = {
      x: 0,
      y: SPACING.sm,
      width: size.width,
      height: size.height - 2 * SPACING.sm,
    };
    const paint = createPaint(colors.foreground);
    return createPicture(canvas =>
      drawWaveformBars(canvas, area, barHeights, paint),
    );
  }, [size, barHeights, colors]);
  return (
    <View
      testID="waveform"
      onLayout={onLayout}
      style={[styles.panel, { height, backgroundColor: colors.surface }]}
    >
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginHorizontal: PAGE_MARGIN,
    marginTop: SPACING.sm,
    overflow: 'hidden',
  },
  canvas: { flex: 1, pointerEvents: 'none' },
});

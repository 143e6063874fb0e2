import {
  Canvas,
  createPicture,
  Group,
  Picture,
  Rect,
  Skia,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createPaint } from '../../components/createPaint';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useSection } from '../../context/useSection';
import { STEPS_PER_BAR, STEPS_PER_QUARTER_NOTE, TICKS_PER_STEP } from '../../core/ticks';
import { HAIRLINE, useColors } from '../../theme';
import { CountInDisplay } from './CountInDisplay';
import { usePlayhead } from './usePlayhead';

const HEIGHT = 26;
const BASELINE_Y = 21;
const PROGRESS_THICKNESS = 2;
const MARKER_WIDTH = 3;
const MARKER_HEIGHT = 8;

function getTickHeight(stepIndex: number): number {
  if (stepIndex % STEPS_PER_BAR === 0) {
    return 18;
  }
  return stepIndex % STEPS_PER_QUARTER_NOTE === 0 ? 12 : 6;
}

function createTickPicture(width: number, stepCount: number, color: string) {
  return createPicture(canvas => {
    const paint = createPaint(color);
    canvas.drawRect(Skia.XYWHRect(0, BASELINE_Y, width, HAIRLINE), paint);
    for (let index = 0; index < stepCount; index += 1) {
      const x = Math.round((index * width) / stepCount);
      const height = getTickHeight(index);
      canvas.drawRect(
        Skia.XYWHRect(x, BASELINE_Y - height, HAIRLINE, height),
        paint,
      );
    }
  });
}

function LoopScale({ width }: { width: number }) {
  const { recorder } = useApplication();
  const { border, foreground, recording } = useColors();
  const stepCount = useSection(section => section.bars * STEPS_PER_BAR);
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const playhead = usePlayhead();

  const [pendingTicks, elapsedTicks] = useMemo(
    () =>
      [
        createTickPicture(width, stepCount, border),
        createTickPicture(width, stepCount, foreground),
      ] as const,
    [width, stepCount, border, foreground],
  );
  const playheadX = useDerivedValue(() => (playhead.get() / TICKS_PER_STEP / stepCount) * width);
  const elapsedRect = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: Math.max(0, playheadX.get()),
    height: HEIGHT,
  }));
  const markerX = useDerivedValue(() => playheadX.get() - MARKER_WIDTH);
  const color = isRecording ? recording : foreground;

  return (
    <Canvas style={styles.canvas}>
      <Picture picture={pendingTicks} />
      <Group clip={elapsedRect}>
        <Picture picture={elapsedTicks} />
        <Rect
          x={0}
          y={BASELINE_Y}
          width={width}
          height={PROGRESS_THICKNESS}
          color={color}
        />
        <Rect
          x={markerX}
          y={BASELINE_Y + PROGRESS_THICKNESS - MARKER_HEIGHT}
          width={MARKER_WIDTH}
          height={MARKER_HEIGHT}
          color={color}
        />
      </Group>
    </Canvas>
  );
}

/** The position in the loop, or the count-in while that plays. */
export function LoopIndicator({ style }: { style?: StyleProp<ViewStyle> }) {
  const { engine } = useApplication();
  const [{ width }, onLayout] = useElementSize();
  const isCountingIn = useStore(
    engine.transport.store,
    state => state.status === 'countIn',
  );
  // The canvas stays mounted, so that creating it never delays the first downbeat.
  return (
    <View
      testID="loop-indicator"
      onLayout={onLayout}
      style={[styles.indicator, style]}
    >
      <View style={[styles.canvas, isCountingIn && styles.hidden]}>
        <LoopScale width={width} />
      </View>
      {isCountingIn && <CountInDisplay />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { height: HEIGHT },
  canvas: { flex: 1 },
  hidden: { opacity: 0 },
});

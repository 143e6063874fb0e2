import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { ProgressClip } from '../../components/ProgressClip';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { usePlayhead } from '../../context/usePlayhead';
import { useSection } from '../../context/useSection';
import { getTickCount } from '../../core/beat';
import {
  TICKS_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
  TICKS_PER_STEP,
} from '../../core/ticks';
import { HAIRLINE, useColors } from '../../theme';

const HEIGHT = 20;
const PROGRESS_THICKNESS = 2;
const MARKER_WIDTH = 3;
const MARKER_HEIGHT = 8;
const MIN_MARK_SPACING = 6;

/** The scale's marks, longest first. */
const MARKS = [
  { intervalTicks: TICKS_PER_BAR, height: 18 },
  { intervalTicks: TICKS_PER_QUARTER_NOTE, height: 12 },
  { intervalTicks: TICKS_PER_STEP, height: 6 },
];

/** Marks that would stand too close are left out. */
function createScalePath(width: number, tickCount: number): string {
  const baselineY = HEIGHT - PROGRESS_THICKNESS;
  const marks = MARKS.filter(
    ({ intervalTicks }) =>
      (intervalTicks / tickCount) * width >= MIN_MARK_SPACING,
  ).flatMap(({ intervalTicks, height }) =>
    Array.from({ length: tickCount / intervalTicks }, (_, index) => {
      const x = Math.round((index * intervalTicks * width) / tickCount);
      return `M${x} ${baselineY}v${-height}h${HAIRLINE}v${height}Z`;
    }),
  );
  return `M0 ${baselineY}h${width}v${HAIRLINE}H0Z${marks.join('')}`;
}

interface LoopIndicatorProps {
  /** False draws only the line of progress. */
  hasScale: boolean;
  style: StyleProp<ViewStyle>;
}

/** The position in the section being heard. */
export function LoopIndicator({ hasScale, style }: LoopIndicatorProps) {
  const { engine, recorder } = useApplication();
  const colors = useColors();
  const [{ width }, onLayout] = useElementSize();
  const selectedTickCount = useSection(getTickCount);
  const tickCount = useStore(
    engine.transport.store,
    state => state.playheadAnchor?.sectionTickCount ?? selectedTickCount,
  );
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const playhead = usePlayhead('playingSection');
  const shownWidth = useDerivedValue(
    () => (Math.max(0, playhead.get()) / tickCount) * width,
  );
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shownWidth.get() }],
  }));
  const fill = {
    backgroundColor: isRecording ? colors.recording : colors.foreground,
  };

  const renderScale = (color: string) =>
    hasScale && (
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Path d={createScalePath(width, tickCount)} fill={color} />
      </Svg>
    );

  return (
    <View
      testID="loop-indicator"
      onLayout={onLayout}
      style={[styles.indicator, style]}
    >
      {renderScale(colors.border)}
      <ProgressClip width={width} shownWidth={shownWidth}>
        {renderScale(colors.foreground)}
        <View style={[styles.progress, fill]} />
      </ProgressClip>
      {hasScale && <Animated.View style={[styles.marker, fill, markerStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'none' },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: PROGRESS_THICKNESS,
  },
  marker: {
    position: 'absolute',
    left: -MARKER_WIDTH,
    bottom: 0,
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
  },
});

import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { FrameRange } from '../../samples/audioSource';
import { useColors } from '../../theme';
import type { AuditionSweep } from './useAudition';
import { getFrameX } from './waveformView';

interface AuditionPlayheadProps {
  sweep: AuditionSweep;
  view: FrameRange;
  width: number;
}

export function AuditionPlayhead({
  sweep,
  view,
  width,
}: AuditionPlayheadProps) {
  const backgroundColor = useColors().textSecondary;
  const frame = useSharedValue(sweep.fromFrame);
  useEffect(() => {
    frame.set(sweep.fromFrame);
    frame.set(
      withTiming(sweep.toFrame, {
        duration: sweep.durationMs,
        easing: Easing.linear,
        // The position is information, not decoration.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [frame, sweep]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: getFrameX(view, width, frame.get()) }],
  }));
  return <Animated.View style={[styles.line, { backgroundColor }, position]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 1 },
});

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
import type { PlayheadMotion } from './useAudition';
import { getFrameX } from './waveformView';

interface AuditionPlayheadProps {
  playheadMotion: PlayheadMotion;
  view: FrameRange;
  width: number;
}

export function AuditionPlayhead({
  playheadMotion,
  view,
  width,
}: AuditionPlayheadProps) {
  const backgroundColor = useColors().textSecondary;
  const frame = useSharedValue(playheadMotion.fromFrame);
  useEffect(() => {
    frame.set(playheadMotion.fromFrame);
    frame.set(
      withTiming(playheadMotion.toFrame, {
        duration: playheadMotion.durationMs,
        easing: Easing.linear,
        // The position is information, not decoration.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [frame, playheadMotion]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: getFrameX(view, width, frame.get()) }],
  }));
  return <Animated.View style={[styles.line, { backgroundColor }, position]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 1 },
});

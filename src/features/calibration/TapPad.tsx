import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { getActivationProps } from '../../components/activation';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTouchSurface } from '../../components/useTouchSurface';
import { useApplication } from '../../context/ApplicationContext';
import { CALIBRATION_TAP_COUNT } from '../../core/latencyEstimate';
import { HAIRLINE, HIGHLIGHT_FADE_MS, SPACING, useColors } from '../../theme';
import type { CalibrationStatus, LatencyCalibrator } from './latencyCalibrator';
import { TapPlot } from './TapPlot';

const MESSAGES: Record<CalibrationStatus, { title: string; body: string }> = {
  idle: {
    title: 'Tap along by ear',
    body: 'Bluetooth sound arrives late. Press Start and tap with the click to correct for it.',
  },
  measuring: {
    title: 'Tap here on each click',
    body: 'Listen to a few clicks first, then join in.',
  },
  measured: {
    title: 'Delay measured',
    body: 'Recording and the playhead now allow for it.',
  },
  uneven: {
    title: 'Too uneven',
    body: 'Nothing was changed. Try again with one steady tap on each click.',
  },
  offPulse: {
    title: 'Off the click',
    body: 'Nothing was changed. Try again, and tap just as you hear it.',
  },
  interrupted: {
    title: 'The click stopped',
    body: `Nothing was changed. Try again, and keep going for ${CALIBRATION_TAP_COUNT} taps.`,
  },
  audioFailed: {
    title: 'Can’t play the click',
    body: 'Another app may be using the sound. Close it, then try again.',
  },
};

/** The surface to tap on. It shows no pulse, since players would follow that instead of the sound. */
export function TapPad({ calibrator }: { calibrator: LatencyCalibrator }) {
  const { clock } = useApplication();
  const colors = useColors();
  const { addTap } = calibrator;
  const { status, offsetsMs } = useStore(calibrator.store);
  const isMeasuring = status === 'measuring';
  const { title, body } = MESSAGES[status];
  useAnnouncement(status === 'idle' ? undefined : `${title}. ${body}`);

  const highlight = useSharedValue(0);
  const highlightStyle = useAnimatedStyle(() => ({ opacity: highlight.get() }));
  const gesture = useTouchSurface({
    onTouchStart: ({ timeMs }) => {
      'worklet';
      if (isMeasuring) {
        scheduleOnRN(addTap, timeMs);
        highlight.set(1);
      }
    },
    onTouchEnd: () => {
      'worklet';
      highlight.set(withTiming(0, { duration: HIGHLIGHT_FADE_MS }));
    },
  });
  const borderColor = isMeasuring ? colors.foreground : colors.surface;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        {...(isMeasuring &&
          getActivationProps(() => addTap(clock.getTimeMs())))}
        testID="tap-pad"
        style={[styles.pad, { backgroundColor: colors.surface, borderColor }]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.border },
            highlightStyle,
          ]}
        />
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {body}
        </Text>
        <TapPlot offsetsMs={offsetsMs} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: HAIRLINE,
  },
  text: { maxWidth: 320, textAlign: 'center' },
});

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { MeterChannel } from '../../audio/mixer/liveMixer';
import { useApplication } from '../../context/ApplicationContext';
import type { CancelTimer } from '../../core/services/clock';
import { getNextMeterLevel } from './meterLevel';

/** Shorter than the 46 ms that one reading covers, so that no peak is missed. */
const POLL_INTERVAL_MS = 33;

/** The channel's level from 0 to 1, polled only while the screen has focus and audio runs. */
export function useMeterLevel(channel: MeterChannel): SharedValue<number> {
  const { clock, engine } = useApplication();
  const isRunning = useStore(
    engine.outputStore,
    state => state.status === 'running',
  );
  const sharedLevel = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      if (!isRunning) {
        return;
      }
      // A local copy, because reading a shared value here waits for the UI thread.
      let level = 0;
      let cancelPoll: CancelTimer;
      function pollLevel() {
        const peak = engine.readPeak(channel);
        const nextLevel = getNextMeterLevel(level, peak, POLL_INTERVAL_MS);
        if (nextLevel !== level) {
          level = nextLevel;
          sharedLevel.set(level);
        }
        cancelPoll = clock.setTimer(pollLevel, POLL_INTERVAL_MS);
      }
      pollLevel();
      return () => {
        cancelPoll();
        sharedLevel.set(0);
      };
    }, [channel, clock, engine, isRunning, sharedLevel]),
  );

  return sharedLevel;
}

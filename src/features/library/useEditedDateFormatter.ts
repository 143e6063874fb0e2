import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useApplication } from '../../context/ApplicationContext';
import { createEditedDateFormatter } from './libraryText';

/**
 * Formats a time relative to today. The formatter is replaced at midnight and
 * whenever the screen comes into view, since the time zone may have changed.
 */
export function useEditedDateFormatter(): (timeMs: number) => string {
  const { clock } = useApplication();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());
  const updateTime = useCallback(() => setNowMs(clock.getTimeMs()), [clock]);

  useFocusEffect(
    useCallback(() => {
      updateTime();
      const subscription = AppState.addEventListener('change', updateTime);
      return () => subscription.remove();
    }, [updateTime]),
  );

  useEffect(() => {
    const midnightMs = new Date(nowMs).setHours(24, 0, 0, 0);
    return clock.setTimer(updateTime, midnightMs - nowMs);
  }, [clock, nowMs, updateTime]);

  return useMemo(() => createEditedDateFormatter(nowMs), [nowMs]);
}

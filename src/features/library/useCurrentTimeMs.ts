import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useApplication } from '../../context/ApplicationContext';

/** The time at which the screen last came into view. */
export function useCurrentTimeMs(): number {
  const { clock } = useApplication();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setTimeMs(clock.getTimeMs());
      updateTime();
      const subscription = AppState.addEventListener('change', updateTime);
      return () => subscription.remove();
    }, [clock]),
  );

  return timeMs;
}

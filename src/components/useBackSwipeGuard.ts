import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

/** The longest time from the start of a back swipe until the finger lifts. */
const BACK_SWIPE_DURATION_MS = 1500;

/**
 * Android's back swipe can start on an outer pad or key, and an app cannot
 * exclude an area that tall. The system cancels the touch when it takes over,
 * so the returned function, called on a cancel, drops the Back that follows.
 */
export function useBackSwipeGuard(): (cancelTimeMs: number) => void {
  const navigation = useNavigation();
  const cancelTimeRef = useRef(-Infinity);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const elapsedMs = Date.now() - cancelTimeRef.current;
        if (
          event.data.action.type === 'GO_BACK' &&
          elapsedMs < BACK_SWIPE_DURATION_MS
        ) {
          cancelTimeRef.current = -Infinity;
          event.preventDefault();
        }
      }),
    [navigation],
  );

  return useCallback(cancelTimeMs => {
    cancelTimeRef.current = cancelTimeMs;
  }, []);
}

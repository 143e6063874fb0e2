import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '../theme';

/**
 * Animates the current route's sheet. `openFraction` rises to 1 on mount, and
 * a "go back" action waits for it to fall to 0, unless `handleBack` returns true.
 */
export function useSheetTransition(handleBack: () => boolean) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openFraction = useSharedValue(0);
  const [status, setStatus] = useState<'open' | 'closing' | 'closed'>('open');

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        Keyboard.dismiss();
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          if (!handleBack()) {
            setStatus(previous => (previous === 'open' ? 'closing' : previous));
          }
        }
      }),
    [navigation, handleBack],
  );

  useEffect(() => {
    if (status === 'open') {
      openFraction.set(withTiming(1, MOTION.slow));
    } else if (status === 'closing') {
      openFraction.set(
        withTiming(0, MOTION.fast, () => {
          'worklet';
          scheduleOnRN(setStatus, 'closed');
        }),
      );
    }
  }, [status, openFraction]);

  // iOS cannot remove a modal from below another, so a covered sheet waits for focus.
  useEffect(() => {
    if (status === 'closed' && isFocused) {
      navigation.dispatch(StackActions.pop());
    }
  }, [status, isFocused, navigation]);

  return { openFraction, isClosing: status !== 'open' };
}

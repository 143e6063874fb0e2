import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '../theme';

/**
 * The visible fraction of the current route's sheet. It rises to 1 on mount,
 * and every "go back" action waits for it to fall to 0.
 */
export function useSheetTransition(): SharedValue<number> {
  const navigation = useNavigation();
  const { key: routeKey } = useRoute();
  const openFraction = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(1, MOTION.slow));
  }, [openFraction]);

  useEffect(() => {
    let isClosing = false;

    // The action names this route, because another may have opened above it since.
    function removeRoute() {
      const state = navigation.getState();
      if (state?.routes.some(route => route.key === routeKey)) {
        const target = state.key;
        navigation.dispatch({
          ...StackActions.pop(),
          source: routeKey,
          target,
        });
      }
    }

    return navigation.addListener('beforeRemove', event => {
      Keyboard.dismiss();
      if (event.data.action.type !== 'GO_BACK') {
        return;
      }
      event.preventDefault();
      if (!isClosing) {
        isClosing = true;
        openFraction.set(
          withTiming(0, MOTION.fast, () => {
            'worklet';
            scheduleOnRN(removeRoute);
          }),
        );
      }
    });
  }, [navigation, routeKey, openFraction]);

  return openFraction;
}

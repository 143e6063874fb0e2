import { usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '../theme';

const ACTIVATION_DISTANCE = 12;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY_PER_SECOND = 800;

/** A downward drag that sets `offset`, and calls `onClose` when it ends far or fast enough. */
export function useSheetDrag(
  offset: SharedValue<number>,
  onClose: () => void,
  isEnabled: boolean,
) {
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ canceled, velocityY }) => {
      'worklet';
      if (
        !canceled &&
        (offset.get() > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY_PER_SECOND)
      ) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0, MOTION.fast));
      }
    },
  });
}

import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../components/useStableCallback';
import {
  type SurfaceTouch,
  useTouchSurface,
} from '../../components/useTouchSurface';

/** A finger that moves further, in density-independent pixels, is dragging. */
export const MAX_TAP_DISTANCE = 10;

/** Interprets the fingers on a surface, on the JS thread. */
export interface TouchTracker {
  startTouch(touch: SurfaceTouch): void;
  moveTouch(touch: SurfaceTouch): void;
  endTouch(touch: SurfaceTouch): void;
  cancelTouch(touch: SurfaceTouch): void;
}

/** A gesture that passes each finger of its view to `tracker`. */
export function useTouchTracker(
  tracker: TouchTracker,
  isInScrollView?: boolean,
) {
  const trackTouch = useStableCallback(
    (method: keyof TouchTracker, touch: SurfaceTouch) => tracker[method](touch),
  );
  return useTouchSurface({
    isInScrollView,
    onTouchStart: touch => {
      'worklet';
      scheduleOnRN(trackTouch, 'startTouch', touch);
    },
    onTouchMove: touch => {
      'worklet';
      scheduleOnRN(trackTouch, 'moveTouch', touch);
    },
    onTouchEnd: touch => {
      'worklet';
      scheduleOnRN(trackTouch, 'endTouch', touch);
    },
    onTouchCancel: touch => {
      'worklet';
      scheduleOnRN(trackTouch, 'cancelTouch', touch);
    },
  });
}

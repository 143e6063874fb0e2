import { Easing } from 'react-native-reanimated';

const easing = Easing.inOut(Easing.quad);

/** Configurations for `withTiming`, which snaps when the system asks for reduced motion. */
export const MOTION = {
  fast: { duration: 180, easing },
  slow: { duration: 260, easing },
};

/** The fade of a pad or key highlight after its release. */
export const HIGHLIGHT_FADE_MS = 120;

/** For `scrollEventThrottle`: one event a frame. */
export const SCROLL_EVENT_INTERVAL_MS = 16;

export const PRESSED_OPACITY = 0.55;

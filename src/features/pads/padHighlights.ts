import {
  Easing,
  makeMutable,
  ReduceMotion,
  type SharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { HIGHLIGHT_FADE_MS } from '../../theme';

/** How long a sequenced hit or a very short touch stays fully lit. */
const MIN_LIT_MS = 40;

/** The lit state of one pad. The functions below change it on the UI thread. */
export interface PadHighlight {
  opacity: SharedValue<number>;
  velocity: SharedValue<number>;
  /** The ids of the fingers that hold the pad. */
  touchIds: SharedValue<number[]>;
}

export function createPadHighlight(): PadHighlight {
  return {
    opacity: makeMutable(0),
    velocity: makeMutable(0),
    touchIds: makeMutable<number[]>([]),
  };
}

function fadeOut({ opacity }: PadHighlight): void {
  'worklet';
  const fade = withTiming(0, {
    duration: HIGHLIGHT_FADE_MS,
    easing: Easing.linear,
  });
  // Reduced motion would skip the delay, and a sequenced hit would never be seen.
  opacity.set(withDelay(MIN_LIT_MS, fade, ReduceMotion.Never));
}

export function holdPad(
  highlight: PadHighlight,
  touchId: number,
  velocity: number,
): void {
  'worklet';
  highlight.touchIds.set([...highlight.touchIds.get(), touchId]);
  highlight.velocity.set(velocity);
  highlight.opacity.set(1);
}

/** Does nothing unless `touchId` holds this pad. */
export function releasePad(highlight: PadHighlight, touchId: number): void {
  'worklet';
  const touchIds = highlight.touchIds.get();
  if (touchIds.includes(touchId)) {
    const remainingIds = touchIds.filter(id => id !== touchId);
    highlight.touchIds.set(remainingIds);
    if (remainingIds.length === 0) {
      fadeOut(highlight);
    }
  }
}

/** Lights the pad briefly, unless a finger holds it. */
export function flashPad(highlight: PadHighlight, velocity: number): void {
  'worklet';
  if (highlight.touchIds.get().length === 0) {
    highlight.velocity.set(velocity);
    highlight.opacity.set(1);
    fadeOut(highlight);
  }
}

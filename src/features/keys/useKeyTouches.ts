import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type SurfaceTouch,
  useTouchSurface,
} from '../../components/useTouchSurface';
import { useApplication } from '../../context/ApplicationContext';
import { usePerformanceTouch } from '../editor/usePerformanceTouch';
import { findKeyAt, type KeyArea } from './keyboardLayout';

/** A piano key or a chord pad. */
export interface TouchKey extends KeyArea {
  /** A slide between keys with equal ids plays nothing new. */
  soundId: number;
  /** The `keyId` of the `KeyView` that lights up. */
  highlightedId: number;
}

/** The key under each finger, by pointer id; null while the finger is off the keys. */
export type TouchedKeys = Record<number, TouchKey | null>;

/** Plays `keys` from one multi-touch surface, without a React render. */
export function useKeyTouches<Key extends TouchKey>(
  keys: readonly Key[],
  pressKey: (pointerId: number, key: Key, touchTimeMs: number) => void,
) {
  const { engine, recorder } = useApplication();
  const { releaseKey } = recorder;
  const touchedKeys = useSharedValue<TouchedKeys>({});
  const { press, pressFor, releaseAll } = usePerformanceTouch({
    press: pressKey,
    release: releaseKey,
    // A finger that stays down afterwards is ignored until it lifts.
    onReleaseAll: () => touchedKeys.set({}),
  });

  // `keys` changes with the octave, the scale and the surface's size.
  useEffect(() => releaseAll, [keys, releaseAll]);
  useEffect(
    () =>
      engine.store.subscribe((state, previous) => {
        if (state.keyboardInstrumentId !== previous.keyboardInstrumentId) {
          releaseAll();
        }
      }),
    [engine, releaseAll],
  );

  function playKeyAt({ id, x, y, timeMs }: SurfaceTouch) {
    'worklet';
    const key = findKeyAt(keys, x, y) ?? null;
    if (key?.soundId === touchedKeys.get()[id]?.soundId) {
      return;
    }
    if (key === null) {
      scheduleOnRN(releaseKey, id, timeMs);
    } else {
      scheduleOnRN(press, id, key, timeMs);
    }
    touchedKeys.set({ ...touchedKeys.get(), [id]: key });
  }

  const gesture = useTouchSurface({
    onTouchStart: playKeyAt,
    onTouchMove: touch => {
      'worklet';
      if (touch.id in touchedKeys.get()) {
        playKeyAt(touch);
      }
    },
    onTouchEnd: ({ id, timeMs }) => {
      'worklet';
      scheduleOnRN(releaseKey, id, timeMs);
      const remainingKeys = { ...touchedKeys.get() };
      delete remainingKeys[id];
      touchedKeys.set(remainingKeys);
    },
  });

  return { gesture, touchedKeys, pressFor };
}

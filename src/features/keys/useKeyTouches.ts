import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../components/useStableCallback';
import {
  type SurfaceTouch,
  useTouchSurface,
} from '../../components/useTouchSurface';
import { useApplication } from '../../context/ApplicationContext';
import { findKeyAt } from './keyboardLayout';
import type { PlayableKey } from './playableKeys';

/** The key under each finger, by pointer id; null while the finger is off the keyboard. */
export type TouchedKeys = Record<number, PlayableKey | null>;

/** Plays `keys` from one multi-touch surface, without a React render. */
export function useKeyTouches(keys: readonly PlayableKey[]) {
  const { engine, recorder } = useApplication();
  const navigation = useNavigation();
  const { releaseKey } = recorder;
  const touchedKeys = useSharedValue<TouchedKeys>({});

  // A press queued on the UI thread can arrive after the keyboard has been
  // removed, when no release would follow it.
  const pressKey = useStableCallback<Parameters<typeof recorder.pressKey>>(
    (...args) => {
      if (navigation.isFocused()) {
        recorder.pressKey(...args);
      }
    },
  );

  // A finger that stays down afterwards is ignored until it lifts.
  const releaseAll = useCallback(() => {
    touchedKeys.set({});
    recorder.releaseAll();
  }, [touchedKeys, recorder]);

  // `keys` changes with the octave, the scale and the keyboard's size.
  useEffect(() => releaseAll, [keys, releaseAll]);
  useFocusEffect(useCallback(() => releaseAll, [releaseAll]));
  useEffect(
    () =>
      engine.store.subscribe((state, previous) => {
        if (state.keyboardInstrumentId !== previous.keyboardInstrumentId) {
          releaseAll();
        }
      }),
    [engine, releaseAll],
  );
  useEffect(
    () =>
      engine.outputStore.subscribe(({ status }) => {
        if (status === 'suspended') {
          releaseAll();
        }
      }),
    [engine, releaseAll],
  );

  function playKeyAt({ id, x, y, timeMs }: SurfaceTouch) {
    'worklet';
    const key = findKeyAt(keys, x, y) ?? null;
    if (key?.soundingNote === touchedKeys.get()[id]?.soundingNote) {
      return;
    }
    if (key === null) {
      scheduleOnRN(releaseKey, id, timeMs);
    } else {
      scheduleOnRN(pressKey, id, key.soundingNote, timeMs);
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

  return { gesture, touchedKeys };
}

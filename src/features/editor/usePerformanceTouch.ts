import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { useStableCallback } from '../../components/useStableCallback';
import { useTapGuard } from '../../components/useTapGuard';
import { useApplication } from '../../context/ApplicationContext';
import type { CancelTimer } from '../../core/services/clock';

/** Real pointer ids are never negative. */
const SCREEN_READER_POINTER_ID = -1;

interface PerformanceTouchOptions<Target> {
  press(pointerId: number, target: Target, touchTimeMs: number): void;
  release(pointerId: number, touchTimeMs: number): void;
  /** Called when every finger has been released without lifting. */
  onReleaseAll?(): void;
}

/** Connects a surface of pads or keys to the recorder, so that nothing stays held once it is out of view. */
export function usePerformanceTouch<Target>({
  press,
  release,
  onReleaseAll,
}: PerformanceTouchOptions<Target>) {
  const { clock, engine, recorder } = useApplication();
  const navigation = useNavigation();
  const tapGuard = useTapGuard();
  const cancelReleaseRef = useRef<CancelTimer>(undefined);

  const releaseAll = useStableCallback(() => {
    onReleaseAll?.();
    recorder.releaseAll();
  });
  useFocusEffect(useCallback(() => releaseAll, [releaseAll]));
  useEffect(
    () =>
      engine.outputStore.subscribe(({ status }) => {
        if (status === 'suspended') {
          releaseAll();
        }
      }),
    [engine, releaseAll],
  );

  // A press queued on the UI thread can arrive after the surface has been
  // hidden, when no release would follow it.
  const pressIfFocused = useStableCallback<Parameters<typeof press>>(
    (...args) => {
      if (navigation.isFocused()) {
        press(...args);
        tapGuard.recordHit();
      }
    },
  );

  /** A screen reader cannot hold a finger down, so its press lasts `durationMs`. */
  function pressFor(target: Target, durationMs: number): void {
    cancelReleaseRef.current?.();
    press(SCREEN_READER_POINTER_ID, target, clock.getTimeMs());
    cancelReleaseRef.current = clock.setTimer(
      () => release(SCREEN_READER_POINTER_ID, clock.getTimeMs()),
      durationMs,
    );
  }

  return { press: pressIfFocused, pressFor, releaseAll };
}

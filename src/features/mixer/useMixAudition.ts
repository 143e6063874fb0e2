import { useMemo } from 'react';

import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { DEFAULT_VELOCITY } from '../../core/notes';
import type { Sound } from '../../core/sound';
import { throttle } from '../../core/throttle';

const AUDITION_INTERVAL_MS = 250;
const NOTE_SECONDS = 0.2;

/**
 * Returns a function that plays `sound` after a change of its mix, at a steady
 * rate during a drag. If `isInBeat`, it stays silent while the beat plays.
 */
export function useMixAudition(sound: Sound, isInBeat: boolean): () => void {
  const { clock, engine } = useApplication();
  const playSound = useStableCallback(() => {
    if (!isInBeat || engine.transport.store.getState().status !== 'playing') {
      const isDrum = sound.trackKind === 'drums';
      engine.playNote(
        sound,
        DEFAULT_VELOCITY,
        isDrum ? Infinity : NOTE_SECONDS,
      );
    }
  });
  return useMemo(
    () => throttle(playSound, AUDITION_INTERVAL_MS, clock),
    [playSound, clock],
  );
}

import { useMemo } from 'react';

import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import type { DrumVoiceId } from '../../core/soundIds';
import { DEFAULT_STEP_VELOCITY, getRowSteps } from '../../core/stepEdits';
import { throttle } from '../../core/throttle';

const AUDITION_INTERVAL_MS = 250;

/**
 * Returns a function that plays `voice` after a change of its mix, at a steady
 * rate during a drag. It stays silent while the running loop plays that voice.
 */
export function useVoiceAudition(voice: DrumVoiceId): () => void {
  const { clock, editor, engine } = useApplication();
  const playVoice = useStableCallback(() => {
    const sound = { trackKind: 'drums', voice } as const;
    const isHeardInLoop =
      engine.transport.store.getState().status === 'playing' &&
      getRowSteps(editor.getBeat(), sound).length > 0;
    if (!isHeardInLoop) {
      engine.playNote(sound, DEFAULT_STEP_VELOCITY);
    }
  });
  return useMemo(
    () => throttle(playVoice, AUDITION_INTERVAL_MS, clock),
    [playVoice, clock],
  );
}

import { useStore } from 'zustand';

import { getVoiceMix, isSilencedBySolo } from '../../audio/mixLevels';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { findTrack } from '../../core/beat';
import type { DrumVoiceId, TrackKind } from '../../core/soundIds';

/** `solo` means that another track is soloed, and `volume` that a fader is at zero. */
export type SilenceCause = 'muted' | 'solo' | 'volume';

/** For the end of an accessible name. */
export const SILENCE_DESCRIPTIONS: Record<SilenceCause, string> = {
  muted: 'muted',
  solo: 'silenced by solo',
  volume: 'volume 0',
};

/** Why the mixer silences the track, or its drum `voice`. Undefined if it is heard. */
export function useSilenceCause(
  kind: TrackKind,
  voice?: DrumVoiceId,
): SilenceCause | undefined {
  const { engine } = useApplication();
  const soloedTracks = useStore(engine.store, state => state.soloedTracks);
  return useBeat(beat => {
    const levels = [findTrack(beat, kind), voice && getVoiceMix(beat, voice)];
    if (levels.some(level => level?.muted)) {
      return 'muted';
    }
    if (isSilencedBySolo(kind, soloedTracks)) {
      return 'solo';
    }
    return levels.some(level => level?.volume === 0) ? 'volume' : undefined;
  });
}

export function useIsSoloed(kind: TrackKind): boolean {
  const { engine } = useApplication();
  return useStore(engine.store, state => state.soloedTracks.includes(kind));
}

import { isTrackLocked } from '../../billing/gating';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../../context/useIsPro';
import type { TrackKind } from '../../core/soundIds';

export function useIsAnyTrackLocked(kinds: readonly TrackKind[]): boolean {
  const isPro = useIsPro();
  return useBeat(beat => kinds.some(kind => isTrackLocked(beat, kind, isPro)));
}

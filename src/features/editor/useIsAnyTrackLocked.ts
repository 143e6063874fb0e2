import { isTrackLocked } from '../../billing/gating';
import { useBeat } from '../../context/useBeat';
import type { TrackKind } from '../../core/soundIds';
import { useIsPro } from '../paywall/useIsPro';

export function useIsAnyTrackLocked(kinds: readonly TrackKind[]): boolean {
  const isPro = useIsPro();
  return useBeat(beat => kinds.some(kind => isTrackLocked(beat, kind, isPro)));
}

import { isTrackLocked } from '../../billing/gating';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../paywall/useIsPro';
import { getRow, type RowId } from './rows';

export function useIsRowLocked(rowId: RowId): boolean {
  const isPro = useIsPro();
  return useBeat(beat => isTrackLocked(beat, getRow(rowId).trackKind, isPro));
}

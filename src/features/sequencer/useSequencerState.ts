import { useStore } from 'zustand';

import { isTrackLocked } from '../../billing/gating';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../../context/useIsPro';
import { getRow, type RowId } from '../../core/rows';
import { isDrumVoiceId } from '../../core/soundIds';
import { getRowGridTicks } from '../../editor/beatEditor';
import type { SequencerState } from '../../editor/sequencerStore';
import { getTrackName } from '../../sounds/catalog';
import { getPadLabel } from '../../sounds/padLabel';
import { type SilenceCause, useSilenceCause } from '../mixer/useSilenceCause';

export function useSequencerState<Selection>(
  selector: (state: SequencerState) => Selection,
): Selection {
  return useStore(useApplication().sequencerStore, selector);
}

export function useRowName(rowId: RowId): string {
  return useBeat(beat =>
    isDrumVoiceId(rowId) ? getPadLabel(beat, rowId) : getTrackName(rowId),
  );
}

export function useGridTicks(rowId: RowId): number {
  const { editor } = useApplication();
  return useStore(editor.store, state => getRowGridTicks(state, getRow(rowId)));
}

export function useIsRowLocked(rowId: RowId): boolean {
  const isPro = useIsPro();
  return useBeat(beat => isTrackLocked(beat, getRow(rowId).trackKind, isPro));
}

export function useRowSilenceCause(rowId: RowId): SilenceCause | undefined {
  const voice = isDrumVoiceId(rowId) ? rowId : undefined;
  return useSilenceCause(getRow(rowId).trackKind, voice);
}

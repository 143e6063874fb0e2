import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { getPresetId } from '../../core/beat';
import type { InstrumentId } from '../../core/soundIds';

/** Whether the instrument's preset is still decoding. */
export function useIsPresetLoading(instrumentId: InstrumentId): boolean {
  const { engine } = useApplication();
  const presetId = useBeat(beat => getPresetId(beat, instrumentId));
  return useStore(
    engine.soundStore,
    ({ status, bank }) =>
      status === 'loading' && bank?.presetIds[instrumentId] !== presetId,
  );
}

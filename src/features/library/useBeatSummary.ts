import { useShallow } from 'zustand/react/shallow';

import { useBeat } from '../../context/useBeat';
import { type BeatSummary, summarizeBeat } from '../../core/beatSummary';

/** The thumbnail data of the beat in the editor. */
export function useBeatSummary(): BeatSummary {
  return useBeat(useShallow(summarizeBeat));
}

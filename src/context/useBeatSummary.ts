import { useShallow } from 'zustand/react/shallow';

import { type BeatSummary, summarizeBeat } from '../core/beatSummary';
import { useBeat } from './useBeat';

/** The thumbnail data of the beat in the editor. */
export function useBeatSummary(): BeatSummary {
  return useBeat(useShallow(summarizeBeat));
}

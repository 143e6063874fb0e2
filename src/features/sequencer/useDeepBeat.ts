import isEqual from 'fast-deep-equal';
import { useRef } from 'react';

import { useBeat } from '../../context/useBeat';
import type { Beat } from '../../core/beat';

/** Like `useBeat`, for a selector that builds a new value: an equal one keeps its identity. */
export function useDeepBeat<Selection>(
  selector: (beat: Beat) => Selection,
): Selection {
  const previousRef = useRef<Selection>(undefined);
  return useBeat(beat => {
    const next = selector(beat);
    const previous = previousRef.current;
    previousRef.current =
      previous !== undefined && isEqual(previous, next) ? previous : next;
    return previousRef.current;
  });
}

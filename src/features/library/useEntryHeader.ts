import { useMemo, useState } from 'react';

import type { SheetHeaderProps } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import { EMPTY_SUMMARY } from '../../core/beatSummary';
import { getBeatDetails } from '../../storage/indexEntry';
import { formatDetails } from './libraryText';

/**
 * The sheet header of a saved beat, as it was when the sheet opened, so that it
 * stays drawn while the sheet closes after a rename or a deletion.
 */
export function useEntryHeader(
  beatId: string,
): Omit<SheetHeaderProps, 'label'> {
  const { library } = useApplication();
  const [entry] = useState(() =>
    library.store.getState().entries.find(({ id }) => id === beatId),
  );
  return {
    title: entry?.name ?? '',
    detail: entry?.details && formatDetails(entry.details),
    summary: entry?.details?.summary ?? EMPTY_SUMMARY,
  };
}

/** The same header for a beat in memory. */
export function useBeatHeader(beat: Beat): Omit<SheetHeaderProps, 'label'> {
  const details = useMemo(() => getBeatDetails(beat), [beat]);
  return {
    title: beat.name,
    detail: formatDetails(details),
    summary: details.summary,
  };
}

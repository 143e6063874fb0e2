import { useState } from 'react';

import type { SheetHeaderProps } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { EMPTY_SUMMARY } from '../../core/beatSummary';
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

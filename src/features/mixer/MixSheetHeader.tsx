import { useState } from 'react';

import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { summarizeBeat } from '../../core/beatSummary';

/** No change of the mix changes the thumbnail, so it is drawn once. */
export function MixSheetHeader(props: { label: string; title: string }) {
  const { editor } = useApplication();
  const [summary] = useState(() => summarizeBeat(editor.getBeat()));
  return <SheetHeader {...props} summary={summary} closeLabel="Done" />;
}

import { useMemo } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useBeat } from '../../context/useBeat';
import { getBeatDetails } from '../../storage/indexEntry';
import { useWindowLayout } from '../../theme';
import { FailureRow } from '../library/FailureRow';
import { formatDetails } from '../library/libraryText';
import { useEntryHeader } from '../library/useEntryHeader';
import { ExportButton } from './ExportButton';
import { ExportRows } from './ExportRows';
import { useSavedBeat } from './useSavedBeat';

/** Exports the beat in the editor, saved or not. */
export function EditorExportSheet() {
  const beat = useBeat(editorBeat => editorBeat);
  const details = useMemo(() => getBeatDetails(beat), [beat]);
  const { isCompact } = useWindowLayout();
  return (
    <BottomSheet footer={!isCompact && <ExportButton beat={beat} />}>
      <SheetHeader
        label="Export"
        title={beat.name}
        detail={formatDetails(details)}
        summary={details.summary}
      />
      <ExportRows beat={beat} />
      <ClosingRule />
    </BottomSheet>
  );
}

/** Exports a beat from the Library, as it was saved. */
export function LibraryExportSheet({ beatId }: { beatId: string }) {
  const header = useEntryHeader(beatId);
  const { beat, failure, readBeat } = useSavedBeat(beatId);
  const { isCompact } = useWindowLayout();

  function renderFooter() {
    if (beat !== undefined) {
      return !isCompact && <ExportButton beat={beat} />;
    }
    if (failure === undefined) {
      return <Button label="Export" isBusy />;
    }
    return (
      failure === 'storageFailed' && (
        <Button label="Try again" onPress={readBeat} />
      )
    );
  }

  return (
    <BottomSheet footer={renderFooter()}>
      <SheetHeader label="Export" {...header} />
      {beat && <ExportRows beat={beat} />}
      {failure && <FailureRow failure={failure} />}
      <ClosingRule />
    </BottomSheet>
  );
}

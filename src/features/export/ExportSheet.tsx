import { useState } from 'react';
import { useStore } from 'zustand';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import type { Option } from '../../components/OptionSelector';
import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import type { Beat } from '../../core/beat';
import { FailureRow } from '../library/FailureRow';
import { useBeatHeader, useEntryHeader } from '../library/useEntryHeader';
import { ExportFooter } from './ExportFooter';
import { ExportOptionRows, OptionRow } from './ExportOptionRows';
import { SendBeatRow } from './SendBeatRow';
import { useSavedBeat } from './useSavedBeat';

type Version = 'draft' | 'saved';

const VERSION_OPTIONS: Option<Version>[] = [
  { value: 'draft', label: 'Edited', accessibleName: 'With unsaved changes' },
  { value: 'saved', label: 'As saved' },
];

function BeatHeader({ beat }: { beat: Beat }) {
  return <SheetHeader label="Export" {...useBeatHeader(beat)} />;
}

/** Exports the beat in the editor, saved or not: its song or the selected section. */
export function EditorExportSheet() {
  const beat = useBeat(editorBeat => editorBeat);
  const sectionId = useStore(
    useApplication().editor.store,
    state => state.sectionId,
  );
  return (
    <BottomSheet pinnedContent={<ExportFooter beat={beat} />}>
      <BeatHeader beat={beat} />
      <SendBeatRow />
      <ExportOptionRows beat={beat} sectionIds={[sectionId]} />
    </BottomSheet>
  );
}

/** Exports a beat from the Library. If it has unsaved changes, the user chooses the version. */
export function LibraryExportSheet({ beatId }: { beatId: string }) {
  const { library } = useApplication();
  const entryHeader = useEntryHeader(beatId);
  const saved = useSavedBeat(beatId);
  const [draft] = useState(library.getDraft);
  const hasDraft = draft?.id === beatId;
  const [version, setVersion] = useState<Version>(hasDraft ? 'draft' : 'saved');
  const beat = version === 'draft' ? draft : saved.beat;

  const versionRow = hasDraft && (
    <OptionRow<Version>
      label="Version"
      options={VERSION_OPTIONS}
      value={version}
      onChange={setVersion}
    />
  );
  if (beat !== undefined) {
    return (
      <BottomSheet pinnedContent={<ExportFooter beat={beat} />}>
        <BeatHeader beat={beat} />
        {versionRow}
        <ExportOptionRows
          key={version}
          beat={beat}
          sectionIds={beat.sections.map(section => section.id)}
        />
      </BottomSheet>
    );
  }

  const retryButton = saved.failure === 'storageFailed' && (
    <Button label="Try again" onPress={saved.readBeat} />
  );
  return (
    <BottomSheet
      footer={saved.failure ? retryButton : <Button label="Export" isBusy />}
    >
      <SheetHeader label="Export" {...entryHeader} />
      {versionRow}
      {saved.failure && <FailureRow failure={saved.failure} />}
      <ClosingRule />
    </BottomSheet>
  );
}

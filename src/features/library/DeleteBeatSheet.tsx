import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useApplication } from '../../context/ApplicationContext';
import { FailureRow } from './FailureRow';
import { useEntryHeader } from './useEntryHeader';
import { useLibraryOperation } from './useLibraryOperation';
import { useUndoOffer } from './useUndoOffer';

export function DeleteBeatSheet({ beatId }: { beatId: string }) {
  const { library } = useApplication();
  const navigation = useNavigation();
  const { reportDeletion } = useUndoOffer();
  const { title: name, summary } = useEntryHeader(beatId);
  const { isBusy, failure, runOperation } = useLibraryOperation();
  const [hasDraft] = useState(() => library.getDraft()?.id === beatId);

  function deleteBeat(): void {
    void runOperation(
      () => library.deleteBeat(beatId).then(reportDeletion),
      () => navigation.goBack(),
    );
  }

  return (
    <ConfirmationSheet
      label="Delete"
      title={name}
      summary={summary}
      message={
        hasDraft
          ? 'Delete this beat and its unsaved changes?'
          : 'Delete this beat from your phone?'
      }
      confirmLabel="Delete"
      onConfirm={deleteBeat}
      isBusy={isBusy}
    >
      {failure && <FailureRow label="Not deleted" failure={failure} />}
    </ConfirmationSheet>
  );
}

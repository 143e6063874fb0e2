import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { FailureRow } from './FailureRow';
import { useEntryHeader } from './useEntryHeader';
import { useLibraryOperation } from './useLibraryOperation';

export function DeleteBeatSheet({ beatId }: { beatId: string }) {
  const { editor, library } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const { title: name, summary } = useEntryHeader(beatId);
  const { isBusy, failure, run } = useLibraryOperation();
  const [hasDraft] = useState(
    editor.getBeat().id === beatId &&
      library.store.getState().saveStatus === 'edited',
  );

  function deleteBeat(): void {
    void run(
      () => library.deleteBeat(beatId),
      () => {
        navigation.goBack();
        toast.show('Beat deleted');
      },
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
      note="This can’t be undone."
      confirmLabel="Delete"
      onConfirm={deleteBeat}
      isBusy={isBusy}
    >
      {failure && <FailureRow label="Not deleted" failure={failure} />}
    </ConfirmationSheet>
  );
}

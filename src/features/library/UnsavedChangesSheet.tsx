import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useApplication } from '../../context/ApplicationContext';
import { summarizeBeat } from '../../core/beatSummary';
import type { RootRoutes } from '../../navigation/routes';
import { FailureRow } from './FailureRow';
import { useLibraryOperation } from './useLibraryOperation';
import { useUndoOffer } from './useUndoOffer';

export function UnsavedChangesSheet({
  nextBeatId,
}: RootRoutes['UnsavedChanges']) {
  const { editor, library } = useApplication();
  const navigation = useNavigation();
  const { isBusy, failure, runOperation } = useLibraryOperation();
  const { reportDiscard } = useUndoOffer();
  // The editor holds the next beat before this sheet has left the screen.
  const [draft] = useState(editor.getBeat);

  async function loadNextBeat(): Promise<boolean> {
    if (nextBeatId !== undefined) {
      return library.openBeat(nextBeatId);
    }
    library.startNewBeat();
    return true;
  }

  async function discardDraft(): Promise<void> {
    if (await loadNextBeat()) {
      reportDiscard(draft);
    }
  }

  async function saveDraft(): Promise<void> {
    await library.saveBeat(draft.name);
    await loadNextBeat();
  }

  function showEditor(): void {
    navigation.dispatch(StackActions.replace('Editor'));
  }

  return (
    <ConfirmationSheet
      label="Unsaved"
      title={draft.name}
      summary={summarizeBeat(draft)}
      message={
        nextBeatId === undefined
          ? 'Save your changes before you start a new beat?'
          : 'Save your changes before you open another beat?'
      }
      confirmLabel="Save"
      onConfirm={() => runOperation(saveDraft, showEditor)}
      isBusy={isBusy}
      alternative={{
        label: 'Discard',
        onPress: () => runOperation(discardDraft, showEditor),
      }}
    >
      {failure && (
        <FailureRow
          failure={failure}
          reassurance="Your edits are still here."
        />
      )}
    </ConfirmationSheet>
  );
}

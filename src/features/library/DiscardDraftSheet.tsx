import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useApplication } from '../../context/ApplicationContext';
import { summarizeBeat } from '../../core/beatSummary';
import { useIsBeatSaved } from './useIsBeatSaved';
import { useLibraryOperation } from './useLibraryOperation';
import { useUndoOffer } from './useUndoOffer';

export function DiscardDraftSheet() {
  const { editor, library } = useApplication();
  const navigation = useNavigation();
  const { runOperation } = useLibraryOperation();
  const { reportDiscard } = useUndoOffer();
  // The editor holds a new beat before this sheet has left the screen.
  const [draft] = useState(editor.getBeat);
  const [isSaved] = useState(useIsBeatSaved());

  async function discardDraft(): Promise<void> {
    library.startNewBeat();
    reportDiscard(draft);
  }

  return (
    <ConfirmationSheet
      label="Discard"
      title={draft.name}
      summary={summarizeBeat(draft)}
      message={isSaved ? 'Discard your unsaved changes?' : 'Discard this beat?'}
      note={isSaved ? 'The saved version stays.' : 'It was never saved.'}
      confirmLabel="Discard"
      onConfirm={() => runOperation(discardDraft, () => navigation.goBack())}
    />
  );
}

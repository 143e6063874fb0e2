import { useState } from 'react';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useBeatSummary } from '../../context/useBeatSummary';
import { NameSheet, type NameAction } from './NameSheet';
import { useIsBeatSaved } from './useIsBeatSaved';

export function SaveSheet() {
  const { editor, library, recorder } = useApplication();
  const toast = useToast();
  const summary = useBeatSummary();
  // Saving changes both while the sheet is still closing.
  const [{ name }] = useState(editor.getBeat);
  const [isSaved] = useState(useIsBeatSaved());

  const hasCapture = recorder.store.getState().capturedTracks.length > 0;
  const notes = [
    hasCapture && 'What you just played isn’t in the beat until you keep it.',
    isSaved && `Save replaces “${name}”. A copy leaves it as is.`,
  ].filter(Boolean);

  const copyAction: NameAction = {
    label: 'Save as a copy',
    submitName: library.saveCopy,
    onSuccess: () => toast.show(`Saved as ${editor.getBeat().name}`),
  };

  return (
    <NameSheet
      header={{ label: 'Save', title: 'Name this beat', summary }}
      initialName={name}
      autoFocus={!isSaved}
      note={notes.length > 0 ? notes.join(' ') : undefined}
      failureLabel="Not saved"
      reassurance="Your edits are still here."
      action={{
        label: 'Save',
        submitName: library.saveBeat,
        onSuccess: () => toast.show('Beat saved'),
      }}
      secondaryAction={isSaved ? copyAction : undefined}
    />
  );
}

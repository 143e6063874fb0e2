import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useApplication } from '../../context/ApplicationContext';
import { type Beat, countNotes, type Section } from '../../core/beat';
import { summarizeSection } from '../../core/beatSummary';
import { formatCount } from '../../core/text/formatCount';
import { deleteSection } from '../../core/edits/sectionEdits';
import { getParts } from '../../core/song';

function formatLosses(beat: Beat, section: Section): string {
  const noteCount = countNotes(section);
  const partCount = getParts(beat).filter(
    part => part.sectionId === section.id,
  ).length;
  const notes =
    noteCount === 0
      ? 'It has no notes.'
      : `Its ${formatCount(noteCount, 'note')} will be removed.`;
  return partCount === 0
    ? notes
    : `${notes} The song loses the ${formatCount(partCount, 'part')} that it plays in.`;
}

export function DeleteSectionSheet() {
  const { editor } = useApplication();
  const navigation = useNavigation();
  // Read once, so that the text stays while the sheet closes.
  const [section] = useState(editor.getSection);
  const [message] = useState(() => formatLosses(editor.getBeat(), section));

  function confirmDeletion() {
    navigation.goBack();
    editor.apply(beat => deleteSection(beat, section.id));
  }

  return (
    <ConfirmationSheet
      label="Section"
      title={`Delete ${section.id}?`}
      summary={summarizeSection(section)}
      message={message}
      note="You can undo this."
      confirmLabel="Delete section"
      onConfirm={confirmDeletion}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { BottomSheet } from '../../../components/BottomSheet';
import { ClosingRule } from '../../../components/LabeledRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeatSummary } from '../../../context/useBeatSummary';
import { useEditToast } from '../../../context/useEditToast';
import { useSection } from '../../../context/useSection';
import { hasNotes } from '../../../core/beat';
import { MIDI_NOTE_RANGE } from '../../../core/notes';
import { formatNoteName } from '../../../core/harmony/pitch';
import { type InstrumentId, isDrumVoiceId } from '../../../core/soundIds';
import { removeTrack } from '../../../core/edits/trackEdits';
import type { RootRoutes } from '../../../navigation/routes';
import { useClearRow } from '../useClearRow';
import { useIsRowLocked, useRowName } from '../useSequencerState';
import { ClipboardRow } from './ClipboardRow';
import { FillRow, GridRow, ShiftRow, TransposeRows } from './RowEditRows';

/** Says why Transpose and Octave stop. */
const PITCH_LIMITS = `Plays ${formatNoteName(MIDI_NOTE_RANGE.min)} to ${formatNoteName(MIDI_NOTE_RANGE.max)}`;

function RemoveRowAction({ instrumentId }: { instrumentId: InstrumentId }) {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const showEditToast = useEditToast();
  const name = useRowName(instrumentId);

  function removeRow() {
    navigation.goBack();
    if (editor.apply(beat => removeTrack(beat, instrumentId))) {
      showEditToast(`${name} row removed`);
    }
  }

  return <ActionRow isDestructive title="Remove row" onPress={removeRow} />;
}

/** Edits of a whole row or bar in the selected section. */
export function RowToolsSheet({ rowId }: RootRoutes['RowTools']) {
  const { editor, proAccess } = useApplication();
  const navigation = useNavigation();
  const sectionId = useSection(section => section.id);
  const hasOneBar = useSection(section => section.bars === 1);
  const isLocked = useIsRowLocked(rowId);
  const { isEmpty, clearNotes } = useClearRow(rowId);
  const isDrum = isDrumVoiceId(rowId);
  // Read once, so that Remove row never takes the position of a pressed Clear row.
  const [wasUnused] = useState(
    () => !isDrum && !hasNotes(editor.getBeat(), rowId),
  );

  function clearAndClose() {
    navigation.goBack();
    clearNotes();
  }

  return (
    <BottomSheet>
      <SheetHeader
        label={`Section ${sectionId}`}
        title={useRowName(rowId)}
        detail={isDrum || isLocked ? undefined : PITCH_LIMITS}
        summary={useBeatSummary()}
        closeLabel="Done"
      />
      {isLocked ? (
        <ActionRow
          label="Pro"
          title="Unlock this row"
          detail="Editing it needs Pro."
          icon="lock"
          onPress={() => proAccess.requirePro({ kind: 'lockedTrack' })}
        />
      ) : (
        <>
          {isDrum ? (
            <FillRow voice={rowId} />
          ) : (
            <TransposeRows instrumentId={rowId} />
          )}
          <ShiftRow rowId={rowId} isEmpty={isEmpty} />
          <GridRow rowId={rowId} />
          <ClipboardRow rowId={rowId} scope="row" />
          {!hasOneBar && <ClipboardRow rowId={rowId} scope="bar" />}
          <ClipboardRow rowId={rowId} scope="barOfAllRows" />
        </>
      )}
      <ClosingRule />
      {!isDrum && wasUnused && isEmpty ? (
        <RemoveRowAction instrumentId={rowId} />
      ) : (
        <ActionRow
          isDestructive
          title="Clear row"
          disabled={isEmpty || isLocked}
          onPress={clearAndClose}
        />
      )}
    </BottomSheet>
  );
}

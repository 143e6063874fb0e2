import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { BottomSheet } from '../../../components/BottomSheet';
import { ClosingRule } from '../../../components/LabeledRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { useToast } from '../../../components/Toast';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import { useBeatSummary } from '../../../context/useBeatSummary';
import { useSection } from '../../../context/useSection';
import { getNotes, hasNotes } from '../../../core/beat';
import { formatNoteName } from '../../../core/pitch';
import { getPitchRange } from '../../../core/rowEdits';
import type { RowId } from '../../../core/rows';
import { type InstrumentId, isDrumVoiceId } from '../../../core/soundIds';
import { removeTrack } from '../../../core/trackEdits';
import type { RootRoutes } from '../../../navigation/routes';
import { useClearRow } from '../RowHeader';
import { useIsRowLocked, useRowName } from '../useSequencerState';
import { ClipboardRow } from './ClipboardRow';
import { FillRow, GridRow, ShiftRow, TransposeRows } from './RowEditRows';

/** An instrument's lowest and highest note, which show where a transposition has taken it. */
function usePitchRangeText(rowId: RowId): string | undefined {
  const scaleLock = useBeat(beat => beat.scaleLock);
  return useSection(section => {
    if (isDrumVoiceId(rowId)) {
      return undefined;
    }
    const range = getPitchRange(getNotes(section, rowId));
    const pitches = range ? [...new Set([range.min, range.max])] : [];
    return (
      pitches.map(pitch => formatNoteName(pitch, scaleLock)).join('–') ||
      undefined
    );
  });
}

function RemoveRowAction({ instrumentId }: { instrumentId: InstrumentId }) {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const name = useRowName(instrumentId);

  function removeRow() {
    navigation.goBack();
    if (editor.apply(beat => removeTrack(beat, instrumentId))) {
      toast.show(`${name} row removed`);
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
  const title = [useRowName(rowId), usePitchRangeText(rowId)]
    .filter(Boolean)
    .join(', ');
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
        title={title}
        summary={useBeatSummary()}
        closeLabel="Done"
      />
      {isLocked ? (
        <ActionRow
          label="Pro"
          title="Unlock this row"
          detail="It plays as it is. Editing it needs Pro."
          icon="lock"
          onPress={() => proAccess.requirePro()}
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

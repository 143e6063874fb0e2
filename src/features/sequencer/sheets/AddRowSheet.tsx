import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionRow } from '../../../components/ActionRow';
import { BottomSheet } from '../../../components/BottomSheet';
import { ClosingRule } from '../../../components/LabeledRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeatSummary } from '../../../context/useBeatSummary';
import { findTrack } from '../../../core/beat';
import { INSTRUMENT_IDS, type InstrumentId } from '../../../core/soundIds';
import { addTrack } from '../../../core/edits/trackEdits';
import { getTrackName } from '../../../sounds/catalog';
import { useIsRowLocked } from '../useSequencerState';

const DESCRIPTIONS: Record<InstrumentId, string> = {
  bass: 'A bass line, one note at a time',
  synth: 'Leads and chords',
  epiano: 'Warm chords and melodies',
};

function InstrumentRow({ instrumentId }: { instrumentId: InstrumentId }) {
  const { editor, proAccess, sequencerStore } = useApplication();
  const navigation = useNavigation();
  const isLocked = useIsRowLocked(instrumentId);
  const name = getTrackName(instrumentId);
  const description = DESCRIPTIONS[instrumentId];

  function addRow() {
    editor.apply(beat => addTrack(beat, instrumentId));
    sequencerStore.setState({ rowId: instrumentId, isPianoRollOpen: true });
  }

  function chooseInstrument() {
    navigation.goBack();
    if (isLocked) {
      proAccess.requirePro({ kind: 'instrument', instrumentId }, addRow);
    } else {
      addRow();
    }
  }

  return (
    <ActionRow
      label={isLocked ? 'Pro' : undefined}
      title={name}
      detail={description}
      icon={isLocked ? 'lock' : undefined}
      aria-label={`${name}, ${isLocked ? 'locked, ' : ''}${description}`}
      testID={`add-row-${instrumentId}`}
      onPress={chooseInstrument}
    />
  );
}

export function AddRowSheet() {
  const { editor } = useApplication();
  // Read once, so that the chosen instrument stays listed while the sheet closes.
  const [instrumentIds] = useState(() =>
    INSTRUMENT_IDS.filter(id => !findTrack(editor.getBeat(), id)),
  );
  return (
    <BottomSheet>
      <SheetHeader
        label="Sequencer"
        title="Add a row"
        summary={useBeatSummary()}
      />
      {instrumentIds.map(id => (
        <InstrumentRow key={id} instrumentId={id} />
      ))}
      <ClosingRule />
    </BottomSheet>
  );
}

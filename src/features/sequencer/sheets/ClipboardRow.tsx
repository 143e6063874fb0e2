import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../../components/LabeledRow';
import { TextButton } from '../../../components/TextButton';
import { useToast } from '../../../components/Toast';
import { useApplication } from '../../../context/ApplicationContext';
import { useEditToast } from '../../../context/useEditToast';
import { useSection } from '../../../context/useSection';
import type { Beat } from '../../../core/beat';
import {
  canPasteClip,
  clearRow,
  copyNotes,
  getRowNotes,
  getSectionSpan,
  pasteClip,
} from '../../../core/edits/rowEdits';
import { getRow, type RowId } from '../../../core/rows';
import { DRUM_VOICE_IDS, INSTRUMENT_IDS } from '../../../core/soundIds';
import type { ClipScope } from '../../../editor/sequencerStore';
import { SPACING } from '../../../theme';
import { getBarSpan } from '../cellValues';
import { useSequencerState } from '../useSequencerState';

const BUTTON_WIDTH = 60;
const ALL_ROWS = [...DRUM_VOICE_IDS, ...INSTRUMENT_IDS].map(getRow);

/** Copies and pastes `scope`. The copy stays until the app closes, for any section or beat. */
export function ClipboardRow({
  rowId,
  scope,
}: {
  rowId: RowId;
  scope: ClipScope;
}) {
  const { editor, sequencerStore } = useApplication();
  const toast = useToast();
  const showEditToast = useEditToast();
  const section = useSection(selected => selected);
  const barIndex = useSequencerState(state => state.barIndex);
  const clips = useSequencerState(state => state.clipboard[scope]);
  const rows = scope === 'barOfAllRows' ? ALL_ROWS : [getRow(rowId)];
  const span = scope === 'row' ? getSectionSpan(section) : getBarSpan(barIndex);
  const barName = `Bar ${barIndex + 1}`;
  const name = {
    bar: barName,
    row: 'Row',
    barOfAllRows: `${barName}, all rows`,
  }[scope];
  const isEmpty = !rows.some(row => getRowNotes(section, row, span).length > 0);
  const canPaste = clips?.every((clip, index) =>
    canPasteClip(clip, rows[index]!),
  );

  function copySpan() {
    const copies = rows.map(row => copyNotes(section, row, span));
    sequencerStore.setState(({ clipboard }) => ({
      clipboard: { ...clipboard, [scope]: copies },
    }));
    toast.show(`${name}: copied`);
  }

  function pasteSpan() {
    const pasteClips = (beat: Beat) =>
      (clips ?? []).reduce(
        (result, clip, index) =>
          pasteClip(result, section.id, rows[index]!, span, clip),
        beat,
      );
    if (editor.apply(pasteClips)) {
      showEditToast(`${name}: pasted`);
    }
  }

  function clearSpan() {
    if (editor.apply(beat => clearRow(beat, section.id, getRow(rowId), span))) {
      showEditToast(`${name}: cleared`);
    }
  }

  function renderButton(
    label: string,
    isEnabled: boolean | undefined,
    onPress: () => void,
  ) {
    return (
      <TextButton
        label={label}
        aria-label={`${label} ${name.toLowerCase()}`}
        disabled={!isEnabled}
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  return (
    <LabeledRow label={name}>
      <View style={styles.buttons}>
        {renderButton('Copy', !isEmpty, copySpan)}
        {renderButton('Paste', canPaste, pasteSpan)}
        {scope === 'bar' && renderButton('Clear', !isEmpty, clearSpan)}
      </View>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  button: { minWidth: BUTTON_WIDTH, alignItems: 'flex-start' },
});

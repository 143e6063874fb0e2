import { useApplication } from '../../context/ApplicationContext';
import { useEditToast } from '../../context/useEditToast';
import { useSection } from '../../context/useSection';
import { getNotes } from '../../core/beat';
import { clearRow, isInRow } from '../../core/edits/rowEdits';
import { getRow, type RowId } from '../../core/rows';
import { useRowName } from './useSequencerState';

/** Empties the row in the selected section, and says so. */
export function useClearRow(rowId: RowId) {
  const { editor } = useApplication();
  const showEditToast = useEditToast();
  const row = getRow(rowId);
  const name = useRowName(rowId);
  const sectionId = useSection(section => section.id);
  const isEmpty = useSection(
    section =>
      !getNotes(section, row.trackKind).some(note => isInRow(note, row)),
  );

  function clearNotes() {
    if (editor.apply(beat => clearRow(beat, sectionId, row))) {
      showEditToast(`${name} row cleared`);
    }
  }

  return { isEmpty, clearNotes };
}

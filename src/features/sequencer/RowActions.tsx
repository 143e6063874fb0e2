import { useNavigation } from '@react-navigation/native';

import { TextButton } from '../../components/TextButton';
import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import type { BeatEdit } from '../../core/beat';
import { INSTRUMENT_IDS, isDrumVoiceId } from '../../core/soundIds';
import { clearRow, getRowSteps } from '../../core/stepEdits';
import { removeTrack } from '../../core/trackEdits';
import { EDITOR_TOUCH_TARGET } from '../../theme';
import { getMelodicRowIds, getRow, getRowName, type RowId } from './rows';

interface RowActionProps {
  /** Uses the shorter label of the one-line toolbar. */
  isAbbreviated?: boolean;
}

function useCanAddRow(): boolean {
  return useBeat(beat => getMelodicRowIds(beat).length < INSTRUMENT_IDS.length);
}

export function AddRowButton({ isAbbreviated }: RowActionProps) {
  const navigation = useNavigation();
  return (
    useCanAddRow() && (
      <TextButton
        label={isAbbreviated ? '+ Row' : '+ Add row'}
        aria-label="Add row"
        size={EDITOR_TOUCH_TARGET}
        onPress={() => navigation.navigate('AddRow')}
      />
    )
  );
}

/** Clears the selected row. Once a melodic row is empty, it removes the row instead. */
export function ClearRowButton({
  rowId,
  isAbbreviated,
}: RowActionProps & { rowId: RowId }) {
  const { editor } = useApplication();
  const toast = useToast();
  const row = getRow(rowId);
  const name = useBeat(beat => getRowName(rowId, beat.kitId));
  const isEmpty = useBeat(beat => getRowSteps(beat, row).length === 0);
  const isRemovable = isEmpty && !isDrumVoiceId(rowId);
  const verb = isRemovable ? 'Remove' : 'Clear';

  function applyEdit(edit: BeatEdit, message: string) {
    if (editor.apply(edit)) {
      toast.show(message);
    }
  }

  return (
    <TextButton
      label={isAbbreviated ? verb : `${verb} row`}
      aria-label={`${verb} row`}
      accessibilityHint={name}
      color="textSecondary"
      size={EDITOR_TOUCH_TARGET}
      disabled={isEmpty && !isRemovable}
      onPress={() =>
        isRemovable
          ? applyEdit(beat => removeTrack(beat, rowId), `${name} row removed`)
          : applyEdit(beat => clearRow(beat, row), `${name} row cleared`)
      }
    />
  );
}

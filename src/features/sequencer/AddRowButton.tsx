import { useNavigation } from '@react-navigation/native';

import { TextButton } from '../../components/TextButton';
import { useBeat } from '../../context/useBeat';
import { INSTRUMENT_IDS } from '../../core/soundIds';
import { EDITOR_TOUCH_TARGET } from '../../theme';
import { getMelodicRowIds } from './rows';

export function useCanAddRow(): boolean {
  return useBeat(beat => getMelodicRowIds(beat).length < INSTRUMENT_IDS.length);
}

/** `isAbbreviated` uses the shorter label of a one-line toolbar. */
export function AddRowButton({ isAbbreviated }: { isAbbreviated?: boolean }) {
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

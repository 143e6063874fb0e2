import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/LabeledRow';
import { useApplication } from '../../context/ApplicationContext';
import { useFilePicker } from '../library/useFilePicker';

/** The beat file rows of Settings. */
export function BackupRows() {
  const { library } = useApplication();
  const navigation = useNavigation();
  const pickFile = useFilePicker();
  const isLoaded = useStore(
    library.store,
    state => state.loadStatus === 'ready',
  );
  const hasWork = useStore(
    library.store,
    ({ entries, saveStatus }) => entries.length > 0 || saveStatus === 'edited',
  );

  return (
    <RowGroup>
      <ActionRow
        label="Beats"
        title="Back up all"
        detail={hasWork ? 'One file with every beat and sound' : 'No beats yet'}
        disabled={!isLoaded || !hasWork}
        onPress={() => navigation.navigate('Backup')}
      />
      <ActionRow title="Import beats" disabled={!isLoaded} onPress={pickFile} />
    </RowGroup>
  );
}

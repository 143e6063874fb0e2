import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { NameSheet } from './NameSheet';
import { useBeatSummary } from './useBeatSummary';
import { useIsBeatSaved } from './useIsBeatSaved';

export function SaveSheet() {
  const { editor, library } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const summary = useBeatSummary();
  const isSaved = useIsBeatSaved();

  return (
    <NameSheet
      header={{ label: 'Save', title: 'Name this beat', summary }}
      initialName={editor.getBeat().name}
      autoFocus={!isSaved}
      submitLabel="Save"
      failureLabel="Not saved"
      reassurance="Your edits are still here."
      submitName={library.saveBeat}
      onSuccess={() => {
        navigation.goBack();
        toast.show('Beat saved');
      }}
    />
  );
}

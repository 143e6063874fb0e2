import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../context/ApplicationContext';
import { FailureRow } from '../library/FailureRow';

/** Draws nothing unless the last settings write failed. */
export function WriteFailureRow() {
  const { settings } = useApplication();
  const failure = useStore(settings.store, state => state.writeFailure);
  if (failure === undefined) {
    return null;
  }
  return (
    <>
      <FailureRow
        label="Not saved"
        failure={failure}
        reassurance="Your changes last until you close Tactus."
      />
      <LabeledRow>
        <TextButton
          label="Try again"
          variant="underlined"
          onPress={settings.flush}
          style={styles.button}
        />
      </LabeledRow>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});

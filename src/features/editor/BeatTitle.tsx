import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useSaveStatus } from '../library/useSaveStatus';

const SAVE_STATUS_LABELS = { new: 'New', edited: 'Edited', saved: 'Saved' };

function useStatusLabel(): string {
  const { engine, library, recorder } = useApplication();
  const saveStatus = useSaveStatus();
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const isCountingIn = useStore(
    engine.transport.store,
    state => state.status === 'countIn',
  );
  const isLoading = useStore(
    engine.soundStore,
    state => state.status === 'loading',
  );
  const hasDraftFailed = useStore(
    library.store,
    state => state.draftFailure !== undefined,
  );
  if (isLoading) {
    return 'Loading';
  }
  if (isRecording) {
    return isCountingIn ? 'Count-in' : 'Recording';
  }
  return hasDraftFailed ? 'Draft not saved' : SAVE_STATUS_LABELS[saveStatus];
}

/** The beat's name, and below it what the editor is doing. */
export function BeatTitle() {
  const name = useBeat(beat => beat.name);
  const statusLabel = useStatusLabel();
  return (
    <View style={styles.title}>
      <Text
        variant="heading"
        role="heading"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      <Text
        variant="smallLabel"
        color="textSecondary"
        numberOfLines={1}
        testID="editor-status"
      >
        {statusLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  name: { lineHeight: 26 },
});

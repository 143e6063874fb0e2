import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BusyLine } from '../../components/BusyLine';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useSaveStatus } from '../../context/useSaveStatus';
import { getParts } from '../../core/song';
import { MAX_FONT_SCALE, useWindowLayout } from '../../theme';
import { useIsLoadingSounds } from './useIsLoadingSounds';

const SAVE_STATUS_LABELS = { new: 'New', edited: 'Edited', saved: 'Saved' };

function useStatusLabel(): string {
  const { engine, library, recorder } = useApplication();
  const saveStatus = useSaveStatus();
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const isCountingIn = useStore(
    engine.transport.store,
    state => state.status === 'countIn',
  );
  const hasDraftFailed = useStore(
    library.store,
    state => state.draftFailure !== undefined,
  );
  const partIndex = useStore(engine.transport.store, state => state.partIndex);
  const playingPart = useBeat(beat =>
    partIndex === undefined ? undefined : getParts(beat)[partIndex],
  );
  if (isRecording && playingPart) {
    // The take starts at the bar line, where the loop replaces the song.
    return 'Get ready';
  }
  if (isRecording) {
    return isCountingIn ? 'Count-in' : 'Recording';
  }
  if (hasDraftFailed) {
    return 'Not saved';
  }
  return playingPart
    ? `Song · ${playingPart.name ?? playingPart.sectionId}`
    : SAVE_STATUS_LABELS[saveStatus];
}

/** The beat's name, and below it what the editor is doing. */
export function BeatTitle() {
  const name = useBeat(beat => beat.name);
  const statusLabel = useStatusLabel();
  const isLoading = useIsLoadingSounds();
  const { isShort, isNarrow } = useWindowLayout();
  const isSmall = isShort || isNarrow;
  return (
    <View style={styles.title}>
      <Text
        variant={isSmall ? 'action' : 'heading'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={isSmall ? 1 : MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
      <View style={styles.status}>
        <Text
          variant="smallLabel"
          color="textSecondary"
          numberOfLines={1}
          testID="editor-status"
        >
          {isLoading ? 'Loading' : statusLabel}
        </Text>
        {isLoading && <BusyLine />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // The busy line runs below the label without adding to the header's height.
  status: { alignSelf: 'flex-start', paddingBottom: 4, marginBottom: -4 },
  name: { lineHeight: 26 },
});

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ScrollingRow } from '../../components/ScrollingRow';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../context/ApplicationContext';
import { useTabVisibility } from '../../context/TabVisibility';
import { useBeat } from '../../context/useBeat';
import { addPart, clearSong } from '../../core/edits/arrangementEdits';
import { hasSong } from '../../core/song';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  SPACING,
  useWindowLayout,
} from '../../theme';
import { SectionButton } from '../sections/SectionLetter';
import { EmptySong } from './EmptySong';
import { PartList } from './PartList';
import { SongOverview } from './SongOverview';

const SIDE_PANEL_WIDTH = 288;

function AddPartRow({ isWrapping }: { isWrapping: boolean }) {
  const { editor } = useApplication();
  const sectionIds = useBeat(
    useShallow(beat => beat.sections.map(({ id }) => id)),
  );
  const renderButtons = (width?: number) =>
    sectionIds.map(id => (
      <SectionButton
        key={id}
        sectionId={id}
        width={width}
        aria-label={`Add section ${id} to the song`}
        onPress={() => editor.apply(beat => addPart(beat, id))}
      />
    ));
  return (
    <View style={styles.addRow}>
      <Text variant="smallLabel" color="textSecondary">
        Add
      </Text>
      {isWrapping ? (
        <View style={styles.wrappingButtons}>{renderButtons()}</View>
      ) : (
        <ScrollingRow
          itemCount={sectionIds.length}
          renderItems={renderButtons}
          style={styles.scrollingButtons}
        />
      )}
      <TextButton
        label="Clear"
        aria-label="Clear song"
        size={EDITOR_TOUCH_TARGET}
        onPress={() => editor.apply(clearSong)}
      />
    </View>
  );
}

/** A take needs something to play on, so Record goes to the pads. */
function useLeaveOnRecord(): void {
  const { recorder } = useApplication();
  const navigation = useNavigation();
  const visibility = useTabVisibility();
  useEffect(
    () =>
      recorder.store.subscribe(({ isRecording }, previous) => {
        if (isRecording && !previous.isRecording && visibility.getState()) {
          navigation.navigate('Editor', { screen: 'Pads' });
        }
      }),
    [recorder, navigation, visibility],
  );
}

export function Song() {
  const { isCompact } = useWindowLayout();
  const isArranged = useBeat(hasSong);
  useLeaveOnRecord();
  if (!isArranged) {
    return <EmptySong />;
  }
  return isCompact ? (
    <View style={styles.compactPage}>
      <View style={[styles.margins, styles.sidePanel]}>
        <SongOverview />
        <AddPartRow isWrapping />
      </View>
      <PartList />
    </View>
  ) : (
    <View style={styles.page}>
      <View style={styles.margins}>
        <SongOverview />
      </View>
      <PartList />
      <View style={styles.margins}>
        <AddPartRow isWrapping={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingTop: SPACING.xs },
  compactPage: { flex: 1, flexDirection: 'row' },
  margins: { paddingHorizontal: EDITOR_MARGIN },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
  },
  addRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  scrollingButtons: { flex: 1 },
  wrappingButtons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});

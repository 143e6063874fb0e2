import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import {
  isMutedInPart,
  movePart,
  togglePartTrack,
} from '../../core/edits/arrangementEdits';
import { type ArrangementEntry, findSection } from '../../core/beat';
import { formatCount } from '../../core/text/formatCount';
import { formatDuration } from '../../core/text/formatDuration';
import { getPartTitle, getSongSeconds } from '../../core/song';
import type { TrackKind } from '../../core/soundIds';
import { getTrackName } from '../../sounds/catalog';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
} from '../../theme';
import { SectionLetter } from '../sections/SectionLetter';
import { TrackSwitch } from './TrackSwitch';
import { type PartDrag, usePartDrag } from './usePartDrag';

export const ROW_HEIGHT = 62;
/** The handle's target reaches into the margin. */
export const HANDLE_WIDTH = EDITOR_TOUCH_TARGET;

interface PartRowProps {
  part: ArrangementEntry;
  index: number;
  rowCount: number;
  trackKinds: readonly TrackKind[];
  columnWidth: number;
  drag: SharedValue<PartDrag | undefined>;
}

export const PartRow = memo(function PartRowView({
  part,
  index,
  rowCount,
  trackKinds,
  columnWidth,
  drag,
}: PartRowProps) {
  const { editor, engine } = useApplication();
  const navigation = useNavigation();
  const colors = useColors();
  const notes = useBeat(beat => findSection(beat, part.sectionId)?.notes);
  const startTime = useBeat(beat =>
    formatDuration(getSongSeconds(beat, index)),
  );
  const isPlaying = useStore(
    engine.transport.store,
    state => state.partIndex === index,
  );
  const { gesture, rowStyle } = usePartDrag({
    drag,
    index,
    rowCount,
    rowHeight: ROW_HEIGHT,
    onMove: (fromIndex, toIndex) =>
      editor.apply(beat => movePart(beat, fromIndex, toIndex)),
  });
  const title = getPartTitle(part);

  return (
    <Animated.View
      testID={`part-${index}`}
      style={[styles.row, { backgroundColor: colors.background }, rowStyle]}
    >
      {isPlaying && (
        <View
          style={[styles.playingMark, { backgroundColor: colors.foreground }]}
        />
      )}
      <Touchable
        aria-label={`${title}, part ${index + 1}, section ${part.sectionId}, ${formatCount(part.repeatCount, 'time')}, from ${startTime}`}
        aria-selected={isPlaying}
        onPress={() => navigation.navigate('Part', { partIndex: index })}
        style={styles.summary}
      >
        <SectionLetter
          sectionId={part.sectionId}
          appearance={isPlaying ? 'filled' : 'plain'}
        />
        <View style={styles.text}>
          <Text variant="action" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="smallLabel" color="textSecondary" numberOfLines={1}>
            {`×${part.repeatCount} · ${startTime}`}
          </Text>
        </View>
      </Touchable>
      {trackKinds.map(kind => (
        <TrackSwitch
          key={kind}
          label={`${getTrackName(kind)} in part ${index + 1}`}
          isOn={!isMutedInPart(part, kind)}
          hasNotes={notes?.[kind] !== undefined}
          columnWidth={columnWidth}
          onToggle={() =>
            editor.apply(beat => togglePartTrack(beat, index, kind))
          }
        />
      ))}
      <GestureDetector gesture={gesture}>
        <View testID={`part-handle-${index}`} style={styles.handle}>
          <Icon name="reorder" size={20} color="textSecondary" />
        </View>
      </GestureDetector>
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, flexDirection: 'row', paddingLeft: EDITOR_MARGIN },
  playingMark: { position: 'absolute', left: 0, top: 12, bottom: 12, width: 3 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1 },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: {
    position: 'absolute',
    left: EDITOR_MARGIN,
    right: EDITOR_MARGIN,
    bottom: 0,
    height: HAIRLINE,
  },
});

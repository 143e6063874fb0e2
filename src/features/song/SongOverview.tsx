import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Checkbox } from '../../components/Checkbox';
import { ProgressClip } from '../../components/ProgressClip';
import { Text } from '../../components/Text';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { usePlayhead } from '../../context/usePlayhead';
import { formatCount } from '../../core/text/formatCount';
import { formatDuration } from '../../core/text/formatDuration';
import {
  countPartBars,
  countSongBars,
  getParts,
  getSongSeconds,
} from '../../core/song';
import { TICKS_PER_BAR } from '../../core/ticks';
import { EDITOR_TOUCH_TARGET, SPACING, useColors } from '../../theme';

const BAR_HEIGHT = 13;
const PART_GAP = 2;

function createPartsPath(partBarCounts: number[], barWidth: number): string {
  let x = 0;
  return partBarCounts
    .map(barCount => {
      const start = x;
      x += barCount * barWidth;
      const width = Math.max(x - start - PART_GAP, (x - start) / 2);
      return `M${start} 0h${width}v${BAR_HEIGHT}h${-width}Z`;
    })
    .join('');
}

/** One block for each part, filled up to the position being heard. */
function SongProgress() {
  const colors = useColors();
  const [{ width }, onLayout] = useElementSize();
  const partBarCounts = useBeat(
    useShallow(beat => getParts(beat).map(part => countPartBars(beat, part))),
  );
  const barWidth = (width + PART_GAP) / Math.max(1, useBeat(countSongBars));
  const playhead = usePlayhead('song');
  const shownWidth = useDerivedValue(() =>
    Math.min(width, (Math.max(0, playhead.get()) / TICKS_PER_BAR) * barWidth),
  );
  const path = createPartsPath(partBarCounts, barWidth);
  const renderParts = (color: string) => (
    <Svg width={width} height={BAR_HEIGHT} aria-hidden>
      <Path d={path} fill={color} />
    </Svg>
  );
  return (
    <View onLayout={onLayout} style={styles.progress}>
      {renderParts(colors.divider)}
      <ProgressClip width={width} shownWidth={shownWidth}>
        {renderParts(colors.foreground)}
      </ProgressClip>
    </View>
  );
}

/** The song's length, Loop song and the progress bar. */
export function SongOverview() {
  const { engine } = useApplication();
  const durationSeconds = useBeat(getSongSeconds);
  const barCount = useBeat(countSongBars);
  const isLooping = useStore(engine.store, state => state.isSongLooping);
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.length}>
          <Text variant="title" testID="song-duration">
            {formatDuration(durationSeconds)}
          </Text>
          <Text variant="smallLabel" color="textSecondary">
            {formatCount(barCount, 'bar')}
          </Text>
        </View>
        <Checkbox
          label="Loop song"
          size={EDITOR_TOUCH_TARGET}
          isChecked={isLooping}
          onChange={engine.setSongLooping}
        />
      </View>
      <SongProgress />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  length: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  progress: { height: BAR_HEIGHT },
});

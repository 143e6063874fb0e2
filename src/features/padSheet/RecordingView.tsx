import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { formatDuration } from '../../core/text/formatDuration';
import type { RecordingState } from '../../sampler/samplerState';
import { MAX_SAMPLE_SECONDS } from '../../samples/sampleLimits';
import { PAGE_MARGIN, SPACING, useColors, useWindowLayout } from '../../theme';
import { getNextMeterLevel } from '../mixer/meterLevel';
import { PadHeader, type PadViewProps, ViewFooter } from './PadSheetParts';
import { formatTenths } from './padSheetText';
import { getBarCount, WaveformPanel } from './WaveformPanel';

const SEGMENT_INDEXES = Array.from({ length: 18 }, (_, index) => index);
/** The waveform scrolls once it reaches this share of the panel. */
const MAX_FILLED_FRACTION = 0.85;
/** The meter decays over this many input buffers, of about this length. */
const METER_BUFFER_COUNT = 16;
const BUFFER_MS = 43;

function InputMeter({ peaks }: { peaks: readonly number[] }) {
  const colors = useColors();
  const level = peaks
    .slice(-METER_BUFFER_COUNT)
    .reduce(
      (previous, peak) => getNextMeterLevel(previous, peak, BUFFER_MS),
      0,
    );
  const litCount = Math.round(level * SEGMENT_INDEXES.length);
  const litColor =
    litCount === SEGMENT_INDEXES.length ? colors.recording : colors.foreground;
  return (
    <View testID="input-meter" aria-hidden style={styles.meter}>
      {SEGMENT_INDEXES.map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < litCount ? litColor : colors.divider },
          ]}
        />
      ))}
    </View>
  );
}

export function RecordingView({
  voice,
  state,
}: PadViewProps & { state: RecordingState }) {
  const { sampler } = useApplication();
  const colors = useColors();
  const { isCompact } = useWindowLayout();
  const [size, onLayout] = useElementSize();
  useAnnouncement('Recording');
  const barCount = getBarCount(size.width);
  const shownCount = Math.min(
    state.levels.length,
    Math.floor(barCount * MAX_FILLED_FRACTION),
  );
  const levels = state.levels.slice(state.levels.length - shownCount);
  // The square root keeps a quiet room visible.
  const barHeights = Array.from({ length: barCount }, (_, bar) =>
    Math.sqrt(Math.min(1, levels[bar] ?? 0)),
  );
  const left = (shownCount / Math.max(1, barCount)) * size.width;

  return (
    <>
      <PadHeader voice={voice} title="Recording" onClose={sampler.cancel} />
      <WaveformPanel size={size} onLayout={onLayout} barHeights={barHeights}>
        <View
          style={[
            styles.unrecorded,
            {
              left,
              backgroundColor: colors.surface,
              borderColor: colors.recording,
            },
          ]}
        />
      </WaveformPanel>
      <View style={styles.status}>
        <Text variant="title" testID="recording-time" style={styles.time}>
          {formatTenths(state.durationSeconds)}
        </Text>
        <Text variant="smallLabel" color="textSecondary">
          {`of ${formatDuration(MAX_SAMPLE_SECONDS)}`}
        </Text>
        <InputMeter peaks={levels} />
      </View>
      {!isCompact && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          Stays on this phone. Silence at the start is trimmed.
        </Text>
      )}
      <ViewFooter>
        <Button
          label="Stop"
          aria-label="Stop recording"
          variant="recording"
          onPress={state.finish}
        />
      </ViewFooter>
    </>
  );
}

const styles = StyleSheet.create({
  unrecorded: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    borderLeftWidth: 2,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.md,
    marginHorizontal: PAGE_MARGIN,
  },
  time: { fontVariant: ['tabular-nums'] },
  meter: { flex: 1, flexDirection: 'row', gap: 3, marginLeft: SPACING.sm },
  segment: { flex: 1, height: 12 },
  note: { marginVertical: SPACING.md, marginHorizontal: PAGE_MARGIN },
});

import { StyleSheet, View } from 'react-native';

import { getVoiceMix } from '../../audio/mixLevels';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBeat } from '../../context/useBeat';
import { DRUM_VOLUME_RANGE } from '../../core/beat';
import { type DrumVoiceId, PAD_VOICES } from '../../core/soundIds';
import { getPadLabel } from '../../sounds/padLabel';
import {
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET,
  useColors,
  useWindowLayout,
} from '../../theme';

const CELL_GAP = 4;

interface VoicePickerProps {
  selectedVoiceId: DrumVoiceId;
  onSelect(voiceId: DrumVoiceId): void;
}

/** The drums in the order of the pads, each with its volume as a bar. */
export function VoicePicker({ selectedVoiceId, onSelect }: VoicePickerProps) {
  const colors = useColors();
  const { isCompact } = useWindowLayout();
  const beat = useBeat(currentBeat => currentBeat);

  function renderVoice(voiceId: DrumVoiceId) {
    const label = getPadLabel(beat, voiceId);
    const { volume, muted } = getVoiceMix(beat, voiceId);
    const isSelected = voiceId === selectedVoiceId;
    const tint = isSelected ? 'background' : 'textSecondary';
    const fill = isSelected ? colors.foreground : colors.surface;
    return (
      <Touchable
        key={voiceId}
        role="radio"
        aria-checked={isSelected}
        aria-label={muted ? `${label}, muted` : label}
        testID={`voice-${voiceId}`}
        onPress={() => onSelect(voiceId)}
        style={[styles.target, isCompact && styles.compactTarget]}
      >
        <View
          style={[
            styles.cell,
            isCompact && styles.compactCell,
            { backgroundColor: fill },
          ]}
        >
          <Text
            variant="smallLabel"
            color={tint}
            numberOfLines={2}
            style={muted && styles.mutedLabel}
          >
            {label}
          </Text>
          <View
            style={[
              styles.volumeBar,
              {
                width: `${muted ? 0 : (100 * volume) / DRUM_VOLUME_RANGE.max}%`,
                backgroundColor: colors[tint],
              },
            ]}
          />
        </View>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Drum" style={styles.grid}>
      {PAD_VOICES.map(renderVoice)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: PAGE_MARGIN - CELL_GAP / 2,
    paddingVertical: SPACING.sm,
  },
  target: { width: '25%', minHeight: TOUCH_TARGET, padding: CELL_GAP / 2 },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 5,
  },
  compactTarget: { width: '12.5%' },
  compactCell: { paddingHorizontal: 2 },
  mutedLabel: { textDecorationLine: 'line-through' },
  volumeBar: { height: 2 },
});

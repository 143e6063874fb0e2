import { StyleSheet, View } from 'react-native';

import { BeatThumbnail } from '../../components/BeatThumbnail';
import { BusyLine } from '../../components/BusyLine';
import { Icon } from '../../components/Icon';
import { LabeledRow, useLabelColumnWidth } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import type { BeatSummary } from '../../core/beatSummary';
import { SPACING, useColors } from '../../theme';

const ROW_HEIGHT = 56;
const THUMBNAIL_SIZE = 48;
/** Centers the thumbnail below the one in the sheet's header. */
const THUMBNAIL_MARGIN = 22;

interface GrooveRowProps {
  name: string;
  details: string[];
  summary: BeatSummary;
  isSelected: boolean;
  isPlaying: boolean;
  isLoading: boolean;
  onPress(): void;
  /** Adds a Use button while the row is selected. */
  onUse?(): void;
}

export function GrooveRow({
  name,
  details,
  summary,
  isSelected,
  isPlaying,
  isLoading,
  onPress,
  onUse,
}: GrooveRowProps) {
  const colors = useColors();
  const left = useLabelColumnWidth() - THUMBNAIL_SIZE - THUMBNAIL_MARGIN;
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-busy={isLoading}
        aria-label={[name, ...details].join(', ')}
        accessibilityHint={isPlaying ? 'Stops playing' : 'Plays this groove'}
        onPress={onPress}
        style={[styles.row, isSelected && { backgroundColor: colors.surface }]}
      >
        <LabeledRow height={ROW_HEIGHT}>
          <View style={styles.content}>
            <View style={styles.text}>
              <Text variant="action">{name}</Text>
              <Text variant="smallLabel" color="textSecondary">
                {details.join(' · ')}
              </Text>
            </View>
            <Icon
              name={isPlaying ? 'stop' : 'play'}
              size={16}
              color={isSelected ? 'foreground' : 'textSecondary'}
            />
          </View>
          {isLoading && <BusyLine />}
        </LabeledRow>
        <View style={[styles.thumbnail, { left }]}>
          <BeatThumbnail summary={summary} size={THUMBNAIL_SIZE} />
        </View>
      </Touchable>
      {isSelected && onUse && (
        <TextButton
          variant="filled"
          label="Use"
          aria-label={`Use ${name}`}
          onPress={onUse}
          style={styles.useButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, paddingVertical: 6 },
  useButton: { position: 'absolute', right: SPACING.xxl + SPACING.md },
  thumbnail: { position: 'absolute' },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeatThumbnail } from '../../components/BeatThumbnail';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { EMPTY_SUMMARY } from '../../core/beatSummary';
import type { IndexEntry } from '../../storage/indexEntry';
import { HAIRLINE, SPACING, useColors } from '../../theme';
import { FAILURE_TEXT, formatDetails } from './libraryText';

export const BEAT_ROW_HEIGHT = 92;

interface BeatRowProps {
  entry: IndexEntry;
  editedDate: string;
  onOpen(beatId: string): void;
  onShowActions(entry: IndexEntry): void;
}

export const BeatRow = memo(function BeatRowView({
  entry,
  editedDate,
  onOpen,
  onShowActions,
}: BeatRowProps) {
  const colors = useColors();
  const { id, name, details } = entry;
  const detailsText = details && formatDetails(details);
  const caption = details ? editedDate : FAILURE_TEXT.unreadableBeat.title;

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <Touchable
        testID="beat-row"
        aria-label={[name, detailsText, caption].filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        style={styles.content}
      >
        <BeatThumbnail summary={details?.summary ?? EMPTY_SUMMARY} />
        <View style={styles.text}>
          <Text variant="heading" style={styles.name}>
            {name}
          </Text>
          {detailsText !== undefined && (
            <Text variant="smallLabel" color="textSecondary">
              {detailsText}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="more"
        label={`Actions for ${name}`}
        onPress={() => onShowActions(entry)}
        style={styles.actions}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: BEAT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: HAIRLINE,
  },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
  // A right-to-left name stays next to its thumbnail.
  name: { textAlign: 'left' },
  // The icon sits on the page margin, and the target extends to its left.
  actions: { alignItems: 'flex-end' },
});

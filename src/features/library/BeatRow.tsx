import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeatThumbnail } from '../../components/BeatThumbnail';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { EMPTY_SUMMARY } from '../../core/beatSummary';
import type { IndexEntry } from '../../storage/indexEntry';
import {
  HAIRLINE,
  TOUCH_TARGET,
  useColors,
  useWindowLayout,
} from '../../theme';
import { FAILURE_TEXT, formatDetails } from './libraryText';
import { ThumbnailHand } from './ThumbnailHand';

export const BEAT_ROW_HEIGHT = 92;
const PLAY_ICON_SIZE = 18;
/** Aligns the last icon, rather than its touch target, with the page margin. */
const BUTTON_OVERHANG = 15;

interface BeatRowProps {
  entry: IndexEntry;
  editedDate: string;
  isPlaying: boolean;
  onOpen(beatId: string): void;
  onTogglePlayback(beatId: string): void;
  onShowActions(entry: IndexEntry): void;
}

export const BeatRow = memo(function BeatRowView({
  entry,
  editedDate,
  isPlaying,
  onOpen,
  onTogglePlayback,
  onShowActions,
}: BeatRowProps) {
  const colors = useColors();
  const { isNarrow, hasLimitedWidth } = useWindowLayout();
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
        <View>
          <BeatThumbnail summary={details?.summary ?? EMPTY_SUMMARY} />
          {isPlaying && <ThumbnailHand />}
        </View>
        <View style={styles.text}>
          <Text variant={isNarrow ? 'action' : 'heading'} style={styles.name}>
            {name}
          </Text>
          {detailsText !== undefined && (
            <Text
              variant="smallLabel"
              color="textSecondary"
              style={!isNarrow && styles.details}
            >
              {detailsText}
            </Text>
          )}
          <Text
            variant="caption"
            color="textSecondary"
            style={hasLimitedWidth && styles.cornerCaption}
          >
            {caption}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.buttons, hasLimitedWidth && styles.cornerButtons]}>
        {details && (
          <Touchable
            aria-label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
            onPress={() => onTogglePlayback(id)}
            style={styles.playButton}
          >
            <Icon
              name={isPlaying ? 'stop' : 'play'}
              size={PLAY_ICON_SIZE}
              color={isPlaying ? 'foreground' : 'textSecondary'}
            />
          </Touchable>
        )}
        <IconButton
          icon="more"
          label={`Actions for ${name}`}
          onPress={() => onShowActions(entry)}
        />
      </View>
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
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
  // A right-to-left name stays next to its thumbnail.
  name: { textAlign: 'left' },
  // A song's details fit one line beside both buttons.
  details: { letterSpacing: 0 },
  playButton: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  buttons: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    marginRight: -BUTTON_OVERHANG,
  },
  // Beside the date, the buttons leave the row's width to the name and the details.
  cornerButtons: { position: 'absolute', right: 0, bottom: 0 },
  cornerCaption: { marginRight: 2 * TOUCH_TARGET - BUTTON_OVERHANG },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BeatThumbnail } from '../../components/BeatThumbnail';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useBeatSummary } from '../../context/useBeatSummary';
import { VisibilityProvider } from '../../context/VisibilityProvider';
import { SPACING, useColors } from '../../theme';
import { BEAT_ROW_HEIGHT } from './BeatRow';
import { useIsBeatSaved } from './useIsBeatSaved';

// Together these align the text with that of the rows below.
const THUMBNAIL_SIZE = 52;
const INSET = 12;

function DraftCardContent() {
  const { library } = useApplication();
  const navigation = useNavigation();
  const colors = useColors();
  const name = useBeat(beat => beat.name);
  const summary = useBeatSummary();
  const isSaved = useIsBeatSaved();
  const draftFailure = useStore(library.store, state => state.draftFailure);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable
        testID="draft-card"
        onPress={() => navigation.navigate('Editor')}
        style={styles.content}
      >
        <BeatThumbnail summary={summary} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <Text variant="smallLabel" color="textSecondary">
            {isSaved ? 'Unsaved changes' : 'Not saved yet'}
          </Text>
          <Text variant="action">{`Continue ${name}`}</Text>
          {draftFailure && (
            <Text variant="caption" color="textSecondary">
              Save it before you close Tactus, or your latest edits will be
              lost.
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={`Discard changes to ${name}`}
        color="textSecondary"
        onPress={() => navigation.navigate('DiscardDraft')}
      />
    </View>
  );
}

/** The Library stays mounted below the editor, whose edits must not render the card. */
export function DraftCard() {
  return (
    <VisibilityProvider isVisible={useIsFocused()}>
      <DraftCardContent />
    </VisibilityProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
  },
  content: {
    flex: 1,
    minHeight: BEAT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSET,
    paddingVertical: INSET,
    paddingLeft: INSET,
  },
  text: { flex: 1, gap: SPACING.xs },
});

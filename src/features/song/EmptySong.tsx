import { ScrollView, StyleSheet, View } from 'react-native';

import { isTrackLocked } from '../../billing/gating';
import { Button } from '../../components/Button';
import { MessageBlock } from '../../components/MessageBlock';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../../context/useIsPro';
import { addPart } from '../../core/edits/arrangementEdits';
import { hasNotes } from '../../core/beat';
import { makeSong } from '../../core/arranger/makeSong';
import { hasSong } from '../../core/song';
import {
  EDITOR_MARGIN,
  HAIRLINE,
  MAX_CONTENT_WIDTH,
  SPACING,
  useColors,
  useWindowLayout,
} from '../../theme';

/** A sample arrangement: each part's letter, relative length and three tracks. */
const ILLUSTRATION_PARTS = [
  { letter: 'A', length: 1, tracks: [false, false, true] },
  { letter: 'A', length: 2.2, tracks: [true, true, false] },
  { letter: 'B', length: 1.7, tracks: [true, true, true] },
  { letter: 'C', length: 0.8, tracks: [false, true, true] },
  { letter: 'B', length: 1.7, tracks: [true, true, true] },
  { letter: 'A', length: 1, tracks: [false, false, true] },
];

const ILLUSTRATION_SIZE = { width: 288, trackHeight: 17 };
const LARGE_ILLUSTRATION_SIZE = { width: MAX_CONTENT_WIDTH, trackHeight: 36 };

function SongIllustration() {
  const colors = useColors();
  const { width, trackHeight } = useWindowLayout().isTall
    ? LARGE_ILLUSTRATION_SIZE
    : ILLUSTRATION_SIZE;
  return (
    <View aria-hidden style={[styles.illustration, { width }]}>
      {ILLUSTRATION_PARTS.map(({ letter, length, tracks }, partIndex) => (
        <View key={partIndex} style={[styles.part, { flex: length }]}>
          <View style={[styles.letter, { borderColor: colors.border }]}>
            <Text
              variant="action"
              maxFontSizeMultiplier={1}
              style={styles.letterText}
            >
              {letter}
            </Text>
          </View>
          {tracks.map((isOn, trackIndex) => (
            <View
              key={trackIndex}
              style={{
                height: trackHeight,
                backgroundColor: isOn ? colors.foreground : colors.surface,
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function EmptySong() {
  const { editor, engine, proAccess } = useApplication();
  const { isCompact } = useWindowLayout();
  const isPro = useIsPro();
  const isEmpty = useBeat(beat => !hasNotes(beat));
  // A song's fills and hooks are new notes on those tracks.
  const isLocked = useBeat(beat =>
    beat.tracks.some(
      ({ kind }) => hasNotes(beat, kind) && isTrackLocked(beat, kind, isPro),
    ),
  );

  function makeAndPlaySong() {
    if (!hasSong(editor.getBeat()) && editor.apply(makeSong)) {
      engine.playSong();
    }
  }

  function addSections() {
    editor.apply(beat =>
      beat.sections.reduce((song, { id }) => addPart(song, id), beat),
    );
  }

  const label = isLocked ? 'Make a song with Pro' : 'Make a song';
  return (
    <View style={[styles.page, isCompact && styles.compactPage]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.message}
      >
        <MessageBlock
          illustration={<SongIllustration />}
          title="Turn your loop into a song"
          message="Get an intro, a verse, a hook and an ending, then change anything."
          style={styles.block}
        />
      </ScrollView>
      <View style={[styles.actions, isCompact && styles.compactActions]}>
        <Button
          label={isEmpty ? 'Add some notes first' : label}
          disabled={isEmpty}
          onPress={() =>
            isLocked
              ? proAccess.requirePro({ kind: 'lockedTrack' }, makeAndPlaySong)
              : makeAndPlaySong()
          }
        />
        <TextButton label="Arrange it myself" onPress={addSections} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    paddingHorizontal: EDITOR_MARGIN,
    paddingBottom: SPACING.sm,
  },
  compactPage: { flexDirection: 'row', gap: SPACING.lg },
  message: { flexGrow: 1, justifyContent: 'center' },
  block: { padding: SPACING.sm },
  actions: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
  },
  compactActions: { width: 260 },
  illustration: { flexDirection: 'row', gap: 2 },
  part: { gap: 3 },
  letter: {
    width: 22,
    height: 22,
    marginBottom: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
  letterText: { fontSize: 14, lineHeight: 18 },
});

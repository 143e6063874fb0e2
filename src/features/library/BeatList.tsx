import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { canAddBeat, FREE_BEAT_LIMIT } from '../../billing/gating';
import { MessageBlock } from '../../components/MessageBlock';
import { OverflowIndicator } from '../../components/OverflowIndicator';
import { Text } from '../../components/Text';
import { useScrollOverflow } from '../../components/useScrollOverflow';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import { useSaveStatus } from '../../context/useSaveStatus';
import { searchBeats } from '../../library/beatSearch';
import { countReadableBeats, type IndexEntry } from '../../storage/indexEntry';
import { HAIRLINE, PAGE_MARGIN, SPACING, useColors } from '../../theme';
import { BeatLimitRow } from './BeatLimitRow';
import { BeatRow } from './BeatRow';
import { DraftCard } from './DraftCard';
import { EmptyLibrary } from './EmptyLibrary';
import { FileActions } from './FileActions';
import { useBeatPreview } from './useBeatPreview';
import { useEditedDateFormatter } from './useEditedDateFormatter';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 8;
/** In list heights: three above and three below the visible one. */
const RENDER_WINDOW_SIZE = 7;

interface BeatListProps {
  entries: readonly IndexEntry[];
  query: string;
  onOpen(beatId: string): void;
}

export function BeatList({ entries, query, onOpen }: BeatListProps) {
  const navigation = useNavigation();
  const colors = useColors();
  const { library } = useApplication();
  const isPro = useIsPro();
  const hasSkippedDraft = useStore(
    library.store,
    state => state.hasSkippedDraft,
  );
  const hasDraft = useSaveStatus() === 'edited';
  const { playingId, togglePreview } = useBeatPreview();
  const formatEditedDate = useEditedDateFormatter();
  const matches = useMemo(() => searchBeats(entries, query), [entries, query]);
  const isSearching = matches !== entries;
  const savedCount = useMemo(() => countReadableBeats(entries), [entries]);
  const limitRow = !isSearching && !canAddBeat(savedCount, isPro) && (
    <BeatLimitRow savedCount={savedCount} />
  );
  // After a lapse the end of the list may be far away.
  const isLimitRowFirst = savedCount > FREE_BEAT_LIMIT;

  // A saved beat, a copy and a new draft all appear at the top.
  const listRef = useRef<FlatList<IndexEntry>>(null);
  const newestTimeMs = entries[0]?.updatedAtMs;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestTimeMs, hasDraft, query]);

  const { scrollProps, hasMoreBelow } = useScrollOverflow();

  const showActions = useStableCallback(({ id, details }: IndexEntry) => {
    Keyboard.dismiss();
    navigation.navigate('BeatActions', { beatId: id, isUnreadable: !details });
  });

  const header = (
    <>
      {hasSkippedDraft && (
        <Text variant="caption" color="textSecondary" style={styles.warning}>
          An unsaved beat couldn’t be read. Tactus keeps it, and tries again the
          next time it starts.
        </Text>
      )}
      {isLimitRowFirst && limitRow}
      {hasDraft && <DraftCard />}
      {!hasDraft && matches.length > 0 && (
        <View style={[styles.rule, { backgroundColor: colors.divider }]} />
      )}
    </>
  );

  const footer = (
    <>
      {!isLimitRowFirst && limitRow}
      {!isSearching && (entries.length > 0 || hasDraft) && (
        <FileActions canBackUp />
      )}
    </>
  );

  function renderEmptyState() {
    if (isSearching) {
      return (
        <MessageBlock
          title="No matching beats"
          message="Check the spelling, or try a shorter name."
        />
      );
    }
    return hasDraft ? (
      <MessageBlock
        title="No beats yet"
        message="Save your beat to keep it here."
        style={styles.fill}
      />
    ) : (
      <EmptyLibrary />
    );
  }

  return (
    <>
      <FlatList
        {...scrollProps}
        ref={listRef}
        testID="beat-list"
        data={matches}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => (
          <BeatRow
            entry={item}
            editedDate={formatEditedDate(item.updatedAtMs)}
            isPlaying={item.id === playingId}
            onOpen={onOpen}
            onTogglePlayback={togglePreview}
            onShowActions={showActions}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={footer}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {hasMoreBelow && <OverflowIndicator />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  fill: { flexGrow: 1 },
  warning: { marginBottom: SPACING.md },
  rule: { height: HAIRLINE },
});

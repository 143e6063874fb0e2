import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { MessageBlock } from '../../components/MessageBlock';
import { useStableCallback } from '../../components/useStableCallback';
import { searchBeats } from '../../library/beatSearch';
import type { IndexEntry } from '../../storage/indexEntry';
import { HAIRLINE, PAGE_MARGIN, useColors } from '../../theme';
import { BeatLimitRow } from './BeatLimitRow';
import { BeatRow } from './BeatRow';
import { DraftCard } from './DraftCard';
import { EmptyLibrary } from './EmptyLibrary';
import { createEditedDateFormatter } from './libraryText';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useSaveStatus } from './useSaveStatus';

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
  const nowMs = useCurrentTimeMs();
  const hasDraft = useSaveStatus() === 'edited';
  const formatEditedDate = useMemo(() => createEditedDateFormatter(), []);
  const matches = useMemo(() => searchBeats(entries, query), [entries, query]);
  const isSearching = matches !== entries;

  // A saved beat, a copy and a new draft all appear at the top.
  const listRef = useRef<FlatList<IndexEntry>>(null);
  const newestTimeMs = entries[0]?.updatedAtMs;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestTimeMs, hasDraft, query]);

  const showActions = useStableCallback(({ id, details }: IndexEntry) => {
    Keyboard.dismiss();
    navigation.navigate('BeatActions', { beatId: id, isUnreadable: !details });
  });

  function renderHeader() {
    if (hasDraft && !isSearching) {
      return <DraftCard />;
    }
    return matches.length === 0 ? null : (
      <View style={[styles.rule, { backgroundColor: colors.divider }]} />
    );
  }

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
    <FlatList
      ref={listRef}
      testID="beat-list"
      data={matches}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => (
        <BeatRow
          entry={item}
          editedDate={formatEditedDate(item.updatedAtMs, nowMs)}
          onOpen={onOpen}
          onShowActions={showActions}
        />
      )}
      ListHeaderComponent={renderHeader()}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        isSearching ? null : <BeatLimitRow savedCount={entries.length} />
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  fill: { flexGrow: 1 },
  rule: { height: HAIRLINE },
});

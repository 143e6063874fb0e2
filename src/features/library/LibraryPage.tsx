import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { useApplication } from '../../context/ApplicationContext';
import { useSaveStatus } from '../../context/useSaveStatus';
import { PAGE_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { BeatList } from './BeatList';
import { LibraryHeader } from './LibraryHeader';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { SearchField } from './SearchField';
import { useDraftProtection } from './useDraftProtection';
import { useIncomingFiles } from './useIncomingFiles';
import { useOpenEditor } from './useOpenEditor';

const MIN_SEARCHABLE_BEAT_COUNT = 12;
const LANDSCAPE_MAX_WIDTH = 960;

export function LibraryPage() {
  const { library } = useApplication();
  const navigation = useNavigation();
  const { isLandscape } = useWindowLayout();
  const loadStatus = useStore(library.store, state => state.loadStatus);
  const entries = useStore(library.store, state => state.entries);
  const { openNewBeat, openSavedBeat } = useOpenEditor();
  const [query, setQuery] = useState('');
  const hasDraft = useSaveStatus() === 'edited';
  useDraftProtection();
  useIncomingFiles();

  const isLoaded = loadStatus === 'ready';
  const beatCount = isLoaded ? entries.length : 0;
  const isSearchable = beatCount >= MIN_SEARCHABLE_BEAT_COUNT;
  if (!isSearchable && query !== '') {
    setQuery('');
  }

  function startNewBeat(): void {
    // A search would hide the new beat on return.
    setQuery('');
    openNewBeat();
  }

  function startFromGroove(): void {
    openNewBeat();
    navigation.navigate('Grooves');
  }

  // A beat started before the library has loaded could replace an unread draft.
  const buttons = (
    <View style={styles.buttons}>
      {isLoaded && beatCount === 0 && !hasDraft && (
        <Button
          label="Start from a groove"
          variant="outlined"
          onPress={startFromGroove}
        />
      )}
      <Button label="New Beat" disabled={!isLoaded} onPress={startNewBeat} />
    </View>
  );

  return (
    <Page maxWidth={isLandscape ? LANDSCAPE_MAX_WIDTH : undefined}>
      <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
        <View style={isLandscape && styles.sidebar}>
          <LibraryHeader beatCount={beatCount}>
            {isSearchable && <SearchField query={query} onChange={setQuery} />}
          </LibraryHeader>
          {isLandscape && buttons}
        </View>
        <View style={[styles.main, isLandscape && styles.landscapeMain]}>
          {isLoaded ? (
            <BeatList entries={entries} query={query} onOpen={openSavedBeat} />
          ) : (
            <LibraryPlaceholder hasFailed={loadStatus === 'failed'} />
          )}
        </View>
        {!isLandscape && buttons}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  landscapeLayout: { flexDirection: 'row' },
  sidebar: { flex: 2, justifyContent: 'space-between' },
  main: { flex: 3 },
  landscapeMain: { paddingTop: SPACING.md },
  buttons: {
    gap: 12,
    marginHorizontal: PAGE_MARGIN,
    // The list's overflow indicator supplies the rest of the gap.
    marginTop: SPACING.xs,
    marginBottom: SPACING.md,
  },
});

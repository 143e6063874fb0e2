import { StyleSheet, View } from 'react-native';

import { EDITOR_MARGIN, SPACING } from '../../theme';
import { RecordingBar } from '../editor/RecordingBar';
import { useRecorderState } from '../editor/useRecorderState';
import { SilenceBanner } from '../mixer/SilenceBanner';
import { useIsPresetLoading } from '../presets/useIsPresetLoading';
import { ChordPads } from './ChordPads';
import { Keyboard } from './Keyboard';
import { KeyboardControls } from './KeyboardControls';
import { useKeyboardInstrument } from './useKeyboardInstrument';

function Instrument() {
  const keyboardMode = useRecorderState('keyboardMode');
  const isLoading = useIsPresetLoading(useKeyboardInstrument());
  return (
    <View
      collapsable={false}
      style={[styles.instrument, isLoading && styles.loading]}
    >
      {keyboardMode === 'keys' ? <Keyboard /> : <ChordPads />}
    </View>
  );
}

/** The keyboard or the chord pads, below their controls. */
export function Keys() {
  return (
    <View style={styles.page}>
      <RecordingBar />
      <KeyboardControls />
      <SilenceBanner kind={useKeyboardInstrument()} style={styles.banner} />
      <Instrument />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    paddingHorizontal: EDITOR_MARGIN,
    paddingBottom: SPACING.sm,
  },
  banner: { marginBottom: 6 },
  instrument: { flex: 1 },
  loading: { opacity: 0.4 },
});

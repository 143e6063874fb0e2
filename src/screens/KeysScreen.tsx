import { StyleSheet, View } from 'react-native';

import { RecordingBar } from '../features/editor/RecordingBar';
import { Keyboard } from '../features/keys/Keyboard';
import { KeyboardControls } from '../features/keys/KeyboardControls';
import { EDITOR_MARGIN, SPACING } from '../theme';

export function KeysScreen() {
  return (
    <View style={styles.screen}>
      <RecordingBar />
      <KeyboardControls />
      <Keyboard />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: EDITOR_MARGIN,
    paddingBottom: SPACING.sm,
  },
});

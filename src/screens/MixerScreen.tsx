import { StyleSheet, View } from 'react-native';

import { LoopIndicator } from '../features/editor/LoopIndicator';
import { Mixer } from '../features/mixer/Mixer';
import { EDITOR_MARGIN, SPACING } from '../theme';

export function MixerScreen() {
  return (
    <View style={styles.screen}>
      <LoopIndicator />
      <Mixer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: EDITOR_MARGIN,
    paddingVertical: SPACING.sm,
  },
});

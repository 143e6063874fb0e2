import { StyleSheet, View } from 'react-native';

import { Mixer } from '../features/mixer/Mixer';
import { SectionStrip } from '../features/sections/SectionStrip';
import { EDITOR_MARGIN, SPACING } from '../theme';

export function MixerScreen() {
  return (
    <View style={styles.screen}>
      <SectionStrip />
      <Mixer />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: EDITOR_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});

import { StyleSheet, View } from 'react-native';

import { SPACING, useWindowLayout } from '../../theme';
import { SectionStrip } from '../sections/SectionStrip';
import { RecordingOptions } from './RecordingOptions';

interface RecordingBarProps {
  /** Keeps two rows in landscape, where the default is one. */
  isStacked?: boolean;
}

/** The recording options and the section strip, above an instrument. */
export function RecordingBar({ isStacked = false }: RecordingBarProps) {
  const isOneRow = useWindowLayout().isLandscape && !isStacked;
  return (
    <View style={isOneRow && styles.oneRow}>
      <RecordingOptions />
      <SectionStrip style={isOneRow && styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', gap: SPACING.lg },
  fill: { flex: 1 },
});

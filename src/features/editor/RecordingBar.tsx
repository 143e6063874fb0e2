import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApplication } from '../../context/ApplicationContext';
import { EDITOR_TOUCH_TARGET, SPACING, useWindowLayout } from '../../theme';
import { SectionStrip } from '../sections/SectionStrip';
import { CaptureOffer } from './CaptureOffer';
import { RecordingOptions } from './RecordingOptions';

interface RecordingBarProps {
  /** Keeps two rows in landscape, where the default is one. */
  isStacked?: boolean;
}

/** The recording options, the loop position and the capture offer, above an instrument. */
export function RecordingBar({ isStacked = false }: RecordingBarProps) {
  const { recorder } = useApplication();
  const isOneRow = useWindowLayout().isLandscape && !isStacked;
  const isCaptureOffered = useStore(
    recorder.store,
    state => state.isCaptureOffered,
  );
  return (
    <View style={isOneRow && styles.oneRow}>
      <RecordingOptions />
      <View style={[styles.loopRow, isOneRow && styles.fill]}>
        <SectionStrip style={styles.fill} />
        {isCaptureOffered && <CaptureOffer />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', gap: SPACING.md },
  loopRow: {
    height: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  fill: { flex: 1 },
});

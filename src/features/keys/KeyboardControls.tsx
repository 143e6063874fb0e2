import { StyleSheet, View } from 'react-native';

import { useBeat } from '../../context/useBeat';
import { SPACING, useWindowLayout } from '../../theme';
import { InstrumentPicker } from './InstrumentPicker';
import { OctaveStepper } from './OctaveStepper';
import { ScaleLockButton } from './ScaleLockButton';

/** Instrument, scale and octave: two rows on a phone in portrait, one otherwise. */
export function KeyboardControls() {
  const { isWide } = useWindowLayout();
  const scaleLock = useBeat(beat => beat.scaleLock);
  return (
    <View style={isWide && styles.row}>
      <InstrumentPicker />
      <View style={[styles.row, isWide && styles.inlineControls]}>
        <ScaleLockButton scaleLock={scaleLock} />
        <OctaveStepper />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  inlineControls: { flexShrink: 1, gap: SPACING.md },
});

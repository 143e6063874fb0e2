import { StyleSheet, View } from 'react-native';

import { OptionSelector } from '../../components/OptionSelector';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import {
  EDITOR_TOUCH_TARGET,
  SPACING,
  useFontScale,
  useWindowLayout,
} from '../../theme';
import { useRecorderState } from '../editor/useRecorderState';
import { PresetButton } from '../presets/PresetButton';
import { InstrumentPicker } from './InstrumentPicker';
import { OctaveStepper } from './OctaveStepper';
import { ScaleLockButton } from './ScaleLockButton';
import { useKeyboardInstrument } from './useKeyboardInstrument';

const MODE_OPTIONS = [
  { value: 'keys', label: 'Keys', testID: 'mode-keys' },
  { value: 'chords', label: 'Chords', testID: 'mode-chords' },
] as const;

/** At normal text size, two rows need this window width for their full labels, and one row this. */
const MIN_TWO_ROW_WIDTH = 380;
const MIN_ONE_ROW_WIDTH = 800;

/** Instrument, Keys or Chords, preset, scale and octave. */
export function KeyboardControls() {
  const { recorder } = useApplication();
  const { width, isCompact } = useWindowLayout();
  const textWidth = width / useFontScale();
  const isOneRow = isCompact || textWidth >= MIN_ONE_ROW_WIDTH;
  const isTight =
    textWidth < (isOneRow ? MIN_ONE_ROW_WIDTH : MIN_TWO_ROW_WIDTH);
  const textVariant = isTight ? 'smallLabel' : 'label';
  const scaleLock = useBeat(beat => beat.scaleLock);
  const instrumentId = useKeyboardInstrument();
  const keyboardMode = useRecorderState('keyboardMode');
  return (
    <View style={isOneRow && styles.oneRow}>
      <View style={[styles.row, isOneRow && styles.inlineSelectors]}>
        <InstrumentPicker textVariant={textVariant} />
        <OptionSelector
          label="Play"
          options={MODE_OPTIONS}
          value={keyboardMode}
          onChange={value => recorder.setOptions({ keyboardMode: value })}
          size={EDITOR_TOUCH_TARGET}
          textVariant={textVariant}
        />
      </View>
      <View style={[styles.row, isOneRow && styles.inlineSound]}>
        <View style={styles.soundButtons}>
          <PresetButton instrumentId={instrumentId} />
          <ScaleLockButton scaleLock={scaleLock} />
        </View>
        <OctaveStepper hasLabel={!isTight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', gap: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  inlineSelectors: { gap: SPACING.xl },
  inlineSound: { flex: 1 },
  soundButtons: { flexShrink: 1, flexDirection: 'row', gap: 12 },
});

import { StyleSheet, View } from 'react-native';

import type { Adjustable } from '../../components/adjustable';
import { StepButton } from '../../components/StepButton';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { TapTempoButton } from './TapTempoButton';
import { useTempo } from './useTempo';

interface TempoButtonsProps {
  /** A tempo that has been typed but not set. − and + step from it. */
  typedBpm?: number;
  onTempoChange?(): void;
}

/** −, Tap and +, for which the compact header has no room. */
export function TempoButtons({ typedBpm, onTempoChange }: TempoButtonsProps) {
  const tempo = useTempo();
  const stepProps: Adjustable = {
    ...tempo,
    value: typedBpm ?? tempo.value,
    onChange(bpm, group) {
      tempo.onChange(bpm, group);
      onTempoChange?.();
    },
  };
  return (
    <View style={styles.row}>
      <StepButton {...stepProps} direction={-1} />
      <TapTempoButton
        label="Tap tempo"
        onTempoChange={onTempoChange}
        style={styles.tapButton}
      />
      <StepButton {...stepProps} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tapButton: { flex: 1, height: TOUCH_TARGET },
});

import { StyleSheet, View } from 'react-native';

import { StepButton } from '../../components/StepButton';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { TapTempoButton } from './TapTempoButton';
import { useTempo } from './useTempo';

/** −, Tap and +, for which the compact header has no room. */
export function TempoButtons({ onTempoChange }: { onTempoChange?(): void }) {
  const stepProps = { ...useTempo(), onChangeEnd: onTempoChange };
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

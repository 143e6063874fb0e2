import { StyleSheet, View } from 'react-native';

import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { formatSignedNumber } from '../../core/text/signedNumber';
import { KEYBOARD_OCTAVE_RANGE } from '../../settings/settings';
import { EDITOR_TOUCH_TARGET } from '../../theme';
import { useKeyboardOctave } from './useKeyboardOctave';

export function OctaveStepper({ hasLabel }: { hasLabel: boolean }) {
  const { octave, setOctave } = useKeyboardOctave();
  return (
    <View style={styles.row}>
      {hasLabel && (
        <Text variant="label" color="textSecondary" aria-hidden>
          Oct
        </Text>
      )}
      <Stepper
        label="Octave"
        value={octave}
        range={KEYBOARD_OCTAVE_RANGE}
        onChange={setOctave}
        formatValue={formatSignedNumber}
        size={EDITOR_TOUCH_TARGET}
        valueWidth={28}
        testID="octave-value"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the + sign, not its touch target, with the keyboard's edge.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
});

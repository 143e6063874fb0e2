import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { formatSignedNumber } from '../../core/signedNumber';
import { KEYBOARD_OCTAVE_RANGE } from '../../settings/settings';
import { EDITOR_TOUCH_TARGET } from '../../theme';

export function OctaveStepper() {
  const { settings } = useApplication();
  const octave = useStore(settings.store, state => state.keyboardOctave);
  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" aria-hidden>
        Oct
      </Text>
      <Stepper
        label="Octave"
        value={octave}
        range={KEYBOARD_OCTAVE_RANGE}
        onChange={keyboardOctave => settings.update({ keyboardOctave })}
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

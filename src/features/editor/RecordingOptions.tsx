import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Checkbox } from '../../components/Checkbox';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import {
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
  useWindowLayout,
} from '../../theme';
import { useRecorderState } from './useRecorderState';

const NEXT_COUNT_IN_BARS = { 0: 1, 1: 2, 2: 0 } as const;
const COUNT_IN_NAMES = { 0: 'off', 1: '1 bar', 2: '2 bars' };

export function RecordingOptions() {
  const { engine, recorder } = useApplication();
  const colors = useColors();
  const { isWide } = useWindowLayout();
  const isOverdubOn = useRecorderState('isOverdubOn');
  const countInBars = useRecorderState('countInBars');
  const isMetronomeOn = useStore(engine.store, state => state.isMetronomeOn);
  return (
    <View style={[styles.row, isWide && styles.wideRow]}>
      <Checkbox
        label="Overdub"
        isChecked={isOverdubOn}
        onChange={isChecked => recorder.setOptions({ isOverdubOn: isChecked })}
        style={styles.overdub}
        size={EDITOR_TOUCH_TARGET}
      />
      <Checkbox
        label="Metronome"
        isChecked={isMetronomeOn}
        onChange={engine.setMetronomeOn}
        style={styles.metronome}
        size={EDITOR_TOUCH_TARGET}
      />
      <Touchable
        aria-label={`Count-in, ${COUNT_IN_NAMES[countInBars]}`}
        onPress={() =>
          recorder.setOptions({ countInBars: NEXT_COUNT_IN_BARS[countInBars] })
        }
        style={styles.countInButton}
      >
        <View style={[styles.countInText, { borderColor: colors.border }]}>
          <Text variant="action" maxFontSizeMultiplier={1}>
            {countInBars}
          </Text>
          <Text variant="label" color="textSecondary">
            Count-in
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  wideRow: { columnGap: SPACING.md },
  overdub: { minWidth: 90 },
  metronome: { marginRight: 'auto' },
  countInButton: { height: EDITOR_TOUCH_TARGET, justifyContent: 'center' },
  countInText: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    bottom: 2,
    borderBottomWidth: HAIRLINE,
  },
});

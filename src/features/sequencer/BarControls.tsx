import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { type Option, OptionSelector } from '../../components/OptionSelector';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import type { BarCount } from '../../core/beat';
import { setBars } from '../../core/beatEdits';
import { EDITOR_TOUCH_TARGET, SPACING } from '../../theme';
import { isPositionInBar, PlayheadMarker } from './Playhead';

const BAR_OPTIONS: Option<number>[] = [
  { value: 0, label: 'Bar 1' },
  { value: 1, label: 'Bar 2' },
];

const LENGTH_OPTIONS: Option<BarCount>[] = [
  { value: 1, label: '1', accessibleName: '1 bar' },
  { value: 2, label: '2', accessibleName: '2 bars' },
];

interface BarTabsProps {
  barIndex: number;
  onChange(barIndex: number): void;
  playheadPosition: SharedValue<number>;
}

/** Chooses the shown bar. The other bar's tab is marked while that bar plays. */
export function BarTabs({
  barIndex,
  onChange,
  playheadPosition,
}: BarTabsProps) {
  const bars = useBeat(beat => beat.bars);
  const otherBarIndex = 1 - barIndex;
  const markerStyle = useAnimatedStyle(() => ({
    opacity: isPositionInBar(playheadPosition.get(), otherBarIndex) ? 1 : 0,
  }));
  return (
    <View style={styles.tabs}>
      <OptionSelector
        role="tab"
        label="Bar"
        options={BAR_OPTIONS.slice(0, bars)}
        value={barIndex}
        onChange={onChange}
        size={EDITOR_TOUCH_TARGET}
        style={styles.selector}
      />
      <Animated.View
        testID="playing-bar-marker"
        style={[
          styles.marker,
          otherBarIndex === 0 ? styles.overFirstTab : styles.overSecondTab,
          markerStyle,
        ]}
      >
        <PlayheadMarker />
      </Animated.View>
    </View>
  );
}

export function LengthSelector() {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const bars = useBeat(beat => beat.bars);

  function changeLength(barCount: BarCount) {
    if (barCount < bars) {
      navigation.navigate('DropBar');
    } else {
      editor.apply(beat => setBars(beat, barCount));
    }
  }

  return (
    <View style={styles.length}>
      <Text variant="label" color="textSecondary" aria-hidden>
        Length
      </Text>
      <OptionSelector
        label="Length"
        options={LENGTH_OPTIONS}
        value={bars}
        onChange={changeLength}
        size={EDITOR_TOUCH_TARGET}
        style={[styles.selector, styles.lengthOptions]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { marginRight: SPACING.sm },
  selector: { flexWrap: 'nowrap' },
  marker: {
    position: 'absolute',
    top: 6,
    width: '42%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  overFirstTab: { left: 0 },
  overSecondTab: { right: 0 },
  length: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  // A digit fills only the left of its touch target.
  lengthOptions: { marginRight: -SPACING.md },
});

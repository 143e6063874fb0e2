import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { SWING_RANGE } from '../../core/beat';
import { setHumanize, setSwing } from '../../core/edits/beatEdits';
import { EDITOR_TOUCH_TARGET, SPACING, useFontScale } from '../../theme';
import { formatPercent } from './cellValues';

/**
 * At 100 % text size. Yoga gives a container with a growing child the whole
 * line unless it has a flex basis, which would wrap the landscape toolbar.
 */
const MIN_WIDTH = 270;

interface TimingControlsProps {
  /** Puts Humanize below the slider, in a narrow panel. */
  isStacked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Swing and humanize. They take the free width of their line. */
export function TimingControls({ isStacked, style }: TimingControlsProps) {
  const { editor } = useApplication();
  const swing = useBeat(beat => beat.swing);
  const humanize = useBeat(beat => beat.humanize);
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <View
      style={[styles.controls, isStacked && styles.stack, { flexBasis }, style]}
    >
      <Text variant="label" color="textSecondary" aria-hidden>
        Swing
      </Text>
      <Slider
        label="Swing"
        value={swing}
        range={SWING_RANGE}
        formatValue={formatPercent}
        onChange={(value, group) =>
          editor.apply(beat => setSwing(beat, value), group)
        }
        size={EDITOR_TOUCH_TARGET}
        style={isStacked ? styles.stackedSlider : styles.slider}
      />
      <Checkbox
        label="Humanize"
        isChecked={humanize}
        onChange={value => editor.apply(beat => setHumanize(beat, value))}
        size={EDITOR_TOUCH_TARGET}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  stack: { flexWrap: 'wrap' },
  stackedSlider: { flexGrow: 1, flexBasis: '60%' },
  slider: { flex: 1, marginRight: SPACING.sm },
});

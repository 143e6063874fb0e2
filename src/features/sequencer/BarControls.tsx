import { StyleSheet, View } from 'react-native';
import { type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useElementSize } from '../../components/useElementSize';
import { useSection } from '../../context/useSection';
import { BAR_COUNTS, type BarCount } from '../../core/beat';
import { formatCount } from '../../core/text/formatCount';
import { EDITOR_TOUCH_TARGET, MAX_FONT_SCALE, useFontScale } from '../../theme';
import { useSectionLength } from '../sections/useSectionLength';
import { BarTabs } from './BarTabs';

/** At 100 % text size. */
const BAR_LABEL_WIDTH = 26;
const LENGTH_LABEL_WIDTH = 50;
const LABELS_WIDTH = BAR_LABEL_WIDTH + LENGTH_LABEL_WIDTH;
/** The length's buttons and value, without the part that overhangs the margin. */
const STEPPER_WIDTH = 90;

/** Without room beside it, the label goes below the value. */
function LengthStepper({ isStacked }: { isStacked: boolean }) {
  const bars = useSection(section => section.bars);
  const { isLocked, changeLength } = useSectionLength();

  function renderButton(verb: string, icon: 'minus' | 'plus', next?: BarCount) {
    return (
      <IconButton
        icon={icon}
        label={`${verb} length${isLocked ? ', locked' : ''}`}
        size={EDITOR_TOUCH_TARGET}
        disabled={next === undefined}
        onPress={() => next && changeLength(next)}
      />
    );
  }

  const index = BAR_COUNTS.indexOf(bars);
  const label = (
    <Text
      variant={isStacked ? 'smallLabel' : 'label'}
      color="textSecondary"
      aria-hidden
      maxFontSizeMultiplier={isStacked ? 1 : MAX_FONT_SCALE}
      style={isStacked && styles.stackedLabel}
    >
      Length
    </Text>
  );
  return (
    <View style={[styles.line, styles.length]}>
      {!isStacked && label}
      {renderButton('Decrease', 'minus', BAR_COUNTS[index - 1])}
      <View
        accessible
        aria-label={`Length, ${formatCount(bars, 'bar')}`}
        aria-live="polite"
        testID="length-value"
        style={styles.lengthValue}
      >
        <View style={styles.line}>
          <Text variant="action" maxFontSizeMultiplier={1}>
            {bars}
          </Text>
          {isLocked && <Icon name="lock" size={10} color="textSecondary" />}
        </View>
        {isStacked && label}
      </View>
      {renderButton('Increase', 'plus', BAR_COUNTS[index + 1])}
    </View>
  );
}

/** The section's bar pages and its length. The tabs scroll when they do not fit. */
export function BarControls(props: { playheadTick: SharedValue<number> }) {
  const bars = useSection(section => section.bars);
  const fontScale = useFontScale();
  const [{ width }, onLayout] = useElementSize();
  const controlWidth = bars * EDITOR_TOUCH_TARGET + STEPPER_WIDTH;
  const freeLabelWidth = (width - controlWidth) / fontScale;
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.line,
        styles.controls,
        { flexBasis: controlWidth + LABELS_WIDTH * fontScale },
      ]}
    >
      {freeLabelWidth >= BAR_LABEL_WIDTH && (
        <Text variant="label" color="textSecondary" aria-hidden>
          Bar
        </Text>
      )}
      <BarTabs {...props} />
      <LengthStepper isStacked={freeLabelWidth < LABELS_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  controls: { flexGrow: 1, flexShrink: 1 },
  // Aligns the plus sign, rather than its touch target, with the margin.
  length: { marginRight: -14 },
  lengthValue: {
    minWidth: 16,
    height: EDITOR_TOUCH_TARGET,
    justifyContent: 'center',
    alignItems: 'center',
  },
  stackedLabel: { marginTop: -4, marginHorizontal: -10 },
});

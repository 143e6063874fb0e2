import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SlidingUnderline } from '../../components/SlidingUnderline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useSection } from '../../context/useSection';
import { BAR_COUNTS, type BarCount } from '../../core/beat';
import { formatCount } from '../../core/formatCount';
import { TICKS_PER_BAR } from '../../core/ticks';
import {
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  MAX_FONT_SCALE,
  useColors,
  useFontScale,
} from '../../theme';
import { useSectionLength } from '../sections/useSectionLength';
import { PlayheadMarker } from './Playhead';
import { useSequencerState } from './useSequencerState';

const UNDERLINE = { top: 36, width: 18, thickness: HAIRLINE };
/** At 100 % text size. */
const BAR_LABEL_WIDTH = 26;
const LENGTH_LABEL_WIDTH = 50;
/** The length's buttons and value, without the part that overhangs the margin. */
const STEPPER_WIDTH = 90;

/** When the tabs overflow, the last visible one is cut in half, which shows that they scroll. */
function getTabWidth(viewportWidth: number, tabCount: number): number {
  const fittingCount = viewportWidth / EDITOR_TOUCH_TARGET;
  return fittingCount < 2 || fittingCount >= tabCount - 0.25
    ? EDITOR_TOUCH_TARGET
    : viewportWidth / (Math.floor(fittingCount - 0.5) + 0.5);
}

/** Chooses the shown bar. Another bar's tab is marked while that bar plays. */
function BarTabs({ playheadTick }: { playheadTick: SharedValue<number> }) {
  const { sequencerStore } = useApplication();
  const bars = useSection(section => section.bars);
  const barIndex = useSequencerState(state => state.barIndex);
  const borderColor = useColors().border;
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [{ width }, onLayout] = useElementSize();
  const tabWidth = getTabWidth(width, bars);
  const centerX = (barIndex + 0.5) * tabWidth;

  // A tab that is mostly visible stays in position, because a finger may be on it.
  useEffect(() => {
    const x = centerX - offsetRef.current;
    if (width > 0 && (x < 1 || x > width - 1)) {
      scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) });
    }
  }, [centerX, width]);

  const markerStyle = useAnimatedStyle(() => {
    const playingIndex = Math.floor(playheadTick.get() / TICKS_PER_BAR);
    return {
      opacity: playingIndex >= 0 && playingIndex !== barIndex ? 1 : 0,
      transform: [{ translateX: Math.max(0, playingIndex) * tabWidth }],
    };
  });

  return (
    <ScrollView
      horizontal
      ref={scrollRef}
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      onScroll={event =>
        (offsetRef.current = event.nativeEvent.contentOffset.x)
      }
      style={[
        styles.tabViewport,
        tabWidth !== EDITOR_TOUCH_TARGET && [styles.cutEdge, { borderColor }],
      ]}
    >
      <View role="tablist" aria-label="Bar" style={styles.line}>
        {Array.from({ length: bars }, (_, index) => (
          <Touchable
            key={index}
            role="tab"
            aria-label={`Bar ${index + 1}`}
            aria-selected={index === barIndex}
            onPress={() => sequencerStore.setState({ barIndex: index })}
            style={[styles.tab, { width: tabWidth }]}
          >
            <Text
              variant="action"
              color={index === barIndex ? 'foreground' : 'textSecondary'}
            >
              {index + 1}
            </Text>
          </Touchable>
        ))}
        <SlidingUnderline {...UNDERLINE} centerX={centerX} />
        <Animated.View
          testID="playing-bar-marker"
          style={[styles.marker, { width: tabWidth }, markerStyle]}
        >
          <PlayheadMarker />
        </Animated.View>
      </View>
    </ScrollView>
  );
}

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
  const labelRoom =
    (width - bars * EDITOR_TOUCH_TARGET - STEPPER_WIDTH) / fontScale;
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.line,
        styles.controls,
        { flexBasis: bars * EDITOR_TOUCH_TARGET },
      ]}
    >
      {labelRoom >= BAR_LABEL_WIDTH && (
        <Text variant="label" color="textSecondary" aria-hidden>
          Bar
        </Text>
      )}
      <BarTabs {...props} />
      <LengthStepper
        isStacked={labelRoom < BAR_LABEL_WIDTH + LENGTH_LABEL_WIDTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  controls: { flexGrow: 1, flexShrink: 1 },
  tabViewport: { flex: 1 },
  cutEdge: { borderRightWidth: HAIRLINE },
  tab: {
    height: EDITOR_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    position: 'absolute',
    top: 3,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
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

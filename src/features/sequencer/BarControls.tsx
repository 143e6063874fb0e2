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
  useFontScale,
  useWindowLayout,
} from '../../theme';
import { useSectionLength } from '../sections/useSectionLength';
import { PlayheadMarker } from './Playhead';
import { useSequencerState } from './useSequencerState';

const TAB_WIDTH = EDITOR_TOUCH_TARGET;
const UNDERLINE = { top: 36, width: 18, thickness: HAIRLINE };
/** The "Bar" label at 100 % text size. */
const BAR_LABEL_WIDTH = 26;
/** The length's buttons and value, and the screen's margins. */
const LENGTH_WIDTH = 146;

/** Chooses the shown bar. Another bar's tab is marked while that bar plays. */
function BarTabs({ playheadTick }: { playheadTick: SharedValue<number> }) {
  const { sequencerStore } = useApplication();
  const bars = useSection(section => section.bars);
  const barIndex = useSequencerState(state => state.barIndex);
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [{ width }, onLayout] = useElementSize();
  const centerX = (barIndex + 0.5) * TAB_WIDTH;

  // A tab that is mostly visible stays in position, because a finger may be on it.
  useEffect(() => {
    const x = centerX - offsetRef.current;
    if (width > 0 && (x < 0 || x > width)) {
      scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2) });
    }
  }, [centerX, width]);

  const markerStyle = useAnimatedStyle(() => {
    const playingIndex = Math.floor(playheadTick.get() / TICKS_PER_BAR);
    return {
      opacity: playingIndex >= 0 && playingIndex !== barIndex ? 1 : 0,
      transform: [{ translateX: Math.max(0, playingIndex) * TAB_WIDTH }],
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
      style={styles.tabViewport}
    >
      <View role="tablist" aria-label="Bar" style={styles.line}>
        {Array.from({ length: bars }, (_, index) => (
          <Touchable
            key={index}
            role="tab"
            aria-label={`Bar ${index + 1}`}
            aria-selected={index === barIndex}
            onPress={() => sequencerStore.setState({ barIndex: index })}
            style={styles.tab}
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
          style={[styles.marker, markerStyle]}
        >
          <PlayheadMarker />
        </Animated.View>
      </View>
    </ScrollView>
  );
}

function LengthStepper() {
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
  return (
    <View style={[styles.line, styles.length]}>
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
        <Text
          variant="smallLabel"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.lengthLabel}
        >
          Length
        </Text>
      </View>
      {renderButton('Increase', 'plus', BAR_COUNTS[index + 1])}
    </View>
  );
}

/** The section's bar pages and its length. The tabs scroll when they do not fit. */
export function BarControls(props: { playheadTick: SharedValue<number> }) {
  const bars = useSection(section => section.bars);
  const { width } = useWindowLayout();
  const hasLabel =
    width >= BAR_LABEL_WIDTH * useFontScale() + bars * TAB_WIDTH + LENGTH_WIDTH;
  return (
    <View style={[styles.line, styles.controls]}>
      {hasLabel && (
        <Text variant="label" color="textSecondary" aria-hidden>
          Bar
        </Text>
      )}
      <BarTabs {...props} />
      <LengthStepper />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  controls: { flex: 1 },
  tabViewport: { flex: 1 },
  tab: {
    width: TAB_WIDTH,
    height: EDITOR_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    position: 'absolute',
    top: 3,
    left: 0,
    width: TAB_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Aligns the plus sign, rather than its touch target, with the margin.
  length: { marginRight: -14 },
  lengthValue: { marginHorizontal: -2, alignItems: 'center' },
  lengthLabel: { marginTop: -4 },
});

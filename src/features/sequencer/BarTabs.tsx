import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { SlidingUnderline } from '../../components/SlidingUnderline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useSection } from '../../context/useSection';
import { TICKS_PER_BAR } from '../../core/ticks';
import { EDITOR_TOUCH_TARGET, HAIRLINE, useColors } from '../../theme';
import { PlayheadMarker } from './Playhead';
import { useSequencerState } from './useSequencerState';

const UNDERLINE = { top: 36, width: 18, thickness: HAIRLINE };

/** When the tabs overflow, the last visible one is cut in half, which shows that they scroll. */
function getTabWidth(viewportWidth: number, tabCount: number): number {
  const fittingCount = viewportWidth / EDITOR_TOUCH_TARGET;
  return fittingCount < 2 || fittingCount >= tabCount - 0.25
    ? EDITOR_TOUCH_TARGET
    : viewportWidth / (Math.floor(fittingCount - 0.5) + 0.5);
}

/** Chooses the shown bar. Another bar's tab is marked while that bar plays. */
export function BarTabs({
  playheadTick,
}: {
  playheadTick: SharedValue<number>;
}) {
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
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
});

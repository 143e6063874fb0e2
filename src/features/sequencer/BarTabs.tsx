import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { ScrollingRow } from '../../components/ScrollingRow';
import { SlidingUnderline } from '../../components/SlidingUnderline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { useSection } from '../../context/useSection';
import { TICKS_PER_BAR } from '../../core/ticks';
import { EDITOR_TOUCH_TARGET, HAIRLINE } from '../../theme';
import { PlayheadMarker } from './Playhead';
import { useSequencerState } from './useSequencerState';

const UNDERLINE = { top: 36, width: 18, thickness: HAIRLINE };

interface BarTabsProps {
  playheadTick: SharedValue<number>;
}

function TabList({
  playheadTick,
  bars,
  barIndex,
  tabWidth,
}: BarTabsProps & { bars: number; barIndex: number; tabWidth: number }) {
  const { sequencerStore } = useApplication();
  const centerX = (barIndex + 0.5) * tabWidth;
  const markerStyle = useAnimatedStyle(() => {
    const playingIndex = Math.floor(playheadTick.get() / TICKS_PER_BAR);
    return {
      opacity: playingIndex >= 0 && playingIndex !== barIndex ? 1 : 0,
      transform: [{ translateX: Math.max(0, playingIndex) * tabWidth }],
    };
  });

  return (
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
  );
}

/** Chooses the shown bar. Another bar's tab is marked while that bar plays. */
export function BarTabs(props: BarTabsProps) {
  const bars = useSection(section => section.bars);
  const barIndex = useSequencerState(state => state.barIndex);
  return (
    <ScrollingRow
      itemCount={bars}
      selectedIndex={barIndex}
      renderItems={tabWidth => (
        <TabList
          {...props}
          bars={bars}
          barIndex={barIndex}
          tabWidth={tabWidth}
        />
      )}
      style={styles.tabViewport}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  tabViewport: { flex: 1 },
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

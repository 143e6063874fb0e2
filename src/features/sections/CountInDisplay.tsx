import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import {
  QUARTER_NOTES_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
} from '../../core/ticks';
import { HAIRLINE, useColors } from '../../theme';

/** One numbered cell for each click of the count-in, filled as it sounds. */
export function CountInDisplay() {
  const { transport } = useApplication().engine;
  const colors = useColors();
  const startTick = useStore(
    transport.store,
    state => state.playheadAnchor?.startTick ?? 0,
  );
  const [clickIndex, setClickIndex] = useState(-1);

  useEffect(
    () =>
      transport.subscribeToTicks(({ position }) =>
        setClickIndex(
          Math.floor((position - startTick) / TICKS_PER_QUARTER_NOTE),
        ),
      ),
    [transport, startTick],
  );

  const heardStyle = {
    backgroundColor: colors.recording,
    borderColor: colors.recording,
  };
  return (
    <View accessible aria-label="Counting in" style={styles.row}>
      {Array.from(
        { length: -startTick / TICKS_PER_QUARTER_NOTE },
        (_, index) => {
          const isHeard = index <= clickIndex;
          return (
            <View
              key={index}
              style={[
                styles.cell,
                isHeard ? heardStyle : { borderColor: colors.border },
              ]}
            >
              <Text
                variant="action"
                color={isHeard ? 'background' : 'textSecondary'}
                maxFontSizeMultiplier={1}
              >
                {(index % QUARTER_NOTES_PER_BAR) + 1}
              </Text>
            </View>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...StyleSheet.absoluteFill, flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
});

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { STEPS_PER_BAR, STEPS_PER_BEAT } from '../../core/beat';
import { HAIRLINE, useColors } from '../../theme';

const BEATS_PER_BAR = STEPS_PER_BAR / STEPS_PER_BEAT;

/** One numbered cell for each click of the count-in, filled as it sounds. */
export function CountInDisplay() {
  const { transport } = useApplication().engine;
  const colors = useColors();
  const startStep = useStore(
    transport.store,
    state => state.playheadAnchor?.startStep ?? 0,
  );
  const [clickIndex, setClickIndex] = useState(-1);

  useEffect(
    () =>
      transport.subscribeToTicks(({ position }) =>
        setClickIndex(Math.floor((position - startStep) / STEPS_PER_BEAT)),
      ),
    [transport, startStep],
  );

  const heardStyle = {
    backgroundColor: colors.recording,
    borderColor: colors.recording,
  };
  return (
    <View accessible aria-label="Counting in" style={styles.row}>
      {Array.from({ length: -startStep / STEPS_PER_BEAT }, (_, index) => {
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
              {(index % BEATS_PER_BAR) + 1}
            </Text>
          </View>
        );
      })}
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

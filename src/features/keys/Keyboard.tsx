import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { SEMITONES_PER_OCTAVE } from '../../core/scales';
import { useWindowLayout } from '../../theme';
import { KeyboardKey } from './KeyboardKey';
import { layoutKeys } from './keyboardLayout';
import { createPlayableKeys } from './playableKeys';
import { useKeyTouches } from './useKeyTouches';

const OCTAVE_COUNT = 2;
const UNSHIFTED_LOWEST_NOTE = 48;

/** Two octaves: one above the other in portrait, side by side in landscape. */
export function Keyboard() {
  const { settings } = useApplication();
  const octave = useStore(settings.store, state => state.keyboardOctave);
  const scaleLock = useBeat(beat => beat.scaleLock);
  const rowCount = useWindowLayout().isLandscape ? 1 : OCTAVE_COUNT;
  const [size, onLayout] = useElementSize();
  const keys = useMemo(() => {
    const shape = {
      lowestNote: UNSHIFTED_LOWEST_NOTE + octave * SEMITONES_PER_OCTAVE,
      rowCount,
      octavesPerRow: OCTAVE_COUNT / rowCount,
    };
    return createPlayableKeys(layoutKeys(shape, size), scaleLock);
  }, [octave, rowCount, size, scaleLock]);
  const { gesture, touchedKeys } = useKeyTouches(keys);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="keyboard" onLayout={onLayout} style={styles.surface}>
        {keys.map((key, index) => (
          <KeyboardKey
            key={index}
            playableKey={key}
            scaleLock={scaleLock}
            touchedKeys={touchedKeys}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});

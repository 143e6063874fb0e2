import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useElementSize } from '../../components/useElementSize';
import { useBeat } from '../../context/useBeat';
import { useWindowLayout } from '../../theme';
import { KeyboardKey } from './KeyboardKey';
import { layoutKeys } from './keyboardLayout';
import { createPlayableKeys } from './playableKeys';
import { useKeyboardOctave } from './useKeyboardOctave';
import { useKeyTouches } from './useKeyTouches';

const OCTAVE_COUNT = 2;

/** Two octaves: one above the other in portrait, side by side in landscape. */
export function Keyboard() {
  const { lowestNote } = useKeyboardOctave();
  const scaleLock = useBeat(beat => beat.scaleLock);
  const rowCount = useWindowLayout().isLandscape ? 1 : OCTAVE_COUNT;
  const [size, onLayout] = useElementSize();
  const keys = useMemo(() => {
    const shape = {
      lowestNote,
      rowCount,
      octavesPerRow: OCTAVE_COUNT / rowCount,
    };
    return createPlayableKeys(layoutKeys(shape, size), scaleLock);
  }, [lowestNote, rowCount, size, scaleLock]);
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

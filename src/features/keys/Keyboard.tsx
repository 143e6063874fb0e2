import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useWindowLayout } from '../../theme';
import { layoutKeys } from './keyboardLayout';
import { KeyFace } from './KeyFace';
import { getKeyAccessibleName } from './keyNames';
import { KeyView } from './KeyView';
import { createPlayableKeys } from './playableKeys';
import { useKeyboardOctave } from './useKeyboardOctave';
import { useKeyTouches } from './useKeyTouches';

const OCTAVE_COUNT = 2;
const ACTIVATED_NOTE_MS = 250;

/** Two octaves: one above the other in portrait, side by side in landscape. */
export function Keyboard() {
  const { recorder } = useApplication();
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
  const { gesture, touchedKeys, pressFor } = useKeyTouches(
    keys,
    (pointerId, key, touchTimeMs) =>
      recorder.pressKey(pointerId, key.midiNote, touchTimeMs),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="keyboard" onLayout={onLayout} style={styles.surface}>
        {keys.map((key, index) => (
          <KeyView
            key={index}
            keyId={key.midiNote}
            area={key}
            touchedKeys={touchedKeys}
            renderFace={isActive => (
              <KeyFace
                midiNote={key.midiNote}
                isSharp={key.isSharp}
                rowIndex={key.rowIndex}
                scaleLock={scaleLock}
                activeNote={isActive ? key.soundId : undefined}
              />
            )}
            onActivate={() => pressFor(key, ACTIVATED_NOTE_MS)}
            accessible={!key.isDuplicate}
            aria-hidden={key.isDuplicate}
            aria-label={getKeyAccessibleName(key.midiNote, scaleLock)}
            testID={key.isDuplicate ? undefined : `key-${key.midiNote}`}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});

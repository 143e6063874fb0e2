import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

import { getActivationProps } from '../../components/activation';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useTabVisibility } from '../../context/TabVisibility';
import { PAD_VOICES } from '../../core/soundIds';
import { PadCanvas } from './PadCanvas';
import { getPadName } from './padFaces';
import { createPadHighlight, flashPad } from './padHighlights';
import { getPadFrame } from './padLayout';
import { usePadFaces } from './usePadFaces';
import { usePadTouches } from './usePadTouches';

/** The 16 pads. Touches and playback change shared values only, and never render it. */
export const PadGrid = memo(function PadGridView() {
  const { engine } = useApplication();
  const faces = usePadFaces();
  const visibility = useTabVisibility();
  const [gridSize, onLayout] = useElementSize();
  const [highlights] = useState(() => PAD_VOICES.map(createPadHighlight));
  const { gesture, activatePad } = usePadTouches(gridSize, highlights);

  useEffect(
    () =>
      engine.transport.subscribeToTicks(({ notes }) => {
        for (const note of visibility.getState() ? notes : []) {
          const highlight =
            note.trackKind === 'drums' &&
            highlights[PAD_VOICES.indexOf(note.voice)];
          if (highlight) {
            scheduleOnUI(flashPad, highlight, note.velocity);
          }
        }
      }),
    [engine, highlights, visibility],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="drum-pads" onLayout={onLayout} style={styles.grid}>
        <PadCanvas gridSize={gridSize} faces={faces} highlights={highlights} />
        {PAD_VOICES.map((voice, padIndex) => {
          const { x, y, width, height } = getPadFrame(gridSize, padIndex);
          return (
            <View
              key={voice}
              {...getActivationProps(() => activatePad(voice))}
              aria-label={getPadName(faces[padIndex]!)}
              testID={`pad-${voice}`}
              style={[styles.pad, { left: x, top: y, width, height }]}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  pad: { position: 'absolute' },
});

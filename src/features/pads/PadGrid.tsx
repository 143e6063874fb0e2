import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { getActivationProps } from '../../components/activation';
import { useElementSize } from '../../components/useElementSize';
import { useTouchSurface } from '../../components/useTouchSurface';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { DEFAULT_VELOCITY } from '../../core/notes';
import { KITS } from '../../sounds/catalog';
import { PadCanvas } from './PadCanvas';
import {
  createPadHighlight,
  flashPad,
  holdPad,
  releasePad,
} from './padHighlights';
import { getPadFrame, getPadHit, PAD_VOICES } from './padLayout';

/** The 16 pads. Touches and playback change shared values only, and never render it. */
export const PadGrid = memo(function PadGridView() {
  const { clock, engine, recorder } = useApplication();
  const { hitPad } = recorder;
  const kitId = useBeat(beat => beat.kitId);
  const [gridSize, onLayout] = useElementSize();
  const [highlights] = useState(() => PAD_VOICES.map(createPadHighlight));

  const gesture = useTouchSurface({
    onTouchStart: ({ id, x, y, timeMs }) => {
      'worklet';
      const { padIndex, velocity } = getPadHit(gridSize, x, y);
      const voice = PAD_VOICES[padIndex];
      const highlight = highlights[padIndex];
      if (voice && highlight) {
        scheduleOnRN(hitPad, voice, velocity, timeMs);
        holdPad(highlight, id, velocity);
      }
    },
    onTouchEnd: ({ id }) => {
      'worklet';
      highlights.forEach(highlight => releasePad(highlight, id));
    },
  });

  useEffect(
    () =>
      engine.transport.subscribeToTicks(({ notes }) => {
        for (const note of notes) {
          const highlight =
            note.trackKind === 'drums' &&
            highlights[PAD_VOICES.indexOf(note.voice)];
          if (highlight) {
            scheduleOnUI(flashPad, highlight, note.velocity);
          }
        }
      }),
    [engine, highlights],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="drum-pads" onLayout={onLayout} style={styles.grid}>
        <PadCanvas gridSize={gridSize} kitId={kitId} highlights={highlights} />
        {PAD_VOICES.map((voice, padIndex) => {
          const { x, y, width, height } = getPadFrame(gridSize, padIndex);
          return (
            <View
              key={voice}
              {...getActivationProps(() =>
                hitPad(voice, DEFAULT_VELOCITY, clock.getTimeMs()),
              )}
              aria-label={KITS[kitId].voices[voice].label}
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

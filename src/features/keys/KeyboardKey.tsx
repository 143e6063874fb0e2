import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { getActivationProps } from '../../components/activation';
import { useApplication } from '../../context/ApplicationContext';
import type { ScaleLock } from '../../core/scales';
import { HIGHLIGHT_FADE_MS } from '../../theme';
import { getKeyStyle, KeyFace } from './KeyFace';
import { getKeyAccessibleName } from './keyNames';
import type { PlayableKey } from './playableKeys';
import type { TouchedKeys } from './useKeyTouches';

/** A screen reader cannot hold a key, so its notes have a fixed length. */
const ACTIVATED_NOTE_MS = 250;

interface KeyboardKeyProps {
  playableKey: PlayableKey;
  scaleLock: ScaleLock | undefined;
  touchedKeys: SharedValue<TouchedKeys>;
}

/** Draws one key and is its accessible element. The keyboard's surface handles touches. */
export function KeyboardKey({
  playableKey,
  scaleLock,
  touchedKeys,
}: KeyboardKeyProps) {
  const { clock, recorder } = useApplication();
  const { midiNote, soundingNote, isDuplicate } = playableKey;
  const isHighlighted = useDerivedValue(() =>
    Object.values(touchedKeys.get()).some(
      key => key?.highlightedNote === midiNote,
    ),
  );
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: isHighlighted.get()
      ? 1
      : withTiming(0, { duration: HIGHLIGHT_FADE_MS }),
  }));

  function playFixedNote() {
    // Real pointer ids are never negative.
    const pointerId = -midiNote;
    recorder.pressKey(pointerId, soundingNote, clock.getTimeMs());
    clock.setTimer(
      () => recorder.releaseKey(pointerId, clock.getTimeMs()),
      ACTIVATED_NOTE_MS,
    );
  }

  return (
    <View
      {...getActivationProps(playFixedNote)}
      accessible={!isDuplicate}
      aria-hidden={isDuplicate}
      aria-label={getKeyAccessibleName(midiNote, scaleLock)}
      testID={isDuplicate ? undefined : `key-${midiNote}`}
      style={getKeyStyle(playableKey)}
    >
      <KeyFace frame={playableKey} scaleLock={scaleLock} />
      <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
        <KeyFace
          frame={playableKey}
          scaleLock={scaleLock}
          activeNote={soundingNote}
        />
      </Animated.View>
    </View>
  );
}

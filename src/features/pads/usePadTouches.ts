import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../components/useElementSize';
import { useTouchSurface } from '../../components/useTouchSurface';
import { useApplication } from '../../context/ApplicationContext';
import { DEFAULT_VELOCITY } from '../../core/notes';
import { type DrumVoiceId, PAD_VOICES } from '../../core/soundIds';
import {
  convertTicksToSeconds,
  TICKS_PER_QUARTER_NOTE,
} from '../../core/ticks';
import { usePerformanceTouch } from '../editor/usePerformanceTouch';
import { useRecorderState } from '../editor/useRecorderState';
import { holdPad, type PadHighlight, releasePad } from './padHighlights';
import { getPadHit, getPadVelocity } from './padLayout';

/** Each change schedules the coming repeats again, so a trembling finger must cause none. */
const MIN_VELOCITY_CHANGE = 5;

interface PadTouch {
  voice: DrumVoiceId;
  velocity: number;
}

/** Plays the pads from one multi-touch surface, without a React render. */
export function usePadTouches(
  gridSize: Size,
  highlights: readonly PadHighlight[],
) {
  const { editor, recorder } = useApplication();
  const { releasePad: release, setPadVelocity } = recorder;
  const isRepeatOn = useRecorderState('isRepeatOn');
  const { press, pressFor } = usePerformanceTouch<PadTouch>({
    press: (pointerId, { voice, velocity }, touchTimeMs) =>
      recorder.pressPad(pointerId, voice, velocity, touchTimeMs),
    release,
  });

  const gesture = useTouchSurface({
    onTouchStart: ({ id, x, y, timeMs }) => {
      'worklet';
      const { padIndex, velocity } = getPadHit(gridSize, x, y);
      const voice = PAD_VOICES[padIndex];
      const highlight = highlights[padIndex];
      if (voice && highlight) {
        scheduleOnRN(press, id, { voice, velocity }, timeMs);
        holdPad(highlight, id, velocity);
      }
    },
    onTouchMove: ({ id, y }) => {
      'worklet';
      const padIndex = isRepeatOn
        ? highlights.findIndex(({ touchIds }) => touchIds.get().includes(id))
        : -1;
      const highlight = highlights[padIndex];
      const velocity = getPadVelocity(gridSize, padIndex, y);
      if (
        highlight &&
        Math.abs(velocity - highlight.velocity.get()) >= MIN_VELOCITY_CHANGE
      ) {
        highlight.velocity.set(velocity);
        scheduleOnRN(setPadVelocity, id, velocity);
      }
    },
    onTouchEnd: ({ id, timeMs }) => {
      'worklet';
      scheduleOnRN(release, id, timeMs);
      highlights.forEach(highlight => releasePad(highlight, id));
    },
  });

  /** For a screen reader. With Repeat on, the pad repeats for a quarter note. */
  function activatePad(voice: DrumVoiceId): void {
    const { repeatIntervalTicks } = recorder.store.getState();
    const heldTicks = TICKS_PER_QUARTER_NOTE - repeatIntervalTicks / 2;
    const heldMs =
      convertTicksToSeconds(heldTicks, editor.getBeat().bpm) * 1000;
    pressFor({ voice, velocity: DEFAULT_VELOCITY }, heldMs);
  }

  return { gesture, activatePad };
}

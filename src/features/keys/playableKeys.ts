import { snapToScale } from '../../core/harmony/pitch';
import type { ScaleLock } from '../../core/harmony/scales';
import type { KeyFrame } from './keyboardLayout';

interface PlayableKey extends KeyFrame {
  /** The nearest MIDI note of the scale. */
  soundId: number;
  /** `soundId`, or the key's own note when that lies beyond the keyboard's ends. */
  highlightedId: number;
  /** True for the top C of a row when the next row starts with the same note. */
  isDuplicate: boolean;
}

export function createPlayableKeys(
  frames: readonly KeyFrame[],
  scaleLock: ScaleLock | undefined,
): PlayableKey[] {
  return frames.map((frame, index) => {
    const soundingNote = snapToScale(frame.midiNote, scaleLock);
    const hasKey = frames.some(({ midiNote }) => midiNote === soundingNote);
    return {
      ...frame,
      soundId: soundingNote,
      highlightedId: hasKey ? soundingNote : frame.midiNote,
      isDuplicate: frames[index + 1]?.midiNote === frame.midiNote,
    };
  });
}

import type { ChordSize } from '../core/harmony/chords';
import type { TrackKind } from '../core/soundIds';
import { TICKS_PER_STEP } from '../core/ticks';
import type { CountInBars, Settings } from '../settings/settings';

/** How pads and keys play and record. Each beat opens with the defaults. */
export interface RecorderOptions {
  isOverdubOn: boolean;
  countInBars: CountInBars;
  isRepeatOn: boolean;
  repeatIntervalTicks: number;
  keyboardMode: 'keys' | 'chords';
  chordSize: ChordSize;
}

export interface RecorderState extends RecorderOptions {
  /** True during the count-in too. */
  isRecording: boolean;
  /** The tracks of the notes that were played without recording and can be kept. */
  capturedTracks: readonly TrackKind[];
  /** From the first pause after those notes until they are kept or dismissed. */
  isCaptureOffered: boolean;
  /** For a few seconds after the offer was dismissed. */
  canRestoreCapture: boolean;
}

export function getDefaultOptions(settings: Settings): RecorderOptions {
  return {
    isOverdubOn: true,
    countInBars: settings.countInBars,
    isRepeatOn: false,
    repeatIntervalTicks: TICKS_PER_STEP,
    keyboardMode: 'keys',
    chordSize: 'seventh',
  };
}

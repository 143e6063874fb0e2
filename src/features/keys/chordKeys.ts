import type { Size } from '../../components/useElementSize';
import {
  type Chord,
  findNoteFrom,
  voiceChord,
} from '../../core/harmony/chords';
import type { TouchKey } from './useKeyTouches';

/** Chords are voiced from the G above the keyboard's lowest C, which centers them on its middle C. */
const VOICING_OFFSET_SEMITONES = 7;

export interface ChordKey extends TouchKey {
  chord: Chord;
  midiNotes: number[];
}

interface ChordKeyOptions {
  columnCount: number;
  /** The MIDI note of the keyboard's lowest key. */
  lowestNote: number;
  /** A monophonic instrument plays each chord's root. */
  isMonophonic: boolean;
}

/** One pad for each chord, in reading order. Their touch areas cover the whole surface. */
export function createChordKeys(
  chords: readonly Chord[],
  { columnCount, lowestNote, isMonophonic }: ChordKeyOptions,
  size: Size,
): ChordKey[] {
  const width = size.width / columnCount;
  const height = size.height / Math.ceil(chords.length / columnCount);
  return chords.map((chord, index) => ({
    chord,
    midiNotes: isMonophonic
      ? [findNoteFrom(lowestNote, chord.noteNames[0]!)]
      : voiceChord(chord, lowestNote + VOICING_OFFSET_SEMITONES),
    soundId: index,
    highlightedId: index,
    left: (index % columnCount) * width,
    top: Math.floor(index / columnCount) * height,
    width,
    height,
  }));
}

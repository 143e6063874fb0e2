import { MIDI_NOTE_RANGE } from './beat';
import { clamp } from './math';
import { isNoteInScale, type ScaleLock, SEMITONES_PER_OCTAVE } from './scales';

/** The bundled fonts lack the sharp and flat signs. */
export const PITCH_CLASS_NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');

/** MIDI note 60 is in octave 4. */
export function getOctave(midiNote: number): number {
  return Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1;
}

/** `pitchClass` 0 is C. */
export function getMidiNote(octave: number, pitchClass: number): number {
  return (octave + 1) * SEMITONES_PER_OCTAVE + pitchClass;
}

export function formatNoteName(midiNote: number): string {
  const name = PITCH_CLASS_NAMES[midiNote % SEMITONES_PER_OCTAVE];
  return `${name}${getOctave(midiNote)}`;
}

/** The nearest playable note of the scale; the lower one when two are equally near. */
export function snapToScale(
  midiNote: number,
  scaleLock: ScaleLock | undefined,
): number {
  const candidates = [0, -1, 1, -2, 2, -3, 3].map(offset =>
    clamp(midiNote + offset, MIDI_NOTE_RANGE),
  );
  return candidates.find(note => isNoteInScale(note, scaleLock)) ?? midiNote;
}

import { note as parseNote } from '@tonaljs/pitch-note';

import { MIDI_NOTE_RANGE } from '../notes';
import { clamp } from '../math';
import {
  formatScaleName,
  getPitchClass,
  getKeyNoteNames,
  isNoteInScale,
  parsePitchClass,
  type ScaleLock,
  SEMITONES_PER_OCTAVE,
} from './scales';

/** The spelling without a scale. The bundled fonts lack the sharp and flat signs. */
const PITCH_CLASS_NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');
const SHARP_NAMES = 'C C# D D# E F F# G G# A A# B'.split(' ');
const FLAT_NAMES = 'C Db D Eb E F Gb G Ab A Bb B'.split(' ');

/** MIDI note 60 is in octave 4. */
export function getOctave(midiNote: number): number {
  return Math.floor(midiNote / SEMITONES_PER_OCTAVE) - 1;
}

/** `pitchClass` 0 is C. */
export function getMidiNote(octave: number, pitchClass: number): number {
  return (octave + 1) * SEMITONES_PER_OCTAVE + pitchClass;
}

/** Outside the scale's key, a pitch class takes that key's kind of accidental. */
function spellPitchClasses(scaleLock: ScaleLock): string[] {
  const keyNames = getKeyNoteNames(scaleLock);
  const alteration = keyNames.map(name => parseNote(name).alt).find(Boolean);
  const chromaticNames =
    alteration === undefined
      ? PITCH_CLASS_NAMES
      : alteration > 0
        ? SHARP_NAMES
        : FLAT_NAMES;
  return chromaticNames.map(
    (chromaticName, pitchClass) =>
      keyNames.find(name => parsePitchClass(name) === pitchClass) ??
      chromaticName,
  );
}

/** A cache, since one bar of chords names hundreds of notes. */
const spellingsByScale: Record<string, string[]> = {};

/** The note's name without an octave. */
export function formatPitchClassName(
  midiNote: number,
  scaleLock?: ScaleLock,
): string {
  const names = scaleLock
    ? (spellingsByScale[formatScaleName(scaleLock)] ??=
        spellPitchClasses(scaleLock))
    : PITCH_CLASS_NAMES;
  return names[getPitchClass(midiNote)]!;
}

/** The octave follows the letter, so MIDI note 59 is `B3`, and `Cb4` in E flat minor. */
export function formatNoteName(
  midiNote: number,
  scaleLock?: ScaleLock,
): string {
  const name = formatPitchClassName(midiNote, scaleLock);
  return `${name}${getOctave(midiNote - parseNote(name).alt)}`;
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

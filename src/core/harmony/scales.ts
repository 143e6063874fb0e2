import { transpose } from '@tonaljs/pitch-distance';
import { note as parseNote } from '@tonaljs/pitch-note';
import { get as getScaleType } from '@tonaljs/scale-type';

import { wrap } from '../math';

export const SEMITONES_PER_OCTAVE = 12;

export const SCALE_IDS = ['major', 'minor', 'pentatonic'] as const;
export type ScaleId = (typeof SCALE_IDS)[number];

export interface ScaleLock {
  /** Pitch class of the root: 0 is C, 11 is B. */
  root: number;
  scale: ScaleId;
}

/** The scale's name in tonal, and the mode of its key signature. */
const SCALES = {
  major: { typeName: 'major', mode: 'major' },
  minor: { typeName: 'minor', mode: 'minor' },
  pentatonic: { typeName: 'minor pentatonic', mode: 'minor' },
} as const;

/** Each root's spelling with the fewest accidentals in its key signature. */
const ROOT_NAMES = {
  major: 'C Db D Eb E F F# G Ab A Bb B'.split(' '),
  minor: 'C C# D Eb E F F# G G# A Bb B'.split(' '),
};

export function getPitchClass(midiNote: number): number {
  return wrap(midiNote, SEMITONES_PER_OCTAVE);
}

/** `noteName` is a name such as `F#` or `Bb2`. */
export function parsePitchClass(noteName: string): number {
  return parseNote(noteName).chroma;
}

export function getMode({ scale }: ScaleLock): 'major' | 'minor' {
  return SCALES[scale].mode;
}

export function getRootName(scaleLock: ScaleLock): string {
  return ROOT_NAMES[getMode(scaleLock)][scaleLock.root]!;
}

export function formatScaleName(scaleLock: ScaleLock): string {
  return `${getRootName(scaleLock)} ${scaleLock.scale}`;
}

/** The seven notes of the scale's key from its root up, without octaves. */
export function getKeyNoteNames(scaleLock: ScaleLock): string[] {
  const rootName = getRootName(scaleLock);
  return getScaleType(getMode(scaleLock)).intervals.map(interval =>
    transpose(rootName, interval),
  );
}

/** True for every note when `scaleLock` is undefined. */
export function isNoteInScale(
  midiNote: number,
  scaleLock: ScaleLock | undefined,
): boolean {
  if (scaleLock === undefined) {
    return true;
  }
  // A chroma has one binary digit for each semitone above the root.
  const { chroma } = getScaleType(SCALES[scaleLock.scale].typeName);
  return chroma[getPitchClass(midiNote - scaleLock.root)] === '1';
}

const SHARP_PITCH_CLASSES = [1, 3, 6, 8, 10];

/** True for a black key of a piano. */
export function isSharpNote(midiNote: number): boolean {
  return SHARP_PITCH_CLASSES.includes(getPitchClass(midiNote));
}

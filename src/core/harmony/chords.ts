import { detect } from '@tonaljs/chord-detect';
import { transpose } from '@tonaljs/pitch-distance';
import { get as getScaleType } from '@tonaljs/scale-type';

import { MIDI_NOTE_RANGE } from '../notes';
import { formatPitchClassName } from './pitch';
import {
  getMode,
  getPitchClass,
  getRootName,
  parsePitchClass,
  type ScaleLock,
  SEMITONES_PER_OCTAVE,
} from './scales';

export const CHORD_SIZES = ['triad', 'seventh', 'ninth'] as const;
export type ChordSize = (typeof CHORD_SIZES)[number];

/** The scale whose chords are shown while the beat has none. */
export const DEFAULT_CHORD_SCALE: ScaleLock = { root: 0, scale: 'minor' };

const NOTE_COUNTS: Record<ChordSize, number> = {
  triad: 3,
  seventh: 4,
  ninth: 5,
};
const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const MINOR_THIRD_SEMITONES = 3;
const MINOR_SECOND_SEMITONES = 1;

/** Major borrows its minor fourth from the parallel key, and minor its major dominant. */
const BORROWED_CHORDS = {
  major: { scaleName: 'minor', degreeIndex: 3 },
  minor: { scaleName: 'harmonic minor', degreeIndex: 4 },
};

/** A sixth chord is an inverted seventh chord, and keeps that name in every voicing. */
const EXCLUDED_CHORD_TYPES = ['6', 'm6', '6add9', 'm69'];

/** A cache, since one detection takes about 2 ms on Hermes. */
const detectedNames = new Map<string, string | undefined>();

export interface Chord {
  /** Such as `Gm7`. */
  name: string;
  /** The degree in Roman numerals, lowercase when the third is minor. */
  numeral: string;
  /** From the root up, without octaves. */
  noteNames: string[];
}

function countSemitones(fromName: string, toName: string): number {
  return getPitchClass(parsePitchClass(toName) - parsePitchClass(fromName));
}

/** The first note is the bass. An inversion is named without it, and a major triad by its root. */
function detectChordName(noteNames: string[]): string | undefined {
  const key = noteNames.join(' ');
  if (!detectedNames.has(key)) {
    const [name] = detect(noteNames, {
      assumePerfectFifth: true,
      exclude: EXCLUDED_CHORD_TYPES,
    });
    detectedNames.set(
      key,
      name?.replace(/\/[A-G][#b]*$/, '').replace(/M$/, ''),
    );
  }
  return detectedNames.get(key);
}

/** Stacks thirds of the tonal scale `scaleName` on one of its degrees. */
function createChord(
  rootName: string,
  { scaleName, degreeIndex }: { scaleName: string; degreeIndex: number },
  size: ChordSize,
): Chord {
  const { intervals } = getScaleType(scaleName);
  const getNoteName = (thirdCount: number) =>
    transpose(
      rootName,
      intervals[(degreeIndex + 2 * thirdCount) % intervals.length]!,
    );
  const root = getNoteName(0);
  const isMinor =
    countSemitones(root, getNoteName(1)) === MINOR_THIRD_SEMITONES;
  const noteNames = Array.from({ length: NOTE_COUNTS[size] }, (_, index) => {
    const name = getNoteName(index);
    // A flat ninth clashes with a minor chord, which takes the eleventh instead.
    const isClashing =
      isMinor && countSemitones(root, name) === MINOR_SECOND_SEMITONES;
    return isClashing ? getNoteName(index + 1) : name;
  });
  const numeral = NUMERALS[degreeIndex]!;
  return {
    name: detectChordName(noteNames) ?? root,
    numeral: isMinor ? numeral.toLowerCase() : numeral,
    noteNames,
  };
}

/** The scale's seven chords, then one borrowed chord. The pentatonic scale has those of minor. */
export function listScaleChords(
  scaleLock: ScaleLock,
  size: ChordSize,
): Chord[] {
  const scaleName = getMode(scaleLock);
  return [
    ...NUMERALS.map((_, degreeIndex) => ({ scaleName, degreeIndex })),
    BORROWED_CHORDS[scaleName],
  ].map(degree => createChord(getRootName(scaleLock), degree, size));
}

/** The lowest MIDI note called `noteName` from `lowestNote` up. */
export function findNoteFrom(lowestNote: number, noteName: string): number {
  return lowestNote + getPitchClass(parsePitchClass(noteName) - lowestNote);
}

/**
 * The chord's MIDI notes, ascending. All chords are inverted into the octave from
 * `lowestNote`, so they lie near one another. A ninth chord's root sounds below it.
 */
export function voiceChord({ noteNames }: Chord, lowestNote: number): number[] {
  const lowestRoot =
    noteNames.length === NOTE_COUNTS.ninth
      ? Math.max(MIDI_NOTE_RANGE.min, lowestNote - SEMITONES_PER_OCTAVE)
      : lowestNote;
  return noteNames
    .map((name, index) =>
      findNoteFrom(index === 0 ? lowestRoot : lowestNote, name),
    )
    .sort((a, b) => a - b);
}

/** Such as `Cm7`, in any inversion; undefined when the notes form no known chord. */
export function formatChordName(
  midiNotes: readonly number[],
  scaleLock?: ScaleLock,
): string | undefined {
  return detectChordName(
    [...midiNotes]
      .sort((a, b) => a - b)
      .map(midiNote => formatPitchClassName(midiNote, scaleLock)),
  );
}

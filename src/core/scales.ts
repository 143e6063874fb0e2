import { wrap } from './math';

export const SEMITONES_PER_OCTAVE = 12;

export const SCALE_IDS = ['major', 'minor', 'pentatonic'] as const;
export type ScaleId = (typeof SCALE_IDS)[number];

export interface ScaleLock {
  /** Pitch class of the root: 0 is C, 11 is B. */
  root: number;
  scale: ScaleId;
}

/** Semitones above the root. The pentatonic scale is the minor one. */
const SCALE_INTERVALS: Record<ScaleId, readonly number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  pentatonic: [0, 3, 5, 7, 10],
};

/** True for every note when `scaleLock` is undefined. */
export function isNoteInScale(
  midiNote: number,
  scaleLock: ScaleLock | undefined,
): boolean {
  return (
    scaleLock === undefined ||
    SCALE_INTERVALS[scaleLock.scale].includes(
      wrap(midiNote - scaleLock.root, SEMITONES_PER_OCTAVE),
    )
  );
}

import { formatNoteName } from '../../core/pitch';
import { isNoteInScale, type ScaleLock } from '../../core/scales';

/** Screen readers pronounce `#` as "number" and `b` as a letter. */
export function spellAccidentals(noteName: string): string {
  return noteName
    .replace(/^([A-G])#/, '$1 sharp ')
    .replace(/^([A-G])b/, '$1 flat ')
    .replace(/ +/g, ' ')
    .trim();
}

export function getKeyAccessibleName(
  midiNote: number,
  scaleLock: ScaleLock | undefined,
): string {
  const name = spellAccidentals(formatNoteName(midiNote, scaleLock));
  return isNoteInScale(midiNote, scaleLock) ? name : `${name}, out of scale`;
}

import { formatNoteName } from '../../core/harmony/pitch';
import { isNoteInScale, type ScaleLock } from '../../core/harmony/scales';
import type { ChordKey } from './chordKeys';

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

/** The notes that a chord pad plays, from the root up. */
export function listSoundingNames({ chord, midiNotes }: ChordKey): string[] {
  return chord.noteNames.slice(0, midiNotes.length);
}

/** Such as "B flat major 7: B flat, D, F, A". */
export function getChordAccessibleName(key: ChordKey): string {
  const [root = ''] = key.chord.noteNames;
  const quality = key.chord.name
    .slice(root.length)
    .replace(/^$|^maj/, 'major ')
    .replace(/^m(?!ajor)/, 'minor ')
    .replace('dim', 'diminished')
    .replace(/b(?=\d)/, ' flat ')
    .replace(/add|\(/, ' add ')
    .replace(')', '');
  const notes = listSoundingNames(key).map(spellAccidentals).join(', ');
  return `${spellAccidentals(root)} ${quality.trim()}: ${notes}`;
}

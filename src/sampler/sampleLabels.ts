import { type Beat, MAX_NAME_LENGTH } from '../core/beat';
import { listSamplePadSounds } from '../core/edits/padSounds';
import { getNameError, normalizeName } from '../library/beatNames';

const DEFAULT_LABEL = 'Sample';
const EXTENSION_PATTERN = /\.[a-z\d]{2,4}$/i;
const TAKE_PATTERN = /^Take (\d{1,9})$/;

/** A file's name without its extension, shortened to fit a label. */
export function getFileLabel(fileName: string): string {
  const stem = normalizeName(fileName.replace(EXTENSION_PATTERN, ''));
  const label = [...stem.normalize()].slice(0, MAX_NAME_LENGTH).join('').trim();
  return getNameError(label) === undefined ? label : DEFAULT_LABEL;
}

/** "Take N", where N follows the highest number on the beat's pads. */
export function getRecordingLabel(beat: Beat): string {
  const numbers = listSamplePadSounds(beat).map(({ label }) =>
    Number(TAKE_PATTERN.exec(label)?.[1] ?? 0),
  );
  return `Take ${Math.max(0, ...numbers) + 1}`;
}

import type { Step } from '../beat';
import { getMidiNote, PITCH_CLASS_NAMES } from '../pitch';
import type { DrumVoiceId } from '../soundIds';

const REST = '.';
const TIE = '-';

type Dynamics = Pick<Step, 'velocity' | 'ghost' | 'ratchetCount'>;

const ACCENT: Dynamics = { velocity: 118, ghost: false };
const NORMAL: Dynamics = { velocity: 100, ghost: false };
const SOFT: Dynamics = { velocity: 68, ghost: false };
const GHOST: Dynamics = { velocity: 100, ghost: true };

const DRUM_SYMBOLS: Record<string, Dynamics> = {
  X: ACCENT,
  x: NORMAL,
  o: SOFT,
  g: GHOST,
  2: { ...SOFT, ratchetCount: 2 },
  3: { ...SOFT, ratchetCount: 3 },
  4: { ...SOFT, ratchetCount: 4 },
};

/**
 * One character a step: `X` accent, `x` normal, `o` soft, `g` ghost, `2` to `4`
 * a roll of that many hits, `.` rest. Spaces and `|` are ignored.
 */
export function parseDrumRow(voice: DrumVoiceId, row: string): Step[] {
  return [...row.replace(/[ |]/g, '')].flatMap((symbol, index) => {
    if (symbol === REST) {
      return [];
    }
    const dynamics = DRUM_SYMBOLS[symbol];
    if (dynamics === undefined) {
      throw new Error(`Invalid symbol "${symbol}" at ${voice} step ${index}`);
    }
    return [{ index, voice, ...dynamics }];
  });
}

function parseBassNote(token: string, index: number): Step {
  const [, ghostMark, name = '', octave] =
    /^(\(?)(\D+)(\d)\)?$/.exec(token) ?? [];
  const pitchClass = PITCH_CLASS_NAMES.indexOf(name);
  if (pitchClass < 0) {
    throw new Error(`Invalid note "${token}" at bass step ${index}`);
  }
  const midiNote = getMidiNote(Number(octave), pitchClass);
  return { index, voice: String(midiNote), ...(ghostMark ? GHOST : NORMAL) };
}

/**
 * One token a step: a note name such as `Bb1`, a ghost note in parentheses,
 * `-` to hold the note, `.` rest. Spaces and `|` separate tokens.
 */
export function parseBassLine(line: string): Step[] {
  const tokens = line.match(/[^ |]+/g) ?? [];
  return tokens.flatMap((token, index) => {
    if (token === REST || token === TIE) {
      return [];
    }
    let lengthInSteps = 1;
    while (tokens[index + lengthInSteps] === TIE) {
      lengthInSteps += 1;
    }
    return [{ ...parseBassNote(token, index), lengthInSteps }];
  });
}

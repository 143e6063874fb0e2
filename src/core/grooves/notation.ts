import type { DrumNote, PitchedNote } from '../notes';
import { getMidiNote, PITCH_CLASS_NAMES } from '../pitch';
import type { DrumVoiceId } from '../soundIds';
import { TICKS_PER_STEP } from '../ticks';

const REST = '.';
const TIE = '-';

type Dynamics = Pick<DrumNote, 'velocity' | 'ghost' | 'ratchetCount'>;

const ACCENT: Dynamics = { velocity: 118 };
const NORMAL: Dynamics = { velocity: 100 };
const SOFT: Dynamics = { velocity: 68 };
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
export function parseDrumRow(voice: DrumVoiceId, row: string): DrumNote[] {
  return [...row.replace(/[ |]/g, '')].flatMap((symbol, index) => {
    if (symbol === REST) {
      return [];
    }
    const dynamics = DRUM_SYMBOLS[symbol];
    if (dynamics === undefined) {
      throw new Error(`Invalid symbol "${symbol}" at ${voice} step ${index}`);
    }
    return [{ tick: index * TICKS_PER_STEP, voice, ...dynamics }];
  });
}

function parseBassNote(token: string, index: number): PitchedNote {
  const [, ghostMark, name = '', octave] =
    /^(\(?)(\D+)(\d)\)?$/.exec(token) ?? [];
  const pitchClass = PITCH_CLASS_NAMES.indexOf(name);
  if (pitchClass < 0) {
    throw new Error(`Invalid note "${token}" at bass step ${index}`);
  }
  const midiNote = getMidiNote(Number(octave), pitchClass);
  return {
    tick: index * TICKS_PER_STEP,
    midiNote,
    ...(ghostMark ? GHOST : NORMAL),
  };
}

/**
 * One token a step: a note name such as `Bb1`, a ghost note in parentheses,
 * `-` to hold the note, `.` rest. Spaces and `|` separate tokens.
 */
export function parseBassLine(line: string): PitchedNote[] {
  const tokens = line.match(/[^ |]+/g) ?? [];
  return tokens.flatMap((token, index) => {
    if (token === REST || token === TIE) {
      return [];
    }
    let lengthInSteps = 1;
    while (tokens[index + lengthInSteps] === TIE) {
      lengthInSteps += 1;
    }
    return [
      {
        ...parseBassNote(token, index),
        durationTicks: lengthInSteps * TICKS_PER_STEP,
      },
    ];
  });
}

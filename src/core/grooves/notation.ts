import { note as parseNote } from '@tonaljs/pitch-note';

import type { DrumNote, PitchedNote } from '../notes';
import { getMidiNote, PITCH_CLASS_NAMES } from '../pitch';
import type { DrumVoiceId } from '../soundIds';
import { STEPS_PER_BAR, TICKS_PER_STEP } from '../ticks';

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

const LINE_TOKEN_PATTERN = /^(~?)(\(?)([^:()]+)\)?(?::(\d+))?$/;

function parseNoteNames(names: string): number[] {
  return names.split('+').map(name => {
    const { midi } = parseNote(name);
    if (midi === null || midi === undefined) {
      throw new Error(`Invalid note name "${name}"`);
    }
    return midi;
  });
}

function parseBar(bar: string, barIndex: number): PitchedNote[] {
  let stepCount = 0;
  const notes = bar.split(/ +/).flatMap(token => {
    const [, glideMark, ghostMark, names = token, length = '1'] =
      LINE_TOKEN_PATTERN.exec(token) ?? [];
    const fields = {
      ...(ghostMark ? GHOST : NORMAL),
      tick: (barIndex * STEPS_PER_BAR + stepCount) * TICKS_PER_STEP,
      durationTicks: Number(length) * TICKS_PER_STEP,
      glide: Boolean(glideMark),
    };
    stepCount += Number(length);
    return names === REST
      ? []
      : parseNoteNames(names).map(midiNote => ({ ...fields, midiNote }));
  });
  if (stepCount !== STEPS_PER_BAR) {
    throw new Error(
      `Bar "${bar}" has ${stepCount} steps instead of ${STEPS_PER_BAR}`,
    );
  }
  return notes;
}

/**
 * Each bar is tokens that add up to 16 steps: a note such as `Bb1`, a chord
 * such as `C4+E4+G4`, or the rest `.`. `:3` after a token makes it three steps
 * long, `~` before it glides, and parentheses make a ghost note.
 */
export function parseLine(bars: readonly string[]): PitchedNote[] {
  return bars.flatMap(parseBar);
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

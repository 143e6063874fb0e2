import { note as parseNote } from '@tonaljs/pitch-note';

import type { DrumNote, PitchedNote } from '../notes';
import type { DrumVoiceId } from '../soundIds';
import { STEPS_PER_BAR, TICKS_PER_BAR, TICKS_PER_STEP } from '../ticks';

const REST = '.';
const TIE = '-';
const LINE_TOKEN_PATTERN = /^(~?)(\(?)([^:()]+)\)?(?::(\d+))?$/;

type Dynamics = Pick<DrumNote, 'velocity' | 'ghost' | 'ratchetCount'>;

const ACCENT: Dynamics = { velocity: 118 };
const NORMAL: Dynamics = { velocity: 100 };
const SOFT: Dynamics = { velocity: 68 };
const GHOST: Dynamics = { velocity: 100, ghost: true };

const ROW_SYMBOLS: Record<string, Dynamics> = {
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
 * a roll of that many hits, `-` to hold, `.` rest. Spaces and `|` are ignored.
 * The row repeats to fill `barCount` bars.
 */
function parseRow(row: string, barCount: number) {
  const symbols = row.replace(/[ |]/g, '');
  const stepCount = barCount * STEPS_PER_BAR;
  if (
    symbols.length % STEPS_PER_BAR !== 0 ||
    stepCount % symbols.length !== 0
  ) {
    throw new Error(`Row "${row}" does not divide ${barCount} bars`);
  }
  const steps = symbols.repeat(stepCount / symbols.length).split('');
  return steps.flatMap((symbol, index) => {
    if (symbol === REST || symbol === TIE) {
      return [];
    }
    const dynamics = ROW_SYMBOLS[symbol];
    if (dynamics === undefined) {
      throw new Error(`Invalid symbol "${symbol}" in row "${row}"`);
    }
    let length = 1;
    while (steps[index + length] === TIE) {
      length += 1;
    }
    return [
      {
        tick: index * TICKS_PER_STEP,
        durationTicks: length * TICKS_PER_STEP,
        ...dynamics,
      },
    ];
  });
}

/** `names` is note names joined by `+`. */
function parseNoteNames(names: string): number[] {
  return names.split('+').map(name => {
    const { midi } = parseNote(name);
    if (typeof midi !== 'number') {
      throw new Error(`Invalid note name "${name}"`);
    }
    return midi;
  });
}

export function parseDrumRow(
  voice: DrumVoiceId,
  row: string,
  barCount: number,
): DrumNote[] {
  return parseRow(row, barCount).map(hit => ({ ...hit, voice }));
}

/** Plays one of `voicings`, such as `C4+E4+G4`, in each bar, on the hits of the row `rhythm`. */
export function parseChords(
  voicings: readonly string[],
  rhythm: string,
): PitchedNote[] {
  const chords = voicings.map(parseNoteNames);
  return parseRow(rhythm, chords.length).flatMap(hit =>
    chords[Math.floor(hit.tick / TICKS_PER_BAR)]!.map(midiNote => ({
      ...hit,
      midiNote,
    })),
  );
}

function parseBar(bar: string, barIndex: number): PitchedNote[] {
  let stepCount = 0;
  const notes = bar.split(/ +/).flatMap(token => {
    const [, glideMark, ghostMark, names = token, length = '1'] =
      LINE_TOKEN_PATTERN.exec(token) ?? [];
    const fields = {
      tick: barIndex * TICKS_PER_BAR + stepCount * TICKS_PER_STEP,
      durationTicks: Number(length) * TICKS_PER_STEP,
      glide: Boolean(glideMark),
      ...(ghostMark ? GHOST : NORMAL),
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

import {
  createTestBeat,
  type TestStep,
} from '../../../../dev/testing/testBeats';
import { getNotes } from '../../beat';
import {
  createRollNote,
  listRowPitches,
  moveNote,
  nudgeNote,
  type PianoRoll,
  resizeNote,
} from '../pianoRollEdits';

const C_MINOR = { root: 0, scale: 'minor' } as const;

/** A one-bar roll in C minor, and its first note. */
function createRoll(
  steps: TestStep[],
  instrumentId: 'bass' | 'synth' = 'bass',
) {
  const beat = createTestBeat(
    steps.map(step => ({ ...step, trackKind: instrumentId })),
  );
  const notes = getNotes(beat.sections[0], instrumentId);
  const pitches = listRowPitches(C_MINOR, new Set());
  const roll: PianoRoll = {
    instrumentId,
    notes,
    tickCount: 3840,
    gridTicks: 240,
    pitches,
  };
  return { roll, note: notes[0]! };
}

it('folds the rows to the scale, and keeps the row of a note outside it', () => {
  expect(listRowPitches(C_MINOR, new Set([25])).slice(-5)).toEqual([
    29, 27, 26, 25, 24,
  ]);
});

describe('createRollNote', () => {
  const { roll } = createRoll([
    { voice: 36, velocity: 60, lengthInSteps: 2 },
    { index: 4, voice: 39, lengthInSteps: 4 },
  ]);

  it('is as long as the last note', () => {
    expect(createRollNote(roll, { tick: 1920, midiNote: 43 })).toEqual({
      tick: 1920,
      midiNote: 43,
      velocity: 100,
      durationTicks: 960,
    });
  });

  it("ends at the section's end", () => {
    expect(
      createRollNote(roll, { tick: 3600, midiNote: 43 }).durationTicks,
    ).toBe(240);
  });

  it('keeps the length and velocity of the Bass note that it replaces', () => {
    expect(createRollNote(roll, { tick: 0, midiNote: 43 })).toEqual({
      tick: 0,
      midiNote: 43,
      velocity: 60,
      durationTicks: 480,
    });
  });
});

describe('moveNote', () => {
  it('moves by steps and by the rows of the scale', () => {
    const { roll, note } = createRoll([{ voice: 36 }]);
    expect(moveNote(roll, note, { stepCount: 3, rowCount: -2 })).toMatchObject({
      tick: 720,
      midiNote: 39,
    });
  });

  it.each([
    [-1, 240],
    [1, 480],
  ])(
    'puts a note between two steps on the next line in direction %d',
    (stepCount, tick) => {
      const { roll, note } = createRoll([{ tick: 320, voice: 36 }]);
      expect(moveNote(roll, note, { stepCount })?.tick).toBe(tick);
    },
  );

  it('keeps the played timing of a note that only changes pitch', () => {
    const { roll, note } = createRoll([
      { tick: 320, voice: 36, offsetTicks: 30 },
    ]);
    expect(moveNote(roll, note, { rowCount: 1 })).toMatchObject({
      tick: 320,
      offsetTicks: 30,
    });
  });

  it('drops the played offset of a note that moves in time', () => {
    const { roll, note } = createRoll([{ voice: 36, offsetTicks: 30 }]);
    expect(moveNote(roll, note, { stepCount: 1 })?.offsetTicks).toBeUndefined();
  });

  it('stops at the edges of the roll', () => {
    const { roll, note } = createRoll([{ voice: 36 }]);
    expect(moveNote(roll, note, { stepCount: 99, rowCount: 99 })).toMatchObject(
      { tick: 3600, midiNote: 24 },
    );
  });

  it('never replaces another Bass note', () => {
    const { roll, note } = createRoll([{ voice: 36 }, { index: 1, voice: 43 }]);
    expect(moveNote(roll, note, { stepCount: 1 })).toBeUndefined();
  });
});

describe('nudgeNote', () => {
  it('passes the other notes of a chord', () => {
    const { roll, note } = createRoll(
      [{ voice: 60 }, { voice: 62 }, { voice: 63 }],
      'synth',
    );
    expect(nudgeNote(roll, note, 'rowCount', -1)?.midiNote).toBe(65);
  });

  it('finds no position before the first step', () => {
    const { roll, note } = createRoll([{ voice: 36 }]);
    expect(nudgeNote(roll, note, 'stepCount', -1)).toBeUndefined();
  });
});

it.each([
  [1, 720],
  [-1, 480],
  [-9, 240],
  [99, 3840],
])('resizes a note of 600 ticks by %d steps to %d', (stepCount, expected) => {
  const { roll, note } = createRoll([{ voice: 36, durationTicks: 600 }]);
  expect(resizeNote(roll, note, stepCount).durationTicks).toBe(expected);
});

import {
  createTestBeat,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import type { Beat } from '../../beat';
import {
  choosePitch,
  cycleCell,
  editCell,
  fillCell,
  getCell,
  getCellNotes,
  getCellState,
} from '../cellEdits';
import type { TrackKind } from '../../soundIds';

const HAT_ROW = { trackKind: 'drums', voice: 'hatClosed' } as const;
const HAT_CELL = getCell('A', HAT_ROW, 3);
const BASS_CELL = getCell('A', { trackKind: 'bass' } as const, 0);
const SYNTH_CELL = getCell('A', { trackKind: 'synth' } as const, 0);

const CHORD_BEAT = createTestBeat([
  { trackKind: 'synth', voice: 60, velocity: 70, lengthInSteps: 4 },
  { trackKind: 'synth', voice: 64, velocity: 70, lengthInSteps: 4 },
]);

function listVoices(beat: Beat, kind: TrackKind): string[] {
  return listTestSteps(beat, kind).map(step => step.voice);
}

describe('cycleCell', () => {
  it('cycles off, on, ghost, off', () => {
    let beat = createTestBeat();
    const states = [1, 2, 3].map(() => {
      beat = cycleCell(beat, HAT_CELL);
      return getCellState(getCellNotes(beat, HAT_CELL));
    });
    expect(states).toEqual(['on', 'ghost', 'off']);
  });

  it('keeps the stored velocity of a ghost step', () => {
    const beat = createTestBeat([
      { index: 3, voice: 'hatClosed', velocity: 70 },
    ]);
    expect(getCellNotes(cycleCell(beat, HAT_CELL), HAT_CELL)).toEqual([
      { tick: 720, voice: 'hatClosed', velocity: 70, ghost: true },
    ]);
  });

  it.each([
    ['bass', '36'],
    ['synth', '60'],
  ] as const)(
    'gives the first step of %s the pitch %s',
    (trackKind, expected) => {
      const beat = cycleCell(createTestBeat(), getCell('A', { trackKind }, 0));
      expect(listVoices(beat, trackKind)).toEqual([expected]);
    },
  );

  it("repeats the row's last pitch", () => {
    const beat = createTestBeat([{ index: 8, voice: 43 }]);
    expect(listVoices(cycleCell(beat, BASS_CELL), 'bass')).toEqual([
      '43',
      '43',
    ]);
  });

  it('keeps a new step in the locked scale', () => {
    const beat = createTestBeat([], { scaleLock: { root: 2, scale: 'major' } });
    expect(listVoices(cycleCell(beat, BASS_CELL), 'bass')).toEqual(['35']);
  });

  it('acts on a whole chord', () => {
    const steps = listTestSteps(cycleCell(CHORD_BEAT, SYNTH_CELL), 'synth');
    expect(steps.map(step => step.ghost)).toEqual([true, true]);
  });

  it('acts on every note that starts in the cell, and moves none', () => {
    const beat = createTestBeat(
      [720, 840, 960].map(tick => ({ tick, voice: 'hatClosed' })),
    );
    expect(listTestSteps(cycleCell(beat, HAT_CELL), 'drums')).toMatchObject([
      { tick: 720, ghost: true },
      { tick: 840, ghost: true },
      { tick: 960, ghost: false },
    ]);
  });

  it('adds a triplet as long as its cell', () => {
    const cell = getCell('A', HAT_ROW, 4, 320);
    expect(getCellNotes(cycleCell(createTestBeat(), cell), cell)).toEqual([
      { tick: 1280, voice: 'hatClosed', velocity: 100, durationTicks: 320 },
    ]);
  });

  it('leaves a note of bar 1 as it is when its tail in bar 2 is tapped', () => {
    const beat = createTestBeat([{ index: 12, voice: 36, lengthInSteps: 8 }], {
      bars: 2,
    });
    const tailCell = getCell('A', BASS_CELL.row, 17);
    const edited = [1, 2, 3].reduce(
      result => cycleCell(result, tailCell),
      beat,
    );
    expect(edited).toEqual(beat);
  });
});

it('fills no cell that has a note', () => {
  const beat = createTestBeat([{ index: 3, voice: 'hatClosed', ghost: true }]);
  expect(fillCell(beat, HAT_CELL)).toBe(beat);
});

describe('editCell', () => {
  it('turns an empty cell on before changing it', () => {
    const beat = editCell(createTestBeat(), HAT_CELL, { ratchetCount: 3 });
    expect(getCellNotes(beat, HAT_CELL)).toEqual([
      { tick: 720, voice: 'hatClosed', velocity: 100, ratchetCount: 3 },
    ]);
  });

  it('keeps a ghost step a ghost', () => {
    const ghostBeat = createTestBeat([
      { index: 3, voice: 'hatClosed', ghost: true },
    ]);
    const beat = editCell(ghostBeat, HAT_CELL, { velocity: 50 });
    expect(getCellNotes(beat, HAT_CELL)).toMatchObject([
      { velocity: 50, ghost: true },
    ]);
  });

  it('changes every note of a chord', () => {
    const beat = editCell(CHORD_BEAT, SYNTH_CELL, { durationTicks: 1920 });
    expect(listTestSteps(beat, 'synth')).toMatchObject([
      { lengthInSteps: 8 },
      { lengthInSteps: 8 },
    ]);
  });
});

describe('choosePitch', () => {
  const bassBeat = createTestBeat([
    { voice: 36, velocity: 80, lengthInSteps: 2 },
  ]);

  it('replaces a bass pitch and keeps its length and velocity', () => {
    expect(
      getCellNotes(choosePitch(bassBeat, BASS_CELL, 39), BASS_CELL),
    ).toEqual([{ tick: 0, midiNote: 39, velocity: 80, durationTicks: 480 }]);
  });

  it('keeps a bass note whose pitch is chosen again', () => {
    expect(choosePitch(bassBeat, BASS_CELL, 36)).toEqual(bassBeat);
  });

  it('adds only the chosen note to an empty cell', () => {
    const beat = choosePitch(createTestBeat(), SYNTH_CELL, 67);
    expect(getCellNotes(beat, SYNTH_CELL)).toEqual([
      { tick: 0, midiNote: 67, velocity: 100 },
    ]);
  });

  it("gives a note added to a chord the chord's length and velocity", () => {
    const beat = choosePitch(CHORD_BEAT, SYNTH_CELL, 67);
    expect(listTestSteps(beat, 'synth')).toMatchObject([
      { voice: '60' },
      { voice: '64' },
      { voice: '67', velocity: 70, lengthInSteps: 4 },
    ]);
  });

  it('removes a note that the chord already has', () => {
    expect(
      listVoices(choosePitch(CHORD_BEAT, SYNTH_CELL, 60), 'synth'),
    ).toEqual(['64']);
  });
});

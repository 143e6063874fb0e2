import { createTestBeat } from '../../../dev/testing/testBeats';
import { choosePitch, editCell } from '../cellEdits';
import { type Cell, getCellSteps } from '../stepEdits';

const HAT_CELL: Cell = {
  row: { trackKind: 'drums', voice: 'hatClosed' },
  index: 3,
};
const BASS_CELL: Cell = { row: { trackKind: 'bass' }, index: 0 };
const SYNTH_CELL: Cell = { row: { trackKind: 'synth' }, index: 0 };

const CHORD_BEAT = createTestBeat([
  { trackKind: 'synth', index: 0, voice: '60', velocity: 70, lengthInSteps: 4 },
  { trackKind: 'synth', index: 0, voice: '64', velocity: 70, lengthInSteps: 4 },
]);

describe('editCell', () => {
  it('turns an empty cell on before changing it', () => {
    const beat = editCell(createTestBeat(), HAT_CELL, { ratchetCount: 3 });
    expect(getCellSteps(beat, HAT_CELL)).toEqual([
      {
        index: 3,
        voice: 'hatClosed',
        velocity: 100,
        ghost: false,
        ratchetCount: 3,
      },
    ]);
  });

  it('keeps a ghost step a ghost', () => {
    const ghostBeat = createTestBeat([
      { index: 3, voice: 'hatClosed', ghost: true },
    ]);
    const beat = editCell(ghostBeat, HAT_CELL, { velocity: 50 });
    expect(getCellSteps(beat, HAT_CELL)).toMatchObject([
      { velocity: 50, ghost: true },
    ]);
  });

  it('changes every note of a chord', () => {
    const beat = editCell(CHORD_BEAT, SYNTH_CELL, { lengthInSteps: 8 });
    expect(getCellSteps(beat, SYNTH_CELL)).toMatchObject([
      { lengthInSteps: 8 },
      { lengthInSteps: 8 },
    ]);
  });
});

describe('choosePitch', () => {
  const bassBeat = createTestBeat([
    { index: 0, voice: '36', velocity: 80, lengthInSteps: 2 },
  ]);

  it('replaces a bass pitch and keeps its length and velocity', () => {
    expect(
      getCellSteps(choosePitch(bassBeat, BASS_CELL, 39), BASS_CELL),
    ).toEqual([
      { index: 0, voice: '39', velocity: 80, ghost: false, lengthInSteps: 2 },
    ]);
  });

  it('keeps a bass note whose pitch is chosen again', () => {
    expect(choosePitch(bassBeat, BASS_CELL, 36)).toEqual(bassBeat);
  });

  it('adds only the chosen note to an empty cell', () => {
    const beat = choosePitch(createTestBeat(), SYNTH_CELL, 67);
    expect(getCellSteps(beat, SYNTH_CELL)).toEqual([
      { index: 0, voice: '67', velocity: 100, ghost: false },
    ]);
  });

  it("gives a note added to a chord the chord's length and velocity", () => {
    const beat = choosePitch(CHORD_BEAT, SYNTH_CELL, 67);
    expect(getCellSteps(beat, SYNTH_CELL)).toMatchObject([
      { voice: '60' },
      { voice: '64' },
      { voice: '67', velocity: 70, lengthInSteps: 4 },
    ]);
  });

  it('removes a note that the chord already has', () => {
    const beat = choosePitch(CHORD_BEAT, SYNTH_CELL, 60);
    expect(getCellSteps(beat, SYNTH_CELL)).toMatchObject([{ voice: '64' }]);
  });
});

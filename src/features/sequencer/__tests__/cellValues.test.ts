import {
  describeCellValues,
  formatNoteNames,
  getCellValues,
} from '../cellValues';

const STEP = { index: 0, velocity: 100, ghost: false };

describe('formatNoteNames', () => {
  it.each([
    [[39], 3, 'Eb2'],
    [[39], 2, 'Eb'],
    [[60, 63, 67], 9, 'C4 Eb4 G4'],
    [[60, 63, 67], 8, 'C Eb G'],
    [[60, 63, 67], 3, 'C+2'],
    [[60, 63, 67], 2, 'C+'],
    [[63, 67], 2, 'Eb'],
  ])('shortens %j to at most %d characters as %s', (notes, maxLength, name) => {
    expect(formatNoteNames(notes, maxLength)).toBe(name);
  });
});

describe('describeCellValues', () => {
  it('lists the velocity, roll and chance of a drum step', () => {
    const values = getCellValues([
      { ...STEP, voice: 'hatClosed', ratchetCount: 3, probability: 50 },
    ]);
    expect(describeCellValues(values)).toBe(
      'velocity 100, roll of 3, 50% chance',
    );
  });

  it('spells a chord from its lowest note, with its longest length', () => {
    const values = getCellValues([
      { ...STEP, voice: '63', lengthInSteps: 4 },
      { ...STEP, voice: '60', velocity: 60 },
    ]);
    expect(describeCellValues(values)).toBe(
      'C4, E flat 4, 4 steps, velocity 100',
    );
  });
});

import {
  describeCellValues,
  formatNoteNames,
  getCellValues,
} from '../cellValues';

const NOTE = { tick: 0, velocity: 100 };

describe('formatNoteNames', () => {
  it.each([
    [[39], 3, 'Eb2'],
    [[39], 2, 'Eb'],
    [[39], 1, 'Eb'],
    [[60, 63, 67, 70], 5, 'Cm7'],
    [[63, 67], 6, 'Eb4 G4'],
    [[63, 67], 5, 'Eb G'],
    [[60, 61, 62, 63], 5, 'C…'],
  ])('shortens %j to at most %d characters as %s', (notes, maxLength, name) => {
    expect(formatNoteNames(notes, undefined, maxLength)).toBe(name);
  });

  it("spells a note in the scale's key", () => {
    expect(formatNoteNames([44], { root: 1, scale: 'pentatonic' })).toBe('G#2');
  });
});

describe('describeCellValues', () => {
  it('lists the velocity, roll and chance of a drum step', () => {
    const values = getCellValues(
      [{ ...NOTE, voice: 'hatClosed', ratchetCount: 3, probability: 50 }],
      240,
    );
    expect(describeCellValues(values, undefined)).toBe(
      'velocity 100, roll of 3, 50% chance',
    );
  });

  it('spells a chord from its lowest note, with its longest length', () => {
    const values = getCellValues(
      [
        { ...NOTE, midiNote: 63, durationTicks: 960 },
        { ...NOTE, midiNote: 60, velocity: 60 },
      ],
      240,
    );
    expect(describeCellValues(values, undefined)).toBe(
      'C4, E flat 4, 4 steps, velocity 100',
    );
  });
});

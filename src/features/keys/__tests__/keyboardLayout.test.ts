import fc from 'fast-check';

import { findKeyAt, layoutKeys } from '../keyboardLayout';

// A natural is 40 wide. A row is 200 high, and a sharp 116.
const TWO_ROWS = layoutKeys(
  { lowestNote: 48, rowCount: 2, octavesPerRow: 1 },
  { width: 320, height: 400 },
);
const ONE_ROW = layoutKeys(
  { lowestNote: 48, rowCount: 1, octavesPerRow: 2 },
  { width: 600, height: 200 },
);

describe('layoutKeys', () => {
  it.each([
    ['two rows', TWO_ROWS],
    ['one row', ONE_ROW],
  ])('covers the 25 notes from MIDI 48 to 72 in %s', (_, keys) => {
    const notes = [...new Set(keys.map(key => key.midiNote))];
    expect([notes.length, notes[0], notes.at(-1)]).toEqual([25, 48, 72]);
  });

  it('makes sharps of the five black keys of each octave', () => {
    const sharps = ONE_ROW.filter(key => key.isSharp).map(key => key.midiNote);
    expect(sharps).toEqual([49, 51, 54, 56, 58, 61, 63, 66, 68, 70]);
  });
});

describe('findKeyAt', () => {
  it.each([
    ['the lowest C at the bottom left', 0, 399, 48],
    ['the highest C at the top right', 319, 0, 72],
    ['the middle C at the end of the lower row', 300, 390, 60],
    ['the middle C at the start of the upper row', 20, 190, 60],
    ['a sharp over the natural on its left', 22, 250, 49],
    ['a sharp over the natural on its right', 58, 250, 49],
    ['a natural just below a sharp', 50, 317, 50],
    ['a natural between two sharps', 60, 250, 50],
    ['E up to its border with F', 119, 250, 52],
    ['F from its border with E', 120, 250, 53],
  ])('finds %s', (_, x, y, expectedNote) => {
    expect(findKeyAt(TWO_ROWS, x, y)?.midiNote).toBe(expectedNote);
  });

  it.each([
    [-1, 100],
    [320, 100],
    [100, -1],
    [100, 400],
  ])('finds no key outside the keyboard at (%d, %d)', (x, y) => {
    expect(findKeyAt(TWO_ROWS, x, y)).toBeUndefined();
  });

  it('finds a key at every point inside the keyboard', () => {
    const isOnKey = (x: number, y: number) =>
      findKeyAt(TWO_ROWS, x / 10, y / 10) !== undefined;
    fc.assert(fc.property(fc.nat(3199), fc.nat(3999), isOnKey), { seed: 1 });
  });
});

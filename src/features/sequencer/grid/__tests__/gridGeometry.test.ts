import fc from 'fast-check';

import { findGridPosition, getCellRect, layoutRows } from '../gridGeometry';

/** Columns of 20 and rows of 36, gaps included. */
const GEOMETRY = { width: 318, rowHeight: 36 };

describe('findGridPosition', () => {
  it.each([
    [0, 0, 0, 0],
    [45, 80, 2, 2],
    [317, 575, 15, 15],
  ])('maps (%d, %d) to row %d, column %d', (x, y, rowIndex, column) => {
    expect(findGridPosition(GEOMETRY, 16, { x, y })).toEqual({
      rowIndex,
      column,
    });
  });

  it('splits a gap between the adjacent columns', () => {
    expect(findGridPosition(GEOMETRY, 1, { x: 18.5, y: 5 })?.column).toBe(0);
    expect(findGridPosition(GEOMETRY, 1, { x: 19.5, y: 5 })?.column).toBe(1);
  });

  it.each([
    [-2, 5],
    [320, 5],
    [5, -1],
    [5, 72],
    [NaN, NaN],
  ])('finds no cell at (%d, %d)', (x, y) => {
    expect(findGridPosition(GEOMETRY, 2, { x, y })).toBeUndefined();
  });

  it('finds a cell at both corners of its drawn area, at any size', () => {
    const indexes = fc.integer({ min: 0, max: 15 });
    fc.assert(
      fc.property(
        fc.record({
          width: fc.double({ min: 200, max: 1200, noNaN: true }),
          rowHeight: fc.double({ min: 28, max: 60, noNaN: true }),
        }),
        fc.record({ rowIndex: indexes, column: indexes }),
        (geometry, position) => {
          const { x, y, width, height } = getCellRect(geometry, position);
          const farCorner = { x: x + width, y: y + height };
          expect(findGridPosition(geometry, 16, { x, y })).toEqual(position);
          expect(findGridPosition(geometry, 16, farCorner)).toEqual(position);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('getCellRect', () => {
  it('covers the gaps within a held note', () => {
    expect(getCellRect(GEOMETRY, { rowIndex: 1, column: 2 }, 3)).toEqual({
      x: 40,
      y: 37,
      width: 58,
      height: 33,
    });
  });
});

describe('layoutRows', () => {
  it('ends the drum rows on a partial row', () => {
    expect(layoutRows(386, 1, 36).rowHeight).toBeCloseTo(36.01);
  });

  it('shows every row when the last one would be the partial row', () => {
    expect(layoutRows(817, 3, 44).rowHeight).toBe(43);
  });

  it('shrinks the rows to keep three drum rows above three melodic rows', () => {
    const { rowHeight, areMelodicRowsPinned } = layoutRows(210, 3, 44);
    expect(areMelodicRowsPinned).toBe(true);
    expect(rowHeight).toBeCloseTo(31.25);
  });

  it('scrolls the melodic rows when three drum rows would not fit above them', () => {
    expect(layoutRows(160, 3, 36).areMelodicRowsPinned).toBe(false);
  });
});

import fc from 'fast-check';

import { findColumn, getSpanRect, layoutRows } from '../gridGeometry';

/** Steps of 20 and rows of 36, gaps included. */
const GEOMETRY = { labelWidth: 0, width: 318, rowHeight: 36 };

describe('findColumn', () => {
  it.each([
    [0, 240, 0],
    [45, 240, 2],
    [317, 240, 15],
    [317, 320, 11],
  ])(
    'maps x = %d on a grid of %d ticks to column %d',
    (x, gridTicks, column) => {
      expect(findColumn(GEOMETRY, gridTicks, x)).toBe(column);
    },
  );

  it('splits a gap between the adjacent columns', () => {
    expect([18.5, 19.5].map(x => findColumn(GEOMETRY, 240, x))).toEqual([0, 1]);
  });

  it.each([-2, 320, NaN])('finds no column at x = %d', x => {
    expect(findColumn(GEOMETRY, 240, x)).toBeUndefined();
  });

  it('finds a cell at both edges of its drawn area, at any width', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 200, max: 1200, noNaN: true }),
        fc.integer({ min: 0, max: 15 }),
        (rowWidth, column) => {
          const geometry = { ...GEOMETRY, width: rowWidth };
          const { x, width } = getSpanRect(
            geometry,
            column * 240,
            (column + 1) * 240,
          );
          expect(findColumn(geometry, 240, x)).toBe(column);
          expect(findColumn(geometry, 240, x + width)).toBe(column);
        },
      ),
      { seed: 1 },
    );
  });
});

it('covers the gaps within a span of three steps', () => {
  expect(getSpanRect(GEOMETRY, 480, 1200)).toEqual({
    x: 40,
    y: 1,
    width: 58,
    height: 33,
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

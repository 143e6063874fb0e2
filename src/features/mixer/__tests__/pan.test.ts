import { formatPan, roundPan } from '../pan';

describe('pan', () => {
  it('rounds a value near the center to exactly 0', () => {
    expect([-3, -2, 2, 3].map(roundPan)).toEqual([-5, 0, 0, 5]);
  });

  it('names the side and the amount', () => {
    expect([-100, 0, 35].map(formatPan)).toEqual(['L100', 'C', 'R35']);
  });
});

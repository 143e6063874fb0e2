import { getNextMeterLevel } from '../meterLevel';

describe('getNextMeterLevel', () => {
  it.each([
    [0, 0],
    [0.001, 0],
    [0.0631, 0.5],
    [1, 1],
    [2, 1],
  ])('shows a peak of %d at level %d', (peak, expectedLevel) => {
    expect(getNextMeterLevel(0, peak, 33)).toBeCloseTo(expectedLevel);
  });

  it('falls by half in 350 ms of silence', () => {
    expect(getNextMeterLevel(1, 0, 350)).toBeCloseTo(0.5);
  });
});

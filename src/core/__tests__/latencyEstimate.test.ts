import { estimateLatency, getTapOffsetMs } from '../latencyEstimate';

function repeatOffset(offsetMs: number, count: number): number[] {
  return Array<number>(count).fill(offsetMs);
}

describe('getTapOffsetMs', () => {
  it.each([
    [200, 200],
    [5300, 500],
    [2380, -20],
    [-20, -20],
  ])('reads a tap at %d ms as %d ms after its pulse', (elapsedMs, expected) => {
    expect(getTapOffsetMs(elapsedMs)).toBe(expected);
  });
});

describe('estimateLatency', () => {
  it('takes the median of uneven taps, rounded to 5 ms', () => {
    const offsetsMs = [
      170, 231, 204, 188, 215, 199, 162, 240, 207, 193, 222, 180,
    ];
    expect(estimateLatency(offsetsMs)).toEqual({
      outcome: 'measured',
      latencyMs: 200,
    });
  });

  it('leaves three outliers out of the median', () => {
    const offsetsMs = [
      ...repeatOffset(180, 5),
      ...repeatOffset(220, 4),
      ...repeatOffset(600, 3),
    ];
    expect(estimateLatency(offsetsMs)).toEqual({
      outcome: 'measured',
      latencyMs: 180,
    });
  });

  it('refuses four outliers', () => {
    const offsetsMs = [...repeatOffset(200, 8), ...repeatOffset(400, 4)];
    expect(estimateLatency(offsetsMs)).toEqual({ outcome: 'uneven' });
  });

  it('refuses taps at twice the tempo', () => {
    const offsetsMs = [...repeatOffset(20, 6), ...repeatOffset(620, 6)];
    expect(estimateLatency(offsetsMs)).toEqual({ outcome: 'uneven' });
  });

  it.each([
    [-40, 0],
    [520, 500],
  ])('clamps a median of %d ms to %d ms', (offsetMs, latencyMs) => {
    expect(estimateLatency(repeatOffset(offsetMs, 12))).toEqual({
      outcome: 'measured',
      latencyMs,
    });
  });

  it.each([-100, 600])(
    'refuses steady taps at an offset of %d ms',
    offsetMs => {
      expect(estimateLatency(repeatOffset(offsetMs, 12))).toEqual({
        outcome: 'offPulse',
      });
    },
  );
});

import {
  createTimeline,
  getTickPosition,
  getTickTimeSeconds,
  quantizePosition,
  updateTimeline,
} from '../timeline';

const TIMING = { bpm: 120, swing: 0 };

function quantizeTime(timing, timeSeconds, gridTicks = 240) {
  const timeline = createTimeline(timing);
  return quantizePosition(
    timeline,
    getTickPosition(timeline, timeSeconds),
    gridTicks,
  );
}

describe('getTickTimeSeconds', () => {
  it('spaces steps 125 ms apart at 120 BPM', () => {
    expect(getTickTimeSeconds(createTimeline(TIMING), 720)).toBe(0.375);
  });

  it('delays odd steps by 31.25 ms at swing 50 and 120 BPM', () => {
    const timeline = createTimeline({ ...TIMING, swing: 50 });
    const times = [0, 240, 480, 720].map(tick =>
      getTickTimeSeconds(timeline, tick),
    );
    expect(times).toEqual([0, 0.15625, 0.25, 0.40625]);
  });

  it('does not swing a tick between steps', () => {
    const timeline = createTimeline({ ...TIMING, swing: 50 });
    expect(getTickTimeSeconds(timeline, 360)).toBe(0.1875);
  });

  it('does not drift over an hour at 137 BPM', () => {
    const timeline = createTimeline({ ...TIMING, bpm: 137 });
    expect(getTickTimeSeconds(timeline, 7_891_200)).toBeCloseTo(3600, 9);
  });
});

describe('quantizePosition', () => {
  it.each([0.49, 0.56])('rounds %d s to the nearest step', timeSeconds => {
    expect(quantizeTime(TIMING, timeSeconds)).toBe(960);
  });

  it('rounds to the swung position of an odd step', () => {
    expect(quantizeTime({ ...TIMING, swing: 75 }, 0.195)).toBe(240);
  });

  it('rounds back to an even step while the swung one is further away', () => {
    expect(quantizeTime({ ...TIMING, swing: 75 }, 0.08)).toBe(0);
  });

  it('rounds to a triplet', () => {
    expect(quantizeTime(TIMING, 0.13, 320)).toBe(320);
  });
});

it('continues from the current position at a new tempo', () => {
  const updated = updateTimeline(
    createTimeline(TIMING),
    { ...TIMING, bpm: 60 },
    1,
  );
  expect(getTickTimeSeconds(updated, 2160)).toBe(1.25);
});

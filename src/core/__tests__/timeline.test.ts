import {
  createTimeline,
  getStepIndex,
  getStepTime,
  quantizeTime,
  updateTimeline,
} from '../timeline';

const TIMING = { bpm: 120, swing: 0, bars: 1 };

describe('getStepTime', () => {
  it('spaces steps 125 ms apart at 120 BPM', () => {
    expect(getStepTime(createTimeline(TIMING, 0), 3)).toBe(0.375);
  });

  it('delays odd steps by 31.25 ms at swing 50 and 120 BPM', () => {
    const timeline = createTimeline({ ...TIMING, swing: 50 }, 0);
    const times = [0, 1, 2, 3].map(step => getStepTime(timeline, step));
    expect(times).toEqual([0, 0.15625, 0.25, 0.40625]);
  });

  it('does not drift over an hour at 137 BPM', () => {
    const timeline = createTimeline({ ...TIMING, bpm: 137 }, 0);
    expect(getStepTime(timeline, 32880)).toBeCloseTo(3600, 9);
  });
});

describe('quantizeTime', () => {
  it.each([0.49, 0.56])('rounds %d s to the nearest step', timeSeconds => {
    expect(quantizeTime(createTimeline(TIMING, 0), timeSeconds)).toBe(4);
  });

  it('rounds to the swung position of an odd step', () => {
    const timeline = createTimeline({ ...TIMING, swing: 75 }, 0);
    expect(quantizeTime(timeline, 0.195)).toBe(1);
  });

  it('rounds back to an even step while the swung one is further away', () => {
    const timeline = createTimeline({ ...TIMING, swing: 75 }, 0);
    expect(quantizeTime(timeline, 0.08)).toBe(0);
  });
});

describe('updateTimeline', () => {
  it('continues from the current position at the new tempo', () => {
    const timeline = createTimeline(TIMING, 0);
    const updated = updateTimeline(timeline, { ...TIMING, bpm: 60 }, 1);
    expect(getStepTime(updated, 9)).toBe(1.25);
  });

  it('stays in bar 1 when a second bar is added during an odd pass', () => {
    const timeline = createTimeline(TIMING, 0);
    const updated = updateTimeline(timeline, { ...TIMING, bars: 2 }, 2.5);
    expect(getStepIndex(updated, 20)).toBe(4);
  });

  it('keeps the position within the bar when bar 2 is dropped while it plays', () => {
    const timeline = createTimeline({ ...TIMING, bars: 2 }, 0);
    expect(getStepIndex(updateTimeline(timeline, TIMING, 2.5), 20)).toBe(4);
  });
});

import { appendTap, getTappedBpm, parseBpm } from '../tempoInput';

const tapAt = timesMs => getTappedBpm(timesMs.reduce(appendTap, []));

describe('tap tempo', () => {
  it('acceptance check 8: gives 120 BPM for four taps 0.5 s apart', () => {
    expect(tapAt([0, 500, 1000, 1500])).toBe(120);
  });

  it('has no tempo after one tap', () => {
    expect(tapAt([0])).toBeUndefined();
  });

  it('answers from the second tap', () => {
    expect(tapAt([0, 650])).toBe(92);
  });

  it('averages only the last four intervals', () => {
    expect(tapAt([0, 1500, 1900, 2500, 3000, 3500])).toBe(120);
  });

  it('starts a new series after a gap over 2 s', () => {
    expect(tapAt([0, 500, 2501, 3501])).toBe(60);
  });

  it.each([
    [100, 240],
    [2000, 40],
  ])('clamps an interval of %d ms to %d BPM', (intervalMs, expectedBpm) => {
    expect(tapAt([0, intervalMs, 2 * intervalMs])).toBe(expectedBpm);
  });

  it.each([80, 300])('has no tempo after a double tap of %d ms', intervalMs => {
    expect(tapAt([0, intervalMs])).toBeUndefined();
  });
});

describe('parseBpm', () => {
  it.each([
    '92',
    ' 92 ',
    '9 2',
    '92.4',
    '92,4',
    '91.5',
    '92.',
    '092',
    '92 bpm',
    '９２',
    '٩٢',
  ])('reads "%s" as 92', text => {
    expect(parseBpm(text)).toBe(92);
  });

  it.each(['12', '-90', '39.4', '300'])(
    'rejects "%s", outside 40 to 240',
    text => {
      expect(parseBpm(text)).toBeUndefined();
    },
  );

  it.each(['', ' ', 'fast', '9.2.4', '1e2', '0x60', '.'])(
    'rejects "%s"',
    text => {
      expect(parseBpm(text)).toBeUndefined();
    },
  );
});

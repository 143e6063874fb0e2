import { addSamples } from '../math';

describe('addSamples', () => {
  it.each([
    ['adds up to the silence', [1, 1, 0, 0], 2, [2, 3, 3, 0]],
    ['adds all before a later silence', [1, 1, 1, 1], 9, [2, 3, 4, 1]],
    ['copies all after an earlier silence', [0, 0, 0, 0], -5, [1, 2, 3, 0]],
  ])('%s', (_, samples, silenceIndex, expected) => {
    const target = Float32Array.from(samples);
    addSamples(target, Float32Array.of(1, 2, 3), silenceIndex);
    expect([...target]).toEqual(expected);
  });
});

import { searchBeats } from '../beatSearch';

const BEATS = [
  'Night Bus',
  'Café Señal',
  'Cafe\u0301 Noir',
  'Søndag',
  'Jo’s (v2)',
  'İstanbul',
  'Ночь 🥁',
].map(name => ({ name }));

describe('searchBeats', () => {
  it.each([
    ['NIGHT', ['Night Bus']],
    ['  bus  nig', ['Night Bus']],
    ['cafe', ['Café Señal', 'Cafe\u0301 Noir']],
    ['nïght', ['Night Bus']],
    ['sondag', ['Søndag']],
    ["jo's", ['Jo’s (v2)']],
    ['(v', ['Jo’s (v2)']],
    ['istanbul', ['İstanbul']],
    ['ночь', ['Ночь 🥁']],
    ['🥁', ['Ночь 🥁']],
    ['.*', []],
  ])('answers "%s" with %j', (query, expectedNames) => {
    expect(searchBeats(BEATS, query).map(({ name }) => name)).toEqual(
      expectedNames,
    );
  });

  it('ranks the exact match and then prefix matches first among 500 default names', () => {
    const beats = Array.from({ length: 500 }, (_, index) => ({
      name: `Beat ${500 - index}`,
    }));
    const names = searchBeats(beats, 'beat  5 ').map(({ name }) => name);

    expect(names.slice(0, 3)).toEqual(['Beat 5', 'Beat 500', 'Beat 59']);
    expect(names.slice(11, 13)).toEqual(['Beat 50', 'Beat 495']);
  });

  it('returns the same list for a blank query', () => {
    expect(searchBeats(BEATS, '  ')).toBe(BEATS);
  });
});

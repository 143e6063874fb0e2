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

  it('returns the same list for a blank query', () => {
    expect(searchBeats(BEATS, '  ')).toBe(BEATS);
  });
});

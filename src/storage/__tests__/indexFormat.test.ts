import { generateBeats } from '../../../dev/sampleBeats';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { createIndexEntry } from '../indexEntry';
import { parseIndexPage, serializeIndex } from '../indexFormat';

const VALID_ROW = ['a', 'A', 0, 120, 1, 0, 'core', 1, 2, 4, 8, []];

function parseRows(rows: unknown[]) {
  return parseIndexPage(JSON.stringify({ formatVersion: 2, rows })).entries;
}

it('reads back the entries that it wrote', () => {
  const entries = generateBeats(20).map(createIndexEntry);

  expect(parseIndexPage(serializeIndex(entries).index).entries).toEqual(
    entries,
  );
});

it.each(VALID_ROW.map((_, column) => column))(
  'omits a row whose column %i has the wrong type',
  column => {
    const invalidRow = VALID_ROW.map((value, index) =>
      index === column ? null : value,
    );

    expect(parseRows([invalidRow, VALID_ROW])).toHaveLength(1);
  },
);

it('omits a row whose time is not a valid date', () => {
  expect(parseRows([['a', 'A', 1e20, ...VALID_ROW.slice(3)]])).toEqual([]);
});

it('keeps each value of a 20,000-beat index of the largest rows under 2 MB', () => {
  const entry = createIndexEntry(
    createTestBeat([], { id: 'a'.repeat(80), name: '🥁'.repeat(40) }),
  );
  const sampleIds = Array(16).fill('f'.repeat(64));
  const pages = serializeIndex(Array(20_000).fill({ ...entry, sampleIds }));
  const byteCounts = Object.values(pages).map(page => Buffer.byteLength(page));

  expect(Math.max(...byteCounts)).toBeLessThan(2e6);
});

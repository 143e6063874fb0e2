import { generateBeats } from '../../../dev/sampleBeats';
import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { createIndexEntry } from '../indexEntry';
import { parseIndex, serializeIndex } from '../indexFormat';

const VALID_ROW = ['a', 'A', 0, 120, 1, 'core', 1, 2, 4, 8];

function parseRows(rows: unknown[]) {
  return parseIndex(JSON.stringify({ formatVersion: 1, rows }));
}

it('reads back the entries that it wrote', () => {
  const entries = generateBeats(20).map(createIndexEntry);

  expect(parseIndex(serializeIndex(entries))).toEqual(entries);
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

it('keeps a full beat with 40 three-byte characters in its name under 250 bytes', () => {
  const beat = createTestBeat(
    ['kick', 'snare', 'hatClosed', '36'].flatMap(voice =>
      fillRow(voice, {}, 32),
    ),
    {
      id: '00000000-0000-4000-8000-000000000000',
      name: '太'.repeat(40),
      bars: 2,
      kitId: 'electro808',
    },
  );
  const rowByteCount =
    Buffer.byteLength(serializeIndex([createIndexEntry(beat)])) -
    Buffer.byteLength(serializeIndex([]));

  expect(rowByteCount).toBeLessThan(250);
});

it('keeps 10,000 typical beats under 2 MB', () => {
  const index = serializeIndex(generateBeats(10000).map(createIndexEntry));

  expect(Buffer.byteLength(index)).toBeLessThan(2e6);
});

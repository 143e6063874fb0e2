import { readFileSync } from 'node:fs';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { convertToFormat1 } from '../../../dev/testing/format1Beats';
import {
  type ArchiveEntries,
  createArchive,
  createTestSample,
  encodeEntry,
  listArchiveEntries,
  setKickSample,
} from '../../../dev/testing/testBeatFiles';
import { launchInstallation } from './testInstallation';

const [NIGHT_BUS, KITCHEN_DISCO] = FREE_SAMPLE_BEATS;
const SAMPLE = createTestSample(200, 100_000);
const BEATS = [setKickSample(NIGHT_BUS, SAMPLE), KITCHEN_DISCO];
const ENTRIES = listArchiveEntries(BEATS, [SAMPLE]);

function renameEntries(getName: (name: string) => string): ArchiveEntries {
  return Object.fromEntries(
    Object.entries(ENTRIES).map(([name, value]) => [getName(name), value]),
  );
}

/** Overwrites a field of the first record that starts with `signature`. */
function patchRecord(
  archive: Uint8Array,
  signature: string,
  offset: number,
  bytes: number[],
): Uint8Array {
  const patched = Buffer.from(archive);
  patched.set(bytes, patched.indexOf(signature, 0, 'latin1') + offset);
  return patched;
}
const DIRECTORY_ENTRY = 'PK\x01\x02';

async function importFile(bytes: Uint8Array) {
  const phone = await launchInstallation();
  return { ...phone, ...(await phone.importFile(bytes)) };
}

describe('imports the same from an archive', () => {
  it.each<[string, ArchiveEntries]>([
    ['that is deflated', ENTRIES],
    [
      'inside a directory',
      renameEntries(name => `Mis canciones/copia ñ/${name}`),
    ],
    [
      'with backslashes',
      renameEntries(name => `Backup/${name}`.replaceAll('/', '\\')),
    ],
    ['with names in capitals', renameEntries(name => name.toUpperCase())],
    [
      'without a manifest',
      renameEntries(name => name.replace('manifest', 'notes')),
    ],
    ['with a damaged manifest', { ...ENTRIES, 'manifest.json': '{' }],
    [
      'with names that climb out of a directory',
      renameEntries(name => `../../${name}`),
    ],
    [
      'with macOS metadata',
      {
        'beats/': '',
        '.DS_Store': 'x',
        '__MACOSX/beats/._night-bus.json': 'x',
        '__MACOSX/._manifest.json': 'x',
        ...ENTRIES,
      },
    ],
  ])('%s', async (_, entries) => {
    const { plan, readAllBeats, services } = await importFile(
      createArchive(entries),
    );

    expect(await readAllBeats()).toEqual(BEATS);
    expect(plan?.unreadableBeats).toEqual([]);
    expect(services.fileSystem.listFiles()).toEqual([
      `/documents/samples/${SAMPLE.id}.wav`,
    ]);
  });
});

it('imports an archive with ZIP64 records, as `zip -fz` writes it', async () => {
  const { listNames } = await importFile(
    readFileSync(`${__dirname}/fixtures/zip64.zip`),
  );

  expect(listNames()).toEqual(['Beat 1']);
});

it.each(['2027-01-05 08:00:00Z', '2027-01-05T13:30:00+0530'])(
  'reads the date %s',
  async updatedAt => {
    const { library } = await importFile(
      encodeEntry({ ...NIGHT_BUS, updatedAt }),
    );

    expect(library.store.getState().entries[0].updatedAtMs).toBe(
      Date.UTC(2027, 0, 5, 8),
    );
  },
);

describe('imports a bare JSON', () => {
  const beat = { ...NIGHT_BUS, name: 'Señal 🥁' };

  it.each([
    ['in format 2', JSON.stringify(beat)],
    ['in format 1', JSON.stringify(convertToFormat1(beat))],
    [
      'as Notepad saves it',
      `\uFEFF\r\n${JSON.stringify(beat, null, '\t').replaceAll('\n', '\r\n')}`,
    ],
  ])('%s', async (_, json) => {
    expect(await (await importFile(encodeEntry(json))).readAllBeats()).toEqual([
      beat,
    ]);
  });
});

it.each([
  ['markup and a path', '<b>../a</b> %s', '<b>../a</b> %s'],
  ['a line break', 'Night\nBus', 'Night Bus'],
  ['a NUL', 'Night Bus\0', 'Night Bus'],
  ['nothing visible', '\u3164', 'Untitled'],
])('takes a name with %s as text', async (_, name, expectedName) => {
  const { listNames } = await importFile(encodeEntry({ ...NIGHT_BUS, name }));

  expect(listNames()).toEqual([expectedName]);
});

it('replaces an id that is not a plain name', async () => {
  const [beat] = await (
    await importFile(encodeEntry({ ...NIGHT_BUS, id: '../index' }))
  ).readAllBeats();

  expect(beat.id).toMatch(/^import-\d+-\d+$/);
});

describe('names a beat and imports the others when that beat', () => {
  const withFirstBeat = (value: ArchiveEntries[string], level?: 0) =>
    createArchive(
      { 'beats/first.json': value, 'beats/b.json': KITCHEN_DISCO },
      level,
    );
  const changeTempo = (archive: Uint8Array) =>
    patchRecord(archive, '"bpm":92', 7, [0x33]);
  const declareSize = (archive: Uint8Array) =>
    patchRecord(archive, DIRECTORY_ENTRY, 24, [0, 0, 1, 0]);

  it.each([
    [
      'is invalid',
      withFirstBeat({ ...NIGHT_BUS, bpm: 900 }),
      'Night Bus',
      /^bpm: /,
    ],
    [
      'is of a newer format',
      withFirstBeat({ ...NIGHT_BUS, schemaVersion: 3 }),
      'Night Bus',
      /Update Tactus/,
    ],
    ['is cut short', withFirstBeat('{"id":'), 'first', /as JSON/],
    [
      'is in Windows-1252',
      withFirstBeat(Buffer.from('{"name":"é"}', 'latin1')),
      'first',
      /not UTF-8/,
    ],
    [
      'has a changed digit',
      changeTempo(withFirstBeat(NIGHT_BUS, 0)),
      'first',
      /CRC-32/,
    ],
    [
      'is above 8 MB',
      withFirstBeat(new Uint8Array(8e6 + 1)),
      'first',
      /larger than 8000000 bytes/,
    ],
    [
      'inflates beyond its declared size',
      declareSize(withFirstBeat(new Uint8Array(2e7))),
      'first',
      /declared 65536 bytes/,
    ],
  ])('%s', async (_, file, name, message) => {
    const { plan, listNames } = await importFile(file);

    expect(plan?.unreadableBeats).toMatchObject([
      { name, message: expect.stringMatching(message) },
    ]);
    expect(listNames()).toEqual(['Kitchen Disco']);
  });
});

describe('refuses', () => {
  const archive = createArchive(ENTRIES);

  it.each([
    ['an empty file', new Uint8Array(), 'notBeatFile'],
    ['an audio file', SAMPLE.bytes, 'notBeatFile'],
    [
      'an archive of other files',
      createArchive({ 'photo.jpg': 'x' }),
      'notBeatFile',
    ],
    [
      'half of an archive',
      archive.subarray(0, archive.length / 2),
      'damagedFile',
    ],
    [
      'an archive with a password',
      patchRecord(archive, DIRECTORY_ENTRY, 8, [1]),
      'unsupportedArchive',
    ],
    [
      'a newer manifest',
      createArchive({ 'manifest.json': { formatVersion: 2 } }),
      'newerFormat',
    ],
    [
      'an archive that declares over 2 GB',
      patchRecord(archive, DIRECTORY_ENTRY, 24, [0, 0, 0, 0x80]),
      'tooLarge',
    ],
    ['a JSON above 8 MB', encodeEntry(`{${' '.repeat(8e6)}}`), 'tooLarge'],
  ])('%s', async (_, file, expectedFailure) => {
    const { failure, listNames, services } = await importFile(file);

    expect(failure).toBe(expectedFailure);
    expect(listNames()).toEqual([]);
    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  it.each([
    [2e9 + 1, 'tooLarge'],
    [1.5e9, 'storageFull'],
  ])(
    'a picked document of %i bytes before it is copied',
    async (byteCount, expectedFailure) => {
      const { beatFiles } = await launchInstallation();
      const job = beatFiles.createImportJob({ uri: 'content://a', byteCount });
      await job.prepare();

      expect(job.store.getState().failure).toBe(expectedFailure);
    },
  );

  it('a document that its provider no longer has, and reports the cause', async () => {
    const { beatFiles, services } = await launchInstallation();
    const job = beatFiles.createImportJob({ uri: 'content://gone' });
    await job.prepare();

    expect(job.store.getState().failure).toBe('unavailableFile');
    expect(services.reportedErrors).toMatchObject([
      { cause: { cause: { message: expect.stringMatching(/^ENOENT/) } } },
    ]);
  });
});

import {
  FREE_SAMPLE_BEATS,
  generateBeats,
  PRO_SAMPLE_BEATS,
} from '../../../dev/sampleBeats';
import {
  createArchive,
  createTestSample,
  encodeEntry,
  listArchiveEntries,
  setKickSample,
} from '../../../dev/testing/testBeatFiles';
import { setBpm } from '../../core/edits/beatEdits';
import { launchInstallation } from './testInstallation';

const [NIGHT_BUS, KITCHEN_DISCO, STAIRWELL] = FREE_SAMPLE_BEATS;
const SAMPLE = createTestSample(200);
const SAMPLED_BEAT = setKickSample(NIGHT_BUS, SAMPLE);

const createFile: (
  ...contents: Parameters<typeof listArchiveEntries>
) => Uint8Array = (...contents) =>
  createArchive(listArchiveEntries(...contents));

describe('a beat whose id is taken', () => {
  const FASTER_BEAT = { ...NIGHT_BUS, bpm: 140 };

  it('is added as a copy when it differs, and overwrites nothing', async () => {
    const phone = await launchInstallation({ beats: [NIGHT_BUS] });
    await phone.importFile(createFile([FASTER_BEAT]));

    expect(await phone.readAllBeats()).toEqual(
      expect.arrayContaining([
        NIGHT_BUS,
        { ...FASTER_BEAT, id: expect.any(String), name: 'Night Bus copy' },
      ]),
    );
  });

  it('is not copied again by a second import', async () => {
    const phone = await launchInstallation({ beats: [NIGHT_BUS] });
    await phone.importFile(createFile([FASTER_BEAT]));
    await phone.importFile(createFile([FASTER_BEAT]));

    expect(phone.listNames()).toHaveLength(2);
  });

  it('is skipped when only its dates differ', async () => {
    const phone = await launchInstallation({ beats: [NIGHT_BUS] });
    await phone.importFile(
      createFile([
        {
          ...NIGHT_BUS,
          updatedAt: '2027-02-01T00:00:00.000Z',
        } as typeof NIGHT_BUS,
      ]),
    );

    expect(phone.listNames()).toEqual(['Night Bus']);
  });

  it('does not take the id of the unsaved draft, whose save would overwrite it', async () => {
    const phone = await launchInstallation();
    phone.editor.apply(beat => setBpm(beat, 97));
    await phone.importFile(
      encodeEntry({ ...NIGHT_BUS, id: phone.editor.getBeat().id }),
    );
    await phone.library.saveBeat('Mine');

    expect(phone.listNames()).toEqual(['Mine', 'Night Bus']);
  });

  it('by a beat whose read fails is added as a copy', async () => {
    const phone = await launchInstallation({ beats: [NIGHT_BUS] });
    phone.services.storage.injectFaults(({ keys }) =>
      keys.includes('beat/night-bus') ? 'fail' : undefined,
    );
    await phone.importFile(createFile([NIGHT_BUS]));

    expect(phone.listNames().sort()).toEqual(['Night Bus', 'Night Bus copy']);
  });

  it('by a deleted beat does not prevent the undo of that deletion', async () => {
    const phone = await launchInstallation({ beats: [NIGHT_BUS] });
    const removedWork = await phone.library.deleteBeat(NIGHT_BUS.id);
    await phone.importFile(createFile([FASTER_BEAT]));
    await phone.library.restoreWork(removedWork!);
    const beats = await phone.readAllBeats();

    expect(beats.map(({ bpm }) => bpm)).toEqual([92, 140]);
  });

  it('by another beat of the same file is kept too', async () => {
    const phone = await launchInstallation();
    await phone.importFile(
      createArchive({
        'beats/a.json': NIGHT_BUS,
        'beats/b.json': FASTER_BEAT,
        'beats/c.json': FASTER_BEAT,
      }),
    );

    expect(phone.listNames().sort()).toEqual(['Night Bus', 'Night Bus copy']);
  });
});

describe('samples', () => {
  it('are restored for a beat that is already here without them', async () => {
    const phone = await launchInstallation({ beats: [SAMPLED_BEAT] });
    const result = await phone.importFile(createFile([SAMPLED_BEAT], [SAMPLE]));

    expect(result).toMatchObject({ beatCount: 0, sampleCount: 1 });
  });

  it('replace a stored file that is damaged', async () => {
    const phone = await launchInstallation({
      beats: [SAMPLED_BEAT],
      samples: [SAMPLE],
    });
    const { fileSystem } = phone.services;
    const path = phone.sampleStore.getPath(SAMPLE.id);
    await fileSystem.removeFile(path);
    await fileSystem.appendFile(path, SAMPLE.bytes.subarray(0, 20));
    await phone.importFile(createFile([SAMPLED_BEAT], [SAMPLE]));

    expect(fileSystem.readFile(path)).toEqual(SAMPLE.bytes);
  });

  it('that no beat uses are not stored', async () => {
    const phone = await launchInstallation();
    await phone.importFile(createFile([NIGHT_BUS], [SAMPLE]));

    expect(phone.services.fileSystem.listFiles()).toEqual([]);
  });

  it.each([
    ['another hash', createTestSample(800).bytes],
    ['no WAV header', new Uint8Array(100)],
    ['no bytes', new Uint8Array()],
    ['more than 3 MB', new Uint8Array(3e6 + 1)],
  ])('with %s are left out, and the beat is imported', async (_, bytes) => {
    const phone = await launchInstallation();
    const result = await phone.importFile(
      createFile([SAMPLED_BEAT], [{ id: SAMPLE.id, bytes }]),
    );

    expect(result).toMatchObject({
      beatCount: 1,
      sampleCount: 0,
      damagedSampleCount: 1,
    });
    expect(phone.services.fileSystem.listFiles()).toEqual([]);
  });

  it('that the file lacks are counted', async () => {
    const { plan } = await (
      await launchInstallation()
    ).importFile(createFile([SAMPLED_BEAT]));

    expect(plan?.missingSampleCount).toBe(1);
  });
});

describe('without Pro', () => {
  it('adds the newest beats that fit', async () => {
    const phone = await launchInstallation({
      beats: [STAIRWELL],
      isPro: false,
    });
    await phone.importFile(createFile([...PRO_SAMPLE_BEATS].reverse()));

    expect(phone.listNames()).toEqual([
      'Night Bus',
      'Kitchen Disco',
      'Stairwell',
    ]);
  });

  it('stores no sample of a beat that does not fit', async () => {
    const phone = await launchInstallation({
      beats: generateBeats(3),
      isPro: false,
    });
    await phone.importFile(createFile([SAMPLED_BEAT], [SAMPLE]));

    expect(phone.services.fileSystem.listFiles()).toEqual([]);
  });
});

it('changes nothing until it is started', async () => {
  const phone = await launchInstallation({ beats: [KITCHEN_DISCO] });
  const values = phone.services.storage.getValues();
  const job = await phone.prepareImport(createFile([SAMPLED_BEAT], [SAMPLE]));
  await job.close();

  expect(phone.services.storage.getValues()).toEqual(values);
  expect(phone.services.fileSystem.listFiles()).toEqual([]);
});

it('adds nothing from its own backup of a draft that was moved to a beat key', async () => {
  const phone = await launchInstallation({
    beats: [NIGHT_BUS],
    values: {
      draft: JSON.stringify({ ...NIGHT_BUS, bpm: 97 }),
      'draft/1': JSON.stringify(NIGHT_BUS),
    },
  });
  const { bytes } = await phone.sendFile();

  expect(await phone.importFile(bytes)).toMatchObject({ beatCount: 0 });
});

it('leaves no copy of its file after a relaunch when the app was ended', async () => {
  const phone = await launchInstallation();
  await phone.prepareImport(createFile([NIGHT_BUS]));
  await phone.exporter.removeExpiredFiles();

  expect(phone.services.fileSystem.listFiles()).toEqual([]);
});

describe('an import that is cut off', () => {
  const BEATS = generateBeats(600);
  const FILE = createFile(BEATS);

  /** Returns the number of beats that a relaunch finds, each of which must be whole. */
  async function countWholeBeats(
    values: Record<string, string>,
  ): Promise<number> {
    const beats = await (await launchInstallation({ values })).readAllBeats();
    expect(beats).toEqual(BEATS.slice(0, beats.length));
    return beats.length;
  }

  async function startImport() {
    const phone = await launchInstallation();
    const job = await phone.prepareImport(FILE);
    const start = () =>
      job.start(job.select(job.store.getState().result!, true));
    return { ...phone, storage: phone.services.storage, job, start };
  }

  it.each(['killBefore', 'killAfter'] as const)(
    'by "%s" leaves only whole beats',
    async fault => {
      const { storage, start } = await startImport();
      storage.injectFaults((_, callIndex) =>
        callIndex === 1 ? fault : undefined,
      );
      await Promise.race([start(), storage.killed]);
      const beatCount = await countWholeBeats(storage.getValues());

      expect(beatCount).toBeGreaterThan(0);
      expect(beatCount).toBeLessThan(600);
    },
  );

  it('by Cancel lists and counts the beats that it added', async () => {
    const { storage, job, start, listNames } = await startImport();
    job.store.subscribe(({ progress = 0 }) => progress > 0.6 && job.close());

    expect(await start()).toBe(false);
    expect(job.getTotals().beatCount).toBeGreaterThan(0);
    expect(listNames()).toHaveLength(job.getTotals().beatCount);
    expect(await countWholeBeats(storage.getValues())).toBe(
      job.getTotals().beatCount,
    );
  });

  it('by a full disk adds the rest on a retry', async () => {
    const { storage, job, start } = await startImport();
    storage.injectFaults((_, callIndex) =>
      callIndex > 0 ? 'full' : undefined,
    );
    await start();
    expect(job.store.getState().failure).toBe('storageFull');

    storage.clearFaults();
    await job.prepare();
    await start();
    expect(await countWholeBeats(storage.getValues())).toBe(600);
  });
});

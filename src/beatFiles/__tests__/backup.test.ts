import { strFromU8, unzipSync } from 'fflate';

import { FREE_SAMPLE_BEATS, PRO_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { convertToFormat1 } from '../../../dev/testing/format1Beats';
import {
  createTestSample,
  setKickSample,
} from '../../../dev/testing/testBeatFiles';
import {
  addTestSection,
  addTestSong,
  createTestBeat,
  listTestSteps,
} from '../../../dev/testing/testBeats';
import { setBpm } from '../../core/edits/beatEdits';
import { launchInstallation } from './testInstallation';

const [NIGHT_BUS, KITCHEN_DISCO, STAIRWELL] = FREE_SAMPLE_BEATS;
const SAMPLE = createTestSample(200, 100_000);
const SAMPLED_BEAT = setKickSample(NIGHT_BUS, SAMPLE);

function launchWithMixedLibrary() {
  return launchInstallation({
    beats: [SAMPLED_BEAT, KITCHEN_DISCO, STAIRWELL],
    samples: [SAMPLE],
    values: { 'beat/stairwell': JSON.stringify(convertToFormat1(STAIRWELL)) },
  });
}

describe('Send beat', () => {
  it('shares a ZIP of the manifest, the beat and its sample, with no path in it', async () => {
    const file = await (await launchWithMixedLibrary()).sendFile('night-bus');
    const entries = unzipSync(file.bytes);

    expect(file.name).toBe('Night Bus.tactus');
    expect(Object.keys(entries)).toEqual([
      'manifest.json',
      'beats/night-bus.json',
      `samples/${SAMPLE.id}.wav`,
    ]);
    expect(JSON.parse(strFromU8(entries['manifest.json']))).toMatchObject({
      formatVersion: 1,
    });
    expect(strFromU8(file.bytes, true)).not.toMatch(/documents|cache/);
  });

  it('replaces the unsafe characters of the file name', async () => {
    const sender = await launchInstallation({
      beats: [{ ...NIGHT_BUS, name: '../a/#1?' }],
    });

    expect((await sender.sendFile('night-bus')).name).toBe('_._a_#1_.tactus');
  });

  it('keeps a section that the song does not use', async () => {
    const sender = await launchInstallation();
    const beat = addTestSection(createTestBeat(), 'B', [
      { index: 3, voice: 'clap' },
    ]);
    sender.editor.load(addTestSong(beat, 'AA'));
    await sender.library.saveBeat('Song');
    const recipient = await launchInstallation();
    await recipient.importFile((await sender.sendFile(beat.id)).bytes);

    expect(
      listTestSteps(await recipient.library.readBeat(beat.id), 'drums', 'B'),
    ).toMatchObject([{ index: 3, voice: 'clap' }]);
  });

  it('counts a sample that is missing on the phone', async () => {
    const sender = await launchInstallation({ beats: [SAMPLED_BEAT] });

    expect((await sender.sendFile('night-bus')).result).toMatchObject({
      beatCount: 1,
      sampleCount: 0,
      missingSampleCount: 1,
    });
  });
});

describe('Back up all', () => {
  it('names the file by the date', async () => {
    const file = await (await launchWithMixedLibrary()).sendFile();

    expect(file.name).toMatch(/^Tactus backup 2027-01-(09|10)\.tactus$/);
  });

  it('restores beats of both formats and their samples in an empty installation', async () => {
    const file = await (await launchWithMixedLibrary()).sendFile();
    const recipient = await launchInstallation();
    await recipient.importFile(file.bytes);

    expect(await recipient.readAllBeats()).toEqual([
      SAMPLED_BEAT,
      KITCHEN_DISCO,
      STAIRWELL,
    ]);
    expect(
      recipient.services.fileSystem.readFile(
        recipient.sampleStore.getPath(SAMPLE.id),
      ),
    ).toEqual(SAMPLE.bytes);
  });

  it('adds nothing when it is imported again, or on the phone that made it', async () => {
    const sender = await launchWithMixedLibrary();
    await sender.library.openBeat('stairwell');
    sender.editor.apply(beat => setBpm(beat, 97));
    const file = await sender.sendFile();
    const recipient = await launchInstallation();
    await recipient.importFile(file.bytes);

    for (const installation of [recipient, sender]) {
      expect(await installation.importFile(file.bytes)).toMatchObject({
        plan: { existingCount: 4 },
        beatCount: 0,
        sampleCount: 0,
      });
    }
  });

  it.each([
    ['a saved beat', 'night-bus'],
    ['a new beat', undefined],
  ])(
    'restores three saved beats rather than the draft of %s, without Pro',
    async (_, beatId) => {
      const sender = await launchInstallation({ beats: FREE_SAMPLE_BEATS });
      if (beatId !== undefined) {
        await sender.library.openBeat(beatId);
      }
      sender.editor.apply(beat => setBpm(beat, 97));
      const file = await sender.sendFile();
      const recipient = await launchInstallation({ isPro: false });
      await recipient.importFile(file.bytes);

      expect(recipient.listNames()).toEqual([
        'Night Bus',
        'Kitchen Disco',
        'Stairwell',
      ]);
    },
  );

  it.each([
    [
      'a saved beat beside that beat',
      'night-bus',
      ['Night Bus 92', 'Night Bus (unsaved) 97'],
    ],
    ['a new beat', undefined, ['Beat 1 97', 'Night Bus 92']],
  ])('includes the draft of %s', async (_, beatId, expectedBeats) => {
    const sender = await launchInstallation({ beats: [NIGHT_BUS] });
    if (beatId !== undefined) {
      await sender.library.openBeat(beatId);
    }
    sender.editor.apply(beat => setBpm(beat, 97));
    const recipient = await launchInstallation();
    await recipient.importFile((await sender.sendFile()).bytes);

    expect(
      (await recipient.readAllBeats())
        .map(({ name, bpm }) => `${name} ${bpm}`)
        .sort(),
    ).toEqual([...expectedBeats].sort());
  });

  it('includes a beat that this version cannot open', async () => {
    const sender = await launchInstallation({
      values: { 'beat/a': '{"schemaVersion":3}' },
    });
    const entries = unzipSync((await sender.sendFile()).bytes);

    expect(strFromU8(entries['beats/a.json'])).toBe('{"schemaVersion":3}');
  });

  it('counts a beat whose read fails, and includes the others', async () => {
    const sender = await launchWithMixedLibrary();
    sender.services.storage.injectFaults(({ keys }) =>
      keys.includes('beat/stairwell') ? 'fail' : undefined,
    );

    expect((await sender.sendFile()).result).toMatchObject({
      beatCount: 2,
      unreadBeatCount: 1,
    });
  });

  it('reports a full disk, leaves no file, and succeeds on a retry', async () => {
    const { beatFiles, services } = await launchInstallation({
      beats: PRO_SAMPLE_BEATS,
    });
    services.fileSystem.setCapacity(1000);
    const job = beatFiles.createSendJob();
    await job.send();
    expect(job.store.getState().failure).toBe('storageFull');
    expect(services.fileSystem.listFiles()).toEqual([]);

    services.fileSystem.setCapacity(1e9);
    await job.send();
    expect(services.share.shares).toHaveLength(1);
  });

  it('shares nothing and leaves no file when it is cancelled', async () => {
    const { beatFiles, services } = await launchWithMixedLibrary();
    const job = beatFiles.createSendJob();
    job.store.subscribe(({ progress = 0 }) => progress > 0.5 && job.close());
    await job.send();

    expect(services.share.shares).toEqual([]);
    expect(services.fileSystem.listFiles()).toEqual([
      `/documents/samples/${SAMPLE.id}.wav`,
    ]);
  });
});

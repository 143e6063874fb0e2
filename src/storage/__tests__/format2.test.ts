// Users have stores in this format. Never edit the fixture: when the format
// changes, migrate it in the app and add a fixture for the new format.
import fixture from './fixtures/format2.json';
import additions from './fixtures/format2Additions.json';
import { launchOnFixture } from './launchOnFixture';

const FULL_BEAT_ID = '9a1c7e52-0b3d-4f68-a2e4-5d8b6c1f7e30';
const MINIMAL_BEAT_ID = 'b7d40a96-12ce-4f3b-8a75-c09e6d3f2a11';
const SAMPLE_ID =
  '2534e2de1dec24fedab4c00266b55ba9ba60dde03a349c5b5662189dd561ba9e';

describe('a store in format 2', () => {
  it('lists its beats from the index, which it leaves unchanged', async () => {
    const { library, storage, initialValues } = await launchOnFixture(fixture);

    expect(library.store.getState().entries).toMatchObject([
      {
        id: FULL_BEAT_ID,
        details: { bpm: 96, songSeconds: 80, kitId: 'trap' },
      },
      { id: MINIMAL_BEAT_ID, details: { bars: 1, songSeconds: 0 } },
    ]);
    expect(storage.getValues()).toEqual(initialValues);
  });

  it('rebuilds the same index from its beats', async () => {
    const { storage } = await launchOnFixture({ ...fixture, index: null });

    expect(JSON.parse(storage.getValues().index)).toEqual(fixture.index);
  });

  it.each([
    ['every optional field', FULL_BEAT_ID],
    ['no optional field', MINIMAL_BEAT_ID],
  ] as const)('opens a beat with %s', async (_, beatId) => {
    const { library } = await launchOnFixture(fixture);

    expect(await library.readBeat(beatId)).toEqual(fixture[`beat/${beatId}`]);
  });

  it('resumes its draft', async () => {
    const { library } = await launchOnFixture(fixture);

    expect(library.getDraft()).toEqual(fixture.draft);
  });
});

describe('the additions to format 2', () => {
  const key = `beat/${MINIMAL_BEAT_ID}`;

  it('open a beat with every kind of variation', async () => {
    const { library } = await launchOnFixture({ [key]: additions.beat });

    expect(await library.readBeat(MINIMAL_BEAT_ID)).toEqual(additions.beat);
  });

  it('open a compressed beat', async () => {
    const { library, storage } = await launchOnFixture(fixture);
    await storage.setItem(key, additions.compressedBeat);

    expect(await library.readBeat(MINIMAL_BEAT_ID)).toEqual(additions.beat);
  });
});

describe('the samples in use', () => {
  const beat = fixture[`beat/${FULL_BEAT_ID}`];

  it.each([
    ['a saved beat', fixture],
    ['the draft', { draft: beat }],
    ['a beat of a newer format', { 'beat/a': { ...beat, schemaVersion: 3 } }],
    ['a damaged draft', { draft: { ...beat, bpm: null } }],
  ])('include those of %s', async (_, values) => {
    const { library } = await launchOnFixture(values);

    expect(await library.listUsedSampleIds()).toEqual(new Set([SAMPLE_ID]));
  });
});

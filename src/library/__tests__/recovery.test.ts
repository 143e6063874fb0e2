import { FREE_SAMPLE_BEATS, generateBeats } from '../../../dev/sampleBeats';
import {
  createStoredValues,
  createTestLibrary,
  getFailure,
  launchLibrary,
  launchWithBeats,
} from './testLibrary';

const SAMPLE_NAMES = ['Night Bus', 'Kitchen Disco', 'Stairwell'];
const NEWER_BEAT = JSON.stringify({
  ...FREE_SAMPLE_BEATS[0],
  schemaVersion: 2,
});
const UNREADABLE_VALUES = [
  ['truncated', '{"id":"night-bus","na'],
  ['invalid', JSON.stringify({ ...FREE_SAMPLE_BEATS[0], bpm: 900 })],
  ['newer', NEWER_BEAT],
];

let values: Record<string, string>;
beforeEach(async () => {
  values = await createStoredValues(FREE_SAMPLE_BEATS);
});

describe('the index', () => {
  it('lists 5,000 beats without reading any of them', async () => {
    const app = await launchWithBeats(generateBeats(5000));

    expect(app.getState().entries).toHaveLength(5000);
    expect(app.storage.calls.flatMap(({ keys }) => keys)).toEqual([
      'draft',
      'index',
    ]);
  });

  it.each([
    ['truncated', '{"formatVersion":1,"rows":[["night'],
    ['of the wrong type', '[]'],
    ['empty', '{"formatVersion":1,"rows":[]}'],
    ['full of invalid rows', '{"formatVersion":1,"rows":[7,["stairwell"]]}'],
    ['of a newer format', '{"formatVersion":2,"pages":4}'],
  ])('is rebuilt when it is %s', async (_, index) => {
    const app = await launchLibrary({ ...values, index });

    expect(app.listNames()).toEqual(SAMPLE_NAMES);
    expect(app.storage.getValues()).toEqual(values);
  });

  it('is rebuilt from several batches when it is missing', async () => {
    const largeValues = await createStoredValues(generateBeats(450));
    const { index, ...beatValues } = largeValues;
    const app = await launchLibrary(beatValues);

    expect(app.storage.getValues().index).toBe(index);
  });

  it('is rebuilt in memory on a full disk', async () => {
    const app = createTestLibrary({ ...values, index: '' });
    app.storage.injectFaults(() => 'full');
    await app.library.load();

    expect(app.listNames()).toEqual(SAMPLE_NAMES);
  });

  it('removes the temporary value of an interrupted save', async () => {
    const app = await launchLibrary({ ...values, 'temporary/x': '{"id":' });

    expect(app.storage.getValues()).toEqual(values);
  });
});

describe('a failed read', () => {
  it.each([0, 1, 2, 3])(
    'at call %i is an error state, changes nothing and can be retried',
    async failingIndex => {
      values.draft = JSON.stringify({ ...FREE_SAMPLE_BEATS[0], bpm: 97 });
      const app = createTestLibrary(values);
      app.storage.injectFaults((_, callIndex) =>
        callIndex === failingIndex ? 'fail' : undefined,
      );
      await app.library.load();
      expect(app.getState().loadStatus).toBe('failed');

      app.setBpm(60);
      await app.advance(1000);
      expect(await getFailure(app.library.saveBeat('A'))).toBe('storageFailed');
      expect(app.storage.getValues()).toEqual(values);

      await app.library.load();
      expect(app.getState().loadStatus).toBe('ready');
      expect(app.listNames()).toEqual(SAMPLE_NAMES);
      expect(app.editor.getBeat().bpm).toBe(97);
    },
  );
});

describe.each(UNREADABLE_VALUES)('a %s beat', (_, value) => {
  it('stays listed and unchanged through open, rename and duplicate', async () => {
    values['beat/night-bus'] = value;
    const { library, storage, listNames } = await launchLibrary(values);
    const failures = await Promise.all([
      getFailure(library.openBeat('night-bus')),
      getFailure(library.renameBeat('night-bus', 'A')),
      getFailure(library.duplicateBeat('night-bus')),
    ]);

    expect(failures).toEqual(Array(3).fill('unreadableBeat'));
    expect(listNames()).toEqual(SAMPLE_NAMES);
    expect(storage.getValues()).toEqual(values);
  });

  it('stays listed after a rebuild and a restart until it is deleted', async () => {
    const damagedValues = { ...values, 'beat/night-bus': value, index: '' };
    const app = await (await launchLibrary(damagedValues)).restart();
    expect(app.getState().entries).toContainEqual(
      expect.objectContaining({ id: 'night-bus', details: undefined }),
    );

    await app.library.deleteBeat('night-bus');
    expect((await app.restart()).listNames()).toEqual(SAMPLE_NAMES.slice(1));
  });

  it('that is the draft becomes a listed beat, which the next draft leaves unchanged', async () => {
    const app = await launchLibrary({ draft: value });
    app.setBpm(97);
    await app.advance(1000);
    const { entries } = (await app.restart()).getState();

    expect(entries).toHaveLength(1);
    expect(app.storage.getValues()[`beat/${entries[0].id}`]).toBe(value);
  });
});

it('lists an unreadable beat under its own name where that is readable', async () => {
  const app = await launchLibrary({ 'beat/a': NEWER_BEAT, 'beat/b': 'null' });

  expect(app.listNames()).toEqual(['Night Bus', 'Untitled']);
});

it('lists an unreadable draft once when its move is interrupted', async () => {
  const app = createTestLibrary({ draft: NEWER_BEAT });
  app.storage.injectFaults(({ method }) =>
    method === 'removeItem' ? 'killBefore' : undefined,
  );
  await Promise.race([app.library.load(), app.storage.killed]);

  expect((await app.restart()).listNames()).toEqual(['Night Bus']);
});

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
  schemaVersion: 3,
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
      'index',
      'index/1',
      'index/2',
      'index/3',
      'index/4',
      'index/5',
    ]);
  });

  it.each([
    ['truncated', '{"formatVersion":2,"rows":[["night'],
    ['of the wrong type', '[]'],
    ['empty', '{"formatVersion":2,"rows":[]}'],
    ['full of invalid rows', '{"formatVersion":2,"rows":[7,["stairwell"]]}'],
    ['of a newer format', '{"formatVersion":3,"pages":4}'],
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
  beforeEach(() => {
    values.draft = JSON.stringify({ ...FREE_SAMPLE_BEATS[0], bpm: 97 });
  });

  async function launchWithUnreadableKey(key: string) {
    const app = createTestLibrary(values);
    app.storage.injectFaults(({ method, keys }) =>
      method.startsWith('get') && keys.includes(key) ? 'fail' : undefined,
    );
    await app.library.load();
    return app;
  }

  it('of the keys is an error state, changes nothing and can be retried', async () => {
    const app = createTestLibrary(values);
    app.storage.injectFaults((_, index) => (index === 0 ? 'fail' : undefined));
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
  });

  it.each(['index', 'draft', 'beat/night-bus'])(
    'of "%s" lists the beats and allows Delete',
    async key => {
      const app = await launchWithUnreadableKey(key);
      expect(app.listNames()).toEqual(SAMPLE_NAMES);

      await app.library.deleteBeat('night-bus');
      expect(app.listNames()).toEqual(SAMPLE_NAMES.slice(1));
    },
  );

  it('is reported with its cause', async () => {
    const app = await launchWithUnreadableKey('index');

    expect(app.reportedErrors).toEqual([
      {
        operation: 'read the index',
        cause: new Error('disk I/O error (code 10 SQLITE_IOERR)'),
      },
    ]);
  });

  it('of one beat hides no other while the index is rebuilt', async () => {
    delete values.index;
    const app = await launchWithUnreadableKey('beat/stairwell');

    expect(app.listNames()).toEqual(['Night Bus', 'Kitchen Disco', 'Untitled']);
    expect((await app.restart()).listNames()).toEqual(SAMPLE_NAMES);
  });

  it('of the draft leaves it for the next launch', async () => {
    const app = await launchWithUnreadableKey('draft');
    await app.library.openBeat('stairwell');
    await app.library.saveBeat('Stairwell');
    await app.advance(1000);

    expect(app.getState().hasSkippedDraft).toBe(true);
    expect((await app.restart()).editor.getBeat().bpm).toBe(97);
  });

  it('of the draft loses neither it nor a draft made since', async () => {
    const app = await launchWithUnreadableKey('draft');
    app.setBpm(60);
    await app.advance(1000);
    const { editor, getState } = await app.restart();

    expect(editor.getBeat().bpm).toBe(60);
    expect(getState().entries.map(({ details }) => details?.bpm)).toContain(97);
  });
});

it.each(['draft', 'beat/stairwell'])(
  'treats the samples in use as unknown after a failed read of "%s"',
  async key => {
    const app = createTestLibrary({ ...values, index: '', draft: '{}' });
    app.storage.injectFaults(({ keys }) =>
      keys.includes(key) ? 'fail' : undefined,
    );
    await app.library.load();

    expect(await app.library.listUsedSampleIds()).toBeUndefined();
  },
);

describe('a damaged draft', () => {
  it('stays stored on a full disk, where the beats are listed and can be deleted', async () => {
    const app = createTestLibrary({ ...values, draft: '{"bpm' });
    app.storage.injectFaults(() => 'full');
    await app.library.load();
    await app.library.deleteBeat('night-bus');
    await app.library.openBeat('stairwell');
    await app.advance(1000);

    expect(app.listNames()).toEqual(SAMPLE_NAMES.slice(1));
    expect(app.storage.getValues().draft).toBe('{"bpm');
  });

  it('uses none of the three free slots', async () => {
    const twoBeats = await createStoredValues(FREE_SAMPLE_BEATS.slice(1));
    const app = await launchLibrary({ ...twoBeats, draft: '{"bpm' }, false);

    expect(await getFailure(app.library.saveBeat('A'))).toBeUndefined();
  });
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

it('lists a beat that was saved with an invisible name as "Untitled"', async () => {
  const app = await launchWithBeats([
    { ...FREE_SAMPLE_BEATS[0], name: '\u3164' },
  ]);

  expect(app.listNames()).toEqual(['Untitled']);
});

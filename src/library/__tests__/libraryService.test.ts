import { FREE_SAMPLE_BEATS, PRO_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { getFailure, launchLibrary, launchWithBeats } from './testLibrary';

describe('saving', () => {
  it('lists a new beat first and opens it unchanged after a restart', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    app.library.startNewBeat();
    app.setBpm(97);
    await app.library.saveBeat('  First take ');
    const savedBeat = app.editor.getBeat();

    const restarted = await app.restart();
    await restarted.library.openBeat(savedBeat.id);

    expect(restarted.listNames()[0]).toBe('First take');
    expect(restarted.editor.getBeat()).toEqual(savedBeat);
    expect(savedBeat).toMatchObject({
      bpm: 97,
      updatedAt: '2027-01-10T09:00:00.000Z',
    });
  });

  it('updates an existing beat and moves it to the top', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    await app.library.openBeat('stairwell');
    await app.library.saveBeat('Stairs');

    expect(app.listNames()).toEqual(['Stairs', 'Night Bus', 'Kitchen Disco']);
  });

  it('writes a temporary value, then the beat and the index in one call', async () => {
    const app = await launchLibrary();
    app.storage.calls.length = 0;
    await app.library.saveBeat('A');

    expect(app.storage.calls).toEqual([
      { method: 'setItem', keys: [`temporary/${app.initialBeatId}`] },
      {
        method: 'setMany',
        keys: [`beat/${app.initialBeatId}`, 'index', 'draft'],
      },
      { method: 'removeItem', keys: [`temporary/${app.initialBeatId}`] },
    ]);
  });

  it('makes one beat from two overlapping saves', async () => {
    const app = await launchLibrary();
    await Promise.all([app.library.saveBeat('A'), app.library.saveBeat('A')]);

    expect((await app.restart()).listNames()).toEqual(['A']);
  });

  it.each(['🥁🔥', 'שלום עולם', `12" 'A/B' \\n`, '__proto__', '<b>x</b>'])(
    'stores the name %s as typed',
    async name => {
      const app = await launchLibrary();
      await app.library.saveBeat(name);
      const restarted = await app.restart();

      expect(restarted.listNames()).toEqual([name]);
      expect((await restarted.library.readBeat(app.initialBeatId)).name).toBe(
        name,
      );
    },
  );

  it('does not replace a beat with one that could not be read back', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    await app.library.openBeat('night-bus');
    app.editor.apply(beat => ({ ...beat, bpm: NaN }));

    expect(await getFailure(app.library.saveBeat('A'))).toBe('storageFailed');
    expect((await app.library.readBeat('night-bus')).bpm).toBe(92);
  });

  it.each([
    ['full', 'storageFull'],
    ['fail', 'storageFailed'],
  ] as const)(
    'keeps the edits after the fault "%s" and saves them on a retry',
    async (fault, expectedFailure) => {
      const app = await launchLibrary();
      app.setBpm(97);
      app.storage.injectFaults(() => fault);

      expect(await getFailure(app.library.saveBeat('A'))).toBe(expectedFailure);
      expect(app.getState()).toMatchObject({
        entries: [],
        saveStatus: 'edited',
      });

      app.storage.clearFaults();
      await app.library.saveBeat('A');
      expect((await app.library.readBeat(app.initialBeatId)).bpm).toBe(97);
    },
  );

  it('keeps an edit made during a save as the draft', async () => {
    const app = await launchLibrary();
    app.setBpm(97);
    app.storage.injectFaults(({ method }) => {
      if (method === 'setMany') {
        app.setBpm(140);
      }
      return undefined;
    });
    await app.library.saveBeat('A');
    await app.advance(1000);
    const restarted = await app.restart();

    expect(app.getState().saveStatus).toBe('edited');
    expect(restarted.editor.getBeat()).toMatchObject({ name: 'A', bpm: 140 });
    expect((await restarted.library.readBeat(app.initialBeatId)).bpm).toBe(97);
  });

  it('saves the requested beat when a new one starts during the save', async () => {
    const app = await launchLibrary();
    app.setBpm(97);
    const save = app.library.saveBeat('A');
    app.library.startNewBeat();
    await save;

    expect((await app.library.readBeat(app.initialBeatId)).bpm).toBe(97);
    expect(app.editor.getBeat()).toMatchObject({ name: 'Beat 1', bpm: 120 });
  });

  it('reports new, edited and saved as the beat changes', async () => {
    const app = await launchLibrary();
    const statuses = [app.getState().saveStatus];
    for (const runStep of [
      () => app.setBpm(97),
      () => app.library.saveBeat('A'),
      app.editor.undo,
      app.editor.redo,
    ]) {
      await runStep();
      statuses.push(app.getState().saveStatus);
    }

    expect(statuses).toEqual(['new', 'edited', 'saved', 'edited', 'saved']);
  });
});

describe('rename, duplicate and delete', () => {
  it('renames a beat without moving it', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    await app.library.renameBeat('kitchen-disco', ' Disco ');

    expect((await app.restart()).listNames()).toEqual([
      'Night Bus',
      'Disco',
      'Stairwell',
    ]);
  });

  it('adds a copy with the same notes at the top', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    await app.library.duplicateBeat('stairwell');
    const copy = await app.library.readBeat(app.getState().entries[0].id);

    expect(copy.name).toBe('Stairwell copy');
    expect(copy.sections).toEqual(FREE_SAMPLE_BEATS[2].sections);
    expect(app.listNames()).toHaveLength(4);
  });

  it('gives two copies different names', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    await app.library.duplicateBeat('stairwell');
    await app.library.duplicateBeat('stairwell');

    expect(app.listNames().slice(0, 2)).toEqual([
      'Stairwell copy 2',
      'Stairwell copy',
    ]);
  });

  it('deletes a beat on a full disk', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    app.storage.injectFaults(() => 'full');
    await app.library.deleteBeat('night-bus');

    expect((await app.restart()).listNames()).toEqual([
      'Kitchen Disco',
      'Stairwell',
    ]);
  });

  it('applies overlapping operations in call order', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    await Promise.all([
      app.library.renameBeat('night-bus', 'Bus'),
      app.library.duplicateBeat('night-bus'),
      app.library.deleteBeat('stairwell'),
    ]);

    expect((await app.restart()).listNames()).toEqual([
      'Bus copy',
      'Bus',
      'Kitchen Disco',
    ]);
  });
});

describe('the free limit', () => {
  it('refuses a fourth beat and keeps it as the draft', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS, false);
    app.setBpm(97);

    expect(await getFailure(app.library.saveBeat('A'))).toBe('beatLimit');
    await app.advance(1000);
    const restarted = await app.restart();
    expect(restarted.listNames()).toHaveLength(3);
    expect(restarted.editor.getBeat().bpm).toBe(97);
  });

  it('allows only one of two overlapping copies into the last slot', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS.slice(0, 2), false);
    const failures = await Promise.all([
      getFailure(app.library.duplicateBeat('night-bus')),
      getFailure(app.library.duplicateBeat('night-bus')),
    ]);

    expect(failures).toEqual([undefined, 'beatLimit']);
  });

  it('updates a saved beat above the limit', async () => {
    const app = await launchWithBeats(PRO_SAMPLE_BEATS, false);
    await app.library.openBeat('cold-open');
    app.setBpm(97);
    await app.library.saveBeat('Cold Open');

    expect((await app.library.readBeat('cold-open')).bpm).toBe(97);
  });

  it('accepts a new beat after a deletion', async () => {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS, false);
    await app.library.deleteBeat('stairwell');
    await app.library.saveBeat('A');

    expect(app.listNames()).toEqual(['A', 'Night Bus', 'Kitchen Disco']);
  });
});

import { setImmediate } from 'node:timers/promises';

import { FREE_SAMPLE_BEATS, PRO_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import {
  createStoredValues,
  getFailure,
  launchLibrary,
  launchWithBeats,
} from './testLibrary';

/** Night Bus, saved at 92 BPM and edited to 97. */
async function launchWithEditedBeat(isPro = true) {
  const app = await launchWithBeats(FREE_SAMPLE_BEATS, isPro);
  await app.library.openBeat('night-bus');
  app.setBpm(97);
  return app;
}

describe('a slow read', () => {
  async function startSlowOpen() {
    const app = await launchWithBeats(FREE_SAMPLE_BEATS);
    app.storage.injectFaults((_, index) => (index === 0 ? 'delay' : undefined));
    const isOpened = app.library.openBeat('night-bus');
    await setImmediate();
    return { ...app, isOpened };
  }

  it('does not replace a new beat that was edited meanwhile', async () => {
    const app = await startSlowOpen();
    app.library.startNewBeat();
    app.setBpm(140);
    app.storage.finishDelayedCalls();

    expect(await app.isOpened).toBe(false);
    expect(app.editor.getBeat()).toMatchObject({ name: 'Beat 1', bpm: 140 });
  });

  it('gives way to the beat that was requested last', async () => {
    const app = await startSlowOpen();
    const isLastOpened = app.library.openBeat('stairwell');
    app.storage.finishDelayedCalls();

    expect([await app.isOpened, await isLastOpened]).toEqual([false, true]);
    expect(app.editor.getBeat().name).toBe('Stairwell');
  });
});

describe('saving a copy', () => {
  it('leaves the original as it was, and continues in the copy', async () => {
    const app = await launchWithEditedBeat();
    await app.library.saveCopy('Faster');
    app.setBpm(140);
    await app.library.saveBeat('Faster');

    expect(app.listNames().slice(0, 2)).toEqual(['Faster', 'Night Bus']);
    expect(await app.library.readBeat('night-bus')).toEqual(
      FREE_SAMPLE_BEATS[0],
    );
  });

  it('appends "copy" to an unchanged name', async () => {
    const app = await launchWithEditedBeat();
    await app.library.saveCopy('Night Bus');

    expect(app.editor.getBeat().name).toBe('Night Bus copy');
  });

  it('counts toward the free limit', async () => {
    const app = await launchWithEditedBeat(false);

    expect(await getFailure(app.library.saveCopy('A'))).toBe('beatLimit');
    expect(app.editor.getBeat()).toMatchObject({ id: 'night-bus', bpm: 97 });
  });
});

describe('restoring', () => {
  it('brings back a deleted beat in its position, with its unsaved changes', async () => {
    const app = await launchWithEditedBeat();
    await app.library.flushDraft();
    const values = app.storage.getValues();
    await app.library.restoreWork((await app.library.deleteBeat('night-bus'))!);
    await app.advance(500);

    expect(app.editor.getBeat()).toMatchObject({ id: 'night-bus', bpm: 97 });
    expect(app.storage.getValues()).toEqual(values);
  });

  it('brings back a beat above the free limit', async () => {
    const app = await launchWithBeats(PRO_SAMPLE_BEATS, false);
    await app.library.restoreWork((await app.library.deleteBeat('cold-open'))!);

    expect((await app.restart()).listNames()).toContain('Cold Open');
  });

  it('brings back an unreadable beat unchanged', async () => {
    const values = await createStoredValues(FREE_SAMPLE_BEATS);
    const app = await launchLibrary({ ...values, 'beat/a': '{"bpm' });
    await app.library.restoreWork((await app.library.deleteBeat('a'))!);

    expect(app.storage.getValues()['beat/a']).toBe('{"bpm');
  });

  it('returns the draft that a restored one replaces', async () => {
    const app = await launchWithEditedBeat();
    const draft = app.library.getDraft();
    app.library.startNewBeat();
    app.setBpm(140);

    expect(await app.library.restoreWork({ draft })).toMatchObject({
      bpm: 140,
    });
    expect(app.library.getDraft()).toEqual(draft);
  });
});
